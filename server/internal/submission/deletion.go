package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/events"
)

// deletedSubmission reserves the id of a deleted submission. HasFiles is true until its files are removed.
type deletedSubmission struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	HasFiles bool
}

// DeleteSubmission removes a submission in any status, with its result and files. XP and progress stay.
func (s *Service) DeleteSubmission(ctx context.Context, userID, id uuid.UUID) error {
	deleted := deletedSubmission{ID: id, UserID: userID, HasFiles: true}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Scopes(selectOwned(userID, id)).Delete(&Submission{})
		if deletion.Error != nil {
			return deletion.Error
		}
		if deletion.RowsAffected == 0 {
			return errSubmissionNotFound
		}
		return tx.Create(&deleted).Error
	})
	if err != nil {
		return fmt.Errorf("delete submission id=%s: %w", id, err)
	}
	if err := s.deleteFiles(context.WithoutCancel(ctx), deleted); err != nil {
		s.Logger.WarnContext(ctx, "file deletion is deferred to maintenance", "submissionId", id, "error", err)
	}
	s.publishEvent(ctx, events.Event{UserID: userID, SubmissionID: id, IsDeleted: true})
	return nil
}

// DeleteUserSubmissions removes every submission, partial upload and stored object of a user.
func (s *Service) DeleteUserSubmissions(ctx context.Context, userID uuid.UUID) error {
	var submissions []Submission
	err := s.DB.WithContext(ctx).Clauses(clause.Returning{}).Delete(&submissions, "user_id = ?", userID).Error
	if err != nil {
		return fmt.Errorf("delete submissions of user id=%s: %w", userID, err)
	}
	for _, submission := range submissions {
		if err := s.Uploads.Delete(submission.ID); err != nil {
			return err
		}
	}
	return s.Storage.DeletePrefix(ctx, buildUserKeyPrefix(userID))
}

func (s *Service) deleteFiles(ctx context.Context, deleted deletedSubmission) error {
	if err := s.Uploads.Delete(deleted.ID); err != nil {
		return err
	}
	if err := s.Storage.DeletePrefix(ctx, buildKeyPrefix(deleted.UserID, deleted.ID)); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&deleted).Update("has_files", false).Error
}

func checkNotDeleted(tx *gorm.DB, userID, id uuid.UUID) error {
	var matches []deletedSubmission
	if err := tx.Find(&matches, "id = ?", id).Error; err != nil {
		return fmt.Errorf("find deleted submission id=%s: %w", id, err)
	}
	switch {
	case len(matches) == 0:
		return nil
	case matches[0].UserID == userID:
		return fmt.Errorf("%w: id=%s", apperror.ErrSubmissionDeleted, id)
	default:
		return errSubmissionNotFound
	}
}
