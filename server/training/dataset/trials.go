package dataset

import (
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"

	"tongzhuo/server/internal/speech/phoneme"
)

// Substitution is a reference in which one syllable differs from what was said.
type Substitution struct {
	Pinyin []string
	// Row is the index of the changed syllable.
	Row int
}

// ListWrongTones returns every reference with one full tone replaced by another. It leaves out
// swaps of tones 2 and 3 before a third tone, which sound the same.
func ListWrongTones(pinyin []string) []Substitution {
	var substitutions []Substitution
	for row, syllable := range pinyin {
		base, spokenTone := syllable[:len(syllable)-1], int(syllable[len(syllable)-1]-'0')
		precedesThird := row+1 < len(pinyin) && strings.HasSuffix(pinyin[row+1], "3")
		for tone := 1; tone <= 4 && spokenTone <= 4; tone++ {
			isSandhiPair := precedesThird && min(tone, spokenTone) == 2 && max(tone, spokenTone) == 3
			if tone != spokenTone && !isSandhiPair {
				substitutions = append(substitutions, substitute(pinyin, row, base+strconv.Itoa(tone)))
			}
		}
	}
	return substitutions
}

// ListConfusableInitials returns every reference with one initial replaced by a confusable one,
// where that makes a syllable of inventory.
func ListConfusableInitials(pinyin []string, inventory map[string]bool) []Substitution {
	var substitutions []Substitution
	for row, syllable := range pinyin {
		initial, _, err := phoneme.Split(syllable[:len(syllable)-1])
		for other := range phoneme.Initial(phoneme.InitialCount) {
			if err == nil && initial.IsConfusableWith(other) {
				replacement := other.String() + strings.TrimPrefix(syllable, initial.String())
				if inventory[replacement[:len(replacement)-1]] {
					substitutions = append(substitutions, substitute(pinyin, row, replacement))
				}
			}
		}
	}
	return substitutions
}

func substitute(pinyin []string, row int, replacement string) Substitution {
	changed := slices.Clone(pinyin)
	changed[row] = replacement
	return Substitution{Pinyin: changed, Row: row}
}

// CollectInventory returns the toneless syllables of clips.
func CollectInventory(clips []Clip) map[string]bool {
	inventory := map[string]bool{}
	for _, clip := range clips {
		for _, syllable := range clip.Pinyin {
			inventory[syllable[:len(syllable)-1]] = true
		}
	}
	return inventory
}

// DrawOtherText returns a clip of the same set and a similar length whose text differs.
func DrawOtherText(clip Clip, clips []Clip, random *rand.Rand) Clip {
	for tolerance := 0.0; ; tolerance += 0.002 {
		other := clips[random.IntN(len(clips))]
		difference := float64(max(len(other.Pinyin)-len(clip.Pinyin), len(clip.Pinyin)-len(other.Pinyin)))
		if other.Set == clip.Set && other.Text != clip.Text && difference <= 2+tolerance {
			return other
		}
	}
}
