"""Builds augmented batches for the tone network that reads one row per syllable."""

import numpy as np
import torch

from tones import MAX_WORD_LENGTH, Sequence

# The columns of speech.ToneInputs.Syllables.
INITIAL_POINT_COUNT, POINT_COUNT = 3, 16
HEIGHT, SHAPE, VOICING, PERIODICITY, ENERGY = range(5)
CURVE_COLUMN_COUNT = 5 * POINT_COUNT
LEVEL, FINAL_DURATION, INITIAL_DURATION, GAP_BEFORE, GAP_AFTER, CENTER_UNCERTAINTY = range(80, 86)
TIMBRE, TIMBRE_BAND_COUNT = slice(93, 143), 10

EDGE_GAP = np.log1p(15) / 2
# The mean level of each tone in isolation, in the input's units of four semitones.
CITATION_LEVELS = np.array([0.7, -0.25, -0.95, 0.35, -0.4])


def cut_word(sentence: Sequence, random: np.random.Generator) -> Sequence:
    """Presents the last syllables of a phrase as an isolated word: two voices are too few for those."""
    end = 1 + random.choice(np.flatnonzero(sentence.syllables[:, GAP_AFTER] > 1))
    word = sentence.crop(max(0, end - random.choice([1, 1, 2, 2, 3])), end)
    word.syllables[0, GAP_BEFORE] = word.syllables[-1, GAP_AFTER] = EDGE_GAP
    word.syllables[:, [FINAL_DURATION, INITIAL_DURATION]] += random.uniform(0, 1) * np.array([1.2, 0.4], np.float32)
    has_profile = random.random() < 0.75
    # Undo declination, or center the word on itself as a first recording would be.
    offset = -word.syllables[:, LEVEL].mean()
    if has_profile:
        offset += CITATION_LEVELS[word.spoken_tones.argmax(axis=1)].mean() - 0.1 * (len(word.syllables) > 1)
    word.syllables[:, [*range(POINT_COUNT), LEVEL]] += offset
    word.syllables[:, CENTER_UNCERTAINTY] = 2 / (len(word.syllables) + 10 * has_profile)
    return word


def build_syllable_batch(sequences: list[Sequence], random: np.random.Generator | None) -> tuple[torch.Tensor, torch.Tensor]:
    """Returns the rows, with an empty one between sequences, and which are syllables. Augments if random is given."""
    inputs = np.concatenate([sequence.syllables for sequence in sequences])
    owners = np.repeat(np.arange(len(sequences)), [len(sequence.syllables) for sequence in sequences])
    if random is not None:
        augment_inputs(inputs, owners, np.concatenate([sequence.spoken_tones for sequence in sequences]), random)
    is_syllable = np.zeros(len(inputs) + len(sequences), bool)
    is_syllable[np.arange(len(inputs)) + owners] = True
    padded = np.zeros((len(is_syllable), inputs.shape[1]), np.float32)
    padded[is_syllable] = inputs
    return torch.from_numpy(padded), torch.from_numpy(is_syllable)


