"""Trains the tone networks on natives, then adapts a copy of each to the learners outside each fold."""

import argparse
import copy
import logging
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import nn

from tone_networks import FrameNetwork, SyllableNetwork, ToneNetwork, average_groups
from tone_syllables import cut_word
from tones import NO_VOTES, TONE_COUNT, VARIANT_COUNT, Sequence, load_sequences

# One network of each kind per seed. Inference averages their outputs.
SEEDS = (1, 2, 3)
FOLD_COUNT = 4
# The probability of an error, by the number of experts who marked one.
ERROR_TARGETS = torch.tensor([0.0, 0.3, 0.8, 1.0])
# The experts' rating of a sentence is about this intercept less this slope times the root of its tone error rate.
RATING_INTERCEPT, RATING_SLOPE = 5.15, 3.0


@dataclass
class Phase:
    mixture: dict[str, int]  # Sequences per batch, by pool.
    step_count: int
    learning_rate: float
    input_noise: float
    dropout_rate: float
    rating_weight: float = 0


@dataclass
class Recipe:
    network_class: type[ToneNetwork]
    native: Phase
    # The learners are few, so this phase needs strong regularization.
    adaptation: Phase


RECIPES = {
    "syllable": Recipe(
        SyllableNetwork,
        Phase({"sentence": 20, "word": 30, "syllable": 24, "cut": 30}, 5000, 3e-3, 0.1, 0.1),
        Phase({"sentence": 12, "word": 20, "syllable": 16, "cut": 16, "learner": 24}, 900, 1.2e-3, 0.3, 0.3, 1),
    ),
    "frame": Recipe(
        FrameNetwork,
        Phase({"sentence": 10, "word": 8, "syllable": 6}, 5500, 3e-3, 0.15, 0.1),
        Phase({"sentence": 4, "word": 5, "syllable": 4, "learner": 12}, 800, 1.5e-3, 0.25, 0.2, 2),
    ),
}


def select_error_logits(outputs: torch.Tensor, spoken_tones: torch.Tensor) -> torch.Tensor:
    """Returns each syllable's logit of an error, for the correct tone that suits it best."""
    return outputs[:, TONE_COUNT:].masked_fill(~spoken_tones, 1e4).amin(1)


def compute_syllable_loss(outputs: torch.Tensor, spoken_tones: torch.Tensor, votes: torch.Tensor) -> torch.Tensor:
    log_probabilities, error_logits = outputs[:, :TONE_COUNT].log_softmax(1), outputs[:, TONE_COUNT:]
    is_native, errors = votes == NO_VOTES, ERROR_TARGETS[votes.clamp(min=0)]
    log_accepted = log_probabilities.masked_fill(~spoken_tones, -1e4).logsumexp(1)
    log_rejected = log_probabilities.masked_fill(spoken_tones, -1e4).logsumexp(1)
    # The machine-generated pinyin has errors, so no label is fully trusted.
    tone_loss = -(votes <= 0).float() * (log_accepted.exp() + 0.005).log() - (votes >= 2).float() * log_rejected
    tone_loss = tone_loss * torch.where(is_native, 1.0, 0.3)

    binary_loss = nn.functional.binary_cross_entropy_with_logits
    expert_loss = binary_loss(select_error_logits(outputs, spoken_tones), errors, reduction="none") * torch.where(is_native, 0.2, 6.0)
    other_losses = binary_loss(error_logits, torch.ones_like(error_logits), reduction="none") * ~spoken_tones
    return (tone_loss + expert_loss + 0.02 * (votes <= 0) * other_losses.sum(1)).mean()


def compute_rating_loss(error_logits: torch.Tensor, sequences: list[Sequence]) -> torch.Tensor:
    """Holds the mean error of each learner's sentence to the experts' rating of it."""
    owners = torch.repeat_interleave(torch.tensor([len(sequence.votes) for sequence in sequences]))
    error_rates = average_groups(error_logits.sigmoid()[:, None], owners, len(sequences))[:, 0]
    indexes = [index for index, sequence in enumerate(sequences) if sequence.clip["split"] == "learner"]
    ratings = torch.tensor([float(sequences[index].clip["columns"]["accuracy"]) for index in indexes])
    return nn.functional.mse_loss(RATING_INTERCEPT - RATING_SLOPE * error_rates[indexes].sqrt(), ratings)


def train(network: ToneNetwork, pools: dict[str, list[Sequence]], phase: Phase, seed: int) -> None:
    random = np.random.default_rng([seed, phase.step_count])
    torch.manual_seed(seed)
    optimizer = torch.optim.AdamW(network.parameters(), phase.learning_rate, weight_decay=0.1, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, phase.learning_rate, phase.step_count, pct_start=0.05)
    network.input_noise, network.dropout_rate = phase.input_noise, phase.dropout_rate
    for _ in range(phase.step_count):
        sequences = []
        for name, count in phase.mixture.items():
            drawn = [pools[name][index] for index in random.integers(len(pools[name]), size=count)]
            sequences += [cut_word(sentence, random) for sentence in drawn] if name == "cut" else drawn
        outputs = network(sequences, random)
        spoken_tones = torch.from_numpy(np.concatenate([sequence.spoken_tones for sequence in sequences]))
        votes = torch.from_numpy(np.concatenate([sequence.votes for sequence in sequences]))
        loss = compute_syllable_loss(outputs, spoken_tones, votes)
        if phase.rating_weight:
            loss = loss + phase.rating_weight * compute_rating_loss(select_error_logits(outputs, spoken_tones), sequences)
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()


def build_native_pools(sequences: list[Sequence]) -> dict[str, list[Sequence]]:
    natives = [sequence for sequence in sequences if sequence.clip["split"] == "train"]
    sentences = [sequence for sequence in natives if not sequence.clip["set"].startswith("cmn-")]
    isolated = [sequence for sequence in natives if sequence.clip["set"].startswith("cmn-")]
    return {
        "sentence": sentences,
        "cut": sentences,
        "word": [sequence for sequence in isolated if len(sequence.syllables) > 1],
        "syllable": [sequence for sequence in isolated if len(sequence.syllables) == 1],
    }


def train_member(work_directory: Path, sequences: list[Sequence], kind: str, seed: int) -> None:
    recipe, pools, name = RECIPES[kind], build_native_pools(sequences), f"tone-{kind}-{seed}"
    torch.manual_seed(seed)
    native_network = recipe.network_class()
    train(native_network, pools, recipe.native, seed)
    for fold in [*range(FOLD_COUNT), None]:
        network = copy.deepcopy(native_network)
        learners = [item for item in sequences if item.clip["split"] == "learner" and item.clip["fold"] != fold]
        train(network, pools | {"learner": learners}, recipe.adaptation, seed)
        network.export(work_directory / "models" / ("final" if fold is None else f"fold-{fold}") / f"{name}.bin")
    torch.save(network.state_dict(), work_directory / f"{name}.pt")
    logging.info("trained %s", name)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    work_directory = parser.parse_args().work_directory
    sequences = [sequence for variant in range(VARIANT_COUNT) for sequence in load_sequences(work_directory, variant)]
    for seed in SEEDS:
        for kind in RECIPES:
            train_member(work_directory, sequences, kind, seed)


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.set_num_threads(1)
    main()
