"""Loads the frames that export-frames wrote, aligns them, and samples augmented batches."""

import json
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch

BAND_COUNT = 48
FLOOR_DECIBELS = -65
STEPS_PER_DECIBEL = 3
VARIANT_COUNT = 4
SILENCE_STATE = 0
STATE_COUNT = 154
IGNORED = -100
CHUNK_LENGTH = 80  # Network frames of 20 ms.
BATCH_SIZE = 24
SILENCE_MARGIN = 12
SET_WEIGHTS = {"cmn-syllables": 1.5, "cmn-words": 0.6, "aishell3": 0.7}


@dataclass
class Clip:
    record: dict
    start: int  # In network frames, from the start of the frames file.
    length: int


@dataclass
class Slowdown:
    """Stretches a share of the chunks: learners, and natives who say one word, speak slowly."""

    share: float
    lowest_tempo: float


class Corpus:
    def __init__(self, work_directory: Path):
        self.work_directory = work_directory
        self.clips: list[Clip] = []
        frame_count = 0
        for record in json.loads((work_directory / "clips.json").read_text()):
            self.clips.append(Clip(record, frame_count, record["frameCount"] // 2))
            frame_count += record["frameCount"] // 2
        self.labels = np.full(frame_count, IGNORED, np.int64)
        self.variants: dict[int, np.ndarray] = {}

    def read_decibels(self, variant: int, frame_indexes: np.ndarray) -> np.ndarray:
        """Returns the two spectrum frames of each network frame in frame_indexes."""
        if variant not in self.variants:
            steps = np.memmap(self.work_directory / f"frames-{variant}.bin", np.uint8, "r")
            self.variants[variant] = np.asarray(steps).reshape(-1, 2, BAND_COUNT)
        steps = self.variants[variant][frame_indexes].reshape(-1, BAND_COUNT)
        return steps.astype(np.float32) / STEPS_PER_DECIBEL + FLOOR_DECIBELS

    def read_clip(self, clip: Clip) -> np.ndarray:
        return self.read_decibels(0, np.arange(clip.start, clip.start + clip.length))

    def align_uniformly(self, clip: Clip) -> None:
        """Spreads the clip's states evenly over its loud part: the flat start."""
        loud = np.flatnonzero(self.read_clip(clip).max(axis=1) > -32) // 2
        states = np.array([state for syllable in clip.record["states"] for unit in syllable for state in unit])
        labels = np.full(clip.length, SILENCE_STATE)
        span = loud[-1] + 1 - loud[0]
        labels[loud[0] : loud[-1] + 1] = states[np.arange(span) * len(states) // span]
        self.labels[clip.start : clip.start + clip.length] = labels

    def align(self, clip: Clip, log_likelihoods: np.ndarray) -> None:
        """Labels the clip by Viterbi alignment, leaving out units that an expert marked wrong."""
        states, labels = [SILENCE_STATE], [SILENCE_STATE]
        for index, syllable in enumerate(clip.record["states"]):
            for unit, column in zip(syllable, ("initial_error_votes", "final_error_votes")):
                votes = clip.record["columns"].get(column)
                states += unit
                labels += [IGNORED] * len(unit) if votes and votes[index] != "0" else unit
            states.append(SILENCE_STATE)
            labels.append(SILENCE_STATE)
        path = find_best_path(log_likelihoods[:, states], np.array(states) == SILENCE_STATE)
        self.labels[clip.start : clip.start + clip.length] = IGNORED if path is None else np.array(labels)[path]

    def compute_log_prior(self) -> torch.Tensor:
        counts = np.bincount(self.labels[self.labels >= 0], minlength=STATE_COUNT) + 500.0
        # The corpus's share of silence says nothing about a learner's recording.
        counts[SILENCE_STATE] = 0.04 * counts[1:].sum()
        return torch.tensor(np.log(counts / counts.sum()), dtype=torch.float32)


def find_best_path(scores: np.ndarray, is_optional: np.ndarray) -> np.ndarray | None:
    """Returns each frame's node on the best left-to-right path, or None if frames are too few."""
    frame_count, node_count = scores.shape
    skip_costs = np.where(np.roll(is_optional, 1), 0, -np.inf)
    entry_costs = np.where(is_optional, -2.0, 0)
    totals = np.full((frame_count, node_count + 2), -np.inf)  # Two columns of padding on the left.
    totals[0, 2:4] = scores[0, :2]
    for frame in range(1, frame_count):
        previous = totals[frame - 1]
        entering = np.maximum(previous[1:-1] + entry_costs, previous[:-2] + skip_costs)
        totals[frame, 2:] = np.maximum(previous[2:], entering) + scores[frame]
    node = node_count - 2 + int(totals[-1, -1] > totals[-1, -2])
    if totals[-1, node + 2] == -np.inf:
        return None
    path = np.empty(frame_count, np.int64)
    for frame in range(frame_count - 1, -1, -1):
        path[frame] = node
        skip, advance, stay = totals[frame - 1, node : node + 3]
        options = (stay, advance + entry_costs[node], skip + skip_costs[node])
        node -= options.index(max(options))
    return path


class BatchSampler:
    """Draws chunks of the clips' speech, with less weight on speakers who have much of it."""

    def __init__(self, corpus: Corpus, clips: list[Clip], variant_count: int, slowdown: Slowdown, learner_share: float = 0):
        self.corpus, self.variant_count, self.slowdown = corpus, variant_count, slowdown
        clip_counts = Counter(clip.record["speaker"] for clip in clips)
        spans, weights, is_learner = [], [], []
        for clip in clips:
            speech = np.flatnonzero(corpus.labels[clip.start : clip.start + clip.length] > SILENCE_STATE)
            if len(speech) == 0:
                continue
            span = np.arange(max(speech[0] - SILENCE_MARGIN, 0), min(speech[-1] + SILENCE_MARGIN, clip.length))
            spans.append(clip.start + span)
            weights.append(np.full(len(span), get_clip_weight(clip, clip_counts[clip.record["speaker"]])))
            is_learner.append(np.full(len(span), clip.record["split"] == "learner"))
        self.frame_indexes = np.concatenate(spans)
        weights, is_learner = np.concatenate(weights), np.concatenate(is_learner)
        if learner_share:
            weights[is_learner] = learner_share / (1 - learner_share) * weights[~is_learner].sum() / is_learner.sum()
        self.cumulative_weights = np.cumsum(weights[:-CHUNK_LENGTH])

    def draw_batch(self, random: np.random.Generator) -> tuple[torch.Tensor, torch.Tensor]:
        """Returns decibels as (chunk, frame, band) and labels as (chunk, network frame)."""
        starts = np.searchsorted(self.cumulative_weights, random.random(BATCH_SIZE) * self.cumulative_weights[-1])
        inputs, labels = [], []
        for start in starts:
            tempo = random.uniform(self.slowdown.lowest_tempo, 1) if random.random() < self.slowdown.share else 1
            positions = (np.arange(2 * CHUNK_LENGTH) * tempo).astype(int)
            indexes = self.frame_indexes[start : start + CHUNK_LENGTH]
            variant = 0 if random.random() < 0.35 else random.integers(self.variant_count)
            inputs.append(augment_spectrum(self.corpus.read_decibels(variant, indexes)[positions], random))
            labels.append(self.corpus.labels[indexes[positions[::2] // 2]])
        return torch.from_numpy(np.stack(inputs)), torch.from_numpy(np.stack(labels))


def get_clip_weight(clip: Clip, speaker_clip_count: int) -> float:
    if clip.record["set"] in SET_WEIGHTS:
        return SET_WEIGHTS[clip.record["set"]]
    return min(1.0, 25 / speaker_clip_count) ** 0.3 * (2.0 if clip.record["speaker"].startswith("cv-f") else 1.2)


def augment_spectrum(decibels: np.ndarray, random: np.random.Generator) -> np.ndarray:
    """Applies frequency warping, equalization, noise, band limiting and band masking."""
    bands = np.arange(BAND_COUNT)

    def draw_curve(knot_count: int, deviation: float) -> np.ndarray:
        return np.interp(bands, np.linspace(0, BAND_COUNT - 1, knot_count), random.normal(0, deviation, knot_count))

    warp = (random.uniform(-1.3, 1.3) + draw_curve(4, 0.4)) * np.minimum(1, bands / 14)
    sources = np.clip(bands + warp, 0, BAND_COUNT - 1)
    interpolation = np.maximum(0, 1 - np.abs(bands[:, None] - sources)).astype(np.float32)
    gain = draw_curve(7, 3.5) + random.normal(0, 4) * np.linspace(-0.5, 1.5, BAND_COUNT) + random.normal(0, 3)
    if random.random() < 0.08:
        gain -= 15 * np.clip(bands - random.integers(35, 45), 0, 4)
    power = np.exp((decibels @ interpolation + gain.astype(np.float32)) * np.float32(np.log(10) / 10))
    power = np.maximum(power, np.float32(10 ** (FLOOR_DECIBELS / 10)))
    if random.random() < 0.3:
        noise = random.uniform(-58, -34) + draw_curve(4, 4) + random.normal(0, 3, power.shape)
        power += np.exp(noise * np.log(10) / 10)
    decibels = 10 * np.log10(power)
    if random.random() < 0.5:
        first = random.integers(BAND_COUNT - 5)
        masked = decibels[:, first : first + random.integers(2, 7)]
        masked[:] = masked.mean(axis=1, keepdims=True)
    return decibels
