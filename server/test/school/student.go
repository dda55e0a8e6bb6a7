package school

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/events"
)

const (
	retryDelay  = 100 * time.Millisecond
	composition = "我去了公园星期六，在那里看见了很多老朋友。那天的天气很好，公园里的人也很多。回家的路上我在书店买了一个书。"
)

// student does what the app does from its start to a marked result.
type student struct {
	deadline  *Deadline
	client    *Client
	socket    *websocket.Conn
	answerIDs []uuid.UUID
}

func (s *student) doHomework(ctx context.Context, arrivalDelay time.Duration) error {
	defer s.client.Close()
	defer s.closeSocket()
	if err := sleep(ctx, arrivalDelay); err != nil {
		return err
	}
	if err := s.retry(ctx, func() error { return s.openSocket(ctx) }); err != nil {
		return err
	}
	submissionID, exercises, err := s.openHomework(ctx)
	if err != nil {
		return err
	}
	for _, exercise := range exercises {
		if err := s.answerExercise(ctx, submissionID, exercise); err != nil {
			return err
		}
	}
	path := "/submissions/" + submissionID.String()
	if err := s.send(ctx, Request{Name: "submit", Method: "POST", Path: path + "/submit", Body: contract.SubmitRequest{}}, nil); err != nil {
		return err
	}
	submittedAt := time.Now()
	defer func() { s.deadline.ResultWaits.Record("submit to result", time.Since(submittedAt)) }()
	return s.retry(ctx, func() error { return s.receiveResult(ctx, path) })
}

type exerciseSummary struct {
	ID      uuid.UUID
	Options []string
}

func (s *student) openHomework(ctx context.Context) (uuid.UUID, []exerciseSummary, error) {
	var page struct {
		Items []struct{ Assignment struct{ ID uuid.UUID } }
	}
	if err := s.send(ctx, Request{Name: "list homework", Method: "GET", Path: "/assignments"}, &page); err != nil {
		return uuid.Nil, nil, err
	}
	if len(page.Items) == 0 {
		return uuid.Nil, nil, errors.New("homework list is empty")
	}
	start := contract.SubmissionStart{ID: uuid.New(), AssignmentID: page.Items[0].Assignment.ID}
	var assignment struct{ Exercises []exerciseSummary }
	if err := s.send(ctx, Request{Name: "open assignment", Method: "GET", Path: "/assignments/" + start.AssignmentID.String()}, &assignment); err != nil {
		return uuid.Nil, nil, err
	}
	if len(assignment.Exercises) != ExerciseCount {
		return uuid.Nil, nil, fmt.Errorf("assignment has %d exercises; expected %d", len(assignment.Exercises), ExerciseCount)
	}
	return start.ID, assignment.Exercises, s.send(ctx, Request{Name: "start attempt", Method: "POST", Path: "/submissions", Body: start}, nil)
}

func (s *student) answerExercise(ctx context.Context, submissionID uuid.UUID, exercise exerciseSummary) error {
	// A random half to one and a half intervals keeps the students out of step.
	if err := sleep(ctx, s.deadline.AnswerInterval/2+rand.N(s.deadline.AnswerInterval)); err != nil {
		return err
	}
	input := contract.AnswerInput{SubmissionID: submissionID, ExerciseID: exercise.ID, Response: contract.AnswerResponse{Text: composition}}
	if len(exercise.Options) > 0 {
		input.Response = contract.AnswerResponse{OptionIndex: new(rand.N(len(exercise.Options)))}
	}
	answerID := uuid.New()
	if err := s.send(ctx, Request{Name: "save answer", Method: "PUT", Path: "/answers/" + answerID.String(), Body: input}, nil); err != nil {
		return err
	}
	s.answerIDs = append(s.answerIDs, answerID)
	if s.deadline.AfterAnswer != nil {
		s.deadline.AfterAnswer()
	}
	return nil
}

// receiveResult waits for the event of a final state. After a lost socket it reconnects and asks,
// because the event may have been missed.
func (s *student) receiveResult(ctx context.Context, path string) error {
	if s.socket == nil {
		if err := s.openSocket(ctx); err != nil {
			return err
		}
		if isFinal, err := s.fetchResult(ctx, path); isFinal || err != nil {
			return err
		}
	}
	for {
		event, err := s.readEvent()
		if err != nil {
			return err
		}
		if event.Type != events.Marked && event.Type != events.Failed {
			continue
		}
		if isFinal, err := s.fetchResult(ctx, path); isFinal || err != nil {
			return err
		}
	}
}

func (s *student) fetchResult(ctx context.Context, path string) (isFinal bool, err error) {
	var result struct {
		Submission struct{ State contract.SubmissionState }
	}
	err = s.send(ctx, Request{Name: "open result", Method: "GET", Path: path}, &result)
	return result.Submission.State == contract.SubmissionStateMarked || result.Submission.State == contract.SubmissionStateFailed, err
}

func (s *student) openSocket(ctx context.Context) error {
	dialer := websocket.Dialer{ReadBufferSize: 256, WriteBufferSize: 256}
	socket, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(s.client.getURL(), "http")+"/events", nil)
	if err != nil {
		return fmt.Errorf("open socket: %w: %w", ErrRetryable, err)
	}
	defer response.Body.Close()
	s.socket = socket
	context.AfterFunc(ctx, func() { _ = socket.Close() })
	_ = socket.WriteJSON(map[string]string{"token": s.client.token}) // After a failed write, the read fails too.
	_, err = s.readEvent()
	return err
}

func (s *student) readEvent() (events.Event, error) {
	var event events.Event
	if err := s.socket.ReadJSON(&event); err != nil {
		s.closeSocket()
		return event, fmt.Errorf("read event: %w: %w", ErrRetryable, err)
	}
	return event, nil
}

func (s *student) closeSocket() {
	if s.socket != nil {
		_ = s.socket.Close()
		s.socket = nil
	}
}

func (s *student) send(ctx context.Context, request Request, reply any) error {
	return s.retry(ctx, func() error { return s.client.Send(ctx, request, reply) })
}

func (s *student) retry(ctx context.Context, attempt func() error) error {
	for {
		err := attempt()
		if !s.deadline.ShouldRetry || !errors.Is(err, ErrRetryable) || sleep(ctx, retryDelay) != nil {
			return err
		}
	}
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
