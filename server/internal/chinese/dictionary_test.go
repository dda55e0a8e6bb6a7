package chinese_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/chinese"
)

func TestLookupListsArchaicReadingLast(t *testing.T) {
	entries := chinese.Lookup("广")

	assert.Equal(t, "guǎng", chinese.FormatMarked(entries[0].Syllables))
	assert.Equal(t, "wide", entries[0].ShortMeaning())
	assert.Equal(t, "yǎn", chinese.FormatMarked(entries[len(entries)-1].Syllables))
}

func TestLookupFindsTraditionalSpelling(t *testing.T) {
	entry := chinese.Lookup("蘋果")[0]

	assert.Equal(t, "苹果", entry.Simplified)
	assert.Equal(t, []string{"apple"}, entry.Meanings)
	assert.Equal(t, "个", entry.MeasureWords[0].Simplified)
}

func TestLookupGivesVariantTheMeaningsOfItsWord(t *testing.T) {
	entry := chinese.Lookup("一点儿")[0]

	assert.Equal(t, "yìdiǎnr", chinese.FormatMarked(entry.Syllables))
	assert.Equal(t, chinese.Lookup("一点")[0].Meanings, entry.Meanings)
}

func TestShortMeaningIsTheEverydayOne(t *testing.T) {
	for word, expected := range map[string]string{"年": "year", "钱": "money", "干": "to do", "里": "inside", "吗": "question particle"} {
		assert.Equal(t, expected, chinese.Lookup(word)[0].ShortMeaning(), word)
	}
}

func TestLookupReturnsNilForUnknownWord(t *testing.T) {
	assert.Nil(t, chinese.Lookup("苹果银行"))
	assert.Nil(t, chinese.Lookup(""))
}

func TestSearchRanksExpectedWordFirst(t *testing.T) {
	for query, expected := range map[string]string{
		"银行": "银行", "銀行": "银行", "yinhang": "银行", "yín háng": "银行", "yin2hang2": "银行", "Bank": "银行",
		"mai3": "买", "mài": "卖", "to eat": "吃", "apple": "苹果", "lü4": "绿", "hello": "你好", "pengyo": "朋友",
		"xi'an": "西安", "teacher": "老师",
	} {
		entries := chinese.Search(query, 5)

		require.NotEmpty(t, entries, query)
		assert.Equal(t, expected, entries[0].Simplified, query)
	}
}

func TestSearchFindsNothingForBlankQuery(t *testing.T) {
	assert.Empty(t, chinese.Search(" % ", 5))
}

func TestListReadingsStartsWithCommonest(t *testing.T) {
	assert.Equal(t, "chang2 zhang3", chinese.FormatNumbered(chinese.ListReadings('長')))
}

func TestListCommonEntriesIsOrderedByFrequency(t *testing.T) {
	entries := chinese.ListCommonEntries(100)

	require.Len(t, entries, 100)
	assert.Greater(t, entries[0].Frequency, entries[99].Frequency)
}
