package sampleprovider

import (
	"regexp"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/marking"
)

// correctionRule rewrites one common learner error.
type correctionRule struct {
	pattern     *regexp.Regexp
	replacement string
	category    contract.CorrectionCategory
	reason      string
}

var correctionRules = []correctionRule{
	{
		regexp.MustCompile(`^(我们|他们|我|你|他|她)([去看买吃喝打学].+?)(星期[一二三四五六天日]|昨天|今天|明天|周末)([。！]?)$`), "$1$3$2$4",
		contract.CorrectionCategoryWordOrder, "A time word comes before the verb.",
	},
	{
		regexp.MustCompile(`(吃饭|看书|学习|工作|打球)(在(?:家|学校|饭馆|图书馆|公园))`), "$2$1",
		contract.CorrectionCategoryWordOrder, "Say where before you say what you do.",
	},
	{regexp.MustCompile(`个(书|词典)([^店包架房]|$)`), "本$1$2", contract.CorrectionCategoryMeasureWord, "Books take the measure word 本."},
	{regexp.MustCompile(`个(茶|咖啡|水|牛奶)([^果]|$)`), "杯$1$2", contract.CorrectionCategoryMeasureWord, "Drinks are counted in cups: 杯."},
	{regexp.MustCompile(`个(猫|狗|鸟)`), "只$1", contract.CorrectionCategoryMeasureWord, "Small animals take the measure word 只."},
	{regexp.MustCompile(`(^|[^十第])二(个|本|杯|只)`), "${1}两$2", contract.CorrectionCategoryMeasureWord, "Use 两, not 二, before a measure word."},
	{regexp.MustCompile(`(我|你|他|她)是很(好|忙|累|高兴)`), "${1}很$2", contract.CorrectionCategoryGrammar, "An adjective needs no 是: 很 is enough."},
	{regexp.MustCompile(`不有`), "没有", contract.CorrectionCategoryGrammar, "有 is always negated with 没."},
	{regexp.MustCompile(`(说|跑|写|玩)的很`), "${1}得很", contract.CorrectionCategoryParticle, "得 links a verb to how it is done."},
	{regexp.MustCompile(`在见`), "再见", contract.CorrectionCategoryCharacter, "再 means “again”; 在 only sounds the same."},
}

var (
	partnerLines     = []string{"好的。还有别的吗？", "明白了。您还想问什么？", "没问题。这样可以吗？", "好，请再说一点儿。"}
	farewellPattern  = regexp.MustCompile(`再见|拜拜`)
	thanksPattern    = regexp.MustCompile(`谢谢`)
	priceAskPattern  = regexp.MustCompile(`多少钱`)
	placeAskPattern  = regexp.MustCompile(`哪儿|哪里|怎么走`)
	minGoalTurnCount = 2
)

type markingInput struct {
	Sentences []struct {
		Number int    `json:"number"`
		Text   string `json:"text"`
	} `json:"sentences"`
}

type rolePlayInput struct {
	Goal  string `json:"goal"`
	Turns []struct {
		Text string `json:"text"`
	} `json:"turns"`
	RemainingTurnCount int `json:"remainingTurnCount"`
}

func init() {
	registerSampler(marking.PromptComposition, func(input markingInput, _ Request) any {
		return buildCorrections(input)
	})
	registerSampler(marking.PromptFreeAnswer, func(input markingInput, _ Request) any {
		reply := buildCorrections(input)
		reply["modelAnswer"] = "我很喜欢学习中文，因为汉字很有意思。"
		return reply
	})
	registerSampler(marking.PromptDialogue, func(input markingInput, _ Request) any {
		reply := buildCorrections(input)
		reply["isGoalReached"] = len(input.Sentences) >= minGoalTurnCount
		return reply
	})
	registerSampler(marking.PromptDialogueTurn, func(input rolePlayInput, _ Request) any {
		text, isFinished := choosePartnerLine(input)
		return map[string]any{"text": text, "isFinished": isFinished}
	})
	registerSampler(marking.PromptDialogueHint, func(input rolePlayInput, _ Request) any {
		return map[string]any{"advice": "Say what you would like. Your goal: " + input.Goal, "phrase": "我想要…"}
	})
}

func buildCorrections(input markingInput) map[string]any {
	sentences := make([]map[string]any, len(input.Sentences))
	errorCount := 0
	for index, sentence := range input.Sentences {
		suggestion, category, reason := correctSentence(sentence.Text)
		sentences[index] = map[string]any{"number": sentence.Number, "category": category, "suggestion": suggestion, "reason": reason}
		if category != contract.CorrectionCategoryCorrect {
			errorCount++
		}
	}
	headline, comment := "Clear and accurate", "Next time, link two ideas with 因为 and 所以."
	if errorCount > 0 {
		headline, comment = "Easy to follow", "Read each correction, then say the new sentence aloud."
	}
	overall := 96 - 36*errorCount/max(len(sentences), 1)
	return map[string]any{"sentences": sentences, "overall": overall, "headline": headline, "comment": comment}
}

func correctSentence(text string) (suggestion string, category contract.CorrectionCategory, reason string) {
	if !chinese.ContainsHan(text) {
		return "请用中文写。", contract.CorrectionCategoryNotChinese, "Write this sentence in Chinese characters."
	}
	for _, rule := range correctionRules {
		if rule.pattern.MatchString(text) {
			return rule.pattern.ReplaceAllString(text, rule.replacement), rule.category, rule.reason
		}
	}
	return text, contract.CorrectionCategoryCorrect, "Nothing to change."
}

func choosePartnerLine(input rolePlayInput) (text string, isFinished bool) {
	lastTurn := input.Turns[len(input.Turns)-1].Text
	switch {
	case input.RemainingTurnCount == 0 || farewellPattern.MatchString(lastTurn):
		return "好的，再见！", true
	case !chinese.ContainsHan(lastTurn):
		return "对不起，我没听懂。请说中文，好吗？", false
	case priceAskPattern.MatchString(lastTurn):
		return "一共二十块。您怎么付钱？", false
	case placeAskPattern.MatchString(lastTurn):
		return "就在前面，一直走就到了。", false
	case thanksPattern.MatchString(lastTurn):
		return "不客气！还需要什么吗？", false
	}
	return partnerLines[(len(input.Turns)/2-1)%len(partnerLines)], false
}
