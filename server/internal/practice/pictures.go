package practice

import (
	_ "embed"
	"fmt"

	"go.yaml.in/yaml/v3"
)

//go:embed pictures.yaml
var picturesYAML []byte

// pictureWords is the picture vocabulary. The app bundles a picture for each entry.
var pictureWords = mustLoadPictureWords()

type pictureWord struct {
	Picture string `yaml:"picture"`
	Word    string `yaml:"word"`
	Level   int    `yaml:"level"`
}

func mustLoadPictureWords() []pictureWord {
	var words []pictureWord
	if err := yaml.Unmarshal(picturesYAML, &words); err != nil {
		panic(fmt.Errorf("parse pictures.yaml: %w", err))
	}
	return words
}
