// Command annotate-text reads lines from standard input and prints one JSON array per line, with one element
// per code point: numbered pinyin, or "" where there is none.
package main

import (
	"bufio"
	"encoding/json"
	"errors"
	"io"
	"log"
	"os"
	"strings"

	"tongzhuo/server/internal/chinese"
)

func main() {
	if err := annotateLines(os.Stdin, os.Stdout); err != nil {
		log.Fatal(err)
	}
}

func annotateLines(input io.Reader, output io.Writer) error {
	reader := bufio.NewReader(input)
	encoder := json.NewEncoder(output)
	for {
		line, err := reader.ReadString('\n')
		if errors.Is(err, io.EOF) && line == "" {
			return nil
		}
		if err != nil && !errors.Is(err, io.EOF) {
			return err
		}
		if err := encoder.Encode(chinese.ListNumberedPinyin(chinese.Annotate(strings.TrimRight(line, "\r\n")))); err != nil {
			return err
		}
	}
}
