package chinese

import "strings"

// phraseSyllable is a syllable within a stretch of speech that no punctuation interrupts.
type phraseSyllable struct {
	*Syllable
	character rune
	token     *token
	// offset is the syllable's index within its token.
	offset int
}

type phrase []phraseSyllable

func (s phraseSyllable) endsWord() bool {
	return s.offset == len(s.token.Syllables)-1
}

func (s phraseSyllable) isOneOf(characters string) bool {
	return strings.ContainsRune(characters, s.character)
}

func (s phraseSyllable) setTone(tone int) {
	s.Tone, s.SpokenTones = tone, newToneSet(tone)
}

var absentSyllable = phraseSyllable{Syllable: &Syllable{}, token: &boundaryToken}

// get returns a syllable without a character or tone when index is outside the phrase.
func (p phrase) get(index int) phraseSyllable {
	if index < 0 || index >= len(p) {
		return absentSyllable
	}
	return p[index]
}

// splitPhrases continues a phrase across a space, which learners' texts put between words.
func splitPhrases(tokens []token) []phrase {
	var phrases []phrase
	all := make(phrase, 0, len(tokens)*2)
	start := 0
	for index := range tokens {
		word := &tokens[index]
		for offset := range word.Syllables {
			all = append(all, phraseSyllable{&word.Syllables[offset], word.characters[offset], word, offset})
		}
		if len(word.Syllables) == 0 && word.Text != " " && len(all) > start {
			phrases = append(phrases, all[start:])
			start = len(all)
		}
	}
	return append(phrases, all[start:])
}

// applyDisplayedChanges sets the tones that textbooks print differently from the dictionary.
func (p phrase) applyDisplayedChanges() {
	for index, syllable := range p {
		switch {
		case syllable.character == '一' && syllable.Tone == 1:
			syllable.setTone(p.chooseYiTone(index))
		case syllable.character == '不' && syllable.Tone == 4:
			syllable.setTone(p.chooseBuTone(index))
		case p.isRepeatedVerb(index):
			syllable.setTone(NeutralTone)
		}
	}
}

const numerals = "〇零一二三四五六七八九十"

func (p phrase) chooseYiTone(index int) int {
	previous, next := p.get(index-1), p.get(index+1)
	switch {
	case next.Tone == 0 || p.isYiOrdinal(index):
		return 1
	case previous.character == next.character && p.get(index-2).character != '一' && isVerbLike(previous) && previous.offset == 0:
		return NeutralTone
	case next.Tone == 4 || next.Tone == NeutralTone:
		return 2
	}
	return 4
}

// isVerbLike excludes the measure word of 一天一天 and 这个一个.
func isVerbLike(syllable phraseSyllable) bool {
	return !syllable.isOneOf(numerals + "个天年次点步")
}

// isYiOrdinal reports whether 一 keeps its first tone: as an ordinal, a digit or the end of a word.
func (p phrase) isYiOrdinal(index int) bool {
	yi, previous, next := p[index], p.get(index-1), p.get(index+1)
	isWordStart := yi.offset == 0
	switch {
	case previous.character == '第' && !next.isOneOf("百千万") || !isWordStart && (yi.endsWord() || previous.isOneOf("统唯惟单专之期周")):
		return true
	case next.isOneOf("百千万亿"):
		return previous.character == '十'
	case yi.token.kind == tokenNumber && len(yi.token.Syllables) > 1:
		return !isWordStart || next.character != '点' || !strings.Contains(yi.token.Text, ":")
	case next.isOneOf(numerals), previous.isOneOf(numerals+"初") && !next.isOneOf("起定样直共般些切边"):
		return next.character != '十' || previous.isOneOf(numerals)
	case next.character == '点':
		return p.isDecimalPoint(index + 1)
	case next.character == '日':
		return previous.character == '月' || yi.token.kind == tokenNumber
	case !yi.endsWord():
		return ordinalUnits[strings.TrimPrefix(yi.token.key, "一")] && !next.isOneOf("路期")
	}
	// 大一号 is one size larger, and 同一班 is the same class.
	return ordinalUnits[next.token.key] && !previous.isOneOf("大小同这那哪每") && (yi.token.kind == tokenNumber || !next.isOneOf("比路期"))
}

// isDecimalPoint tells 一点五 (1.5) from the times 一点五分 and 一点五十.
func (p phrase) isDecimalPoint(index int) bool {
	return p.get(index+1).isOneOf("零一二三四五六七八九") && !p.get(index+2).isOneOf("十分刻") && !p.get(index+3).isOneOf("分")
}

func (p phrase) chooseBuTone(index int) int {
	previous, next := p.get(index-1), p.get(index+1)
	// In 不去不去 the second 不 negates; it does not ask a question.
	isQuestion := previous.character == next.character && next.Tone != 0 && next.character != '得' && p.get(index-2).character != '不'
	isTwoSyllableQuestion := previous.token.kind == tokenHan && previous.token != p[index].token && previous.token.key == next.token.key
	switch {
	case isQuestion || isTwoSyllableQuestion && previous.offset > 0:
		return NeutralTone
	case next.Tone == 4:
		return 2
	}
	return 4
}

// isRepeatedVerb finds the second syllable of 想想 and 散散步.
func (p phrase) isRepeatedVerb(index int) bool {
	syllable, previous := p[index], p.get(index-1)
	isRepeated := syllable.character == previous.character && syllable.Base == previous.Base && p.get(index-2).character != syllable.character
	return isRepeated && syllable.token != previous.token && previous.offset == 0 &&
		syllable.token.classes&classVerb != 0 && !syllable.isOneOf("是有要会能在到来去花")
}
