package speech

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestScoreMarksNothingInACorrectSentence(t *testing.T) {
	result := scoreSpoken(t, sentenceText, sentencePinyin)

	assert.GreaterOrEqual(t, result.Overall, 80)
	require.Len(t, result.Syllables, 7)
	for _, syllable := range result.Syllables {
		assert.False(t, syllable.HasProblem(), "%+v", syllable)
	}
}

func TestScoreTimesTheSyllablesInOrder(t *testing.T) {
	previousEnd := 0
	for _, syllable := range scoreSpoken(t, sentenceText, sentencePinyin).Syllables {
		assert.GreaterOrEqual(t, syllable.StartMs, previousEnd)
		assert.Greater(t, syllable.EndMs, syllable.StartMs)
		previousEnd = syllable.EndMs
	}
}

func TestScoreNamesAWrongTone(t *testing.T) {
	syllable := scoreSpoken(t, "妈", "ma4").Syllables[0]

	assert.Less(t, syllable.ToneScore, ProblemThreshold)
	assert.Equal(t, [2]int{1, 4}, [2]int{syllable.Tone, syllable.HeardTone})
}

func TestScoreFailsAWordWithOneWrongTone(t *testing.T) {
	assert.Less(t, scoreSpoken(t, "喝茶", "he1 cha4").Overall, ProblemThreshold)
}

func TestScorePassesAShortSentenceWithOneWrongTone(t *testing.T) {
	result := scoreSpoken(t, "我想喝茶", "wo2 xiang3 he1 cha4")

	require.True(t, result.Syllables[3].HasProblem())
	assert.GreaterOrEqual(t, result.Overall, ProblemThreshold)
}

func TestScoreNamesAWrongInitial(t *testing.T) {
	syllable := scoreSpoken(t, "怕", "ma4").Syllables[0]

	assert.Less(t, syllable.InitialScore, ProblemThreshold)
	assert.Equal(t, [2]string{"p", "m"}, [2]string{syllable.Initial, syllable.HeardInitial})
}

func TestScoreNamesAWrongFinal(t *testing.T) {
	syllable := scoreSpoken(t, "慢", "mi4").Syllables[0]

	assert.Less(t, syllable.FinalScore, ProblemThreshold)
	assert.Equal(t, [2]string{"an", "i"}, [2]string{syllable.Final, syllable.HeardFinal})
}

func TestScoreAcceptsThirdToneSandhi(t *testing.T) {
	syllable := scoreSpoken(t, "你好", "ni2 hao3").Syllables[0]

	assert.GreaterOrEqual(t, syllable.ToneScore, ProblemThreshold)
	assert.Equal(t, 2, syllable.Tone)
}

func TestScoreGivesErhuaItsOwnUnmarkedRow(t *testing.T) {
	syllables := scoreSpoken(t, "一点儿", "yi4 dian3 er5").Syllables

	require.Len(t, syllables, 3)
	assert.Equal(t, syllables[1].EndMs, syllables[2].EndMs)
	assert.False(t, syllables[2].HasProblem())
}

func TestScoreDrawsAFallingToneFalling(t *testing.T) {
	syllable := scoreSpoken(t, "骂", "ma4").Syllables[0]

	for _, contour := range [][]float64{syllable.PitchContour, syllable.TargetContour} {
		require.Len(t, contour, contourPointCount)
		assert.Greater(t, contour[0]-contour[contourPointCount-1], 1.0)
	}
}

func TestScoreLowersTheOverallScoreOfAnUnfinishedReading(t *testing.T) {
	result := scoreSpoken(t, sentenceText, "wo3 men5 ming2 tian1")

	assert.Equal(t, 57, result.Completeness)
	assert.Less(t, result.Overall, ProblemThreshold)
	assert.True(t, result.Syllables[6].Skipped)
}

func TestScoreIsUnaffectedByRepeatingTheWholeText(t *testing.T) {
	for text, pinyin := range map[string]string{sentenceText: sentencePinyin, "明天": "ming2 tian1"} {
		looped := Audio{Samples: slices.Repeat(synthesizeAudio(t, pinyin).Samples, 3)}

		result, _, err := Score(looped, buildTestReference(t, text), PitchProfile{})

		require.NoError(t, err)
		assert.InDelta(t, scoreSpoken(t, text, pinyin).Overall, result.Overall, 10)
	}
}

func TestScoreRefusesAnotherSentence(t *testing.T) {
	_, _, err := Score(synthesizeAudio(t, "ta1 bu4 xi3 huan5 chi1 shui2 guo3"), buildTestReference(t, sentenceText), PitchProfile{})

	requireCode(t, CodeTextMismatch, err)
}

func TestScoreRefusesASentenceThatMerelyContainsTheCharacter(t *testing.T) {
	_, _, err := Score(synthesizeAudio(t, sentencePinyin), buildTestReference(t, "去"), PitchProfile{})

	requireCode(t, CodeTextMismatch, err)
}

func TestScoreAddsTheRecordingToTheProfile(t *testing.T) {
	_, profile, err := Score(synthesizeAudio(t, sentencePinyin), buildTestReference(t, sentenceText), PitchProfile{})

	require.NoError(t, err)
	assert.Equal(t, 7, profile.SyllableCount)
}

func TestScoreKeepsTheProfileWhenItRefuses(t *testing.T) {
	_, profile, err := Score(Audio{}, buildTestReference(t, sentenceText), settledProfile)

	require.Error(t, err)
	assert.Equal(t, settledProfile, profile)
}

func TestResultNeverEncodesNull(t *testing.T) {
	encoded, err := json.Marshal(scoreSpoken(t, sentenceText+"玩儿", "wo3 men5 ming2 tian1"))

	require.NoError(t, err)
	assert.NotContains(t, string(encoded), "null")
}
