package pronunciation

import (
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/speech"
)

// presentResult adds each syllable's index in the text. The engine returns one result per syllable
// of the target, in order.
func presentResult(target target, result speech.Result) contract.SpeechResult {
	references := chinese.CollectSyllables(target.words)
	syllables := make([]contract.SyllableResult, len(result.Syllables))
	for position, syllable := range result.Syllables {
		syllables[position] = contract.SyllableResult{
			Index:         references[position].Index,
			Hanzi:         syllable.Hanzi,
			Pinyin:        syllable.Pinyin,
			ToneScore:     syllable.ToneScore,
			InitialScore:  syllable.InitialScore,
			FinalScore:    syllable.FinalScore,
			PauseIssue:    syllable.PauseIssue,
			PauseKind:     contract.PauseKind(syllable.PauseKind),
			Skipped:       syllable.Skipped,
			StartMs:       syllable.StartMs,
			EndMs:         syllable.EndMs,
			Tone:          syllable.Tone,
			Initial:       syllable.Initial,
			Final:         syllable.Final,
			HeardTone:     syllable.HeardTone,
			HeardInitial:  syllable.HeardInitial,
			HeardFinal:    syllable.HeardFinal,
			PitchContour:  syllable.PitchContour,
			TargetContour: syllable.TargetContour,
		}
	}
	return contract.SpeechResult{
		Text:         target.text,
		Overall:      result.Overall,
		Fluency:      result.Fluency,
		Completeness: result.Completeness,
		SpeechRate:   result.SpeechRate,
		Syllables:    syllables,
	}
}
