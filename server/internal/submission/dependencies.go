package submission

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/events"
	"mongkon/server/internal/storage"
)

// Queue schedules the steps of a Processor. It drops a task that equals a recent unfinished one, so retryCount
// makes the task of a user's retry distinct.
type Queue interface {
	EnqueueAnalysis(ctx context.Context, submissionID uuid.UUID, retryCount int) error
	EnqueuePlaybackCopy(ctx context.Context, submissionID uuid.UUID, retryCount int) error
}

// Publisher delivers an event to the connected devices of its user.
type Publisher interface {
	Publish(ctx context.Context, event events.Event) error
}

// Dependencies are shared by Service and Processor. The NowFunc of DB is their clock.
type Dependencies struct {
	DB      *gorm.DB
	Storage storage.Store
	Queue   Queue
	Events  Publisher
	Logger  *slog.Logger
}

// selector is a GORM scope that matches one submission.
type selector = func(*gorm.DB) *gorm.DB

// selectOwned is the selector for a user's request. Another user's submission does not match.
func selectOwned(userID, id uuid.UUID) selector {
	return func(db *gorm.DB) *gorm.DB { return db.Where("user_id = ? AND id = ?", userID, id) }
}

// selectByID is the selector for a job.
func selectByID(id uuid.UUID) selector {
	return func(db *gorm.DB) *gorm.DB { return db.Where("id = ?", id) }
}

// updateSubmission calls change on the locked row and saves the result in the same transaction. When the row
// changed, it then schedules the next step and publishes the new state.
func (d Dependencies) updateSubmission(
	ctx context.Context, selectRow selector, change func(tx *gorm.DB, submission *Submission) error,
) (Submission, error) {
	var previous, current Submission
	err := d.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lock := clause.Locking{Strength: clause.LockingStrengthUpdate}
		if err := tx.Scopes(selectRow).Clauses(lock).Take(&previous).Error; err != nil {
			return translateReadError(err)
		}
		current = previous
		if err := change(tx, &current); err != nil || current == previous {
			return err
		}
		return tx.Save(&current).Error
	})
	if err != nil {
		return Submission{}, err
	}
	if current.Status != previous.Status && current.Status != StatusAnalysing {
		if err := d.enqueueNextStep(context.WithoutCancel(ctx), current); err != nil {
			d.Logger.WarnContext(ctx, "task is deferred to maintenance", "submissionId", current.ID, "error", err)
		}
	}
	if current.Status != previous.Status || current.ClipKey != previous.ClipKey {
		d.publishEvent(ctx, events.Event{UserID: current.UserID, SubmissionID: current.ID, Status: string(current.Status)})
	}
	return current, nil
}

func (d Dependencies) enqueueNextStep(ctx context.Context, submission Submission) error {
	switch {
	case submission.needsAnalysis():
		return d.Queue.EnqueueAnalysis(ctx, submission.ID, submission.RetryCount)
	case submission.needsPlaybackCopy():
		return d.Queue.EnqueuePlaybackCopy(ctx, submission.ID, submission.RetryCount)
	default:
		return nil
	}
}

// publishEvent only logs a failure, because clients also poll.
func (d Dependencies) publishEvent(ctx context.Context, event events.Event) {
	if err := d.Events.Publish(context.WithoutCancel(ctx), event); err != nil {
		d.Logger.WarnContext(ctx, "event is dropped", "submissionId", event.SubmissionID, "error", err)
	}
}

// deleteOriginal deletes the uploaded file of a locked submission.
func (d Dependencies) deleteOriginal(ctx context.Context, submission *Submission) error {
	if submission.OriginalKey == nil {
		return nil
	}
	key := *submission.OriginalKey
	submission.OriginalKey = nil
	return d.Storage.Delete(ctx, key)
}

func translateReadError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errSubmissionNotFound
	}
	return fmt.Errorf("read submission: %w", err)
}

var errSubmissionNotFound = fmt.Errorf("%w: submission", apperror.ErrNotFound)

// ignoreObsolete drops the error of a job whose submission was deleted or has passed the job's step.
func ignoreObsolete(err error) error {
	if errors.Is(err, errSubmissionNotFound) || errors.Is(err, apperror.ErrInvalidState) {
		return nil
	}
	return err
}
