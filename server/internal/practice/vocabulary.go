package practice

import (
	"context"
	"slices"

	"tongzhuo/server/internal/contract"
)

const (
	// A vocabulary set alternates pictures and meanings, matchesPerKind times.
	matchesPerKind = 2
	pairsPerMatch  = 4
)

func (g generator) generateVocabulary(ctx context.Context) ([]contract.ExerciseContent, error) {
	words, err := g.generateWords(ctx, wordCriteria{matchesPerKind * pairsPerMatch, 1, maxWordLength, nil})
	if err != nil {
		return nil, err
	}
	pictures := g.pickPictureWords(matchesPerKind * pairsPerMatch)

	var exercises []contract.ExerciseContent
	for start := 0; start < len(words); start += pairsPerMatch {
		var picturePairs, meaningPairs []contract.Pair
		for index := start; index < start+pairsPerMatch; index++ {
			picturePairs = append(picturePairs, contract.Pair{LeftPicture: pictures[index].Picture, Right: pictures[index].Word})
			meaningPairs = append(meaningPairs, contract.Pair{Left: words[index].Text, Right: words[index].Meaning})
		}
		exercises = append(exercises, buildMatch("matchPictures", picturePairs), buildMatch("matchMeanings", meaningPairs))
	}
	return exercises, nil
}

// pickPictureWords draws from the learner's level and the one below it, and from their saved words.
func (g generator) pickPictureWords(count int) []pictureWord {
	var saved, atLevel []pictureWord
	for _, index := range g.random.Perm(len(pictureWords)) {
		candidate := pictureWords[index]
		switch {
		case slices.Contains(g.savedWords, candidate.Word):
			saved = append(saved, candidate)
		case candidate.Level == g.learner.Level || candidate.Level == g.learner.Level-1:
			atLevel = append(atLevel, candidate)
		}
	}
	return preferUnseen(append(saved, atLevel...), count, g.recentTexts, func(p pictureWord) string { return p.Word })
}

func buildMatch(promptKey string, pairs []contract.Pair) contract.ExerciseContent {
	return contract.ExerciseContent{
		Type: contract.ExerciseTypeMatch, Skill: contract.SkillRead, PromptKey: promptKey, Pairs: pairs, DisableLookup: true,
	}
}
