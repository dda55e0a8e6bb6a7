package seed

import (
	"time"

	"tongzhuo/server/internal/contract"
)

var weekendCompositions = []string{
	"我去了公园星期六。天气很好，公园里的人也很多，我和朋友一起跑步、聊天。回家的路上，我在书店买了一个书。",
	"这个周末我是很忙。上午我学习在图书馆，下午和二个同学一起打篮球。晚上我们去饭馆吃了饺子，大家都很高兴。",
	"星期天早上，我和妈妈一起去市场买菜。中午我们做了西红柿炒鸡蛋，非常好吃。下午下雨了，所以我在家看了一部电影。",
	"周末我不有时间休息，因为要准备星期一的汉语考试。我的同屋汉语说的很好，她帮我复习了生词。晚上我喝了一个咖啡。",
}

// seedOpenAnswers publishes homework that the AI marks. The worker marks the answers once the server starts.
func seedOpenAnswers(s *seeder) {
	weekend := s.publish("My weekend", 3, contract.ExerciseContent{
		Type: contract.ExerciseTypeComposition, Skill: contract.SkillWrite,
		Prompt: "Describe your last weekend. Say where you went, who with, and what you did.",
	})
	for index, text := range weekendCompositions {
		s.setClock(-time.Duration(index+2) * time.Hour)
		s.handIn(s.students[index], weekend, contract.AnswerResponse{Text: text})
	}

	const openingLine = "欢迎光临！您想喝点儿什么？"
	teaHouse := s.publish("At the tea house", 4,
		contract.ExerciseContent{
			Type: contract.ExerciseTypeDialogue, Skill: contract.SkillSpeak, Scenario: "A tea house in Chengdu, on a quiet afternoon.",
			Dialogue: &contract.DialogueSetup{
				StudentRole: "A guest", PartnerRole: "The waiter", Goal: "Order a drink and ask the price.", OpeningLine: openingLine,
			},
		},
		contract.ExerciseContent{Type: contract.ExerciseTypeFree, Skill: contract.SkillWrite, Prompt: "What do you like to drink, and why?"},
	)
	s.setClock(-3 * time.Hour)
	s.handIn(s.students[1], teaHouse,
		contract.AnswerResponse{Turns: []contract.DialogueTurn{
			{Role: contract.DialogueTurnRoleAi, Text: openingLine},
			{Role: contract.DialogueTurnRoleUser, Text: "你好，我要一个茶。"},
			{Role: contract.DialogueTurnRoleAi, Text: "好的。还有别的吗？"},
			{Role: contract.DialogueTurnRoleUser, Text: "不要了，多少钱？"},
			{Role: contract.DialogueTurnRoleAi, Text: "一共二十块。"},
		}},
		contract.AnswerResponse{Text: "我喜欢喝绿茶，因为它对身体好。我每天喝二杯。"},
	)
}