def augment_inputs(inputs: np.ndarray, owners: np.ndarray, spoken_tones: np.ndarray, random: np.random.Generator) -> None:
    """Varies pitch range, register, timing, loudness and voice quality, in place."""
    row_count = len(inputs)
    is_word = np.bincount(owners)[owners] <= MAX_WORD_LENGTH
    strength = np.where(is_word, 1.0, 0.5)

    def draw_per_sequence(deviation) -> np.ndarray:
        return deviation * random.normal(size=owners[-1] + 1)[owners]

    def draw_per_row(deviation) -> np.ndarray:
        return deviation * random.normal(size=row_count)

    curves = inputs[:, :CURVE_COLUMN_COUNT].reshape(row_count, -1, POINT_COUNT).copy()
    ramp = np.linspace(-1, 1, POINT_COUNT)
    warp_finals(curves[:, :, INITIAL_POINT_COUNT:], np.exp(draw_per_row(0.25 * strength)), is_word, spoken_tones, random)

    add_creak(curves, is_word & spoken_tones[:, 2] & (spoken_tones.sum(axis=1) == 1), random)

    # Both speakers of the isolated words use a wider range than most people do.
    scale = np.exp(draw_per_sequence(0.3 * strength) - 0.15 * is_word)
    has_profile = inputs[:, CENTER_UNCERTAINTY] < 0.4
    offset = draw_per_sequence(0.4 * strength) * has_profile + draw_per_row(0.06)
    tilt = draw_per_row(0.1 * strength)[:, None] * ramp
    curves[:, HEIGHT] = curves[:, HEIGHT] * scale[:, None] + offset[:, None] + tilt
    curves[:, SHAPE] = curves[:, SHAPE] * scale[:, None] + tilt
    curves[:, PERIODICITY] -= np.abs(draw_per_sequence(0.3 * strength))[:, None]
    curves[:, ENERGY] += draw_per_row(0.25 * strength)[:, None] + draw_per_row(0.35 * strength)[:, None] * ramp
    inputs[:, :CURVE_COLUMN_COUNT] = curves.reshape(row_count, -1)
    inputs[:, LEVEL] = inputs[:, LEVEL] * scale + offset
    inputs[:, FINAL_DURATION] += draw_per_sequence(0.45) + draw_per_row(0.2 * strength)
    inputs[:, INITIAL_DURATION] += draw_per_row(0.25 * strength) * (inputs[:, INITIAL_DURATION] > -1)
    equalization = np.stack([draw_per_sequence(0.3) for _ in range(TIMBRE_BAND_COUNT)], axis=1)
    inputs[:, TIMBRE] += equalization.repeat(5, axis=1)
    # Without timbre now and then, the network cannot lean on it to recognize common words.
    inputs[random.random(row_count) < 0.2, TIMBRE] = 0
    np.clip(inputs, -4, 4, out=inputs)


def warp_finals(
    curves: np.ndarray, exponents: np.ndarray, is_word: np.ndarray, spoken_tones: np.ndarray, random: np.random.Generator
) -> None:
    """Moves turning points in time, and cuts the rise off some isolated third tones, in place."""
    last = curves.shape[2] - 1
    is_half_third = is_word & spoken_tones[:, 2] & (spoken_tones.sum(axis=1) == 1) & (random.random(len(curves)) < 0.3)
    extents = np.where(is_half_third, random.uniform(0.55, 0.9, len(curves)), 1)
    positions = (np.linspace(0, 1, last + 1) ** exponents[:, None] * extents[:, None] * last)[:, None]
    lower = np.minimum(positions.astype(int), last - 1)
    fraction = positions - lower
    curves[:] = np.take_along_axis(curves, lower, 2) * (1 - fraction) + np.take_along_axis(curves, lower + 1, 2) * fraction


def add_creak(curves: np.ndarray, is_third_tone: np.ndarray, random: np.random.Generator) -> None:
    """Makes some third tones lose their pitch from a random point on, as creaky voice does, in place."""
    for row in np.flatnonzero(is_third_tone & (random.random(len(curves)) < 0.25)):
        start = INITIAL_POINT_COUNT + random.integers(0, 7)
        curves[row, [HEIGHT, SHAPE], start:] = curves[row, [HEIGHT, SHAPE], start - 1][:, None]
        curves[row, SHAPE] -= np.median(curves[row, SHAPE, INITIAL_POINT_COUNT:])
        curves[row, VOICING, start:] = 0
        curves[row, PERIODICITY, start:] = random.normal(-0.7, 0.3, POINT_COUNT - start)
        if start == INITIAL_POINT_COUNT:
            curves[row, [HEIGHT, SHAPE]] = 0
        elif random.random() < 0.35:
            # The tracker follows the ringing of a formant instead.
            curves[row, HEIGHT, start + 1 :] += random.uniform(1.5, 4)
            curves[row, VOICING, start + 1 :] = 1
            curves[row, PERIODICITY, start + 1 :] += random.uniform(0.3, 1.3)
