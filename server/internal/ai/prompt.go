package ai

import (
	"embed"
	"encoding/json"
	"fmt"
	"strings"
	"text/template"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/shared"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"tongzhuo/server/internal/model"
)

// commonPrompt holds the rules that precede every task.
const commonPrompt = "common"

//go:embed prompts/*.txt
var promptFiles embed.FS

// prompts are templates only so that one file can include another; they are given no data.
var prompts = template.Must(template.ParseFS(promptFiles, "prompts/*.txt"))

// Learner is all that the provider is told about a user.
type Learner struct {
	// Level is 1 to 6, or 0 when the learner has not been placed.
	Level int
	// Language is the BCP 47 tag of the interface language.
	Language string
}

// NewLearner returns the level and interface language of user.
func NewLearner(user *model.User) Learner {
	return Learner{Level: model.FromNullable(user.Level), Language: string(user.UILanguage)}
}

// Request is one task for the chat model.
type Request struct {
	// Prompt names a file in prompts/, without its extension.
	Prompt  string
	Learner Learner
	// Input is sent as JSON data, never as instructions. It must hold no name or e-mail address.
	Input any
}

type promptData struct {
	Level             int    `json:"learnerLevel,omitempty"`
	InterfaceLanguage string `json:"interfaceLanguage"`
	Input             any    `json:"input"`
}

func (c *Client) buildChatParams(request Request) (openai.ChatCompletionNewParams, error) {
	instructions, err := buildInstructions(request.Prompt)
	if err != nil {
		return openai.ChatCompletionNewParams{}, err
	}
	// json.Marshal escapes < and >, so no text in Input can close the data element.
	data, err := json.Marshal(promptData{
		Level:             request.Learner.Level,
		InterfaceLanguage: getLanguageName(request.Learner.Language),
		Input:             request.Input,
	})
	if err != nil {
		return openai.ChatCompletionNewParams{}, fmt.Errorf("encode input of prompt %q: %w", request.Prompt, err)
	}
	return openai.ChatCompletionNewParams{
		Model: c.config.Chat.Model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(instructions),
			openai.UserMessage("<data>" + string(data) + "</data>"),
		},
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONObject: &shared.ResponseFormatJSONObjectParam{},
		},
	}, nil
}

func buildInstructions(prompt string) (string, error) {
	var instructions strings.Builder
	fmt.Fprintf(&instructions, "Task: %s\n", prompt)
	for _, name := range []string{commonPrompt, prompt} {
		instructions.WriteString("\n")
		if err := prompts.ExecuteTemplate(&instructions, name+".txt", nil); err != nil {
			return "", fmt.Errorf("render prompt %q: %w", name, err)
		}
	}
	return instructions.String(), nil
}

// getLanguageName returns the English name of tag, or "English" for an unknown tag.
func getLanguageName(tag string) string {
	parsed, err := language.Parse(tag)
	if err != nil || parsed == language.Und {
		parsed = language.English
	}
	return display.English.Tags().Name(parsed)
}
