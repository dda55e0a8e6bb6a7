package sampleprovider

import (
	"math/rand/v2"
	"slices"
	"strings"

	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/contract"
)

func init() {
	registerSampler(authoring.DraftPrompt, func(brief authoring.Brief, _ Request) any {
		var reply authoring.DraftReply
		isAvoided := func(sample sentenceSample) bool {
			return slices.ContainsFunc(brief.Avoid, func(text string) bool { return strings.Contains(text, sample.words[len(sample.words)-1]) })
		}
		samples := slices.DeleteFunc(slices.Clone(sentenceSamples), isAvoided)
		if len(samples) == 0 {
			samples = []sentenceSample{sentenceSamples[rand.IntN(len(sentenceSamples))]}
		}
		for index, exerciseType := range brief.Types {
			reply.Exercises = append(reply.Exercises, buildSampleExercise(exerciseType, samples[index%len(samples)]))
		}
		return reply
	})
}

// sentenceSample is the material of one sample exercise of any type.
type sentenceSample struct {
	words    []string
	meaning  string
	mistakes []string
	topic    string
}

var sentenceSamples = []sentenceSample{
	{[]string{"我", "要", "一杯", "咖啡"}, "I want a cup of coffee.", []string{"I have a cup of coffee.", "I want a cup of tea."}, "what you like to drink"},
	{[]string{"请", "给", "我", "菜单"}, "Please give me the menu.", []string{"Please give me the bill.", "I will give you the menu."}, "a restaurant you like"},
	{[]string{"他", "不", "吃", "牛肉"}, "He does not eat beef.", []string{"He has not eaten yet.", "He does not eat fish."}, "food that you avoid"},
	{[]string{"这个", "菜", "很", "好吃"}, "This dish is delicious.", []string{"This dish is expensive.", "That dish is spicy."}, "your favourite dish"},
	{[]string{"妈妈", "在", "家", "包", "饺子"}, "Mum makes dumplings at home.", []string{"Mum buys dumplings.", "Mum is not at home."}, "a meal at home"},
	{[]string{"我们", "想", "喝", "果汁"}, "We would like some juice.", []string{"We drank some juice.", "They would like some milk."}, "a meal with friends"},
	{[]string{"她", "喜欢", "吃", "面条"}, "She likes noodles.", []string{"She is cooking noodles.", "She likes rice."}, "your breakfast"},
	{[]string{"我", "不会", "用", "筷子"}, "I cannot use chopsticks.", []string{"I have no chopsticks.", "I can use a spoon."}, "learning to cook"},
}

func buildSampleExercise(exerciseType contract.ExerciseType, sample sentenceSample) authoring.DraftedExercise {
	sentence := strings.Join(sample.words, "") + "。"
	explanation := sentence + " means: " + sample.meaning
	draft := authoring.DraftedExercise{Type: exerciseType, Skill: contract.SkillRead}
	switch exerciseType {
	case contract.ExerciseTypeTruefalse:
		draft.Prompt, draft.ReferenceText, draft.IsTrue, draft.Explanation = "This means: "+sample.mistakes[0], sentence, new(false), explanation
	case contract.ExerciseTypeChoice:
		draft.Skill, draft.Prompt, draft.AudioText, draft.Explanation = contract.SkillListen, "What do you hear?", sentence, explanation
		draft.Options, draft.CorrectOption = append([]string{sample.meaning}, sample.mistakes...), sample.meaning
	case contract.ExerciseTypeMatch:
		draft.Pairs = []contract.Pair{
			{Left: sentence, Right: sample.meaning}, {Left: "米饭", Right: "rice"}, {Left: "服务员", Right: "waiter"}, {Left: "买单", Right: "to pay the bill"},
		}
	case contract.ExerciseTypeOrder:
		draft.Skill, draft.ReferenceText, draft.Orders = contract.SkillWrite, sample.meaning, [][]string{sample.words}
	case contract.ExerciseTypeFree:
		draft.Skill, draft.Prompt = contract.SkillSpeak, "Say two or three sentences about "+sample.topic+"."
	case contract.ExerciseTypeComposition:
		draft.Skill, draft.Prompt = contract.SkillWrite, "Write about "+sample.topic+". Say when, where and why."
	case contract.ExerciseTypeDialogue:
		draft.Skill, draft.Scenario = contract.SkillSpeak, "A classmate asks you about "+sample.topic+"."
		draft.Dialogue = &contract.DialogueSetup{
			StudentRole: "Yourself", PartnerRole: "A classmate", Goal: "Agree on where to eat tonight.", OpeningLine: "你今天晚上想吃什么？",
		}
	case contract.ExerciseTypeSpeaking:
		draft.Skill, draft.ReferenceText, draft.SpeakingMode = contract.SkillSpeak, sentence, contract.SpeakingModeSentence
	}
	return draft
}
