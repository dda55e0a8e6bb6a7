"""Fits the regressions that turn evidence into scores, and writes each model's calibration.json.

A fold's calibration never sees that fold's speakers. Thresholds come from the calibration natives."""

import argparse
import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from sklearn.feature_extraction import DictVectorizer
from sklearn.linear_model import LogisticRegression, Ridge

FOLD_COUNT = 4
THRESHOLD_LOGIT = np.log(60 / 40)
ERROR_TARGETS = (0.0, 0.3, 0.8, 1.0)  # By the number of experts who marked an error.
SUBSTITUTION_KINDS = {"tone": "wrongTone", "initial": "wrongInitial", "final": None}
# The share of native syllables that each score may mark, in quiet.
SENTENCE_FALSE_ALARM_RATES = {"tone": 0.018, "unit": 0.015}
WORD_FINAL_FALSE_ALARM_RATE = 0.004
# The share of substitutions in a word that each score must mark. Substitutions outnumber the
# natives' false alarms many times over, so they give a threshold that carries over to new speakers.
WORD_DETECTION_RATES = {"tone": 0.96, "initial": 0.83}
# In a word, a neutral tone is marked only this much further on than a full tone.
NEUTRAL_TONE_ALLOWANCE = 4.0
MISMATCH_FEATURES = ("fit", "initialMargin", "finalMargin", "replacedShare")
# Rejecting a learner who read the right text is the worse mistake, so these are lenient.
SENTENCE_MISS_RATE, WORD_MISS_RATE = 0.01, 0.1
RATING_FEATURES = {
    "accuracy": ("shortfall", "totalToneShortfall", "finalDuration"),
    "fluency": ("duration", "durationAndPauses", "pauseTime", "pauseRate", "wordBreakRate", "toneShortfall", "length"),
}


@dataclass
class Model:
    bias: float
    weights: dict[str, float]

    def predict(self, rows: list[dict]) -> np.ndarray:
        return np.array([self.bias + sum(self.weights.get(name, 0) * value for name, value in row.items()) for row in rows])

    def convert_to_score(self, threshold: float, slope: float) -> "Model":
        """Returns the model of a score's logit, given this model of an error's: threshold scores 60."""
        weights = {name: -slope * weight for name, weight in self.weights.items()}
        return Model(THRESHOLD_LOGIT - slope * (self.bias - threshold), weights)


def fit(estimator, rows: list[dict], targets, weights) -> Model:
    """Fits on standardized features, but leaves one-hot features small so that they are regularized more."""
    vectorizer = DictVectorizer(sparse=False)
    matrix = vectorizer.fit_transform(rows)
    is_one_hot = np.array(["=" in name for name in vectorizer.feature_names_])
    means, scales = matrix.mean(axis=0), np.where(is_one_hot, 3, matrix.std(axis=0) + 1e-6)
    estimator.fit((matrix - means) / scales, targets, sample_weight=weights)
    coefficients = estimator.coef_.ravel() / scales
    bias = np.ravel(estimator.intercept_)[0] - coefficients @ means
    return Model(float(bias), dict(zip(vectorizer.feature_names_, coefficients.tolist())))


def fit_logistic(examples: list[tuple[dict, float, float]]) -> Model:
    """Fits (features, probability, weight) examples."""
    rows, probabilities, weights = zip(*examples)
    probabilities, weights = np.array(probabilities, float), np.array(weights)
    targets, weights = np.repeat([1, 0], len(rows)), np.concatenate([weights * probabilities, weights * (1 - probabilities)])
    return fit(LogisticRegression(C=0.5, max_iter=500), rows + rows, targets, weights)


def load_trials(work_directory: Path) -> list[dict]:
    clips = json.loads((work_directory / "clips.json").read_text())
    with open(work_directory / "evidence.jsonl") as lines:
        return [trial | clips[trial["clipIndex"]] for trial in map(json.loads, lines)]


def select(trials: list[dict], **conditions) -> list[dict]:
    return [trial for trial in trials if all(trial[name] == value for name, value in conditions.items())]


def list_syllables(trials: list[dict], part: str):
    """Yields (trial, row, features) for each syllable that has the part."""
    for trial in trials:
        for label, syllable in zip(trial["labels"], trial["evidence"]["syllables"]):
            if syllable[part] is not None:
                yield trial, label["row"], syllable[part]


def list_features(trials: list[dict], part: str) -> list[dict]:
    return [features for _, _, features in list_syllables(trials, part)]


def list_substituted_features(trials: list[dict], part: str) -> list[dict]:
    """Returns the features of the syllables whose part was replaced in the reference."""
    syllables = list_syllables(select(trials, kind=SUBSTITUTION_KINDS[part]), part)
    return [features for trial, row, features in syllables if row == trial["row"]]


def fit_sentence_errors(trials: list[dict], part: str) -> Model:
    """Learns from the experts' labels, and from natives with and without a substitution in the reference."""
    examples = [
        (features, ERROR_TARGETS[int(trial["columns"][f"{part}_error_votes"][row])], 0.3 if trial["isNoisy"] else 1)
        for trial, row, features in list_syllables(select(trials, set="ompal", kind="correct"), part)
    ]
    examples += [(features, 0, 0.2) for features in list_features(select(trials, set="common-voice", kind="correct"), part)]
    examples += [(features, 1, 0.1) for features in list_substituted_features(select(trials, set="common-voice"), part)]
    return fit_logistic(examples)


