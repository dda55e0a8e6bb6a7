// Package marking scores open answers: in the background after Submit, and on request for a preview.
// It also plays the partner of a dialogue exercise.
package marking

import (
	"context"

	"github.com/google/uuid"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/contract"
)

// Input is one answer with what a Marker needs to know about it.
type Input struct {
	StudentID uuid.UUID
	Learner   ai.Learner
	Exercise  contract.ExerciseContent
	Response  contract.AnswerResponse
	// AudioFileID is the answer's recording, or uuid.Nil.
	AudioFileID uuid.UUID
	// IsTranscript tells the model that Response.Text was transcribed from speech.
	IsTranscript bool
}

// Marker returns the feedback of one answer; its Overall becomes the answer's score.
// Every error counts as one of the answer's three attempts, so a Marker reports input that can
// never be scored, such as a silent recording, as feedback and not as an error.
type Marker func(ctx context.Context, input Input) (contract.AnswerFeedback, error)

// Markers holds the Marker of each open exercise type.
type Markers map[contract.ExerciseType]Marker

// NewTextMarkers returns the markers that read text: composition, free expression and dialogue.
func NewTextMarkers(client *ai.Client) Markers {
	marker := textMarker{client: client}
	return Markers{
		contract.ExerciseTypeComposition: marker.markComposition,
		contract.ExerciseTypeFree:        marker.markFreeAnswer,
		contract.ExerciseTypeDialogue:    marker.markDialogue,
	}
}
