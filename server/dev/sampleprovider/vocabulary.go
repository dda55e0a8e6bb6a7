package sampleprovider

type wordMeanings struct {
	Entries []struct {
		Meanings []string `json:"meanings"`
	} `json:"entries"`
}

// The sample translation is the first English meaning, cut to the length that a reply may have.
func init() {
	const maxMeaningLength = 200
	registerSampler("word-meanings", func(input wordMeanings, _ Request) any {
		for index, entry := range input.Entries {
			meaning := []rune(entry.Meanings[0])
			input.Entries[index].Meanings = []string{string(meaning[:min(len(meaning), maxMeaningLength)])}
		}
		return input
	})
}
