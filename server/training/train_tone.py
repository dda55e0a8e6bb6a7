"""Trains the tone network. For each syllable it gives five logits for the tone that was spoken,
and five for an expert marking it wrong if that tone was expected."""

import argparse
import copy
import logging
from pathlib import Path

import numpy as np
import torch
from torch import nn

from tones import INPUT_COUNT, NO_VOTES, TONE_COUNT, VARIANT_COUNT, Sequence, build_batch, cut_word, load_sequences
from weights import export_convolution, write_tensors

# One network per seed. Inference averages their outputs.
SEEDS = (1, 2, 3)
FOLD_COUNT = 4
CHANNEL_COUNT = 128
KERNEL_SIZES = (1, 3, 1, 3, 1)
NATIVE_STEP_COUNT = 5000
ADAPTATION_STEP_COUNT = 450
NATIVE_MIXTURE = {"sentence": 20, "word": 30, "syllable": 24, "cut": 30}
ADAPTATION_MIXTURE = NATIVE_MIXTURE | {"sentence": 14, "learner": 20}
# The probability of an error, by the number of experts who marked one.
ERROR_TARGETS = torch.tensor([0.0, 0.3, 0.8, 1.0])


class ToneNetwork(nn.Module):
    def __init__(self):
        super().__init__()
        self.stem = nn.Conv1d(INPUT_COUNT, CHANNEL_COUNT, 1)
        self.blocks = nn.ModuleList(nn.Conv1d(CHANNEL_COUNT, CHANNEL_COUNT, size, padding="same") for size in KERNEL_SIZES)
        self.output = nn.Conv1d(CHANNEL_COUNT, 2 * TONE_COUNT, 1)
        self.dropout = nn.Dropout(0.1)

    def forward(self, inputs: torch.Tensor, is_syllable: torch.Tensor) -> torch.Tensor:
        """Rows that are not syllables stay zero, like the padding that inference adds."""
        hidden = self.stem(inputs.T).relu() * is_syllable
        for block in self.blocks:
            hidden = hidden + block(hidden).relu() * is_syllable
        return self.output(self.dropout(hidden)).T


def compute_loss(outputs: torch.Tensor, spoken_tones: torch.Tensor, votes: torch.Tensor) -> torch.Tensor:
    log_probabilities, error_logits = outputs[:, :TONE_COUNT].log_softmax(1), outputs[:, TONE_COUNT:]
    is_native, errors = votes == NO_VOTES, ERROR_TARGETS[votes.clamp(min=0)]
    log_accepted = log_probabilities.masked_fill(~spoken_tones, -1e4).logsumexp(1)
    log_rejected = log_probabilities.masked_fill(spoken_tones, -1e4).logsumexp(1)
    # The machine-generated pinyin has errors, so no label is fully trusted.
    tone_loss = -(votes <= 0).float() * (log_accepted.exp() + 0.005).log() - (votes >= 2).float() * log_rejected
    tone_loss = tone_loss * torch.where(is_native, 1.0, 0.3)

    binary_loss = nn.functional.binary_cross_entropy_with_logits
    accepted_logits = error_logits.masked_fill(~spoken_tones, 1e4).amin(1)
    expert_loss = binary_loss(accepted_logits, errors, reduction="none") * torch.where(is_native, 0.2, 6.0)
    other_losses = binary_loss(error_logits, torch.ones_like(error_logits), reduction="none") * ~spoken_tones
    return (tone_loss + expert_loss + 0.02 * (votes <= 0) * other_losses.sum(1)).mean()


def train(network: ToneNetwork, pools: dict, mixture: dict[str, int], step_count: int, learning_rate: float, seed: int) -> None:
    random = np.random.default_rng([seed, step_count])
    torch.manual_seed(seed)
    optimizer = torch.optim.AdamW(network.parameters(), learning_rate, weight_decay=0.1, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, learning_rate, step_count, pct_start=0.05)
    network.train()
    for _ in range(step_count):
        sequences = []
        for name, count in mixture.items():
            drawn = [pools[name][index] for index in random.integers(len(pools[name]), size=count)]
            sequences += [cut_word(sentence, random) for sentence in drawn] if name == "cut" else drawn
        inputs, spoken_tones, votes = build_batch(sequences, random)
        is_syllable = spoken_tones.any(1)
        loss = compute_loss(network(inputs, is_syllable)[is_syllable], spoken_tones[is_syllable], votes[is_syllable])
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
    logging.info("trained for %d steps", step_count)


def build_native_pools(sequences: list[Sequence]) -> dict[str, list[Sequence]]:
    natives = [sequence for sequence in sequences if sequence.clip["split"] == "train"]
    sentences = [sequence for sequence in natives if not sequence.clip["set"].startswith("cmn-")]
    isolated = [sequence for sequence in natives if sequence.clip["set"].startswith("cmn-")]
    return {
        "sentence": sentences,
        "cut": sentences,
        "word": [sequence for sequence in isolated if len(sequence.inputs) > 1],
        "syllable": [sequence for sequence in isolated if len(sequence.inputs) == 1],
    }


def export(network: ToneNetwork, path: Path) -> None:
    tensors = export_convolution("stem", network.stem) | export_convolution("output", network.output)
    for index, block in enumerate(network.blocks):
        tensors |= export_convolution(f"block{index}", block)
    write_tensors(path, tensors)


def train_member(work_directory: Path, sequences: list[Sequence], seed: int) -> None:
    pools = build_native_pools(sequences)
    torch.manual_seed(seed)
    native_network = ToneNetwork()
    train(native_network, pools, NATIVE_MIXTURE, NATIVE_STEP_COUNT, 3e-3, seed)
    for fold in [*range(FOLD_COUNT), None]:
        network = copy.deepcopy(native_network)
        learners = [item for item in sequences if item.clip["split"] == "learner" and item.clip["fold"] != fold]
        train(network, pools | {"learner": learners}, ADAPTATION_MIXTURE, ADAPTATION_STEP_COUNT, 1.2e-3, seed)
        model_directory = work_directory / "models" / ("final" if fold is None else f"fold-{fold}")
        export(network, model_directory / f"tone-{seed}.bin")
    torch.save(network.state_dict(), work_directory / f"tone-final-{seed}.pt")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    work_directory = parser.parse_args().work_directory
    sequences = [sequence for variant in range(VARIANT_COUNT) for sequence in load_sequences(work_directory, variant)]
    for seed in SEEDS:
        train_member(work_directory, sequences, seed)


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.set_num_threads(1)
    main()
