package pronunciation

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/storage"
)

type recordingMarker struct {
	service  *Service
	files    *storage.Store
	markText marking.Marker
}

// ExtendMarkers returns textMarkers plus the markers of speaking, recorded free expression and spoken dialogue turns.
func (s *Service) ExtendMarkers(textMarkers marking.Markers, files *storage.Store) marking.Markers {
	marker := recordingMarker{service: s, files: files, markText: textMarkers[contract.ExerciseTypeFree]}
	markers := maps.Clone(textMarkers)
	markers[contract.ExerciseTypeSpeaking] = marker.markAnswer
	markers[contract.ExerciseTypeFree] = marker.markAnswer
	markers[contract.ExerciseTypeDialogue] = dialogueMarker{service: s, files: files, markText: textMarkers[contract.ExerciseTypeDialogue]}.markAnswer
	return markers
}

func (m recordingMarker) markAnswer(ctx context.Context, input marking.Input) (contract.AnswerFeedback, error) {
	if input.AudioFileID == uuid.Nil {
		return m.markText(ctx, input)
	}
	request, err := m.buildRequest(input)
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	result, err := m.service.Assess(ctx, request)
	if issue, ok := FindIssue(err); ok {
		return contract.AnswerFeedback{SpeechIssue: issue}, nil
	}
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	if request.Mode != contract.SpeakingModeFree {
		return contract.AnswerFeedback{Overall: result.Overall, Speech: &result}, nil
	}
	return m.markTranscript(ctx, input, result)
}

// markTranscript has the AI mark the content. Free expression is scored on content alone, so that
// typing and speaking are worth the same; a speaking exercise weighs pronunciation equally.
func (m recordingMarker) markTranscript(ctx context.Context, input marking.Input, result contract.SpeechResult) (contract.AnswerFeedback, error) {
	input.Response.Text, input.IsTranscript = result.Text, true
	feedback, err := m.markText(ctx, input)
	if err != nil {
		return contract.AnswerFeedback{}, err
	}
	feedback.Speech = &result
	if input.Exercise.Type == contract.ExerciseTypeSpeaking {
		feedback.Overall = (feedback.Overall + result.Overall + 1) / 2
	}
	return feedback, nil
}

func (m recordingMarker) buildRequest(input marking.Input) (Request, error) {
	wav, err := m.files.Read(input.AudioFileID, contract.FileKindAudio)
	if err != nil {
		return Request{}, fmt.Errorf("read recording %s: %w", input.AudioFileID, err)
	}
	content := input.Exercise
	request := Request{LearnerID: input.StudentID, Mode: contract.SpeakingModeFree, WAV: wav}
	if content.Type == contract.ExerciseTypeSpeaking {
		request.Mode = content.SpeakingMode
		request.Text = content.ReferenceText
		request.Readings = exercise.GetReadings(content, content.ReferenceText)
	}
	return request, nil
}
