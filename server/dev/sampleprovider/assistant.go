package sampleprovider

import (
	"fmt"
	"regexp"
	"strings"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

var (
	aboutChinese = regexp.MustCompile(`(?i)\p{Han}|chinese|mandarin|tone|pinyin|character|grammar|word|say|mean|answer`)
	latinWord    = regexp.MustCompile(`[A-Za-z]+`)

	samplePhrases = strings.NewReplacer(
		"lunch menu", "午餐菜单", "beef noodles", "牛肉面", "dumplings", "饺子", "green tea", "绿茶", "thank you", "谢谢",
		"where is the subway station?", "请问，地铁站在哪儿？", "i would like a cup of tea.", "我想要一杯茶。", "hello", "你好")
	sampleVoiceReplies = []map[string]string{
		{"reply": "真不错！你为什么喜欢？", "translation": "That's great! Why do you like it?"},
		{"reply": "你常常跟谁一起去？", "translation": "Who do you usually go with?"},
		{"reply": "很有意思。你明天想做什么？", "translation": "How interesting. What do you want to do tomorrow?"},
	}
)

func init() {
	registerSampler("chat", sampleChatAnswer)
	registerSampler("translate", sampleTranslation)
	registerSampler("voice-turn", func(input struct{ History []any }, _ Request) any {
		return sampleVoiceReplies[len(input.History)/2%len(sampleVoiceReplies)]
	})
}

func sampleChatAnswer(input struct{ Question string }, _ Request) any {
	switch question := input.Question; {
	case !aboutChinese.MatchString(question):
		return map[string]any{"answer": "Sorry, I can only help with learning Chinese. Ask me how to talk about that in Chinese!", "isRefusal": true}
	case strings.Contains(question, "两") && strings.Contains(question, "二"):
		return map[string]any{
			"answer":   "Use 两 before a measure word, to count things. Use 二 for numbers as such: dates, floors and phone numbers.",
			"examples": []contract.ExampleSentence{{Chinese: "我有两个朋友。", Translation: "I have two friends."}, {Chinese: "他住在二楼。", Translation: "He lives on the second floor."}},
		}
	default:
		answer := "Good question! Learn each word inside a whole sentence, and say it aloud."
		if glosses := listGlosses(question); len(glosses) > 0 {
			answer = "Start with the words:\n" + strings.Join(glosses[:min(len(glosses), 3)], "\n")
		}
		return map[string]any{"answer": answer, "examples": []contract.ExampleSentence{{Chinese: "我每天都练习说中文。", Translation: "I practise speaking Chinese every day."}}}
	}
}

// listGlosses returns each Chinese word of text with its dictionary meaning.
func listGlosses(text string) []string {
	var glosses []string
	for _, word := range chinese.Annotate(text) {
		if entries := chinese.Lookup(word.Text); len(entries) > 0 && chinese.ContainsHan(word.Text) {
			glosses = append(glosses, fmt.Sprintf("%s: %s", word.Text, entries[0].ShortMeaning()))
		}
	}
	return glosses
}

// sampleTranslation works word by word from the dictionary, apart from a few phrases.
func sampleTranslation(input struct{ Text string }, _ Request) any {
	if chinese.ContainsHan(input.Text) {
		var lines []string
		for line := range strings.Lines(input.Text) {
			lines = append(lines, strings.Join(listGlosses(line), "; "))
		}
		return map[string]string{"sourceLanguage": "zh", "meaning": strings.Join(lines, "\n")}
	}
	translated := latinWord.ReplaceAllStringFunc(samplePhrases.Replace(strings.ToLower(input.Text)), func(word string) string {
		if entries := chinese.Search(word, 1); len(entries) > 0 {
			return entries[0].Simplified
		}
		return word
	})
	if !chinese.ContainsHan(translated) {
		return map[string]string{"sourceLanguage": "und", "chinese": "这是示例翻译。"}
	}
	return map[string]string{"sourceLanguage": "en", "chinese": translated}
}
