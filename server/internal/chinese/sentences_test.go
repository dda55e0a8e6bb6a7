package chinese_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/chinese"
)

func TestSplitSentences(t *testing.T) {
	for name, expected := range map[string][]string{
		"quotation before its attribution": {"“这是对的。”他说。"},
		"quotation after its attribution":  {"他说：“好。走吧！”", "我们就走了。"},
		"two quotations":                   {"“你去吗？”", "“去。”"},
		"title":                            {"去看《摔跤吧！爸爸》好吗？", "好！"},
		"brackets":                         {"我买了水果（苹果，梨……）和茶。"},
		"Latin punctuation and a decimal":  {"我今年20岁.", "我身高1.75米.", "你呢?"},
		"repeated marks and emoji":         {"真的？！😀", "太好了。"},
		"quotation left open":              {"他说：“好。", "走吧。"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, chinese.SplitSentences(strings.Join(expected, "")))
		})
	}
}

func TestSplitSentencesEndsSentenceAtLineBreak(t *testing.T) {
	assert.Equal(t, []string{"我叫小明", "我是学生"}, chinese.SplitSentences("　　我叫小明\r\n\r\n我是学生"))
}
