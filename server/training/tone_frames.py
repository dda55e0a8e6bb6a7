"""Builds augmented batches for the tone network that reads one row per 10 ms frame."""

import numpy as np
import torch

from tones import Sequence

# The columns of speech.ToneInputs.Frames.
HEIGHT, SLOPE, VOICING, PERIODICITY, ENERGY, IS_INITIAL, IS_FINAL, POSITION, FINAL_DURATION, CENTER_UNCERTAINTY = range(10)
TIMBRE = slice(17, 27)

STRIDE = 3
MAX_DILATION = 8
NO_SYLLABLE = -1
MIN_FRAME_COUNT = 4
DRIFT_KNOT_INTERVAL = 20


def build_frame_batch(sequences: list[Sequence], random: np.random.Generator | None) -> tuple[torch.Tensor, ...]:
    """Returns the frames, with empty ones between sequences; the syllable to whose final each belongs;
    and which of the network's rows lie within a sequence. Augments if random is given."""
    all_frames, all_owners, is_inside, syllable_count = [], [], [], 0
    for sequence in sequences:
        frames, owners = sequence.frames, np.full(len(sequence.frames), NO_SYLLABLE)
        for index, (start, end) in enumerate(sequence.finals):
            owners[start:end] = index
        if random is not None:
            frames, owners = augment_frames(sequence, owners, random)
        padding_count = -len(frames) % STRIDE + MAX_DILATION * STRIDE
        all_frames += [frames, np.zeros((padding_count, frames.shape[1]), np.float32)]
        all_owners += [np.where(owners == NO_SYLLABLE, owners, owners + syllable_count), np.full(padding_count, NO_SYLLABLE)]
        is_inside.append(np.arange(0, len(frames) + padding_count, STRIDE) < len(frames))
        syllable_count += len(sequence.finals)
    return tuple(torch.from_numpy(np.concatenate(parts)) for parts in (all_frames, all_owners, is_inside))


def augment_frames(sequence: Sequence, owners: np.ndarray, random: np.random.Generator) -> tuple[np.ndarray, np.ndarray]:
    """Returns the frames and their owners in another tempo, pitch range, register and voice quality."""
    frames, is_word = sequence.frames, sequence.clip["set"].startswith("cmn-")
    start, end = sequence.finals[-1]
    if is_word and np.flatnonzero(sequence.spoken_tones[-1]).tolist() == [2] and end - start > 10:
        frames = vary_third_tone(frames[:end].copy(), start, random)

    # Learners speak more slowly than the natives' sentences, and faster than their isolated words.
    mean_log_tempo = 0.15 if is_word else 0 if sequence.clip["split"] == "learner" else -0.25
    tempo = np.exp(random.normal(mean_log_tempo, 0.25 if is_word else 0.18))
    indexes = np.linspace(0, len(frames), max(int(len(frames) / tempo), MIN_FRAME_COUNT), endpoint=False).astype(int)
    frames, owners = frames[indexes], owners[indexes]

    # Both speakers of the isolated words use a wider range than most people do.
    scale = np.exp(random.normal(-0.15, 0.3) if is_word else random.normal(0, 0.15))
    has_profile = frames[0, CENTER_UNCERTAINTY] < 0.4
    knots = np.arange(0, len(frames) + DRIFT_KNOT_INTERVAL, DRIFT_KNOT_INTERVAL)
    drift = np.interp(np.arange(len(frames)), knots, random.normal(0, 0.07, len(knots)))
    offset = drift + has_profile * random.normal(0, 0.4 if is_word else 0.15)
    is_speech = frames[:, IS_INITIAL] + frames[:, IS_FINAL]
    frames[:, HEIGHT] = frames[:, HEIGHT] * scale + offset * is_speech
    frames[:, SLOPE] *= scale * tempo
    frames[:, FINAL_DURATION] -= 2 * np.log(tempo) * frames[:, IS_FINAL]
    frames[:, PERIODICITY] -= abs(random.normal(0, 0.15)) * is_speech
    frames[:, ENERGY] += random.normal(0, 0.15) * is_speech
    # Without timbre now and then, the network cannot lean on it to recognize common words.
    has_timbre = (random.random(len(sequence.finals)) > 0.3)[owners] * frames[:, IS_FINAL]
    frames[:, TIMBRE] = (frames[:, TIMBRE] + random.normal(0, 0.3, TIMBRE.stop - TIMBRE.start)) * has_timbre[:, None]
    return frames, owners


def vary_third_tone(frames: np.ndarray, start: int, random: np.random.Generator) -> np.ndarray:
    """Sometimes cuts the rise off the last final, which begins at start, or makes it creaky."""
    if random.random() < 0.3:
        length = int((len(frames) - start) * random.uniform(0.55, 0.9))
        frames = frames[: start + length]
        frames[start:, POSITION] = (2 * np.arange(length) + 1) / length - 1
        frames[start:, FINAL_DURATION] = 2 * np.log(length / 20)
    if random.random() < 0.25:
        creak = frames[start + int((len(frames) - start) * random.uniform(0.1, 0.55)) :]
        creak[:, HEIGHT] = creak[0, HEIGHT]
        creak[:, [SLOPE, VOICING]] = 0
        creak[:, PERIODICITY] = random.normal(-0.7, 0.3, len(creak))
        if random.random() < 0.35:
            # The tracker follows the ringing of a formant instead.
            creak[:, HEIGHT] += random.uniform(1.5, 4)
            creak[:, VOICING] = 1
            creak[:, PERIODICITY] += random.uniform(0.3, 1.3)
    return frames
