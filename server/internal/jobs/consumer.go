package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"mongkon/server/internal/mail"
)

const (
	// pollInterval adds to the time that a user waits for a verdict.
	pollInterval       = 100 * time.Millisecond
	firstRetryDelay    = 500 * time.Millisecond
	accountConcurrency = 2
	// shutdownTimeout is how long running tasks get to finish. asynq then returns them to their queue.
	shutdownTimeout = 25 * time.Second
)

// SubmissionProcessor runs the CPU-bound tasks. An error schedules a retry.
type SubmissionProcessor interface {
	AnalyseSubmission(ctx context.Context, id uuid.UUID) error
	CreatePlaybackCopy(ctx context.Context, id uuid.UUID) error
}

// AccountProcessor runs the account tasks. An error schedules a retry.
type AccountProcessor interface {
	SendResetCode(ctx context.Context, email string) error
	RemoveAccount(ctx context.Context, userID uuid.UUID) error
}

// Mailer sends an e-mail. An error schedules a retry.
type Mailer interface {
	SendMessage(ctx context.Context, message mail.Message) error
}

// ConsumeSubmissionTasks runs until ctx ends. A waiting analysis precedes every waiting playback copy.
func (q *Queue) ConsumeSubmissionTasks(ctx context.Context, processor SubmissionProcessor, concurrency int) error {
	mux := asynq.NewServeMux()
	registerHandler(mux, analysisTask, func(ctx context.Context, payload submissionPayload) error {
		return processor.AnalyseSubmission(ctx, payload.SubmissionID)
	})
	registerHandler(mux, playbackCopyTask, func(ctx context.Context, payload submissionPayload) error {
		return processor.CreatePlaybackCopy(ctx, payload.SubmissionID)
	})
	priorities := map[string]int{q.qualifyName(analysisQueue): 2, q.qualifyName(playbackQueue): 1}
	return q.consumeTasks(ctx, mux, priorities, concurrency)
}

// ConsumeAccountTasks runs until ctx ends.
func (q *Queue) ConsumeAccountTasks(ctx context.Context, processor AccountProcessor, mailer Mailer) error {
	mux := asynq.NewServeMux()
	mux.Use(discardAfterLastRetry)
	registerHandler(mux, passwordResetTask, processor.SendResetCode)
	registerHandler(mux, accountRemovalTask, processor.RemoveAccount)
	registerHandler(mux, mailTask, mailer.SendMessage)
	return q.consumeTasks(ctx, mux, map[string]int{q.qualifyName(accountQueue): 1}, accountConcurrency)
}

func (q *Queue) consumeTasks(ctx context.Context, handler asynq.Handler, priorities map[string]int, concurrency int) error {
	// Tasks outlive ctx by up to shutdownTimeout.
	taskContext, cancelTasks := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelTasks()

	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Queues:                   priorities,
		StrictPriority:           true,
		Concurrency:              concurrency,
		BaseContext:              func() context.Context { return taskContext },
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: firstRetryDelay,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return firstRetryDelay << retryCount },
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   asynqLogger{q.logger},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(handler); err != nil {
		return fmt.Errorf("start task consumer: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// discardAfterLastRetry keeps payloads with an e-mail address out of asynq's archive, which lasts 90 days.
func discardAfterLastRetry(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		err := next.ProcessTask(ctx, task)
		retryCount, _ := asynq.GetRetryCount(ctx)
		maxRetryCount, _ := asynq.GetMaxRetry(ctx)
		if err != nil && retryCount >= maxRetryCount {
			return errors.Join(err, asynq.RevokeTask)
		}
		return err
	})
}

func registerHandler[Payload any](mux *asynq.ServeMux, task taskType, handle func(context.Context, Payload) error) {
	mux.HandleFunc(task.name, func(ctx context.Context, delivery *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(delivery.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}
