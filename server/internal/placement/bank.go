package placement

import (
	"embed"
	"fmt"
	"io/fs"
	"math/rand/v2"
	"slices"

	"go.yaml.in/yaml/v3"

	"tongzhuo/server/internal/contract"
)

// maxLevelWithPinyin follows the HSK papers, which print pinyin at levels 1 and 2 only.
const maxLevelWithPinyin = 2

//go:embed bank/*.yaml
var bankFiles embed.FS

// bank lists the slots of the form in the order of presentation, from level 1 to level 6.
// The mix of levels and types decides the placement accuracy: see simulation_test.go.
var bank = mustLoadBank()

// slot is one position of the form, with the interchangeable items that can fill it.
type slot struct {
	Level     int                   `yaml:"level"`
	Skill     contract.Skill        `yaml:"skill"`
	Type      contract.ExerciseType `yaml:"type"`
	PromptKey string                `yaml:"promptKey"`
	Items     []item                `yaml:"items"`
}

type item struct {
	// ID is stored with each attempt, so it must not change.
	ID          string   `yaml:"id"`
	AudioText   string   `yaml:"audioText"`
	Text        string   `yaml:"text"`
	Answer      string   `yaml:"answer"`
	Distractors []string `yaml:"distractors"`
	// Words are the chips of an order item, in the correct order.
	Words []string `yaml:"words"`
	Pairs []struct {
		Left    string `yaml:"left"`
		Picture string `yaml:"picture"`
		Right   string `yaml:"right"`
	} `yaml:"pairs"`
}

// form is the content of one attempt. The two slices are parallel.
type form struct {
	itemIDs   []string
	exercises []contract.ExerciseContent
}

func mustLoadBank() []slot {
	slots, err := loadBank()
	if err != nil {
		panic(err)
	}
	return slots
}

func loadBank() ([]slot, error) {
	paths, err := fs.Glob(bankFiles, "bank/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list bank files: %w", err)
	}
	var slots []slot
	for _, path := range paths {
		data, err := bankFiles.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		var levelSlots []slot
		if err := yaml.Unmarshal(data, &levelSlots); err != nil {
			return nil, fmt.Errorf("parse %s: %w", path, err)
		}
		slots = append(slots, levelSlots...)
	}
	return slots, nil
}

// drawForm fills each slot with a random unseen item or, when there is none, the item seen longest
// ago. seenItemIDs lists the items of the student's earlier attempts, newest attempt first.
func drawForm(seenItemIDs []string, random *rand.Rand) form {
	getAge := func(candidate item) int {
		if index := slices.Index(seenItemIDs, candidate.ID); index >= 0 {
			return index
		}
		return len(seenItemIDs)
	}
	var drawn form
	for _, slot := range bank {
		candidates := slices.Clone(slot.Items)
		random.Shuffle(len(candidates), func(i, j int) { candidates[i], candidates[j] = candidates[j], candidates[i] })
		chosen := slices.MaxFunc(candidates, func(a, b item) int { return getAge(a) - getAge(b) })

		drawn.itemIDs = append(drawn.itemIDs, chosen.ID)
		drawn.exercises = append(drawn.exercises, slot.buildExercise(chosen, random))
	}
	return drawn
}

func (s slot) buildExercise(source item, random *rand.Rand) contract.ExerciseContent {
	content := contract.ExerciseContent{
		Level: s.Level, Type: s.Type, Skill: s.Skill, PromptKey: s.PromptKey,
		AudioText: source.AudioText, ReferenceText: source.Text,
		HidePinyin: s.Level > maxLevelWithPinyin, DisableLookup: true,
	}
	switch s.Type {
	case contract.ExerciseTypeChoice:
		answerIndex := random.IntN(len(source.Distractors) + 1)
		content.Options = slices.Insert(slices.Clone(source.Distractors), answerIndex, source.Answer)
		content.Answer = &contract.AnswerKey{OptionIndex: &answerIndex}
	case contract.ExerciseTypeMatch:
		for _, pair := range source.Pairs {
			content.Pairs = append(content.Pairs, contract.Pair{Left: pair.Left, LeftPicture: pair.Picture, Right: pair.Right})
		}
	case contract.ExerciseTypeOrder:
		content.Answer = &contract.AnswerKey{Orders: []contract.WordOrder{slices.Clone(source.Words)}}
	case contract.ExerciseTypeSpeaking:
		// With pinyin, a beginner could read a sentence of any level aloud.
		content.SpeakingMode, content.HidePinyin = contract.SpeakingModeSentence, true
	}
	return content
}
