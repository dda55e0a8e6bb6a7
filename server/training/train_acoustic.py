"""Trains the acoustic model, which gives each 20 ms frame a likelihood for every HMM state."""

import argparse
import logging
from pathlib import Path

import numpy as np
import torch
from torch import nn

from frames import BAND_COUNT, STATE_COUNT, VARIANT_COUNT, BatchSampler, Clip, Corpus, Slowdown
from weights import export_convolution, write_tensors

SEED = 1
FOLD_COUNT = 4
CHANNEL_COUNT = 192
DILATIONS = (1, 2, 1, 3, 2, 1)
LEARNING_RATE = 2e-3
ROUND_STEP_COUNT = 1000
CONSTANT_ROUND_COUNT = 9
DECAY_ROUND_COUNT = 6
REALIGNMENT_ROUNDS = (0, 1, 3, 8)
ADAPTATION_STEP_COUNT = 500
MILD_SLOWDOWN = Slowdown(share=0.25, lowest_tempo=0.6)
STRONG_SLOWDOWN = Slowdown(share=0.45, lowest_tempo=0.42)


class AcousticNetwork(nn.Module):
    def __init__(self):
        super().__init__()
        self.stem = nn.Sequential(nn.Conv1d(BAND_COUNT, CHANNEL_COUNT, 6, 2, 2), nn.BatchNorm1d(CHANNEL_COUNT))
        self.blocks = nn.ModuleList(
            nn.Sequential(nn.Conv1d(CHANNEL_COUNT, CHANNEL_COUNT, 3, 1, dilation, dilation), nn.BatchNorm1d(CHANNEL_COUNT))
            for dilation in DILATIONS
        )
        self.output = nn.Conv1d(CHANNEL_COUNT, STATE_COUNT, 1)

    def forward(self, decibels: torch.Tensor) -> torch.Tensor:
        """Maps (clip, frame, band) to logits as (clip, state, network frame)."""
        hidden = self.stem((decibels.transpose(1, 2) + 35) / 15).relu()
        for block in self.blocks:
            hidden = hidden + block(hidden).relu()
        return self.output(hidden)


class Trainer:
    def __init__(self, work_directory: Path):
        torch.manual_seed(SEED)
        self.work_directory = work_directory
        self.corpus = Corpus(work_directory)
        self.network = AcousticNetwork()
        self.optimizer = torch.optim.AdamW(self.network.parameters(), LEARNING_RATE, (0.9, 0.98), weight_decay=0.05)
        self.natives = self.select_clips("train")

    def select_clips(self, split: str) -> list[Clip]:
        return [clip for clip in self.corpus.clips if clip.record["split"] == split]

    def train(self, sampler: BatchSampler, learning_rates: np.ndarray, seed: int) -> None:
        random = np.random.default_rng([SEED, seed])
        self.network.train()
        losses = []
        for learning_rate in learning_rates:
            self.optimizer.param_groups[0]["lr"] = float(learning_rate)
            decibels, labels = sampler.draw_batch(random)
            loss = nn.functional.cross_entropy(self.network(decibels), labels, label_smoothing=0.02)
            self.optimizer.zero_grad()
            loss.backward()
            self.optimizer.step()
            losses.append(loss.item())
        logging.info("seed %d: loss %.3f", seed, np.mean(losses[-200:]))

    @torch.no_grad()
    def realign(self, clips: list[Clip]) -> None:
        self.network.eval()
        log_prior = self.corpus.compute_log_prior()
        # One pass over many concatenated clips is much faster than one pass per clip.
        for first in range(0, len(clips), 16):
            batch = clips[first : first + 16]
            decibels = np.concatenate([self.corpus.read_clip(clip) for clip in batch])
            scores = self.network(torch.from_numpy(decibels)[None])[0].T.log_softmax(1) - log_prior
            for clip, clip_scores in zip(batch, scores.split([clip.length for clip in batch])):
                self.corpus.align(clip, clip_scores.numpy())
        logging.info("aligned %d clips", len(clips))

    def bootstrap(self) -> None:
        """Learns first alignments on the short, clean sets, from uniform ones."""
        clean = [clip for clip in self.natives if clip.record["set"] != "common-voice"]
        for clip in clean:
            self.corpus.align_uniformly(clip)
        for seed in range(3):
            self.train(BatchSampler(self.corpus, clean, 1, MILD_SLOWDOWN), np.full(120, LEARNING_RATE), seed)
            self.realign(clean)

    def train_round(self, index: int) -> None:
        if index in REALIGNMENT_ROUNDS:
            # The bootstrapped model has heard three voices, so it starts on the shorter sentences.
            self.realign([clip for clip in self.natives if index > 0 or len(clip.record["states"]) <= 16])
        slowdown = MILD_SLOWDOWN if index < CONSTANT_ROUND_COUNT else STRONG_SLOWDOWN
        sampler = BatchSampler(self.corpus, self.natives, min(index + 1, VARIANT_COUNT), slowdown)
        progress = index - CONSTANT_ROUND_COUNT + np.arange(ROUND_STEP_COUNT) / ROUND_STEP_COUNT
        self.train(sampler, LEARNING_RATE * np.minimum(1, 1 - progress / DECAY_ROUND_COUNT), 100 + index)

    def adapt(self, held_out_fold: int) -> None:
        """Fine-tunes on the correct syllables of the learners outside held_out_fold."""
        learners = [clip for clip in self.select_clips("learner") if clip.record["fold"] != held_out_fold]
        sampler = BatchSampler(self.corpus, self.natives + learners, VARIANT_COUNT, STRONG_SLOWDOWN, learner_share=0.35)
        self.train(sampler, np.linspace(LEARNING_RATE / 6, 0, ADAPTATION_STEP_COUNT), 300)

    def run_stage(self, name: str, stage) -> None:
        """Runs stage and saves a checkpoint, or loads the checkpoint if it exists."""
        path = self.work_directory / f"acoustic-{name}.pt"
        if not path.exists():
            stage()
            labels = torch.from_numpy(self.corpus.labels).short()
            torch.save([self.network.state_dict(), self.optimizer.state_dict(), labels], path)
        network_state, optimizer_state, labels = torch.load(path)
        self.network.load_state_dict(network_state)
        self.optimizer.load_state_dict(optimizer_state)
        self.corpus.labels = labels.long().numpy()

    def export(self, model_name: str) -> None:
        tensors = export_convolution("stem", *self.network.stem) | export_convolution("output", self.network.output)
        for index, block in enumerate(self.network.blocks):
            tensors |= export_convolution(f"block{index}", *block)
        tensors["log_prior"] = self.corpus.compute_log_prior()
        write_tensors(self.work_directory / "models" / model_name / "acoustic.bin", tensors)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    trainer = Trainer(parser.parse_args().work_directory)
    trainer.run_stage("bootstrap", trainer.bootstrap)
    for index in range(CONSTANT_ROUND_COUNT + DECAY_ROUND_COUNT):
        trainer.run_stage(f"round-{index}", lambda: trainer.train_round(index))
        if index == CONSTANT_ROUND_COUNT - 1:
            # This model aligns the tone network's training data, so both can train at once.
            trainer.export("aligner")
    for fold in [*range(FOLD_COUNT), None]:
        model_name = "final" if fold is None else f"fold-{fold}"
        trainer.run_stage("native", lambda: trainer.realign(trainer.select_clips("learner")))
        trainer.run_stage(model_name, lambda: trainer.adapt(fold))
        trainer.export(model_name)


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.set_num_threads(1)
    main()
