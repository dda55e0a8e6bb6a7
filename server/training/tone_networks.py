"""The two kinds of tone network. For each syllable they give five logits for the tone that was
spoken, and five for an expert marking it wrong if that tone was expected."""

from pathlib import Path

import numpy as np
import torch
from torch import nn

from tone_frames import MAX_DILATION, NO_SYLLABLE, STRIDE, build_frame_batch
from tone_syllables import build_syllable_batch
from tones import FRAME_INPUT_COUNT, SYLLABLE_INPUT_COUNT, TONE_COUNT, Sequence
from weights import export_convolution, write_tensors


class ToneNetwork(nn.Module):
    def __init__(self, stem: nn.Conv1d, block_shapes: list[tuple[int, int]]):
        """block_shapes holds each residual block's kernel size and dilation."""
        super().__init__()
        channel_count = stem.out_channels
        self.stem = stem
        self.blocks = nn.ModuleList(
            nn.Conv1d(channel_count, channel_count, size, padding="same", dilation=dilation) for size, dilation in block_shapes
        )
        self.output = nn.Conv1d(channel_count, 2 * TONE_COUNT, 1)
        # Regularization, which each phase of training sets.
        self.input_noise, self.dropout_rate = 0.0, 0.0

    def encode(self, inputs: torch.Tensor, is_inside: torch.Tensor) -> torch.Tensor:
        """Returns (channel, row). Rows between sequences stay zero, like the padding that inference adds."""
        if self.input_noise:
            inputs = inputs + self.input_noise * torch.randn_like(inputs)
        hidden = self.stem(inputs.T).relu() * is_inside
        for block in self.blocks:
            hidden = hidden + block(hidden).relu() * is_inside
        return hidden

    def classify(self, hidden: torch.Tensor) -> torch.Tensor:
        """Maps (channel, syllable) to logits as (syllable, output)."""
        return self.output(nn.functional.dropout(hidden, self.dropout_rate)).T

    def export(self, path: Path) -> None:
        tensors = export_convolution("stem", self.stem) | export_convolution("output", self.output)
        for index, block in enumerate(self.blocks):
            tensors |= export_convolution(f"block{index}", block)
        write_tensors(path, tensors)


class SyllableNetwork(ToneNetwork):
    def __init__(self):
        super().__init__(nn.Conv1d(SYLLABLE_INPUT_COUNT, 128, 1), [(1, 1), (3, 1), (1, 1), (3, 1), (1, 1)])

    def forward(self, sequences: list[Sequence], random: np.random.Generator | None = None) -> torch.Tensor:
        inputs, is_syllable = build_syllable_batch(sequences, random)
        return self.classify(self.encode(inputs, is_syllable)[:, is_syllable])


class FrameNetwork(ToneNetwork):
    def __init__(self):
        stem = nn.Conv1d(FRAME_INPUT_COUNT, 64, 5, STRIDE, padding=2)
        super().__init__(stem, [(3, 1), (3, 2), (3, 4), (3, MAX_DILATION), (3, 1), (1, 1)])

    def forward(self, sequences: list[Sequence], random: np.random.Generator | None = None) -> torch.Tensor:
        """The output layer is linear, so averaging before it equals inference's averaging after it."""
        frames, owners, is_inside = build_frame_batch(sequences, random)
        frame_indexes = torch.nonzero(owners != NO_SYLLABLE)[:, 0]
        hidden = self.encode(frames, is_inside).T.index_select(0, frame_indexes // STRIDE)
        syllable_count = sum(len(sequence.finals) for sequence in sequences)
        return self.classify(average_groups(hidden, owners[frame_indexes], syllable_count).T)


def average_groups(rows: torch.Tensor, groups: torch.Tensor, group_count: int) -> torch.Tensor:
    """Returns the mean row of each group, or zeros for a group without rows."""
    totals = torch.zeros(group_count, rows.shape[1]).index_add(0, groups, rows)
    return totals / torch.bincount(groups, minlength=group_count).clamp(min=1)[:, None]
