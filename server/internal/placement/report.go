package placement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

var errNotMarked = apperror.New(apperror.KindConflict, "not_marked", "the placement submission is not marked")

type abilityReport struct {
	ID           uuid.UUID
	StudentID    uuid.UUID
	SubmissionID uuid.UUID
	Level        int
	MeanScore    int
	ListenScore  int
	SpeakScore   *int
	ReadScore    int
	WriteScore   int
	Strengths    []string `gorm:"serializer:json"`
	Weaknesses   []string `gorm:"serializer:json"`
	CreatedAt    time.Time
}

func (r *abilityReport) present() *contract.AbilityReport {
	return &contract.AbilityReport{
		ID: r.ID, StudentID: r.StudentID, SubmissionID: r.SubmissionID, Level: r.Level, MeanScore: r.MeanScore,
		Listen: r.ListenScore, Speak: r.SpeakScore, Read: r.ReadScore, Write: r.WriteScore,
		Strengths: r.Strengths, Weaknesses: r.Weaknesses, CreatedAt: r.CreatedAt,
	}
}

// EnsureReport returns the report of a placement submission with the one before it. The first call
// writes the report and sets the student's level.
func (s *Service) EnsureReport(ctx context.Context, student *model.User, submissionID uuid.UUID) (contract.AbilityReportDetail, error) {
	db := s.db.WithContext(ctx)
	ownRow := map[string]any{"submission_id": submissionID, "student_id": student.ID}
	report, err := database.TakeOptional[abilityReport](db.Where(ownRow))
	if err != nil {
		return contract.AbilityReportDetail{}, fmt.Errorf("load ability report: %w", err)
	}
	if report == nil {
		attempt, err := database.TakeOne[placementAttempt](db.Where(ownRow), "placement")
		if err != nil {
			return contract.AbilityReportDetail{}, err
		}
		if report, err = s.createReport(ctx, student, attempt); err != nil {
			return contract.AbilityReportDetail{}, err
		}
	}

	detail := contract.AbilityReportDetail{Report: *report.present()}
	previous, err := findNewestReport(db.Where("created_at < ?", report.CreatedAt), student.ID)
	if previous != nil {
		detail.PreviousReport = previous.present()
	}
	return detail, err
}

func (s *Service) createReport(ctx context.Context, student *model.User, attempt placementAttempt) (*abilityReport, error) {
	db := s.db.WithContext(ctx)
	marked, err := database.TakeOne[model.Submission](db.Where("id = ?", attempt.SubmissionID), "submission")
	if err != nil {
		return nil, err
	}
	if marked.State != contract.SubmissionStateMarked {
		return nil, errNotMarked
	}
	items, err := loadCountedItems(db, marked)
	if err != nil {
		return nil, err
	}
	report := scoreReport(items)
	report.ID, report.StudentID, report.SubmissionID, report.CreatedAt = uuid.New(), student.ID, marked.ID, *marked.SubmittedAt
	summary, err := s.summarizeAnswers(ctx, student, report, items)
	if err != nil {
		return nil, err
	}
	report.Strengths, report.Weaknesses = summary.Strengths, summary.Weaknesses

	err = s.runWithStudentLock(ctx, student.ID, func(tx *gorm.DB) error {
		// A concurrent call may have stored its report during the provider request.
		stored, err := database.TakeOptional[abilityReport](tx.Where("submission_id = ?", marked.ID))
		if err != nil || stored != nil {
			report = stored
			return err
		}
		if err := tx.Create(report).Error; err != nil {
			return err
		}
		// The history shows the submission's total, which has counted any item left out of the mean.
		if err := tx.Model(&marked).Update("total_score", report.MeanScore).Error; err != nil {
			return err
		}
		return updateLevel(tx, student.ID, report.Level)
	})
	if err != nil {
		return nil, fmt.Errorf("store ability report: %w", err)
	}
	return report, nil
}

// answeredItem is one exercise of an attempt with its scored answer.
type answeredItem struct {
	content contract.ExerciseContent
	answer  model.Answer
}

// loadCountedItems returns the items that count towards the mean: all but the speaking items that
// were skipped for lack of a microphone.
func loadCountedItems(db *gorm.DB, attempt model.Submission) ([]answeredItem, error) {
	exercises, err := submission.ListExercises(db, attempt)
	if err != nil {
		return nil, fmt.Errorf("load placement exercises: %w", err)
	}
	var answers []model.Answer
	if err := db.Where("submission_id = ?", attempt.ID).Find(&answers).Error; err != nil {
		return nil, fmt.Errorf("load placement answers: %w", err)
	}
	answersByExercise := map[uuid.UUID]model.Answer{}
	for _, answer := range answers {
		answersByExercise[answer.ExerciseID] = answer
	}

	var items []answeredItem
	for _, row := range exercises {
		answer := answersByExercise[row.ID]
		if row.Content.Skill != contract.SkillSpeak || answer.Response.Skipped != contract.AnswerResponseSkippedNoMicrophone {
			items = append(items, answeredItem{row.Content, answer})
		}
	}
	return items, nil
}

func scoreReport(items []answeredItem) *abilityReport {
	scores := database.MapRows(items, func(item answeredItem) itemScore {
		return itemScore{item.content.Skill, model.FromNullable(item.answer.AutoScore)}
	})
	meanScore := computeMean(scores)
	return &abilityReport{
		Level:       getLevel(meanScore),
		MeanScore:   meanScore,
		ListenScore: *computeSkillMean(scores, contract.SkillListen),
		SpeakScore:  computeSkillMean(scores, contract.SkillSpeak),
		ReadScore:   *computeSkillMean(scores, contract.SkillRead),
		WriteScore:  *computeSkillMean(scores, contract.SkillWrite),
	}
}

func findNewestReport(db *gorm.DB, studentID uuid.UUID) (*abilityReport, error) {
	report, err := database.TakeOptional[abilityReport](db.Where("student_id = ?", studentID).Order("created_at DESC"))
	if err != nil {
		return nil, fmt.Errorf("load newest ability report: %w", err)
	}
	return report, nil
}
