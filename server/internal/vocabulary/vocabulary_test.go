package vocabulary_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/vocabulary"
	"tongzhuo/server/test/testapp"
)

const translationPath = "/dictionary/translation?language=de&text=%E6%9C%8B%E5%8F%8B" // 朋友

func lookUpWord(client *testapp.Client, text, pinyin string) contract.WordDetail {
	return testapp.Call[contract.WordDetail](client, "GET", "/dictionary/word?"+url.Values{"text": {text}, "pinyin": {pinyin}}.Encode(), nil)
}

func saveWord(client *testapp.Client, text, pinyin string) contract.SavedWord {
	return testapp.Call[contract.SavedWord](client, "POST", "/saved-words", contract.SavedWordInput{Text: text, Pinyin: pinyin})
}

func listSavedTexts(client *testapp.Client, query string) []string {
	page := testapp.Call[contract.SavedWordPage](client, "GET", "/saved-words?query="+url.QueryEscape(query), nil)
	return database.MapRows(page.Items, func(word contract.SavedWord) string { return word.Text })
}

func TestLookupPutsEntryOfContextReadingFirst(t *testing.T) {
	detail := lookUpWord(testapp.Start(t).CreateStudent(), "还", "huán")

	assert.Equal(t, "huán", detail.Entries[0].Pinyin)
	assert.Contains(t, detail.Entries[0].Meanings, "to pay back")
}

func TestLookupOfUnknownWordListsItsParts(t *testing.T) {
	detail := lookUpWord(testapp.Start(t).CreateStudent(), "五十六", "")

	assert.True(t, detail.IsPhrase)
	assert.Equal(t, []string{"五", "十", "六"}, database.MapRows(detail.Entries, func(entry contract.DictionaryEntry) string { return entry.Simplified }))
}

func TestLookupRejectsTextWithoutChinese(t *testing.T) {
	testapp.Start(t).CreateStudent().Send("GET", "/dictionary/word?text=tea", nil).RequireFieldError("text", "invalid")
}

func TestLookupReportsOnlyCallersSavedWord(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	saved := saveWord(student, "朋友", "")

	assert.Equal(t, saved.ID, lookUpWord(student, "朋友", "péngyou").SavedWord.ID)
	assert.Nil(t, lookUpWord(app.CreateStudent(), "朋友", "péngyou").SavedWord)
}

func TestSavingWordWithChangedToneKeepsOneRow(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	assert.Equal(t, saveWord(student, "不", "bù").ID, saveWord(student, "不", "bú").ID)
}

func TestEachReadingIsSavedWithItsOwnMeaning(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	assert.Equal(t, "long", saveWord(student, "长", "cháng").Meaning)
	assert.Equal(t, "zhǎng", saveWord(student, "长", "zhǎng").Pinyin)
	assert.Len(t, listSavedTexts(student, ""), 2)
}

func TestWordBookSearchMatchesCharactersPinyinAndMeaning(t *testing.T) {
	student := testapp.Start(t).CreateStudent()
	saveWord(student, "银行", "")
	saveWord(student, "朋友", "")

	for _, query := range []string{"银", "銀行", "yinh", "yín háng", "BANK"} {
		assert.Equal(t, []string{"银行"}, listSavedTexts(student, query), query)
	}
	assert.Empty(t, listSavedTexts(student, "%"))
}

func TestWordBookSearchSkipsOtherUsersWords(t *testing.T) {
	app := testapp.Start(t)
	saveWord(app.CreateStudent(), "银行", "")

	assert.Empty(t, listSavedTexts(app.CreateStudent(), "bank"))
}

func TestRemovedWordLeavesWordBook(t *testing.T) {
	student := testapp.Start(t).CreateStudent()

	student.Send("DELETE", "/saved-words/"+saveWord(student, "茶", "").ID.String(), nil).RequireSuccess()

	assert.Empty(t, listSavedTexts(student, ""))
}

func TestAddWordsFillsEachWordBookOnce(t *testing.T) {
	app := testapp.Start(t)
	first, second := app.CreateStudent(), app.CreateStudent()
	saveWord(first, "茶", "")

	err := app.Services.Vocabulary.AddWords(t.Context(), []uuid.UUID{first.ID, second.ID}, []vocabulary.NewWord{{Text: "茶"}, {Text: "米饭", Meaning: "Reis"}, {Text: "茶"}})

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{"茶", "米饭"}, listSavedTexts(first, ""))
	assert.Equal(t, []string{"米饭"}, listSavedTexts(second, "reis"))
}

func TestTranslationIsFetchedOncePerWordAndLanguage(t *testing.T) {
	app := testapp.Start(t)
	app.Provider.SetReply("word-meanings", `{"entries": [{"meanings": ["Freund"]}]}`)
	app.CreateStudent().Send("GET", translationPath, nil).RequireSuccess()
	student := app.CreateStudent()

	translation := testapp.Call[contract.WordTranslation](student, "GET", translationPath, nil)

	assert.Equal(t, []string{"Freund"}, translation.Meanings[lookUpWord(student, "朋友", "").Entries[0].Key])
	assert.Len(t, app.Provider.RequestsFor("word-meanings"), 1)
}

func TestTranslationWithWrongEntryCountIsNotCached(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	app.Provider.SetReply("word-meanings", `{"entries": [{"meanings": ["a"]}, {"meanings": ["b"]}]}`)

	student.Send("GET", translationPath, nil).RequireError(http.StatusServiceUnavailable, "ai_unavailable")
	student.Send("GET", translationPath, nil).RequireError(http.StatusServiceUnavailable, "ai_unavailable")
}

func TestSavedMeaningUsesCachedTranslation(t *testing.T) {
	app := testapp.Start(t)
	student := app.CreateStudent()
	student.Send("PATCH", "/me", contract.ProfileUpdate{UILanguage: contract.LanguageDe}).RequireSuccess()
	app.Provider.SetReply("word-meanings", `{"entries": [{"meanings": ["Freund", "Freundin"]}]}`)
	student.Send("GET", translationPath, nil).RequireSuccess()

	assert.Equal(t, "Freund", saveWord(student, "朋友", "").Meaning)
}

func TestAnnotateDraftAppliesReadings(t *testing.T) {
	draft := vocabulary.AnnotateDraft(contract.AnnotationRequest{Texts: []string{"行"}, Readings: []contract.ReadingOverride{{Text: "行", Pinyin: "hang2"}}})

	assert.Equal(t, []string{"háng"}, draft.Annotations["行"][0].Pinyin)
}

func TestAnnotateDraftReadsChipInItsSentence(t *testing.T) {
	draft := vocabulary.AnnotateDraft(contract.AnnotationRequest{Chips: []string{"你", "得", "先", "洗手"}})

	assert.Equal(t, []string{"děi"}, draft.Annotations["得"][0].Pinyin)
}

func TestReadingsCarryTheirMeanings(t *testing.T) {
	readings, err := vocabulary.ListReadings("长")

	require.NoError(t, err)
	assert.Equal(t, contract.CharacterReading{Pinyin: "cháng", Meaning: "long"}, readings.Items[0])
}

func TestStrokesHaveOneOutlineAndMedianPerStroke(t *testing.T) {
	strokes, err := vocabulary.GetStrokes("友")

	require.NoError(t, err)
	assert.Len(t, strokes.Strokes, 4)
	assert.Len(t, strokes.Medians, 4)
}

func TestStrokesOfRareCharacterAreNotFound(t *testing.T) {
	testapp.Start(t).CreateStudent().Send("GET", "/characters/"+url.PathEscape("𧒽")+"/strokes", nil).RequireError(http.StatusNotFound, "not_found")
}
