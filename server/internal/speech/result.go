package speech

// Result is the assessment of one recording. Scores run from 0 to 100, and a score below
// ProblemThreshold marks a problem.
type Result struct {
	Overall int `json:"overall"`
	Fluency int `json:"fluency"`
	// Completeness is the percentage of the reference's syllables that were spoken.
	Completeness int `json:"completeness"`
	// SpeechRate is in syllables per second, pauses included.
	SpeechRate float64 `json:"speechRate"`
	// Syllables has one entry per character. The 儿 of erhua has its host's times, and is
	// judged as part of the host's final.
	Syllables []SyllableResult `json:"syllables"`
}

// SyllableResult is the assessment of one character of the reference.
type SyllableResult struct {
	Hanzi     string `json:"hanzi"`
	Pinyin    string `json:"pinyin"`
	ToneScore int    `json:"toneScore"`
	// InitialScore is 100 for a spoken syllable that has no initial.
	InitialScore int `json:"initialScore"`
	FinalScore   int `json:"finalScore"`
	// PauseIssue and PauseKind concern the gap after the syllable.
	PauseIssue bool      `json:"pauseIssue"`
	PauseKind  PauseKind `json:"pauseKind,omitempty"`
	// A skipped syllable has scores of 0, no duration, nothing heard and an empty PitchContour.
	Skipped bool `json:"skipped"`
	StartMs int  `json:"startMs"`
	EndMs   int  `json:"endMs"`
	// Tone is the expected tone after sandhi, from 1 to 5 (neutral).
	Tone int `json:"tone"`
	// Initial is empty for syllables that start with a vowel, y or w.
	Initial string `json:"initial"`
	// Final is spelled as after a consonant, with ü written out.
	Final string `json:"final"`
	// Each heard value is the expected one unless its score is below 80.
	HeardTone    int    `json:"heardTone"`
	HeardInitial string `json:"heardInitial"`
	HeardFinal   string `json:"heardFinal"`
	// The contours have ten points on Chao's scale, from 1 (low) to 5 (high). PitchContour is
	// empty for an unvoiced syllable.
	PitchContour  []float64 `json:"pitchContour"`
	TargetContour []float64 `json:"targetContour"`
}

// HasProblem reports whether any score or the pause after the syllable is marked.
func (s SyllableResult) HasProblem() bool {
	return s.PauseIssue || s.getLowestScore() < ProblemThreshold
}

func (s SyllableResult) getLowestScore() int {
	return min(s.ToneScore, s.InitialScore, s.FinalScore)
}
