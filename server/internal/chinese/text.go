// Package chinese segments Chinese text, gives it pinyin and looks words up. Its data is embedded and
// loads on first use. Every function is safe for concurrent use, and indexes count code points.
package chinese

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// IsHan reports whether character is a Chinese character, including 〇 and those outside the BMP.
func IsHan(character rune) bool {
	if character >= 0x4E00 && character <= 0x9FFF {
		return true
	}
	return character == '〇' || unicode.Is(unicode.Unified_Ideograph, character)
}

// ContainsHan reports whether text has a Chinese character.
func ContainsHan(text string) bool {
	return strings.ContainsFunc(text, IsHan)
}

// CountHan returns the number of Chinese characters in text.
func CountHan(text string) int {
	count := 0
	for _, character := range text {
		if IsHan(character) {
			count++
		}
	}
	return count
}

// TruncateText shortens text to maxLength code points, the last of which is then an ellipsis.
func TruncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength-1]) + "…"
}