def calibrate_sentences(trials: list[dict]) -> dict[str, Model]:
    models = {part: fit_sentence_errors(trials, part) for part in SUBSTITUTION_KINDS}
    natives = select(trials, set="common-voice", kind="correct", isNoisy=False)
    errors = {part: model.predict(list_features(natives, part)) for part, model in models.items()}
    tone_threshold = np.quantile(errors["tone"], 1 - SENTENCE_FALSE_ALARM_RATES["tone"])
    # Initials and finals share a threshold, so that equal scores mean equal odds of an error.
    unit_errors = np.concatenate([errors["initial"], errors["final"]])
    unit_threshold = np.quantile(unit_errors, 1 - SENTENCE_FALSE_ALARM_RATES["unit"] * len(errors["final"]) / len(unit_errors))
    return {part: model.convert_to_score(tone_threshold if part == "tone" else unit_threshold, 0.9) for part, model in models.items()}


def calibrate_words(trials: list[dict]) -> dict[str, Model]:
    """There are too few isolated words to fit more than a threshold on each margin."""
    words = select(trials, set="commons-words", isNoisy=False)
    models = {
        "tone": Model(0, {"margin": -1, "tone=5": -NEUTRAL_TONE_ALLOWANCE}),
        "initial": Model(0, {"confusionMargin": -2.5}),
        "final": Model(0, {"frameMargin": -2.5}),
    }
    thresholds = {
        part: np.quantile(models[part].predict(list_substituted_features(words, part)), 1 - rate)
        for part, rate in WORD_DETECTION_RATES.items()
    }
    final_errors = models["final"].predict(list_features(select(words, kind="correct"), "final"))
    thresholds["final"] = np.quantile(final_errors, 1 - WORD_FINAL_FALSE_ALARM_RATE)
    return {part: model.convert_to_score(thresholds[part], 0.7) for part, model in models.items()}


def describe_sentence(trial: dict, score_models: dict[str, Model]) -> dict[str, float]:
    """Returns the features of speech.rateSentence."""
    logits = {part: -score_models[part].predict(list_features([trial], part)) for part in ("initial", "final")}
    logits["tone"] = np.array([tone["errorLogit"] for tone in list_features([trial], "tone")])
    errors = {part: np.mean(1 / (1 + np.exp(-values))) if len(values) else 0 for part, values in logits.items()}
    features = dict(trial["evidence"]["utterance"])
    features["shortfall"] = np.sqrt(errors["tone"] + (errors["initial"] + errors["final"]) / 2)
    features["toneShortfall"] = np.sqrt(errors["tone"])
    features["totalToneShortfall"] = np.sqrt(errors["tone"] * np.exp(features["length"]))
    return features


def fit_rating(trials: list[dict], column: str, score_models: dict[str, Model]) -> Model:
    """Predicts 20 times the experts' mean rating. Natives count as 5, with little weight."""
    examples = []
    for trial in select(trials, kind="correct"):
        if trial["set"] != "commons-words":
            features = describe_sentence(trial, score_models)
            weight = (1 if trial["set"] == "ompal" else 0.15) * (0.3 if trial["isNoisy"] else 1)
            rating = float(trial["columns"].get(column, 5))
            examples.append(({name: features[name] for name in RATING_FEATURES[column]}, 20 * rating, weight))
    return fit(Ridge(alpha=30), *zip(*examples))


def fit_mismatch(trials: list[dict], miss_rate: float) -> Model:
    """Returns a model that is positive for all but miss_rate of the recordings of another text."""
    examples = [
        ({name: trial["evidence"]["utterance"][name] for name in MISMATCH_FEATURES}, trial["kind"] == "otherText", 1)
        for trial in trials
        if trial["kind"] in ("correct", "otherText")
    ]
    model = fit_logistic(examples)
    other_logits = model.predict([features for features, is_other, _ in examples if is_other])
    return Model(model.bias - np.quantile(other_logits, miss_rate), model.weights)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    work_directory = parser.parse_args().work_directory
    all_trials = load_trials(work_directory)
    for fold in [*range(FOLD_COUNT), None]:
        trials = [trial for trial in all_trials if trial["fold"] != fold]
        sentence_models = calibrate_sentences(trials)
        calibration = {
            "sentence": sentence_models,
            "word": calibrate_words(trials),
            "overall": fit_rating(trials, "accuracy", sentence_models),
            "fluency": fit_rating(trials, "fluency", sentence_models),
            "sentenceMismatch": fit_mismatch([trial for trial in trials if trial["set"] != "commons-words"], SENTENCE_MISS_RATE),
            "wordMismatch": fit_mismatch(select(trials, set="commons-words"), WORD_MISS_RATE),
        }
        path = work_directory / "models" / ("final" if fold is None else f"fold-{fold}") / "calibration.json"
        path.write_text(json.dumps(calibration, default=vars, ensure_ascii=False, indent=2) + "\n")


if __name__ == "__main__":
    main()
