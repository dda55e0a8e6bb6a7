"""Writes random inputs and PyTorch's outputs for them, which a Go test compares with its own."""

import argparse
from pathlib import Path

import numpy as np
import torch

from frames import BAND_COUNT
from tones import FRAME_INPUT_COUNT, SYLLABLE_INPUT_COUNT, Sequence
from train_acoustic import AcousticNetwork
from train_tone import RECIPES, SEEDS
from weights import write_tensors

FINALS = [[3, 17], [22, 30], [30, 52], [61, 74]]
FRAME_COUNT = 75


def compute_acoustic_tensors(work_directory: Path) -> dict[str, torch.Tensor]:
    network = AcousticNetwork().eval()
    network.load_state_dict(torch.load(work_directory / "acoustic-final.pt")[0])
    decibels = torch.randn(46, BAND_COUNT) * 8 - 35
    return {"decibels": decibels, "acoustic_logits": network(decibels[None])[0].T}


def compute_tone_tensors(work_directory: Path) -> dict[str, torch.Tensor]:
    syllables, frames = torch.randn(len(FINALS), SYLLABLE_INPUT_COUNT), torch.randn(FRAME_COUNT, FRAME_INPUT_COUNT)
    sequence = Sequence({}, np.empty(0), np.empty(0), syllables.numpy(), frames.numpy(), np.array(FINALS))
    logits = []
    for kind, recipe in RECIPES.items():
        for seed in SEEDS:
            network = recipe.network_class()
            network.load_state_dict(torch.load(work_directory / f"tone-{kind}-{seed}.pt"))
            logits.append(network([sequence]))
    return {
        "tone_syllables": syllables,
        "tone_frames": frames,
        "tone_finals": torch.tensor(FINALS),
        "tone_logits": torch.stack(logits).mean(0),
    }


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    torch.manual_seed(1)
    tensors = compute_acoustic_tensors(arguments.work_directory) | compute_tone_tensors(arguments.work_directory)
    write_tensors(arguments.output_path, tensors)


if __name__ == "__main__":
    main()
