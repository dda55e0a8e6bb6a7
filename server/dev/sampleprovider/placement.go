package sampleprovider

import (
	"cmp"
	"maps"
	"slices"
)

func init() {
	registerSampler("placement-report", buildSampleReport)
}

var sampleStrengths = map[string]string{
	"listen": "You follow everyday talk and catch the order of events.",
	"speak":  "You read sentences aloud clearly and at a steady pace.",
	"read":   "You read short messages with ease and know the common words.",
	"write":  "You put words in the right order in your sentences.",
}

var sampleWeaknesses = map[string]string{
	"listen": "Details slip past you in longer recordings. Listen for who does what.",
	"speak":  "Tones 2 and 3 sound alike. Practise them in pairs.",
	"read":   "Linking words such as 除了 and 宁可 need more practice.",
	"write":  "Word order slips in longer sentences. Write a few lines each day.",
}

// buildSampleReport comments on the strongest and the weakest skill.
func buildSampleReport(input struct{ SkillScores map[string]int }, _ Request) any {
	skills := slices.SortedFunc(maps.Keys(input.SkillScores), func(a, b string) int {
		return cmp.Or(input.SkillScores[a]-input.SkillScores[b], cmp.Compare(a, b))
	})
	return map[string][]string{
		"strengths":  {sampleStrengths[skills[len(skills)-1]]},
		"weaknesses": {sampleWeaknesses[skills[0]]},
	}
}
