package seed

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
)

// seedAssistant gives the student login two chats and three translations. The rows are written
// directly, because the provider is not running yet.
func seedAssistant(s *seeder) {
	s.addChat(-3*day, "What is the difference between 会 and 能?",
		"会 is for a skill that you have learned. 能 is for what you are able or allowed to do right now.",
		`[{"chinese": "我会游泳。", "translation": "I know how to swim."}, {"chinese": "我今天不能游泳。", "translation": "I can't swim today."}]`)
	s.addChat(-day, "When do I use 两 and not 二?", "Use 两 before a measure word, to count things.",
		`[{"chinese": "我有两个朋友。", "translation": "I have two friends."}]`)

	s.addTranslation(-4*day, "Where is the subway station?", "en", "请问，地铁站在哪儿？", "")
	s.addTranslation(-2*day, "Je suis allergique aux cacahuètes.", "fr", "我对花生过敏。", "")
	s.addTranslation(-time.Hour, "宫保鸡丁 38元", "zh", "宫保鸡丁 38元", "Kung Pao chicken (diced chicken with peanuts and chilli), 38 yuan")
}

func (s *seeder) addChat(offset time.Duration, question, answer, examplesJSON string) {
	s.setClock(offset)
	threadID := uuid.New()
	checkError(s.DB.Table("chat_threads").Create(map[string]any{
		"id": threadID, "user_id": s.students[0].ID, "mode": contract.ChatModeChat, "title": question, "topic": "", "created_at": s.now, "updated_at": s.now,
	}).Error)
	checkError(s.DB.Exec(`
		INSERT INTO chat_messages (id, thread_id, role, text, examples, translation, is_refusal, created_at)
		VALUES (gen_random_uuid(), ?, 'user', ?, NULL, '', false, ?), (gen_random_uuid(), ?, 'ai', ?, ?, '', false, ?)`,
		threadID, question, s.now, threadID, answer, examplesJSON, s.now.Add(time.Second)).Error)
}

func (s *seeder) addTranslation(offset time.Duration, sourceText, sourceLang, result, meaning string) {
	s.setClock(offset)
	checkError(s.DB.Table("translations").Create(map[string]any{
		"id": uuid.New(), "user_id": s.students[0].ID, "source_text": sourceText, "source_lang": sourceLang, "result": result, "meaning": meaning,
		"from_photo": meaning != "", "search_text": strings.ToLower(sourceText + result + meaning), "created_at": s.now,
	}).Error)
}
