// Package seed fills a development database with a sample class, through the same services that
// the API calls. The people are fictional and the lessons are model-written.
package seed

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"golang.org/x/crypto/bcrypt"

	"tongzhuo/server/internal/app"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
)

const day = 24 * time.Hour

// steps run in order; each feature adds its own.
var steps = []func(s *seeder){
	seedSchool,
	seedLessons,
	seedAssistant,
	seedSavedComments,
	seedStreak,
	seedWordBook,
	seedOpenAnswers,
	seedSpeaking,
	seedWordListDraft,
	seedPractice,
}

// seeder is the state that the steps share. Its methods panic with a seedError, which
// PopulateIfEmpty returns, so that a step reads as a plain script.
type seeder struct {
	*app.App
	ctx    context.Context
	random *rand.Rand
	// startedAt is the real time; now is the clock of the services, which a step sets to backdate its rows.
	startedAt, now time.Time

	teacher *model.User
	// students[0] is the student login.
	students []*model.User
	class    contract.Class
	// lessons holds the published assignments by title.
	lessons map[string]contract.AssignmentDetail
}

type seedError struct{ error }

// PopulateIfEmpty seeds a database that has no account yet.
func PopulateIfEmpty(ctx context.Context, options app.Options) (err error) {
	s := &seeder{ctx: ctx, random: rand.New(rand.NewPCG(1, 2)), startedAt: time.Now(), lessons: map[string]contract.AssignmentDetail{}}
	s.now = s.startedAt
	options.Now, options.PasswordCost = func() time.Time { return s.now }, bcrypt.MinCost
	if s.App, err = app.New(ctx, options); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, s.Close()) }()
	var userCount int64
	if err := s.DB.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	return s.runSteps()
}

func (s *seeder) runSteps() (err error) {
	defer func() {
		switch recovered := recover().(type) {
		case nil:
		case seedError:
			err = fmt.Errorf("%w; start again with RESET_DATABASE=true", recovered.error)
		default:
			panic(recovered)
		}
	}()
	for _, runStep := range steps {
		s.now = s.startedAt
		runStep(s)
	}
	return nil
}

// setClock puts the services' clock at an offset from the real time.
func (s *seeder) setClock(offset time.Duration) { s.now = s.startedAt.Add(offset) }

func checkError(err error) {
	if err != nil {
		panic(seedError{err})
	}
}

func requireValue[Value any](value Value, err error) Value {
	checkError(err)
	return value
}
