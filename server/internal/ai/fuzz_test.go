package ai

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseReply(f *testing.F) {
	type reply struct {
		Comment string `json:"comment" validate:"required"`
		Score   *int   `json:"score" validate:"required,min=0,max=100"`
	}
	for _, seed := range []string{
		`{"comment":"好","score":80}`, `{"comment":"\u0000","score":1}`, `{"comment":"\\\u0000","score":1}`,
		`{"comment":"\\u0000","score":1}`, `{"score":1e2}`, `{`, `[]`, ``,
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, content string) {
		parsed, err := parseReply[reply](content, finishReasonStop, nil)
		if err != nil {
			require.ErrorIs(t, err, ErrInvalidReply)
			return
		}
		require.NotEmpty(t, parsed.Comment)
		require.NotContains(t, parsed.Comment, "\x00")
		require.InDelta(t, 50, *parsed.Score, 50)
	})
}

func FuzzFieldReader(f *testing.F) {
	for _, seed := range []string{"", "你好", "a\"b\\c\n<d>", "\u2028😀"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		text = string([]rune(text))
		content, err := json.Marshal(map[string]string{"answer": text, "other": "ignored"})
		require.NoError(t, err)

		reader := newFieldReader("answer")
		var previewed strings.Builder
		for end := range string(content) {
			previewed.WriteString(reader.readNewText(string(content[:end])))
		}

		require.Equal(t, text, previewed.String())
	})
}
