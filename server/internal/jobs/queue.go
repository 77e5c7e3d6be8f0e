// Package jobs carries background tasks through asynq.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/mail"
)

const (
	analysisQueue = "analysis"
	playbackQueue = "playback"
	accountQueue  = "account"
)

// uniquenessLifetime is how long an unfinished task suppresses an equal one. A task id would suppress it for as long
// as asynq keeps the task in its archive.
const uniquenessLifetime = 5 * time.Minute

type taskType struct {
	name    string
	queue   string
	options []asynq.Option
}

// Maintenance enqueues a resumable task again until PostgreSQL shows that it is finished. Mail has no such record,
// so it is retried for longer.
var (
	resumableOptions = []asynq.Option{asynq.MaxRetry(3), asynq.Unique(uniquenessLifetime)}

	analysisTask       = taskType{"submission:analyse", analysisQueue, resumableOptions}
	playbackCopyTask   = taskType{"submission:create_playback_copy", playbackQueue, resumableOptions}
	accountRemovalTask = taskType{"account:remove", accountQueue, resumableOptions}
	passwordResetTask  = taskType{"account:send_reset_code", accountQueue, []asynq.Option{asynq.MaxRetry(9)}}
	mailTask           = taskType{"mail:send", accountQueue, []asynq.Option{asynq.MaxRetry(16)}}
)

type submissionPayload struct {
	SubmissionID uuid.UUID `json:"submissionId"`
	RetryCount   int       `json:"retryCount"`
}

// Queue enqueues and consumes the tasks of one Redis namespace.
type Queue struct {
	redis     *redis.Client
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
}

// NewQueue returns the queue of namespace. The caller closes redisClient.
func NewQueue(redisClient *redis.Client, namespace string, logger *slog.Logger) *Queue {
	return &Queue{redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace, logger: logger}
}

// EnqueueAnalysis schedules SubmissionProcessor.AnalyseSubmission.
func (q *Queue) EnqueueAnalysis(ctx context.Context, submissionID uuid.UUID, retryCount int) error {
	return q.enqueueTask(ctx, analysisTask, submissionPayload{SubmissionID: submissionID, RetryCount: retryCount})
}

// EnqueuePlaybackCopy schedules SubmissionProcessor.CreatePlaybackCopy.
func (q *Queue) EnqueuePlaybackCopy(ctx context.Context, submissionID uuid.UUID, retryCount int) error {
	return q.enqueueTask(ctx, playbackCopyTask, submissionPayload{SubmissionID: submissionID, RetryCount: retryCount})
}

// EnqueueAccountRemoval schedules AccountProcessor.RemoveAccount.
func (q *Queue) EnqueueAccountRemoval(ctx context.Context, userID uuid.UUID) error {
	return q.enqueueTask(ctx, accountRemovalTask, userID)
}

// EnqueuePasswordReset schedules AccountProcessor.SendResetCode.
func (q *Queue) EnqueuePasswordReset(ctx context.Context, email string) error {
	return q.enqueueTask(ctx, passwordResetTask, email)
}

// EnqueueMail schedules Mailer.SendMessage.
func (q *Queue) EnqueueMail(ctx context.Context, message mail.Message) error {
	return q.enqueueTask(ctx, mailTask, message)
}

func (q *Queue) enqueueTask(ctx context.Context, task taskType, payload any) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode task type=%s: %w", task.name, err)
	}
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(task.name, data, task.options...), asynq.Queue(q.qualifyName(task.queue)))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("%w: enqueue task type=%s: %w", apperror.ErrUnavailable, task.name, err)
	}
	return nil
}

func (q *Queue) qualifyName(queue string) string {
	return q.namespace + ":" + queue
}
