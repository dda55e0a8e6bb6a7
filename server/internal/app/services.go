package app

import (
	"fmt"

	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/api"
	"tongzhuo/server/internal/assignment"
	"tongzhuo/server/internal/assistant"
	"tongzhuo/server/internal/authoring"
	"tongzhuo/server/internal/cards"
	"tongzhuo/server/internal/classroom"
	"tongzhuo/server/internal/contract"
	"tongzhuo/server/internal/exercise"
	"tongzhuo/server/internal/insights"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/placement"
	"tongzhuo/server/internal/practice"
	"tongzhuo/server/internal/pronunciation"
	"tongzhuo/server/internal/ratelimit"
	"tongzhuo/server/internal/storage"
	"tongzhuo/server/internal/submission"
	"tongzhuo/server/internal/synthesis"
	"tongzhuo/server/internal/vocabulary"
)

func (a *App) buildServices(options Options) error {
	config, now := options.Config, options.Now
	files, err := storage.New(a.DB, config.FileDirectory, config.SecretKey, config.Uploads, now)
	if err != nil {
		return fmt.Errorf("open FILE_DIRECTORY: %w", err)
	}
	passwords, err := account.NewPasswordHasher(options.PasswordCost)
	if err != nil {
		return err
	}
	limiter := ratelimit.New(a.Redis, config.RedisPrefix, options.Logger)
	a.AIQuota = aiquota.New(a.DB, config.AIQuota, now, options.Logger)

	services := &api.Server{Logger: options.Logger, Info: contract.ServerInfo{SampleAi: options.IsSampleAI}, Files: files, Events: a.Events}
	services.Accounts = account.NewService(a.DB, limiter, passwords, config.SecretKey, now)
	services.Classes = classroom.NewService(a.DB, limiter, now)
	services.Library = exercise.NewLibrary(a.DB, files)
	services.Vocabulary = vocabulary.NewService(a.DB, a.AI, limiter, now)
	services.Submissions = submission.NewService(a.DB, files, a.Events, now)
	services.Assignments = assignment.NewService(a.DB, files, services.Submissions, a.Events)
	services.Insights = insights.NewService(a.DB, files, services.Submissions)
	services.Cards = cards.NewService(a.DB, files, now)
	services.Marking = marking.NewService(a.AI, a.AIQuota)
	services.Pronunciation = pronunciation.NewService(a.DB, a.AI, limiter, a.AIQuota)
	services.Synthesis = synthesis.NewService(a.DB, a.AI, config.AI, files, a.AIQuota)

	services.Assistant = &assistant.Service{
		DB: a.DB, Provider: a.AI, Quota: a.AIQuota, Files: files, Logger: options.Logger, Now: now,
		Pronunciation: services.Pronunciation, Synthesis: services.Synthesis,
	}

	if err := a.addAccountLifecycle(services, limiter, options); err != nil {
		return err
	}

	worker, err := marking.NewWorker(marking.WorkerOptions{
		Config: config.Marking, DB: a.DB, Redis: a.Redis, Queue: config.RedisPrefix + ":marking",
		Markers: services.Pronunciation.ExtendMarkers(marking.NewTextMarkers(a.AI), files), Results: services.Submissions, Logger: options.Logger,
	})
	if err != nil {
		return err
	}
	services.Submissions.AddPendingListener(worker.Enqueue)
	a.workers = append(a.workers, worker.Run)

	services.Authoring = authoring.NewService(a.DB, services.Assignments, services.Vocabulary, a.AI, a.AIQuota)
	services.Placement = placement.NewService(a.DB, services.Submissions, a.AI, a.AIQuota, now)
	services.Practice = practice.NewService(practice.Options{
		DB: a.DB, Submissions: services.Submissions, AI: a.AI, Quota: a.AIQuota,
		Redis: a.Redis, Queue: config.RedisPrefix + ":practice", Logger: options.Logger, Now: now,
	})
	a.workers = append(a.workers, services.Practice.RunPreparation)

	a.Services = services
	return a.addOperations(services, options)
}
