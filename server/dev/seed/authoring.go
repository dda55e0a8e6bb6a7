package seed

import (
	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/contract"
)

const travelWordList = `Lesson 9: Getting around
地铁 dìtiě underground
公共汽车 gōnggòngqìchē bus
出租车 chūzūchē taxi
机场 jīchǎng airport
火车站 huǒchēzhàn railway station
票 piào ticket
行李 xíngli luggage
出发 chūfā to set off`

// seedWordListDraft adds a draft that was generated from a pasted word list.
func seedWordListDraft(s *seeder) {
	list := requireValue(authoring.ParseWordListText(contract.WordListText{Text: travelWordList}))
	s.setClock(-2 * day)
	requireValue(s.Services.Authoring.CreateWordDraft(s.ctx, s.teacher, s.class.ID, contract.WordDraftInput{
		Title: list.Title, DueAt: s.lessons["Telling the time"].Assignment.DueAt.Add(10 * day), Words: list.Words,
	}))
}
