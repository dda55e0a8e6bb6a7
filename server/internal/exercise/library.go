package exercise

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/database"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/storage"
)

// Library keeps each teacher's editable exercises.
type Library struct {
	db     *gorm.DB
	signer PathSigner
}

// NewLibrary returns a Library.
func NewLibrary(db *gorm.DB, signer PathSigner) *Library {
	return &Library{db: db, signer: signer}
}

var newestExerciseFirst = database.PageOrder[model.Exercise]{
	TimeColumn: "created_at",
	IDColumn:   "id",
	GetKey:     func(row model.Exercise) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListExercises searches a teacher's Library. Each word of the query must occur in an exercise's text.
func (l *Library) ListExercises(ctx context.Context, teacher *model.User, params contract.ListExercisesParams) (contract.ExercisePage, error) {
	query := database.WhereSearchMatches(l.db.WithContext(ctx).Where("owner_id = ?", teacher.ID), params.Query)
	if params.Type != "" {
		query = query.Where("type = ?", params.Type)
	}
	if params.Skill != "" {
		query = query.Where("skill = ?", params.Skill)
	}
	rows, nextCursor, err := database.FindPage(query, newestExerciseFirst, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return contract.ExercisePage{Items: PresentAll(rows, l.signer), NextCursor: nextCursor}, err
}

// GetExercise returns one exercise of a teacher's Library.
func (l *Library) GetExercise(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.Exercise, error) {
	row, err := database.TakeOne[model.Exercise](l.whereOwned(ctx, teacher, id), "exercise")
	if err != nil {
		return contract.Exercise{}, err
	}
	return Present(row, l.signer), nil
}

// CreateExercise adds an exercise to a teacher's Library.
func (l *Library) CreateExercise(ctx context.Context, teacher *model.User, input contract.ExerciseContent) (contract.Exercise, error) {
	db := l.db.WithContext(ctx)
	row, err := BuildLibraryRow(db, teacher, input)
	if err != nil {
		return contract.Exercise{}, err
	}
	if err := db.Create(&row).Error; err != nil {
		return contract.Exercise{}, fmt.Errorf("create exercise: %w", err)
	}
	return Present(row, l.signer), nil
}

// UpdateExercise replaces the content of a Library exercise.
func (l *Library) UpdateExercise(ctx context.Context, teacher *model.User, id uuid.UUID, input contract.ExerciseContent) (contract.Exercise, error) {
	row, err := BuildLibraryRow(l.db.WithContext(ctx), teacher, input)
	if err != nil {
		return contract.Exercise{}, err
	}
	row.ID = id
	result := l.whereOwned(ctx, teacher, id).Select("Content", "SearchText").Updates(&row)
	if err := database.RequireAffected(result, "exercise"); err != nil {
		return contract.Exercise{}, err
	}
	return Present(row, l.signer), nil
}

// DuplicateExercise adds a copy of a Library exercise.
func (l *Library) DuplicateExercise(ctx context.Context, teacher *model.User, id uuid.UUID) (contract.Exercise, error) {
	original, err := l.GetExercise(ctx, teacher, id)
	if err != nil {
		return contract.Exercise{}, err
	}
	return l.CreateExercise(ctx, teacher, original.ExerciseContent)
}

// DeleteExercise deletes a Library exercise, which also takes it out of drafts.
func (l *Library) DeleteExercise(ctx context.Context, teacher *model.User, id uuid.UUID) error {
	return database.RequireAffected(l.whereOwned(ctx, teacher, id).Delete(&model.Exercise{}), "exercise")
}

func (l *Library) whereOwned(ctx context.Context, teacher *model.User, id uuid.UUID) *gorm.DB {
	return l.db.WithContext(ctx).Where("id = ? AND owner_id = ?", id, teacher.ID)
}

// BuildLibraryRow validates input and its files, and returns a new row that is not yet stored.
func BuildLibraryRow(db *gorm.DB, teacher *model.User, input contract.ExerciseContent) (model.Exercise, error) {
	content, err := Normalize(input)
	if err != nil {
		return model.Exercise{}, err
	}
	if err := storage.RequireUsable(db, teacher.ID, ListFiles(content)...); err != nil {
		return model.Exercise{}, err
	}
	searchText := strings.ToLower(strings.Join(ListTexts(content), "\n"))
	return model.Exercise{ID: uuid.New(), OwnerID: &teacher.ID, Content: content, SearchText: searchText}, nil
}

// ListFiles returns each field of content that can name a file. An unused field has a zero ID.
func ListFiles(content contract.ExerciseContent) []storage.Reference {
	references := []storage.Reference{{Field: "promptAudioId", ID: content.PromptAudioID, Kind: contract.FileKindAudio}}
	for index, pair := range content.Pairs {
		field := fmt.Sprintf("pairs.%d.leftImageId", index)
		references = append(references, storage.Reference{Field: field, ID: pair.LeftImageID, Kind: contract.FileKindImage})
	}
	return references
}
