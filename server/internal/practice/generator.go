package practice

import (
	"cmp"
	"context"
	"fmt"
	"math/rand/v2"
	"slices"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
)

// generator writes one practice set for one learner.
type generator struct {
	client  *ai.Client
	random  *rand.Rand
	learner ai.Learner
	// sounds and savedWords are what the set should lean on.
	sounds     []contract.PracticeSound
	savedWords []string
	// recentTexts is what the set should avoid, newest first.
	recentTexts []string
}

// generateSet returns the exercises that request asks for. request has passed validateRequest.
func (g generator) generateSet(ctx context.Context, request contract.PracticeRequest) ([]contract.ExerciseContent, error) {
	switch request.Mode {
	case contract.PracticeModeSpeaking:
		return g.generateSpeaking(ctx, request.SpeakingMode)
	case contract.PracticeModeVocabulary:
		return g.generateVocabulary(ctx)
	case contract.PracticeModeTones:
		return g.generateToneListening(ctx)
	case contract.PracticeModeWriting:
		return g.generateWriting(ctx)
	case contract.PracticeModeDialogue:
		return g.generateDialogue(ctx, request)
	default:
		return nil, fmt.Errorf("unknown practice mode %q", request.Mode)
	}
}

func (g generator) generateWriting(ctx context.Context) ([]contract.ExerciseContent, error) {
	tasks, err := g.generateTexts(ctx, textKindWritingTask, 1, maxTaskLength)
	if err != nil {
		return nil, err
	}
	return []contract.ExerciseContent{
		{Type: contract.ExerciseTypeComposition, Skill: contract.SkillWrite, ReferenceText: tasks[0]},
	}, nil
}

func (g generator) pickTopic() string {
	return topics[g.random.IntN(len(topics))]
}

// preferUnseen returns the first count candidates, after moving recently practised ones to the
// end with the newest last.
func preferUnseen[T any](candidates []T, count int, recentTexts []string, getText func(T) string) []T {
	getRecency := func(candidate T) int {
		if index := slices.Index(recentTexts, getText(candidate)); index >= 0 {
			return len(recentTexts) - index
		}
		return 0
	}
	sorted := slices.Clone(candidates)
	slices.SortStableFunc(sorted, func(a, b T) int { return getRecency(a) - getRecency(b) })
	return sorted[:count]
}

// listPractisedTexts returns the strings by which a later set recognizes a repeat of content.
func listPractisedTexts(content contract.ExerciseContent) []string {
	texts := []string{content.Prompt, content.ReferenceText, content.AudioText}
	if content.Dialogue != nil {
		texts = append(texts, content.Dialogue.OpeningLine)
	}
	for _, pair := range content.Pairs {
		// The Chinese word is the left tile, or the right one beside a picture.
		texts = append(texts, cmp.Or(pair.Left, pair.Right))
	}
	return slices.DeleteFunc(texts, func(text string) bool { return text == "" })
}
