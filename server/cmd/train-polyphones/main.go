// Command train-polyphones derives the context weights that internal/chinese embeds, from the dictionary
// and from labelled sentences in the format of the CPP data set. Every fifth sentence is held out: nothing is
// derived from it, and -evaluate reports the accuracy of the embedded data on it.
package main

import (
	"flag"
	"fmt"
	"log"
	"os"
	"strings"
	"unicode/utf8"

	"tongzhuo/server/internal/chinese"
)

const holdoutInterval = 5

// example is a sentence with the reading of one of its characters.
type example struct {
	text    string
	index   int
	reading string
}

func main() {
	corpus := flag.String("corpus", "", "path of the .sent and .lb files, without the extension (required)")
	output := flag.String("output", "internal/chinese/data/context-weights.tsv.gz", "output file")
	shouldEvaluate := flag.Bool("evaluate", false, "report accuracy and write nothing")
	flag.Parse()

	training, heldOut, err := readCorpus(*corpus)
	if err != nil {
		log.Fatalf("read -corpus %q: %v", *corpus, err)
	}
	if *shouldEvaluate {
		reportAccuracy("training", training)
		reportAccuracy("held out", heldOut)
		return
	}
	weights := countDictionaryContexts()
	weights.fit(training)
	if err := weights.write(*output); err != nil {
		log.Fatalf("write -output %q: %v", *output, err)
	}
}

func readCorpus(path string) (training, heldOut []example, err error) {
	sentenceFile, err := os.ReadFile(path + ".sent")
	if err != nil {
		return nil, nil, err
	}
	labelFile, err := os.ReadFile(path + ".lb")
	if err != nil {
		return nil, nil, err
	}
	sentences := strings.Split(strings.TrimSpace(string(sentenceFile)), "\n")
	labels := strings.Fields(strings.ReplaceAll(string(labelFile), "u:", "v"))
	if len(sentences) != len(labels) {
		return nil, nil, fmt.Errorf("%d sentences but %d labels", len(sentences), len(labels))
	}
	for number, sentence := range sentences {
		prefix, _, _ := strings.Cut(sentence, "▁")
		parsed := example{text: strings.ReplaceAll(sentence, "▁", ""), index: utf8.RuneCountInString(prefix), reading: labels[number]}
		if number%holdoutInterval == 0 {
			heldOut = append(heldOut, parsed)
		} else {
			training = append(training, parsed)
		}
	}
	return training, heldOut, nil
}

func reportAccuracy(name string, examples []example) {
	correctCount := 0
	for _, example := range examples {
		if chinese.ListNumberedPinyin(chinese.Annotate(example.text))[example.index] == example.reading {
			correctCount++
		}
	}
	fmt.Printf("%s: %d of %d (%.2f%%)\n", name, correctCount, len(examples), 100*float64(correctCount)/float64(len(examples)))
}
