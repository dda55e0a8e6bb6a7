package sampleprovider

import (
	"io"
	"net/http"

	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/test/providerprotocol"
)

// sampleTranscripts are the sentences that the sample provider can hear.
var sampleTranscripts = []string{"我喜欢学习中文。", "我想喝茶。", "我去买东西。"}

func handleTranscription(writer http.ResponseWriter, request *http.Request) {
	audio, err := readAudio(request)
	if err != nil {
		providerprotocol.WriteError(writer, http.StatusBadRequest, err.Error())
		return
	}
	providerprotocol.WriteTranscript(writer, chooseTranscript(audio))
}

func readAudio(request *http.Request) (speech.Audio, error) {
	file, _, err := request.FormFile("file")
	if err != nil {
		return speech.Audio{}, err
	}
	defer file.Close()
	data, err := io.ReadAll(file)
	if err != nil {
		return speech.Audio{}, err
	}
	return speech.DecodeWAV(data)
}

// chooseTranscript returns the sample sentence that the speech engine scores highest for audio.
func chooseTranscript(audio speech.Audio) string {
	best, bestScore := sampleTranscripts[0], 0
	for _, transcript := range sampleTranscripts {
		reference, err := speech.NewTranscriptReference(chinese.Annotate(transcript))
		if err != nil {
			continue
		}
		if result, _, err := speech.Score(audio, reference, speech.PitchProfile{}); err == nil && result.Overall > bestScore {
			best, bestScore = transcript, result.Overall
		}
	}
	return best
}
