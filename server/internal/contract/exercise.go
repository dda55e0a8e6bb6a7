// Package contract holds the request and response types of openapi.yaml, which the feature
// packages accept and return. An optional field is omitted at its zero value; where zero has a
// meaning, the schema sets `x-go-type-skip-optional-pointer: false`.
package contract

import "github.com/google/uuid"

// PresentedExercise is the Exercise schema. It is written by hand so that it embeds
// ExerciseContent, where the generator would repeat each of its fields.
type PresentedExercise struct {
	ExerciseContent
	ID            uuid.UUID   `json:"id"`
	OwnerID       *uuid.UUID  `json:"ownerId,omitempty"`
	MaxScore      int         `json:"maxScore"`
	IsKeyWithheld bool        `json:"isKeyWithheld,omitempty"`
	Annotations   Annotations `json:"annotations"`
}
