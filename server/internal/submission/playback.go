package submission

import (
	"context"
	"errors"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	clipFileName      = "clip.mp4"
	thumbnailFileName = "thumbnail.jpg"
)

// CreatePlaybackCopy stores the playback copy and the thumbnail of an analysed submission, and then deletes its
// original. An error asks the caller for another attempt.
func (p *Processor) CreatePlaybackCopy(ctx context.Context, id uuid.UUID) error {
	var submission Submission
	if err := p.DB.WithContext(ctx).Scopes(selectByID(id)).Joins("Result").Take(&submission).Error; err != nil {
		return ignoreObsolete(translateReadError(err))
	}
	if submission.needsPlaybackCopy() && submission.ClipKey == nil {
		err := p.withOriginal(ctx, submission, func(originalPath string) error {
			return p.transcodeOriginal(ctx, submission, originalPath)
		})
		if err != nil {
			return ignoreObsolete(err)
		}
	}
	// A second transaction, so that the original is deleted only after the copy's key is committed.
	_, err := p.updateSubmission(ctx, selectByID(id), func(_ *gorm.DB, submission *Submission) error {
		if !submission.needsPlaybackCopy() || submission.ClipKey == nil {
			return nil
		}
		return p.deleteOriginal(ctx, submission)
	})
	return ignoreObsolete(err)
}

func (p *Processor) transcodeOriginal(ctx context.Context, submission Submission, originalPath string) error {
	clipPath := filepath.Join(filepath.Dir(originalPath), clipFileName)
	thumbnailPath := filepath.Join(filepath.Dir(originalPath), thumbnailFileName)
	if err := p.Transcoder.EncodePlaybackCopy(ctx, originalPath, clipPath); err != nil {
		return err
	}
	if err := p.Transcoder.ExtractThumbnail(ctx, clipPath, thumbnailPath, selectThumbnailTimeMs(submission)); err != nil {
		return err
	}
	_, err := p.updateSubmission(ctx, selectByID(submission.ID), func(_ *gorm.DB, submission *Submission) error {
		submission.ClipKey = new(submission.buildKey(clipFileName))
		submission.ThumbnailKey = new(submission.buildKey(thumbnailFileName))
		return errors.Join(
			p.storeFile(ctx, *submission.ClipKey, "video/mp4", clipPath),
			p.storeFile(ctx, *submission.ThumbnailKey, "image/jpeg", thumbnailPath),
		)
	})
	return err
}

func (p *Processor) storeFile(ctx context.Context, key, contentType, path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	return p.Storage.Put(ctx, key, contentType, file)
}

// selectThumbnailTimeMs returns the peak of the first repetition, or the middle of a clip without one.
func selectThumbnailTimeMs(submission Submission) int {
	if submission.Result != nil && len(submission.Result.Scores.Repetitions) > 0 {
		return submission.Result.Scores.Repetitions[0].PeakMs
	}
	return int(submission.DurationSec * 1000 / 2)
}
