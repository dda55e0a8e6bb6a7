package sampleprovider_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/dev/sampleprovider"
	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
)

func markFreeAnswer(t *testing.T, provider http.Handler, text string) (contract.AnswerFeedback, error) {
	server := httptest.NewServer(provider)
	defer server.Close()
	client, err := ai.NewClient(sampleprovider.BuildConfig(server.URL))
	require.NoError(t, err)
	mark := marking.NewTextMarkers(client)[contract.ExerciseTypeFree]
	return mark(t.Context(), marking.Input{Response: contract.AnswerResponse{Text: text}})
}

func TestSampleCorrectionsFollowTheInput(t *testing.T) {
	for original, expected := range map[string]string{
		"我去了公园星期六。": "我星期六去了公园。",
		"我有二个朋友。":   "我有两个朋友。",
		"我有十二个朋友。":  "我有十二个朋友。",
		"我吃了一个水果。":  "我吃了一个水果。",
		"我喜欢这个周末。":  "我喜欢这个周末。",
		"我去了一个书店。":  "我去了一个书店。",
	} {
		feedback, err := markFreeAnswer(t, sampleprovider.New(), original)

		require.NoError(t, err)
		assert.Equal(t, expected, feedback.Sentences[0].Suggestion)
	}
}

func TestOutageAffectsOnlyItsText(t *testing.T) {
	provider := sampleprovider.New()
	provider.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodPut, "/outages/咖啡", nil))

	_, matchingErr := markFreeAnswer(t, provider, "我喝咖啡。")
	_, otherErr := markFreeAnswer(t, provider, "我喝茶。")

	assert.ErrorIs(t, matchingErr, ai.ErrUnavailable)
	assert.NoError(t, otherErr)
}
