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

type taskType struct {
	name    string
	queue   string
	options []asynq.Option
}

// Maintenance enqueues the first three again until PostgreSQL shows that they are finished, and Unique drops those
// copies. A task id would also drop them, but for as long as asynq keeps a failed task in its archive.
// The delay doubles with each retry: 9 retries span 4 minutes, and 17 span 18 hours.
var (
	analysisTask       = newTaskType("submission:analyse", analysisQueue, asynq.MaxRetry(9), asynq.Unique(5*time.Minute))
	playbackCopyTask   = newTaskType("submission:create_playback_copy", playbackQueue, asynq.MaxRetry(17), asynq.Unique(24*time.Hour))
	accountRemovalTask = newTaskType("account:remove", accountQueue, asynq.MaxRetry(9), asynq.Unique(5*time.Minute))
	passwordResetTask  = newTaskType("account:send_reset_code", accountQueue, asynq.MaxRetry(9))
	mailTask           = newTaskType("mail:send", accountQueue, asynq.MaxRetry(17))
)

func newTaskType(name, queue string, options ...asynq.Option) taskType {
	return taskType{name: name, queue: queue, options: options}
}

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
