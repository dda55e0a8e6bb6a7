"""Writes random inputs and PyTorch's outputs for them, which a Go test compares with its own."""

import argparse
from pathlib import Path

import torch

from frames import BAND_COUNT
from tones import INPUT_COUNT
from train_acoustic import AcousticNetwork
from train_tone import SEEDS, ToneNetwork
from weights import write_tensors


@torch.no_grad()
def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    acoustic_network, tone_networks = AcousticNetwork().eval(), [ToneNetwork().eval() for _ in SEEDS]
    acoustic_network.load_state_dict(torch.load(arguments.work_directory / "acoustic-final.pt")[0])
    for seed, network in zip(SEEDS, tone_networks):
        network.load_state_dict(torch.load(arguments.work_directory / f"tone-final-{seed}.pt"))
    torch.manual_seed(1)
    decibels, tone_inputs = torch.randn(46, BAND_COUNT) * 8 - 35, torch.randn(7, INPUT_COUNT)
    tensors = {
        "decibels": decibels,
        "acoustic_logits": acoustic_network(decibels[None])[0].T,
        "tone_inputs": tone_inputs,
        "tone_logits": torch.stack([network(tone_inputs, torch.ones(len(tone_inputs))) for network in tone_networks]).mean(0),
    }
    write_tensors(arguments.output_path, tensors)


if __name__ == "__main__":
    main()
