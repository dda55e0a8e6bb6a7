package marking

import (
	"context"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/submission"
)

// Service answers the requests that a user waits for. It stores nothing.
type Service struct {
	client  *ai.Client
	quota   *aiquota.Quota
	markers Markers
}

// NewService returns a Service whose requests count against quota.
func NewService(client *ai.Client, quota *aiquota.Quota) *Service {
	return &Service{client: client, quota: quota, markers: NewTextMarkers(client)}
}

// MarkAnswer marks a typed answer as the background worker would.
func (s *Service) MarkAnswer(ctx context.Context, user *model.User, request contract.MarkRequest) (contract.MarkResult, error) {
	mark, exists := s.markers[request.Exercise.Type]
	if !exists {
		return contract.MarkResult{}, apperror.NewInvalidField("exercise.type", apperror.FieldInvalid, "must be composition, free or dialogue")
	}
	if request.Response.Skipped != "" {
		return contract.MarkResult{}, apperror.NewInvalidField("response.skipped", apperror.FieldInvalid, "must be absent")
	}
	content, err := exercise.Normalize(request.Exercise)
	if err != nil {
		return contract.MarkResult{}, err
	}
	response, err := exercise.NormalizeResponse(content, request.Response, false)
	if err != nil {
		return contract.MarkResult{}, err
	}
	feedback, err := aiquota.Run(ctx, s.quota, user, func(ctx context.Context) (contract.AnswerFeedback, error) {
		return mark(ctx, Input{StudentID: user.ID, Learner: ai.NewLearner(user), Exercise: content, Response: response})
	})
	if err != nil {
		return contract.MarkResult{}, err
	}
	annotations := submission.AnnotateAnswer(model.Answer{Response: response, Feedback: &feedback})
	return contract.MarkResult{Feedback: feedback, Annotations: annotations}, nil
}
