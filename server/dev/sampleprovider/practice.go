package sampleprovider

import (
	"math/rand/v2"
	"slices"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
)

func init() {
	registerSampler("practice-words", buildSampleWords)
	registerSampler("practice-texts", buildSampleTexts)
	registerSampler("practice-dialogue", buildSampleDialogueSetup)
}

var samplePracticeWords = strings.Fields(`
	茶 书 猫 狗 鱼 山 水 钱 笔 门 雪 药 糖 船 鸟 脚 桥 球 忙 慢 快 高 冷 热 新 贵 买 卖 写 走 跑 笑 哭 飞 学 坐
	学校 医院 银行 机场 超市 公园 图书馆 办公室 咖啡 牛奶 面包 西瓜 香蕉 苹果 鸡蛋 米饭 老师 医生 同学 经理
	时间 周末 明天 去年 天气 夏天 音乐 电影 足球 游泳 旅游 历史 汉语 问题 作业 考试 手机 电脑 地图 护照 火车
	自行车 房间 厨房 冰箱 熊猫 健康 安静 简单 重要 难过 决定 帮助 练习 准备 参加 欢迎 结婚 城市 颜色 新闻`)

var samplePracticeTexts = map[string][]string{
	"sentence": {
		"我想喝一杯热茶。", "周末我常常去公园跑步。", "请问，地铁站怎么走？", "这家饭馆的菜很好吃。", "明天下午可能会下雨。",
		"我的朋友正在学习汉语。", "你能帮我拍一张照片吗？", "图书馆九点才开门。", "昨天的电影真有意思。", "我们坐火车去上海吧。",
		"妈妈买了很多新鲜水果。", "他每天骑自行车上班。", "这件衣服有点儿贵。", "春天来了，天气暖和了。",
	},
	"passage": {
		"我家附近有一个公园。每天早上，很多人在那里跑步。周末我也常常和朋友去散步。",
		"昨天是妹妹的生日。妈妈做了一桌子菜，爸爸买了一个大蛋糕。我们都很高兴。",
		"我学汉语已经一年了。开始的时候，我觉得汉字很难。现在我可以看懂简单的故事了。",
	},
	"speakingQuestion": {"你周末喜欢做什么？为什么？", "请介绍一下你最好的朋友。", "你最喜欢哪个季节？为什么？"},
	"writingTask": {
		"写一写你的周末。你去了哪儿？和谁一起？做了什么？",
		"介绍你最喜欢的菜。它是什么味道？你常在哪儿吃？",
		"写一次旅行。你是怎么去的？看到了什么？还想再去吗？",
	},
}

type sampleDialogueSetup struct {
	keyword     string
	StudentRole string `json:"studentRole"`
	PartnerRole string `json:"partnerRole"`
	Goal        string `json:"goal"`
	OpeningLine string `json:"openingLine"`
	Scenario    string `json:"scenario"`
}

var sampleDialogueSetups = []sampleDialogueSetup{
	{"classmate", "New student", "Classmate", "Say your name and where you are from.", "你好！你叫什么名字？", ""},
	{"restaurant", "Customer", "Waiter", "Order a dish and a drink, then ask for the bill.", "欢迎光临！你想吃点儿什么？", ""},
	{"market", "Customer", "Stallholder", "Ask the price and buy two things.", "你好，你想买什么？", ""},
	{"directions", "Visitor", "Passer-by", "Find the metro station and ask how far it is.", "你好，你要去哪儿？", ""},
	{"taxi", "Passenger", "Driver", "Say where to go and ask the fare.", "您好，去哪儿？", ""},
	{"railway", "Traveller", "Clerk", "Buy a ticket and ask when the train leaves.", "你好，你要买去哪儿的票？", ""},
	{"hotel", "Guest", "Receptionist", "Ask for a room and about breakfast.", "晚上好！您要住几天？", ""},
	{"doctor", "Patient", "Doctor", "Say what hurts and ask about medicine.", "请坐。你哪儿不舒服？", ""},
	{"weekend", "You", "Friend", "Agree on what to do and when to meet.", "这个周末你有时间吗？", ""},
	{"teacher", "Student", "Teacher", "Say what is hard and ask for advice.", "下课了，你有什么问题？", ""},
	{"apartment", "Tenant", "Landlord", "Ask about the rent and the neighbourhood.", "请进！你觉得这个房间怎么样？", ""},
	{"interview", "Applicant", "Manager", "Introduce yourself and ask about the job.", "你好，能先介绍一下自己吗？", ""},
	{"", "You", "Friend", "Keep the conversation going for a few turns.", "你好！今天想聊点儿什么？", ""},
}

type sampleWordsInput struct {
	Count         int                      `json:"count"`
	MinCharacters int                      `json:"minCharacters"`
	MaxCharacters int                      `json:"maxCharacters"`
	Sounds        []contract.PracticeSound `json:"sounds"`
	SavedWords    []string                 `json:"savedWords"`
	Recent        []string                 `json:"recent"`
}

// buildSampleWords ranks saved words and words with a requested sound first, and recent words last.
func buildSampleWords(input sampleWordsInput, _ Request) any {
	getRank := func(text string) int {
		switch {
		case slices.Contains(input.Recent, text):
			return 2
		case slices.Contains(input.SavedWords, text) || hasAnySound(text, input.Sounds):
			return 0
		default:
			return 1
		}
	}
	candidates := shuffleTexts(slices.Concat(input.SavedWords, samplePracticeWords))
	slices.SortStableFunc(candidates, func(a, b string) int { return getRank(a) - getRank(b) })

	var words []map[string]string
	for _, text := range candidates {
		length, entries := utf8.RuneCountInString(text), chinese.Lookup(text)
		if length >= input.MinCharacters && length <= input.MaxCharacters && len(entries) > 0 && len(words) < input.Count {
			words = append(words, map[string]string{"text": text, "meaning": entries[0].ShortMeaning()})
		}
	}
	return map[string]any{"words": words}
}

func hasAnySound(text string, sounds []contract.PracticeSound) bool {
	for _, syllable := range chinese.CollectSyllables(chinese.Annotate(text)) {
		for _, sound := range sounds {
			hasTone := strings.HasSuffix(syllable.Numbered(), sound.Value)
			hasInitial := sound.Kind == contract.PracticeSoundKindInitial && strings.HasPrefix(syllable.Base, sound.Value)
			hasFinal := sound.Kind == contract.PracticeSoundKindFinal && strings.HasSuffix(syllable.Base, sound.Value)
			if hasTone || hasInitial || hasFinal {
				return true
			}
		}
	}
	return false
}

func buildSampleTexts(input struct{ Kind string }, _ Request) any {
	return map[string]any{"texts": shuffleTexts(samplePracticeTexts[input.Kind])}
}

func buildSampleDialogueSetup(input struct{ Situation string }, _ Request) any {
	index := slices.IndexFunc(sampleDialogueSetups, func(setup sampleDialogueSetup) bool {
		return strings.Contains(input.Situation, setup.keyword)
	})
	setup := sampleDialogueSetups[index]
	setup.Scenario = input.Situation
	return setup
}

func shuffleTexts(texts []string) []string {
	shuffled := slices.Clone(texts)
	rand.Shuffle(len(shuffled), func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
	return shuffled
}
