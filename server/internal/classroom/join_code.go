package classroom

import (
	"crypto/rand"
	"errors"
	"strings"
	"unicode"

	"golang.org/x/text/width"
	"gorm.io/gorm"
)

const (
	// joinCodeAlphabet leaves out O, 0, I and 1. Its 32 letters divide a random byte evenly.
	joinCodeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	joinCodeLength   = 6
	maxCodeAttempts  = 5
)

func generateJoinCode() string {
	code := make([]byte, joinCodeLength)
	_, _ = rand.Read(code) // crypto/rand.Read never returns an error.
	for index, value := range code {
		code[index] = joinCodeAlphabet[int(value)%len(joinCodeAlphabet)]
	}
	return string(code)
}

// writeUniqueJoinCode calls write with new codes until the unique index accepts one.
func writeUniqueJoinCode(write func(joinCode string) error) error {
	var err error
	for range maxCodeAttempts {
		if err = write(generateJoinCode()); !errors.Is(err, gorm.ErrDuplicatedKey) {
			break
		}
	}
	return err
}

// normalizeJoinCode keeps the letters and digits of a typed or pasted code, in upper case.
func normalizeJoinCode(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, width.Fold.String(typed))
}
