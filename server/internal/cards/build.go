package cards

import (
	"crypto/sha256"
	"encoding/json"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/vocabulary"
	"tongzhuo/server/internal/wordlist"
)

const (
	// maxSyllableCards keeps one badly read passage from filling the review.
	maxSyllableCards = 5
	maxDistractors   = 3
)

// newCard returns a card whose fingerprint covers kind and identity.
func newCard(kind contract.CardKind, identity any, content contract.ExerciseContent) reviewCard {
	encoded, _ := json.Marshal([]any{kind, identity}) // Strings and contract types always encode.
	fingerprint := sha256.Sum256(encoded)
	return reviewCard{ID: uuid.New(), Kind: kind, Fingerprint: fingerprint[:], Content: content}
}

// buildMistakeCards returns the cards of one scored answer.
func buildMistakeCards(content contract.ExerciseContent, answer model.Answer) []reviewCard {
	if exercise.IsObjective(content.Type) && answer.Response.Skipped == "" && *answer.AutoScore < exercise.MaxScore {
		// A teacher's recording is deleted with the account, which can leave nothing to listen to.
		if content.Skill == contract.SkillListen && content.AudioText == "" && content.PromptAudioID == uuid.Nil {
			return nil
		}
		card := newCard(contract.CardKindExercise, content, content)
		card.Mistake = answer.Response
		return []reviewCard{card}
	}
	if answer.Feedback == nil {
		return nil
	}
	var cards []reviewCard
	for _, sentence := range answer.Feedback.Sentences {
		cards = append(cards, buildSentenceCard(sentence)...)
	}
	if answer.Feedback.Speech != nil {
		var syllableCards []reviewCard
		for _, syllable := range answer.Feedback.Speech.Syllables {
			syllableCards = append(syllableCards, buildSyllableCard(syllable)...)
		}
		syllableCards = dropRepeats(syllableCards)
		cards = append(cards, syllableCards[:min(len(syllableCards), maxSyllableCards)]...)
	}
	return cards
}

// buildChoice puts correct among distractors at random. It fails where the result is no valid exercise,
// as with a sentence too long for an option.
func buildChoice(content contract.ExerciseContent, correct string, distractors []string) (contract.ExerciseContent, error) {
	index := rand.IntN(len(distractors) + 1)
	content.Type, content.DisableLookup = contract.ExerciseTypeChoice, true
	content.Options, content.Answer = slices.Insert(slices.Clone(distractors), index, correct), &contract.AnswerKey{OptionIndex: &index}
	return exercise.Normalize(content)
}

// buildSentenceCard asks the learner to tell the correction from what they wrote. It returns one card or none.
func buildSentenceCard(sentence contract.SentenceFeedback) []reviewCard {
	template := contract.ExerciseContent{Skill: contract.SkillWrite, PromptKey: "chooseCorrectSentence", Explanation: sentence.Reason}
	content, err := buildChoice(template, sentence.Suggestion, []string{sentence.Original})
	if err != nil || sentence.Category == contract.CorrectionCategoryCorrect {
		return nil
	}
	card := newCard(contract.CardKindSentence, sentence.Original, content)
	card.Mistake.OptionIndex = new(1 - *content.Answer.OptionIndex)
	return []reviewCard{card}
}

// buildSyllableCard asks for the pinyin of a mispronounced character. It returns one card or none:
// a neutral tone and the changed tones of 一 and 不 depend on a context that a card lacks.
func buildSyllableCard(result contract.SyllableResult) []reviewCard {
	syllables, err := chinese.ParsePinyin(result.Pinyin)
	if !exercise.IsMispronounced(result) || err != nil || len(syllables) != 1 || syllables[0].Tone == chinese.NeutralTone ||
		chinese.CountHan(result.Hanzi) != 1 || strings.Contains("一不", result.Hanzi) {
		return nil
	}
	template := contract.ExerciseContent{
		Skill: contract.SkillSpeak, PromptKey: "choosePinyin", ReferenceText: result.Hanzi, HidePinyin: true,
		Readings: []contract.ReadingOverride{{Text: result.Hanzi, Pinyin: result.Pinyin}},
	}
	content, err := buildChoice(template, result.Pinyin, listWrongReadings(result, syllables[0]))
	if err != nil {
		return nil
	}
	return []reviewCard{newCard(contract.CardKindSyllable, result.Hanzi+result.Pinyin, content)}
}

// listWrongReadings starts with what was heard, and leaves out every true reading of the character.
func listWrongReadings(result contract.SyllableResult, expected chinese.Syllable) []string {
	tone := strconv.Itoa(expected.Tone)
	candidates := []string{
		result.HeardInitial + strings.TrimPrefix(expected.Base, result.Initial) + tone,
		strings.TrimSuffix(expected.Base, result.Final) + result.HeardFinal + tone,
	}
	for _, otherTone := range []int{result.HeardTone, 1, 2, 3, 4} {
		candidates = append(candidates, expected.Base+strconv.Itoa(otherTone))
	}
	excluded := []string{result.Pinyin}
	for _, reading := range chinese.ListReadings([]rune(result.Hanzi)[0]) {
		excluded = append(excluded, reading.Marked())
	}
	var readings []string
	for _, candidate := range candidates {
		syllables, err := chinese.ParsePinyin(candidate)
		if err == nil && len(syllables) == 1 && !slices.Contains(excluded, syllables[0].Marked()) && len(readings) < maxDistractors {
			readings, excluded = append(readings, syllables[0].Marked()), append(excluded, syllables[0].Marked())
		}
	}
	return readings
}

func buildWordCard(saved vocabulary.SavedWord) reviewCard {
	word, _ := wordlist.CompleteWord(saved.Text, saved.Pinyin, saved.Meaning)
	random := rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64()))
	return newCard(contract.CardKindWord, saved.ID, authoring.BuildMeaningChoice(word, random))
}
