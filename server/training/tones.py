"""Loads the tone networks' inputs and labels, which export-tones wrote."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np

SYLLABLE_INPUT_COUNT, FRAME_INPUT_COUNT = 143, 27
TONE_COUNT = 5
VARIANT_COUNT = 2
MAX_WORD_LENGTH = 4
NO_VOTES = -1


@dataclass
class Sequence:
    """Consecutive syllables of one clip, with the fields of speech.ToneInputs."""

    clip: dict
    spoken_tones: np.ndarray  # One flag per syllable and tone.
    votes: np.ndarray
    syllables: np.ndarray
    frames: np.ndarray | None = None
    finals: np.ndarray | None = None

    def crop(self, start: int, end: int) -> "Sequence":
        """Returns a range of the syllables, without frames."""
        return Sequence(self.clip, self.spoken_tones[start:end], self.votes[start:end], self.syllables[start:end].copy())


def load_sequences(work_directory: Path, variant: int) -> list[Sequence]:
    clips = json.loads((work_directory / "clips.json").read_text())
    sequences = []
    with open(work_directory / f"tones-{variant}.bin", "rb") as values:

        def read_rows(row_count: int, column_count: int) -> np.ndarray:
            return np.fromfile(values, "<f4", row_count * column_count).reshape(row_count, column_count)

        for record in json.loads((work_directory / f"tones-{variant}.json").read_text()):
            clip, labels = clips[record["clipIndex"]], record["syllables"]
            spoken_tones = np.array([[tone in label["spokenTones"] for tone in range(1, 6)] for label in labels])
            digits = clip["columns"].get("tone_error_votes")
            votes = np.array([int(digits[label["row"]]) if digits else NO_VOTES for label in labels])
            syllables, frames = read_rows(len(labels), SYLLABLE_INPUT_COUNT), read_rows(record["frameCount"], FRAME_INPUT_COUNT)
            sequences.append(Sequence(clip, spoken_tones, votes, syllables, frames, np.array(record["finals"])))
    return sequences
