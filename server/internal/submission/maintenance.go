package submission

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"mongkon/server/internal/upload"
)

const (
	// uploadLifetime is how long an upload may take before it fails with CodeUploadFailed.
	uploadLifetime = 24 * time.Hour
	// originalLifetime is how long an original, with its audio and location, is kept for a retry.
	originalLifetime = 7 * 24 * time.Hour
	// maintenanceBatchSize bounds the rows that one step handles in one run.
	maintenanceBatchSize = 1000
)

// RunMaintenance resumes the steps that a crash or a Redis failure interrupted, and removes expired files.
// Several processes may run it at once.
func (s *Service) RunMaintenance(ctx context.Context) error {
	return errors.Join(
		s.reconcileUploads(ctx),
		s.failAbandonedUploads(ctx),
		s.deleteExpiredOriginals(ctx),
		s.enqueueUnfinishedSteps(ctx),
		s.deleteRemainingFiles(ctx),
	)
}

// reconcileUploads queues each complete upload, and deletes each whose submission is no longer uploading.
func (s *Service) reconcileUploads(ctx context.Context) error {
	ids, err := s.Uploads.ListIDs()
	errs := []error{err}
	for _, id := range ids {
		if err := s.CompleteUpload(ctx, id); !errors.Is(err, upload.ErrIncomplete) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}

func (s *Service) failAbandonedUploads(ctx context.Context) error {
	query := s.DB.WithContext(ctx).Where("status = 'uploading' AND updated_at < ?", s.DB.NowFunc().Add(-uploadLifetime))
	return s.updateEach(ctx, query, func(submission *Submission) error {
		if err := s.Uploads.Delete(submission.ID); err != nil {
			return err
		}
		return submission.setFailed(CodeUploadFailed)
	})
}

func (s *Service) deleteExpiredOriginals(ctx context.Context) error {
	query := s.DB.WithContext(ctx).Where(
		"original_key IS NOT NULL AND status IN ('done', 'failed') AND updated_at < ?", s.DB.NowFunc().Add(-originalLifetime))
	return s.updateEach(ctx, query, func(submission *Submission) error { return s.deleteOriginal(ctx, submission) })
}

// enqueueUnfinishedSteps relies on the queue to drop the tasks that it still holds.
func (s *Service) enqueueUnfinishedSteps(ctx context.Context) error {
	query := s.DB.WithContext(ctx).
		Where("original_key IS NOT NULL AND (status IN ('queued', 'analysing') OR pose_track_key IS NOT NULL)").
		Order("updated_at")
	return processBatch(query, func(submission Submission) error { return s.enqueueNextStep(ctx, submission) })
}

func (s *Service) deleteRemainingFiles(ctx context.Context) error {
	query := s.DB.WithContext(ctx).Where("has_files")
	return processBatch(query, func(deleted deletedSubmission) error { return s.deleteFiles(ctx, deleted) })
}

// updateEach applies change to each submission of query that nothing else has updated since the query ran.
func (s *Service) updateEach(ctx context.Context, query *gorm.DB, change func(*Submission) error) error {
	return processBatch(query, func(match Submission) error {
		_, err := s.updateSubmission(ctx, selectByID(match.ID), func(_ *gorm.DB, submission *Submission) error {
			if !submission.UpdatedAt.Equal(match.UpdatedAt) {
				return nil
			}
			return change(submission)
		})
		return ignoreObsolete(err)
	})
}

// processBatch stops at the first error, which usually means that Redis or the storage is down.
func processBatch[Row any](query *gorm.DB, processRow func(Row) error) error {
	var rows []Row
	if err := query.Limit(maintenanceBatchSize).Find(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		if err := processRow(row); err != nil {
			return err
		}
	}
	return nil
}
