// Package pronunciation runs the speech engine for a learner: it prepares the reference text, keeps
// the learner's pitch profile and records each scored syllable.
package pronunciation

import (
	"context"
	"crypto/sha256"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/chinese"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/model"
	"tongzhuo/server/internal/ratelimit"
	"tongzhuo/server/internal/speech"
	"tongzhuo/server/internal/storage"
)

// assessmentRule allows twice the rate of a learner who drills single characters without a pause.
var assessmentRule = ratelimit.Rule{Name: "speech", Count: 40, Period: time.Minute}

// Request is one recording to assess.
type Request struct {
	// LearnerID is uuid.Nil when nothing is to be stored, as in a teacher's preview.
	LearnerID uuid.UUID
	// ChatThreadID is the voice thread with which the stored result is deleted, or uuid.Nil.
	ChatThreadID uuid.UUID
	Mode         contract.SpeakingMode
	// Text is the text to say. Free mode ignores it.
	Text string
	// Readings overrides the pinyin of Text by code point index.
	Readings map[int]string
	WAV      []byte
}

// Service assesses recordings. It is safe for concurrent use.
type Service struct {
	db       *gorm.DB
	provider *ai.Client
	limiter  *ratelimit.Limiter
	quota    *aiquota.Quota
	// engineSlots bounds the CPU and memory in use: a 120 s recording takes one core and up to 100 MB.
	engineSlots *semaphore.Weighted
}

// NewService returns a Service that leaves one core free for other requests.
func NewService(db *gorm.DB, provider *ai.Client, limiter *ratelimit.Limiter, quota *aiquota.Quota) *Service {
	slotCount := max(1, runtime.GOMAXPROCS(0)-1)
	return &Service{db: db, provider: provider, limiter: limiter, quota: quota, engineSlots: semaphore.NewWeighted(int64(slotCount))}
}

// AssessForCaller is Assess within the caller's limits. It stores nothing for a teacher.
func (s *Service) AssessForCaller(ctx context.Context, user *model.User, request Request) (contract.SpeechResult, error) {
	if err := s.limiter.CountAttempt(ctx, assessmentRule, user.ID.String()); err != nil {
		return contract.SpeechResult{}, err
	}
	if !user.IsTeacher() {
		request.LearnerID = user.ID
	}
	if request.Mode != contract.SpeakingModeFree {
		return s.Assess(ctx, request)
	}
	return aiquota.Run(ctx, s.quota, user, func(ctx context.Context) (contract.SpeechResult, error) { return s.Assess(ctx, request) })
}

// Assess scores a recording; free speech is transcribed first. FindIssue recognizes the error for a
// recording that cannot be scored.
//
// A learner's repeated request gets the stored result. The feedback shown in the runner is therefore
// the mark given after Submit, and its syllables are counted once.
func (s *Service) Assess(ctx context.Context, request Request) (contract.SpeechResult, error) {
	fingerprint := computeFingerprint(request)
	stored, err := s.findAssessment(ctx, request.LearnerID, fingerprint)
	if err != nil {
		return contract.SpeechResult{}, err
	}
	if stored != nil {
		return stored.Result, nil
	}

	target, err := s.prepareTarget(ctx, request)
	if err != nil {
		return contract.SpeechResult{}, translateEngineError(err, request.Mode)
	}
	profile, err := s.loadPitchProfile(ctx, request.LearnerID)
	if err != nil {
		return contract.SpeechResult{}, err
	}
	var scored speech.Result
	err = s.runEngine(ctx, request.WAV, func(audio speech.Audio) (err error) {
		scored, profile, err = speech.Score(audio, target.reference, profile)
		return err
	})
	if err != nil {
		return contract.SpeechResult{}, translateEngineError(err, request.Mode)
	}

	result := presentResult(target, scored)
	if request.LearnerID == uuid.Nil {
		return result, nil
	}
	row := assessment{
		ID: uuid.New(), UserID: request.LearnerID, ChatThreadID: model.ToNullable(request.ChatThreadID),
		Fingerprint: fingerprint, Mode: request.Mode, Result: result,
	}
	return result, s.saveAssessment(ctx, row, profile)
}

// target is what a recording is scored against.
type target struct {
	text      string
	words     []chinese.Word
	reference speech.Reference
}

func (s *Service) prepareTarget(ctx context.Context, request Request) (target, error) {
	if request.Mode != contract.SpeakingModeFree {
		words := chinese.AnnotateWithReadings(request.Text, request.Readings)
		reference, err := speech.NewReference(words)
		return target{text: request.Text, words: words, reference: reference}, err
	}
	if !s.provider.CanTranscribe() {
		return target{}, errTranscriptionUnavailable
	}
	// Transcribers invent text for silence and noise.
	if err := s.runEngine(ctx, request.WAV, speech.CheckAudio); err != nil {
		return target{}, err
	}
	transcript, err := s.provider.Transcribe(ctx, request.WAV)
	if err != nil {
		return target{}, err
	}
	text := chinese.Simplify(transcript)
	if !chinese.ContainsHan(text) {
		return target{}, newIssueError(contract.SpeechIssueNotChinese, "the transcript has no Chinese")
	}
	words := chinese.Annotate(text)
	reference, err := speech.NewTranscriptReference(words)
	return target{text: text, words: words, reference: reference}, err
}

// runEngine waits for a free slot, then decodes wav and passes it to analyze.
func (s *Service) runEngine(ctx context.Context, wav []byte, analyze func(speech.Audio) error) error {
	if err := s.engineSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for the speech engine: %w", err)
	}
	defer s.engineSlots.Release(1)

	audio, err := storage.DecodeRecording(wav)
	if err != nil {
		return err
	}
	return analyze(audio)
}

func computeFingerprint(request Request) []byte {
	hash := sha256.New()
	hash.Write(request.WAV)
	if request.Mode != contract.SpeakingModeFree {
		// fmt prints a map in key order.
		hash.Write(fmt.Appendf(nil, "%q %v", request.Text, request.Readings))
	}
	return hash.Sum(nil)
}
