package school

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Deadline is a run in which every student does the open assignment.
type Deadline struct {
	Tokens []string
	// GetURL returns the server's address for the next request.
	GetURL func() string
	// ArrivalPeriod is the time over which the students open the app.
	ArrivalPeriod  time.Duration
	AnswerInterval time.Duration
	// ShouldRetry replays a request after ErrRetryable, as the app's offline queue does.
	ShouldRetry bool
	// AfterAnswer, if set, runs in the student's goroutine after each acknowledged answer.
	AfterAnswer func()

	// Requests and ResultWaits receive the latencies of the API calls and of marking.
	Requests, ResultWaits Latencies
}

// Outcome is what the students of a Deadline saw.
type Outcome struct {
	// Failures has one error per student who got no result.
	Failures []error
	// AnswerIDs lists the answers that the server acknowledged.
	AnswerIDs []uuid.UUID
}

// Run returns when every student has a result or has failed, or ctx ends.
func (d *Deadline) Run(ctx context.Context) Outcome {
	var outcome Outcome
	var mutex sync.Mutex
	var running sync.WaitGroup
	for index, token := range d.Tokens {
		running.Go(func() {
			simulated := &student{deadline: d, client: NewClient(token, d.GetURL, &d.Requests)}
			err := simulated.doHomework(ctx, d.ArrivalPeriod*time.Duration(index)/time.Duration(len(d.Tokens)))
			mutex.Lock()
			defer mutex.Unlock()
			outcome.AnswerIDs = append(outcome.AnswerIDs, simulated.answerIDs...)
			if err != nil {
				outcome.Failures = append(outcome.Failures, err)
			}
		})
	}
	running.Wait()
	return outcome
}

// CountLostAnswers returns the number of acknowledged answers that db lacks.
func (o Outcome) CountLostAnswers(db *gorm.DB) (int, error) {
	ids, err := json.Marshal(append([]uuid.UUID{}, o.AnswerIDs...))
	if err != nil {
		return 0, err
	}
	var storedCount int64
	err = db.Table("answers").Where("id IN (SELECT json_array_elements_text(?::json)::uuid)", string(ids)).Count(&storedCount).Error
	return len(o.AnswerIDs) - int(storedCount), err
}
