package seed

import (
	"time"

	"tongzhuo/server/internal/contract"
)

func seedWordBook(s *seeder) {
	words := []string{"图书馆", "便宜", "周末", "旅行", "饺子", "地铁", "咖啡", "天气", "银行", "服务员", "一点儿", "菜单"}
	for index, text := range words {
		s.setClock(time.Duration(index-len(words)) * 9 * time.Hour)
		requireValue(s.Services.Vocabulary.SaveWord(s.ctx, s.students[0], contract.SavedWordInput{Text: text}))
	}
}
