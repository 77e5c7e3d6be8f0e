package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DeleteAccount locks an account, which revokes its tokens and frees its email and identity, and queues RemoveAccount.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&user{ID: userID}).Update("locked_at", time.Now()).Error; err != nil {
			return err
		}
		return revokeAccess(tx, userID)
	})
	if err != nil {
		return fmt.Errorf("lock user id=%s: %w", userID, err)
	}
	if err := s.Queue.EnqueueAccountRemoval(ctx, userID); err != nil {
		s.Logger.WarnContext(ctx, "account removal is deferred to maintenance", "userId", userID, "error", err)
	}
	return nil
}

// RemoveAccount deletes the files and rows of a locked account and queues the confirming e-mail.
func (s *Service) RemoveAccount(ctx context.Context, userID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var locked user
	err := db.Take(&locked, "id = ? AND locked_at IS NOT NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read user id=%s: %w", userID, err)
	}
	// The user's row goes last: while it exists, maintenance repeats an interrupted removal.
	if err := s.Submissions.DeleteUserSubmissions(ctx, userID); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&locked)
		if deletion.RowsAffected == 0 || locked.Email == nil {
			return deletion.Error
		}
		return s.Queue.EnqueueMail(ctx, buildRemovalMessage(*locked.Email))
	})
}

func (s *Service) enqueuePendingRemovals(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&user{}).Where("locked_at IS NOT NULL").Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list locked users: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.Queue.EnqueueAccountRemoval(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}
