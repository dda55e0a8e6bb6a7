package model

import (
	"time"

	"github.com/google/uuid"

	"tongzhuo/server/internal/contract"
)

// Class is a teacher's group of students.
type Class struct {
	ID        uuid.UUID
	TeacherID *uuid.UUID
	Name      string
	JoinCode  string
	IsClosed  bool
	CreatedAt time.Time
}

// Membership puts a student in a class.
type Membership struct {
	ClassID   uuid.UUID `gorm:"primaryKey"`
	StudentID uuid.UUID `gorm:"primaryKey"`
	JoinedAt  time.Time
}

// Exercise has exactly one of OwnerID (Library), AssignmentID (frozen copy) and SubmissionID
// (practice or placement). The table derives its type and skill columns from Content.
type Exercise struct {
	ID           uuid.UUID
	OwnerID      *uuid.UUID
	AssignmentID *uuid.UUID
	SubmissionID *uuid.UUID
	Position     int
	Content      contract.ExerciseContent `gorm:"serializer:json"`
	SearchText   string
	CreatedAt    time.Time
}

// Assignment is homework for one class.
type Assignment struct {
	ID            uuid.UUID
	ClassID       uuid.UUID
	Title         string
	DueAt         time.Time
	Status        contract.AssignmentStatus
	ExerciseCount int
	MainType      contract.ExerciseType
	MainSkill     contract.Skill
	CreatedAt     time.Time
}

// DraftExercise puts a Library exercise in a draft assignment.
type DraftExercise struct {
	AssignmentID uuid.UUID `gorm:"primaryKey"`
	ExerciseID   uuid.UUID `gorm:"primaryKey"`
	Position     int
}

// Submission is one attempt at an assignment, a practice set or a placement.
type Submission struct {
	ID             uuid.UUID
	Kind           contract.SubmissionKind
	AssignmentID   *uuid.UUID
	StudentID      uuid.UUID
	Title          string
	State          contract.SubmissionState
	AttemptNumber  int
	IsSuperseded   bool
	AnsweredCount  int
	StartedAt      time.Time
	SubmittedAt    *time.Time
	FinishedAt     *time.Time
	TotalScore     *int
	TeacherScore   *int
	TeacherComment string
	TeacherAudioID *uuid.UUID
}

// Answer is a student's response to one exercise.
type Answer struct {
	ID           uuid.UUID
	SubmissionID uuid.UUID
	ExerciseID   uuid.UUID
	Response     contract.AnswerResponse `gorm:"serializer:json"`
	AudioFileID  *uuid.UUID
	AutoScore    *int
	Feedback     *contract.AnswerFeedback `gorm:"serializer:json"`
	Findings     []Finding                `gorm:"serializer:json"`
	State        contract.AnswerState
	AttemptCount int
	UpdatedAt    time.Time
}

// Finding is one thing that went wrong in an answer; class insights count them.
type Finding struct {
	Kind contract.FindingKind `json:"kind"`
	// Expected is a word, an error category or a sound, as Kind says.
	Expected string `json:"expected"`
	// Heard is the sound that was said instead.
	Heard string `json:"heard,omitempty"`
	Word  string `json:"word,omitempty"`
}
