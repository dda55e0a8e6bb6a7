package chinese

import "strings"

const (
	// unstressableWords may be neutral when they follow another word: measure 个, localizers and directions.
	unstressableWords = "个上里下来去过"
	// unstressableEndings may be neutral at the end of a word.
	unstressableEndings = unstressableWords + "边面是"
	// alwaysNeutral are the particles and suffixes that no standard accent gives a full tone.
	alwaysNeutral = "的地得了着著们么吗呢吧啊呀啦嘛哇子儿"
)

// optionallyNeutralWords end in a full tone in the dictionary and are as often said with a neutral one.
var optionallyNeutralWords = newWordSet(`知道 因为 已经 太阳 小姐 聪明 学生 先生 道理 父亲 母亲 客人 老鼠 力量 情形 愿意 照顾
	机会 态度 得罪 味道 干净 合同 活泼 看见 听见 碰见 遇见 困难 邻居 毛病 气氛 位置 成分 早晨 新鲜 小心 周到 主意 打扮 打算
	关系 热闹 商量 西瓜 黄瓜 葡萄 玻璃 多少 地方 故事 精神 好处 坏处 风筝 要是 可以 喜欢`)

// applySpokenChanges fills SpokenTones from the displayed tones.
func (l *lexicon) applySpokenChanges(p phrase) {
	for index, syllable := range p {
		switch {
		case syllable.Tone == NeutralTone:
			syllable.SpokenTones |= l.findFullTones(p, index)
		case p.mayBeNeutral(index):
			syllable.SpokenTones |= newToneSet(NeutralTone)
		}
	}
	for index, syllable := range p {
		if syllable.Tone == 3 {
			p.applyThirdToneSandhi(index)
		}
	}
}

// findFullTones returns the tones that careful speech may give a syllable that is printed as neutral.
func (l *lexicon) findFullTones(p phrase, index int) ToneSet {
	syllable := p[index]
	isKinshipTerm := syllable.character == p.get(index-1).character && syllable.token.classes&classVerb == 0
	word := l.words[string(syllable.character)]
	switch {
	case syllable.isOneOf(alwaysNeutral) || isKinshipTerm || word == nil:
		return 0
	case syllable.isOneOf("一不") && p.get(index+1).Tone == 4:
		return newToneSet(2)
	case syllable.isOneOf("一不"):
		return newToneSet(4)
	}
	for _, record := range word.records {
		if reading := newSyllable(strings.ToLower(record.pinyin)); reading.Base == syllable.Base && reading.Tone != NeutralTone {
			return reading.SpokenTones
		}
	}
	return 0
}

func (p phrase) mayBeNeutral(index int) bool {
	syllable, previous := p[index], p.get(index-1)
	switch {
	case previous.Tone == 0:
		return false
	case syllable.character == '不':
		// The 不 of a potential complement, as in 听不懂.
		return !syllable.endsWord() && syllable.offset > 0 || previous.token.classes&classVerb != 0
	case syllable.character == '一':
		return previous.character == p.get(index+1).character
	case syllable.offset == 0:
		return syllable.endsWord() && syllable.isOneOf(unstressableWords) && previous.token.classes&(classPronoun|classAdverb) == 0
	}
	return syllable.endsWord() && (syllable.isOneOf(unstressableEndings) || optionallyNeutralWords[syllable.token.key])
}

// applyThirdToneSandhi makes a third tone rise before another. The change is obligatory inside a
// two-syllable word and between two lone syllables, and depends on phrasing elsewhere.
func (p phrase) applyThirdToneSandhi(index int) {
	nextIndex := index + 1
	if p.get(nextIndex).Base == erhuaBase {
		nextIndex++
	}
	syllable, next := p[index], p.get(nextIndex)
	if !next.SpokenTones.Contains(3) {
		return
	}
	syllable.SpokenTones |= newToneSet(2)
	isLastPair := p.get(nextIndex+1).Tone != 3
	isSameWord := syllable.token == next.token
	isObligatory := isSameWord && (isLastPair || len(syllable.token.Syllables) == 2) ||
		isLastPair && len(syllable.token.Syllables) == 1 && len(next.token.Syllables) == 1
	if next.Tone == 3 && isObligatory {
		syllable.SpokenTones &^= newToneSet(3)
	}
}
