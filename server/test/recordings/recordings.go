// Package recordings holds synthetic Mandarin speech for tests and the development seed.
// generate.sh rewrites the files.
package recordings

import _ "embed"

// The texts that the recordings speak.
const (
	TeaText   = "我想喝茶。"
	StudyText = "我喜欢学习中文。"
)

// Tea is TeaText with the correct tones.
//
//go:embed tea.wav
var Tea []byte

// TeaWithFallingTone is TeaText with tone 4 on 茶.
//
//go:embed tea-falling-tone.wav
var TeaWithFallingTone []byte

// Study is StudyText with the correct tones.
//
//go:embed study.wav
var Study []byte
