package assistant_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/testapp"
)

func translateText(app *testapp.App, client *testapp.Client, text, reply string) contract.Translation {
	app.Provider.SetReply("translate", reply)
	return testapp.Call[contract.Translation](client, "POST", "/ai/translate", contract.TranslationRequest{Text: text})
}

func TestTranslationHasPinyinAndNamesItsSourceLanguage(t *testing.T) {
	app, student := startApp(t)
	student.Send("PATCH", "/me", contract.ProfileUpdate{UILanguage: contract.LanguageDe}).RequireSuccess()

	translation := translateText(app, student, "Merci", `{"sourceLanguage": "fr-FR", "chinese": "谢谢"}`)

	assert.Equal(t, []string{"xièxie", "fr", "Französisch"}, []string{translation.Pinyin, translation.SourceLang, translation.SourceLangName})
}

func TestChineseInputComesBackUnchangedWithItsMeaning(t *testing.T) {
	app, student := startApp(t)

	translation := translateText(app, student, "牛肉麵", `{"sourceLanguage": "cmn", "chinese": "别的", "meaning": "Beef noodles"}`)

	assert.Equal(t, []string{"牛肉麵", "Beef noodles"}, []string{translation.Result, translation.Meaning})
}

func TestInvalidTranslationIsAFailure(t *testing.T) {
	app, student := startApp(t)
	for text, reply := range map[string]string{
		"tea":    `{"sourceLanguage": "en", "chinese": "tea"}`,
		"茶":      `{"sourceLanguage": "zh", "meaning": " "}`,
		"coffee": `{"sourceLanguage": "probably English", "chinese": "咖啡"}`,
	} {
		app.Provider.SetReply("translate", reply)
		student.Send("POST", "/ai/translate", contract.TranslationRequest{Text: text}).RequireError(http.StatusServiceUnavailable, "ai_unavailable")
	}
}

func TestTranslationHistoryIsSearchedInBothLanguages(t *testing.T) {
	app, student := startApp(t)
	tea := translateText(app, student, "Green tea", `{"sourceLanguage": "en", "chinese": "绿茶"}`)
	translateText(app, student, "Coffee", `{"sourceLanguage": "en", "chinese": "咖啡"}`)

	for _, query := range []string{"GREEN", "茶"} {
		found := testapp.Call[contract.TranslationPage](student, "GET", "/translations?query="+url.QueryEscape(query), nil).Items
		require.Len(t, found, 1, query)
		assert.Equal(t, tea.ID, found[0].ID)
	}
}

func TestTranslationForAnAccountDeletedMeanwhileIsNotFound(t *testing.T) {
	app, student := startApp(t)
	app.Provider.SetReplyFunc("translate", func(fakeprovider.Request) any {
		student.Send("DELETE", "/account", contract.AccountDeletion{Password: testapp.Password}).RequireSuccess()
		return `{"sourceLanguage": "en", "chinese": "茶"}`
	})

	student.Send("POST", "/ai/translate", contract.TranslationRequest{Text: "tea"}).RequireError(http.StatusNotFound, "not_found")
}
