package practice

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/test/fakeprovider"
)

var (
	wordDrillRequest  = contract.PracticeRequest{Mode: contract.PracticeModeSpeaking, SpeakingMode: contract.SpeakingModeWord}
	vocabularyRequest = contract.PracticeRequest{Mode: contract.PracticeModeVocabulary}
)

// newTestGenerator returns a level 3 generator whose model answers with the space-separated words.
func newTestGenerator(t *testing.T, words string) (generator, *fakeprovider.Provider) {
	provider := fakeprovider.Start(t)
	var reply wordsReply
	for index, text := range strings.Fields(words) {
		reply.Words = append(reply.Words, word{text, fmt.Sprint("meaning ", index)})
	}
	provider.SetReply("practice-words", reply)
	return generator{client: provider.NewClient(t), random: rand.New(rand.NewPCG(1, 2)), learner: ai.Learner{Level: 3}}, provider
}

func listReferenceTexts(exercises []contract.ExerciseContent) []string {
	return database.MapRows(exercises, func(content contract.ExerciseContent) string { return content.ReferenceText })
}

func TestWordDrillDropsUnusableWords(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "学校 茶 hello 学校 医院 银行 机场 超市 公园")

	exercises, err := setGenerator.generateSet(t.Context(), wordDrillRequest)

	require.NoError(t, err)
	assert.Equal(t, []string{"学校", "医院", "银行", "机场", "超市", "公园"}, listReferenceTexts(exercises))
}

func TestWordDrillAvoidsRecentWordsThatTheModelRepeats(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "学校 医院 银行 机场 超市 公园 咖啡 牛奶")
	setGenerator.recentTexts = []string{"学校", "银行"}

	exercises, err := setGenerator.generateSet(t.Context(), wordDrillRequest)

	require.NoError(t, err)
	assert.Equal(t, []string{"医院", "机场", "超市", "公园", "咖啡", "牛奶"}, listReferenceTexts(exercises))
}

func TestTooFewUsableWordsIsAnInvalidReply(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "学校 医院")

	_, err := setGenerator.generateSet(t.Context(), wordDrillRequest)

	assert.ErrorIs(t, err, ai.ErrInvalidReply)
}

func TestPromptCarriesSoundsSavedWordsAndRecentTexts(t *testing.T) {
	setGenerator, provider := newTestGenerator(t, "学校 医院 银行 机场 超市 公园")
	setGenerator.sounds = []contract.PracticeSound{{Kind: contract.PracticeSoundKindTone, Value: "2"}}
	setGenerator.savedWords, setGenerator.recentTexts = []string{"熊猫"}, []string{"咖啡"}

	_, err := setGenerator.generateSet(t.Context(), wordDrillRequest)

	require.NoError(t, err)
	var input guidance
	require.NoError(t, json.Unmarshal(provider.RequestsFor("practice-words")[0].Input, &input))
	assert.Equal(t, setGenerator.sounds, input.Sounds)
	assert.Equal(t, setGenerator.savedWords, input.SavedWords)
	assert.Equal(t, setGenerator.recentTexts, input.Recent)
}

func TestVocabularyAlternatesPicturesAndMeanings(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "学校 医院 银行 机场 超市 公园 咖啡 牛奶")

	exercises, err := setGenerator.generateSet(t.Context(), vocabularyRequest)

	require.NoError(t, err)
	hasPictures := database.MapRows(exercises, func(content contract.ExerciseContent) bool { return content.Pairs[0].LeftPicture != "" })
	assert.Equal(t, []bool{true, false, true, false}, hasPictures)
}

func TestPicturesComeFromTheLearnersLevelAndTheOneBelow(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "")
	for _, picture := range setGenerator.pickPictureWords(40) {
		assert.Contains(t, []int{2, 3}, picture.Level, picture.Word)
	}
}

func TestPicturesIncludeASavedWordOfAnyLevel(t *testing.T) {
	setGenerator, _ := newTestGenerator(t, "")
	setGenerator.savedWords = []string{"长颈鹿"}
	assert.Contains(t, setGenerator.pickPictureWords(8), pictureWord{"giraffe", "长颈鹿", 6})
}

func TestPictureVocabularyHas200DifferentWords(t *testing.T) {
	words := database.MapRows(pictureWords, func(picture pictureWord) string { return picture.Word })
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(words))), len(pictureWords))
	assert.GreaterOrEqual(t, len(pictureWords), 200)
}

func TestEveryScenarioOfTheContractHasASituation(t *testing.T) {
	for _, name := range contract.GetDocument().Components.Schemas["PracticeScenario"].Value.Enum {
		assert.Contains(t, scenarios, contract.PracticeScenario(fmt.Sprint(name)))
	}
}

func TestOwnTextGivesOneExercisePerSentenceOrLine(t *testing.T) {
	exercises := buildOwnTextDrill("茶\n学校\nHello!\n我想喝茶。你呢？")

	assert.Equal(t, []string{"茶", "学校", "我想喝茶。", "你呢？"}, listReferenceTexts(exercises))
	modes := database.MapRows(exercises, func(content contract.ExerciseContent) contract.SpeakingMode { return content.SpeakingMode })
	assert.Equal(t, []contract.SpeakingMode{"char", "word", "sentence", "sentence"}, modes)
}

func TestOwnTextWithManySentencesIsOnePassage(t *testing.T) {
	exercises := buildOwnTextDrill(strings.Repeat("我想喝茶。", maxOwnSentenceCount+1))

	require.Len(t, exercises, 1)
	assert.Equal(t, contract.SpeakingModePassage, exercises[0].SpeakingMode)
}
