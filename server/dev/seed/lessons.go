package seed

import (
	"time"

	"tongzhuo/server/internal/contract"
)

const askMeaning = "What does this sentence mean?"

// seedLessons gives the student login homework that is closed, returned, marked, overdue,
// in progress and not started, and the teacher a draft.
func seedLessons(s *seeder) {
	family := s.publish("My family", -21, listFamilyExercises()...)
	s.handInObjective(family, s.students)
	requireValue(s.Services.Submissions.ReturnMarked(s.ctx, s.teacher, family.Assignment.ID))
	requireValue(s.Services.Assignments.CloseAssignment(s.ctx, s.teacher, family.Assignment.ID))

	fruit := s.publish("Fruit and prices", -9, listFruitExercises()...)
	results := s.handInObjective(fruit, s.students[:23])
	review := contract.Review{TeacherScore: new(90), TeacherComment: "很好！Remember 两 before a measure word: 两斤, 两个."}
	requireValue(s.Services.Submissions.Review(s.ctx, s.teacher, results[0].Submission.ID, review))
	requireValue(s.Services.Submissions.ReturnMarked(s.ctx, s.teacher, fruit.Assignment.ID))

	s.handInObjective(s.publish("Measure words", -1, listMeasureWordExercises()...), s.students[:21])
	s.handInObjective(s.publish("Asking the way", -2, listDirectionExercises()...), s.students[1:20])
	s.handInObjective(s.publish("Telling the time", 6, listTimeExercises()...), s.students[4:9])

	restaurant := s.publish("At the restaurant", 1, listRestaurantExercises()...)
	s.handInObjective(restaurant, s.students[1:18])
	s.setClock(-time.Hour)
	s.answer(s.students[0], restaurant, s.simulateResponses(s.students[0], restaurant.Exercises[:3])...)

	s.createDraft("Weather and seasons", 13, listWeatherExercises()...)
}

func listFamilyExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		buildMatch("Match the family members", "爸爸", "father", "妈妈", "mother", "哥哥", "elder brother", "妹妹", "younger sister"),
		buildTrueFalse("There are four people in the family.", "我家有四口人：爸爸、妈妈、姐姐和我。", true, "口 is the measure word for people in a household."),
		buildChoice("What is the mother's job?", "我妈妈在医院工作，她是医生。", 1, "医生 means “doctor”.", "Teacher", "Doctor", "Driver"),
		buildOrder("I love my family.", "", "我 爱 我 家"),
	}
}

func listFruitExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		buildPictureMatch("red-apple", "苹果", "banana", "香蕉", "watermelon", "西瓜", "grapes", "葡萄"),
		buildChoice("Choose the missing word", "我要＿斤苹果。", 1, "Use 两, not 二, before a measure word.", "二", "两", "双"),
		convertToListening(buildChoice("How much is it?", "这个西瓜十五块钱。", 2, "十五 is 15; 五十 is 50.", "5 yuan", "50 yuan", "15 yuan")),
		buildTrueFalse("The speaker finds the price fair.", "太贵了，便宜一点儿吧！", false, "太贵了 means “too expensive”."),
		buildOrder("How much are the bananas per jin?", "", "香蕉 多少 钱 一斤", "香蕉 一斤 多少 钱", "一斤 香蕉 多少 钱"),
	}
}

func listMeasureWordExercises() []contract.ExerciseContent {
	const prompt = "Choose the measure word"
	return []contract.ExerciseContent{
		buildChoice(prompt, "我买了一＿书。", 2, "Books take 本.", "张", "条", "本"),
		buildChoice(prompt, "她家有两＿猫。", 0, "Most animals take 只.", "只", "件", "位"),
		buildChoice(prompt, "这＿衣服真漂亮。", 1, "Clothes take 件.", "双", "件", "辆"),
		buildMatch("Match each measure word with its noun", "一辆", "车", "一双", "鞋", "一张", "票", "一杯", "水"),
		buildOrder("There are three books on the table.", "The place comes before 有.", "桌子上 有 三本 书"),
	}
}

func listDirectionExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		convertToListening(buildChoice("Which way should you turn?", "到了路口往左拐。", 0, "左 is left and 右 is right.", "Left", "Right", "Back")),
		convertToListening(buildTrueFalse("The station is far away.", "地铁站离这儿很近，走五分钟就到了。", false, "近 means “near”.")),
		convertToListening(buildChoice("Where is the bank?", "银行就在超市对面。", 1, "对面 means “opposite”.",
			"Next to the supermarket", "Opposite the supermarket", "Behind the supermarket")),
		buildMatch("Match the places", "图书馆", "library", "医院", "hospital", "火车站", "railway station", "公园", "park"),
		buildOrder("How do I get to the railway station?", "怎么 goes right before 走.", "去 火车站 怎么 走"),
	}
}

func listTimeExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		buildMatch("Match the times", "两点", "2:00", "三点半", "3:30", "八点一刻", "8:15", "差五分十点", "9:55"),
		buildOrder("I am going to Beijing tomorrow.", "A time word comes before the verb, on either side of the subject.", "我 明天 去 北京", "明天 我 去 北京"),
		buildTrueFalse("He gets up at half past six.", "他每天早上六点半起床。", true, "半 after 点 means “half past”."),
		convertToListening(buildChoice("When does the film start?", "电影晚上七点四十开始。", 2, "七点四十 is 7:40.", "4:17", "7:14", "7:40")),
	}
}

func listRestaurantExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		buildTrueFalse("The customer wants to see the menu.", "服务员，请给我看一下菜单。", true, "菜单 means “menu”."),
		buildMatch("Match the tastes", "甜", "sweet", "辣", "spicy", "酸", "sour", "咸", "salty"),
		convertToListening(buildChoice("How many guests are there?", "我们一共三位。", 1, "位 is the polite measure word for people.", "Two", "Three", "Four")),
		buildChoice(askMeaning, "我要一杯咖啡。", 0, "要 yào means “want”. “Have” is 有 yǒu.",
			"I want a cup of coffee", "I have a cup of coffee", "I want a cup of tea"),
		buildPictureMatch("dumpling", "饺子", "teacup-without-handle", "茶", "steaming-bowl", "面条", "cooked-rice", "米饭"),
		buildOrder("I would like a cup of tea.", "The number and measure word come before the noun.", "我 想 要 一杯 茶"),
		buildTrueFalse("The dish is not spicy at all.", "这个菜有点儿辣，不过很好吃。", false, "有点儿辣 means “a little spicy”."),
		buildChoice("What do you say to ask for the bill?", "", 2, "买单 means “to pay the bill”.", "欢迎光临！", "请慢用。", "服务员，买单！"),
	}
}

func listWeatherExercises() []contract.ExerciseContent {
	return []contract.ExerciseContent{
		buildMatch("Match the seasons", "春天", "spring", "夏天", "summer", "秋天", "autumn", "冬天", "winter"),
		buildChoice(askMeaning, "今天比昨天冷。", 1, "In A 比 B, the adjective describes A.",
			"Yesterday was colder than today", "Today is colder than yesterday", "Today is as cold as yesterday"),
		buildOrder("It is going to rain soon.", "快要……了 means “about to”.", "外面 快要 下雨 了"),
	}
}
