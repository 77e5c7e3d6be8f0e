package submission

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
	"mongkon/server/internal/profile"
)

// Uploads holds the partial upload of each submission in StatusUploading.
type Uploads interface {
	// Create keeps the bytes of an existing upload.
	Create(ctx context.Context, id uuid.UUID, sizeBytes int64) error
	// Open returns upload.ErrIncomplete until every byte has arrived.
	Open(ctx context.Context, id uuid.UUID) (io.ReadCloser, error)
	Delete(id uuid.UUID) error
	ListIDs() ([]uuid.UUID, error)
}

// Service handles the requests of users. It runs in the API process.
type Service struct {
	Dependencies
	Uploads Uploads
}

// Request is a client's description of a clip. The worker measures the duration again from the bytes.
type Request struct {
	ID          uuid.UUID
	LessonID    string
	Source      string
	DurationSec float64
	SizeBytes   int64
}

// CreateSubmission creates a submission with its upload. A repeated request returns the existing submission.
func (s *Service) CreateSubmission(ctx context.Context, userID uuid.UUID, request Request) (Submission, error) {
	_, err := s.GetSubmission(ctx, userID, request.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		err = s.insertSubmission(ctx, userID, request)
	}
	if err != nil {
		return Submission{}, err
	}
	_, err = s.updateSubmission(ctx, selectOwned(userID, request.ID), func(_ *gorm.DB, submission *Submission) error {
		if submission.Status != StatusUploading {
			return nil
		}
		return s.Uploads.Create(ctx, submission.ID, submission.SizeBytes)
	})
	if err != nil {
		return Submission{}, err
	}
	return s.GetSubmission(ctx, userID, request.ID)
}

func (s *Service) insertSubmission(ctx context.Context, userID uuid.UUID, request Request) error {
	if request.ID == uuid.Nil {
		return fmt.Errorf("%w: id is the nil UUID", apperror.ErrInvalidInput)
	}
	if err := cmp.Or(validateClipDuration(request.DurationSec), validateClipSize(request.SizeBytes)); err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	lesson, err := catalog.GetLesson(db, request.LessonID)
	if err != nil {
		return err
	}
	if err := profile.CheckLessonUnlocked(db, userID, lesson); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Submission{
			ID:          request.ID,
			UserID:      userID,
			LessonID:    lesson.ID,
			LessonTitle: lesson.Title,
			Source:      request.Source,
			DurationSec: request.DurationSec,
			SizeBytes:   request.SizeBytes,
			Status:      StatusUploading,
		}).Error
		if err != nil {
			return fmt.Errorf("insert submission id=%s: %w", request.ID, err)
		}
		// The insert waits for a concurrent delete of the same id, so this check must follow it.
		return checkNotDeleted(tx, userID, request.ID)
	})
}

// GetSubmission returns a submission with its result.
func (s *Service) GetSubmission(ctx context.Context, userID, id uuid.UUID) (Submission, error) {
	var submission Submission
	if err := s.DB.WithContext(ctx).Scopes(selectOwned(userID, id)).Joins("Result").Take(&submission).Error; err != nil {
		return Submission{}, translateReadError(err)
	}
	return submission, nil
}

// OpenPoseTrack returns the pose track of an analysed submission as JSON.
func (s *Service) OpenPoseTrack(ctx context.Context, userID, id uuid.UUID) (io.ReadCloser, error) {
	submission, err := s.GetSubmission(ctx, userID, id)
	if err != nil {
		return nil, err
	}
	if submission.PoseTrackKey == nil {
		return nil, fmt.Errorf("%w: pose track of submission id=%s", apperror.ErrNotFound, id)
	}
	return s.Storage.Open(ctx, *submission.PoseTrackKey)
}

// CompleteUpload moves a complete upload to storage and queues its analysis. It discards the upload of a submission
// that is no longer uploading.
func (s *Service) CompleteUpload(ctx context.Context, id uuid.UUID) error {
	_, err := s.updateSubmission(ctx, selectByID(id), func(_ *gorm.DB, submission *Submission) error {
		if submission.Status != StatusUploading {
			return nil
		}
		content, err := s.Uploads.Open(ctx, id)
		if err != nil {
			return err
		}
		defer content.Close()
		submission.OriginalKey = new(submission.buildKey("original"))
		if err := s.Storage.Put(ctx, *submission.OriginalKey, "application/octet-stream", content); err != nil {
			return err
		}
		return submission.setStatus(StatusQueued)
	})
	if err := ignoreObsolete(err); err != nil {
		return err
	}
	return s.Uploads.Delete(id)
}

// CancelSubmission stops an upload and discards its bytes. A repeated call succeeds.
func (s *Service) CancelSubmission(ctx context.Context, userID, id uuid.UUID) (Submission, error) {
	return s.updateSubmission(ctx, selectOwned(userID, id), func(_ *gorm.DB, submission *Submission) error {
		if submission.Status == StatusCancelled {
			return nil
		}
		if err := submission.setStatus(StatusCancelled); err != nil {
			return err
		}
		return s.Uploads.Delete(id)
	})
}

// RetrySubmission queues a failed submission again, or restarts its upload when the original is not stored.
func (s *Service) RetrySubmission(ctx context.Context, userID, id uuid.UUID) (Submission, error) {
	return s.updateSubmission(ctx, selectOwned(userID, id), func(_ *gorm.DB, submission *Submission) error {
		if submission.Status != StatusFailed {
			return fmt.Errorf("%w: submission id=%s has status=%s, expected failed", apperror.ErrInvalidState, id, submission.Status)
		}
		submission.RetryCount++
		submission.AnalysisAttemptCount = 0
		if submission.OriginalKey != nil {
			return submission.setStatus(StatusQueued)
		}
		submission.ClipKey, submission.ThumbnailKey, submission.PoseTrackKey = nil, nil, nil
		return errors.Join(
			s.Storage.DeletePrefix(ctx, buildKeyPrefix(userID, id)),
			s.Uploads.Create(ctx, id, submission.SizeBytes),
			submission.setStatus(StatusUploading),
		)
	})
}
