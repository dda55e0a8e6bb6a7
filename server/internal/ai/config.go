package ai

import (
	"errors"
	"fmt"
	"net/url"
	"time"
)

// Endpoint is one capability of an OpenAI-compatible provider. There is no default host or model.
type Endpoint struct {
	BaseURL string `env:"BASE_URL"`
	APIKey  string `env:"API_KEY"`
	Model   string `env:"MODEL"`
}

// Config names the provider of each capability. Chat is required; the audio capabilities are optional.
type Config struct {
	Chat           Endpoint      `envPrefix:"AI_CHAT_"`
	Transcription  Endpoint      `envPrefix:"AI_TRANSCRIPTION_"`
	Synthesis      Endpoint      `envPrefix:"AI_SYNTHESIS_"`
	SynthesisVoice string        `env:"AI_SYNTHESIS_VOICE"`
	Timeout        time.Duration `env:"AI_TIMEOUT" envDefault:"90s"`
}

// IsConfigured reports whether the operator set any part of the endpoint.
func (e Endpoint) IsConfigured() bool {
	return e != Endpoint{}
}

// Validate returns one error per missing or malformed setting.
func (c Config) Validate() error {
	problems := []error{c.Chat.validate("AI_CHAT_")}
	if c.Transcription.IsConfigured() {
		problems = append(problems, c.Transcription.validate("AI_TRANSCRIPTION_"))
	}
	if c.Synthesis.IsConfigured() {
		problems = append(problems, c.Synthesis.validate("AI_SYNTHESIS_"))
		if c.SynthesisVoice == "" {
			problems = append(problems, errors.New("AI_SYNTHESIS_VOICE is required with AI_SYNTHESIS_BASE_URL"))
		}
	}
	if c.Timeout <= 0 {
		problems = append(problems, fmt.Errorf("AI_TIMEOUT must be positive, got %s", c.Timeout))
	}
	return errors.Join(problems...)
}

func (e Endpoint) validate(variablePrefix string) error {
	var problems []error
	parsed, err := url.Parse(e.BaseURL)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		problems = append(problems, fmt.Errorf("%sBASE_URL must be an http or https URL", variablePrefix))
	}
	if e.Model == "" {
		problems = append(problems, fmt.Errorf("%sMODEL is required", variablePrefix))
	}
	return errors.Join(problems...)
}
