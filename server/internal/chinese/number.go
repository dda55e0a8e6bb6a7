package chinese

import (
	"slices"
	"strings"

	"golang.org/x/text/width"
)

var digitCharacters = []rune("零一二三四五六七八九")

// numberReadings holds the reading of each character that spellNumber writes.
var numberReadings = map[rune]string{
	'零': "ling2", '一': "yi1", '二': "er4", '三': "san1", '四': "si4", '五': "wu3", '六': "liu4", '七': "qi1",
	'八': "ba1", '九': "jiu3", '十': "shi2", '百': "bai3", '千': "qian1", '万': "wan4", '亿': "yi4",
	'两': "liang3", '幺': "yao1", '点': "dian3", '分': "fen1", '之': "zhi1",
}

var (
	// ordinalUnits make the number before them a position and not an amount: 2楼 is èr lóu and 1楼 is yī lóu.
	ordinalUnits = newWordSet("月 月份 月初 月底 日 号 楼 班 年级 级 路 号线 号楼 期 世纪 等奖 单元 加 减 乘 除 除以 乘以 等于 比 是 和")
	// identifierNouns come shortly before a number that is read digit by digit.
	identifierNouns  = newWordSet("电话 号码 电话号码 手机 手机号 手机号码 房间 房号 密码 学号 邮编 编号 航班 分机 拨打 拨")
	identifierUnits  = newWordSet("房间 室 教室 房 路 路车 宿舍 航班 号房")
	emergencyNumbers = newWordSet("110 114 119 120 911")
	// durationWords come before a number of years that is not a date.
	durationWords = newWordSet("有 了 近 约 达 长达 大约 将近 超过 已有 经过 历时")
)

const (
	maxCardinalDigits = 12
	minPhoneDigits    = 7
)

// readNumber gives the number at index its syllables, unless it belongs to text in another language.
func readNumber(tokens []token, index int) {
	previous, next := findNeighbor(tokens, index, -1), findNeighbor(tokens, index, 1)
	if (previous.kind == tokenLatin || next.kind == tokenLatin) && previous.kind != tokenHan && next.kind != tokenHan {
		return
	}
	number := &tokens[index]
	number.characters = []rune(spellNumber(tokens, index, previous, next))
	for _, character := range number.characters {
		syllable := newSyllable(numberReadings[character])
		syllable.Index = number.Start
		number.Syllables = append(number.Syllables, syllable)
	}
}

// findNeighbor returns the token beside index in direction (1 or -1), past one space.
func findNeighbor(tokens []token, index, direction int) *token {
	if getToken(tokens, index+direction).Text == " " {
		return getToken(tokens, index+2*direction)
	}
	return getToken(tokens, index+direction)
}

// spellNumber writes the number at index in the characters that are spoken.
func spellNumber(tokens []token, index int, previous, next *token) string {
	digits := strings.ReplaceAll(width.Narrow.String(tokens[index].Text), ",", "")
	if amount, isPercentage := strings.CutSuffix(digits, "%"); isPercentage {
		return "百分之" + spellDecimal(amount)
	}
	if hour, minute, isTime := strings.Cut(digits, ":"); isTime {
		return spellTime(hour, minute)
	}
	if numerator, denominator, isFraction := strings.Cut(digits, "/"); isFraction {
		return spellCardinal(denominator) + "分之" + spellCardinal(numerator)
	}
	switch {
	case strings.Contains(digits, "."):
		return spellDecimal(digits)
	case isYear(tokens, index, previous, next):
		return spellDigits(digits)
	case isIdentifier(tokens, index, next):
		return strings.ReplaceAll(spellDigits(digits), "一", "幺")
	case digits == "2" && isAmount(previous, next):
		return "两"
	}
	return spellCardinal(digits)
}

func isYear(tokens []token, index int, previous, next *token) bool {
	digits := width.Narrow.String(tokens[index].Text)
	if len(digits) != 4 {
		return false
	}
	// The first year of a range such as 2019至2023年 has no 年 of its own.
	if len(getToken(tokens, index+2).Text) == 4 && getToken(tokens, index+3).key == "年" {
		return true
	}
	if !strings.HasPrefix(next.key, "年") && next.key != "级" && next.key != "届" {
		return false
	}
	isRound := strings.HasSuffix(digits, "00")
	return !isRound || digits <= "2100" && digits > "1000" && !durationWords[previous.key]
}

func isIdentifier(tokens []token, index int, next *token) bool {
	digits := width.Narrow.String(tokens[index].Text)
	switch {
	case len(digits) < 3 || strings.Contains(digits, ","):
		return false
	case digits[0] == '0' || len(digits) > maxCardinalDigits || identifierUnits[next.key]:
		return true
	case isCountedBy(next):
		return false
	case len(digits) >= minPhoneDigits && !strings.HasSuffix(digits, "000"), emergencyNumbers[digits] && getToken(tokens, index-1).key == "打":
		return true
	}
	return slices.ContainsFunc(tokens[max(0, index-4):index], func(t token) bool { return identifierNouns[t.key] })
}

func isCountedBy(unit *token) bool {
	return unit.kind == tokenHan && unit.classes&(classMeasure|classNumber|classNoun|classTime) != 0 && unit.key != "号"
}

func isAmount(previous, next *token) bool {
	isOrdinal := strings.HasSuffix(previous.key, "第") || ordinalUnits[next.key]
	return !isOrdinal && next.kind == tokenHan && !strings.ContainsAny(next.key, "的了吗吧呢")
}

func spellTime(hour, minute string) string {
	spelled := spellCardinal(hour)
	if spelled == "二" {
		spelled = "两"
	}
	switch {
	case minute == "00":
		return spelled + "点"
	case minute[0] == '0':
		return spelled + "点" + spellDigits(minute)
	}
	return spelled + "点" + spellCardinal(minute)
}

func spellDecimal(digits string) string {
	if whole, fraction, found := strings.Cut(digits, "."); found {
		return spellCardinal(whole) + "点" + spellDigits(fraction)
	}
	return spellCardinal(digits)
}

func spellDigits(digits string) string {
	return strings.Map(func(digit rune) rune { return digitCharacters[digit-'0'] }, digits)
}

// spellCardinal writes a whole number: 10 is 十, 105 is 一百零五 and 2,000 is 两千.
func spellCardinal(digits string) string {
	digits = strings.TrimLeft(digits, "0")
	if digits == "" {
		return "零"
	}
	if len(digits) > maxCardinalDigits {
		return spellDigits(digits)
	}
	units, groupUnits := []string{"", "十", "百", "千"}, []string{"", "万", "亿"}
	spelled := ""
	hasGap := false
	for index, digit := range digits {
		power := len(digits) - 1 - index
		if digit != '0' {
			if hasGap {
				spelled += "零"
			}
			spelled += string(digitCharacters[digit-'0']) + units[power%4]
		}
		hasGap = digit == '0'
		if power%4 == 0 && strings.Trim(digits[max(0, index-3):index+1], "0") != "" {
			spelled += groupUnits[power/4]
			hasGap = false
		}
	}
	switch {
	case strings.HasPrefix(spelled, "一十"):
		return strings.TrimPrefix(spelled, "一")
	case digits[0] == '2' && len(digits) >= 4 && !strings.HasPrefix(spelled, "二十") && !strings.HasPrefix(spelled, "二百"):
		return "两" + strings.TrimPrefix(spelled, "二")
	}
	return spelled
}
