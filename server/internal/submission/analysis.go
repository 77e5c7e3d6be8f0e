package submission

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/video"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
	"mongkon/server/internal/profile"
)

// maxAnalysisAttempts also counts attempts whose worker died, so a clip that crashes workers cannot loop.
const maxAnalysisAttempts = 3

// refusalCodes maps the errors that another attempt on the same original cannot fix.
var refusalCodes = map[error]ErrorCode{
	apperror.ErrClipTooShort: CodeClipTooShort,
	apperror.ErrClipTooLong:  CodeClipTooLong,
	video.ErrUnsupported:     CodeUnsupportedVideo,
	errOriginalMissing:       CodeUploadFailed,
}

// analysedClip is the output of a successful attempt.
type analysedClip struct {
	lesson      catalog.Lesson
	durationSec float64
	outcome     analysis.Outcome
}

// AnalyseSubmission makes one attempt at a queued submission. An error asks the caller for another attempt.
// However often it runs, a submission gets at most one result and one XP award.
func (p *Processor) AnalyseSubmission(ctx context.Context, id uuid.UUID) error {
	submission, err := p.updateSubmission(ctx, selectByID(id), startAttempt)
	if err != nil || submission.Status == StatusFailed {
		return ignoreObsolete(err)
	}
	clip, err := p.analyseOriginal(ctx, submission)
	if err != nil {
		return ignoreObsolete(p.recordError(ctx, id, err))
	}
	return ignoreObsolete(p.recordOutcome(ctx, id, clip))
}

func startAttempt(_ *gorm.DB, submission *Submission) error {
	if err := submission.setStatus(StatusAnalysing); err != nil {
		return err
	}
	if submission.AnalysisAttemptCount >= maxAnalysisAttempts {
		return submission.setFailed(CodeAnalysisFailed)
	}
	submission.AnalysisAttemptCount++
	return nil
}

func (p *Processor) analyseOriginal(ctx context.Context, submission Submission) (analysedClip, error) {
	ctx, cancel := context.WithTimeout(ctx, p.AnalysisTimeout)
	defer cancel()

	db := p.DB.WithContext(ctx)
	lesson, err := catalog.GetLessonIncludingRetired(db, submission.LessonID)
	if err != nil {
		return analysedClip{}, err
	}
	previousScores, err := profile.GetPreviousScores(db, submission.UserID, submission.LessonID)
	if err != nil {
		return analysedClip{}, err
	}

	clip := analysedClip{lesson: lesson}
	err = p.withOriginal(ctx, submission, func(originalPath string) error {
		info, err := p.Transcoder.ProbeClip(ctx, originalPath)
		if err != nil {
			return err
		}
		clip.durationSec = info.Duration.Seconds()
		if err := validateClipDuration(clip.durationSec); err != nil {
			return err
		}
		clip.outcome, err = p.Analyser.AnalyseClip(ctx, analysis.Request{
			ClipPath:       originalPath,
			ClipInfo:       &info,
			Rubric:         lesson.BuildRubric(),
			PreviousScores: previousScores,
		})
		return err
	})
	return clip, err
}

// recordError fails the submission, or returns cause when another attempt remains.
func (p *Processor) recordError(ctx context.Context, id uuid.UUID, cause error) error {
	_, err := p.updateSubmission(ctx, selectByID(id), func(_ *gorm.DB, submission *Submission) error {
		if submission.Status != StatusAnalysing {
			return nil
		}
		for refusal, code := range refusalCodes {
			if errors.Is(cause, refusal) {
				p.Logger.InfoContext(ctx, "clip is refused", "submissionId", id, "error", cause)
				return errors.Join(submission.setFailed(code), p.deleteOriginal(ctx, submission))
			}
		}
		if submission.AnalysisAttemptCount < maxAnalysisAttempts {
			return fmt.Errorf("analyse submission id=%s: %w", id, cause)
		}
		p.Logger.ErrorContext(ctx, "analysis failed", "submissionId", id, "error", cause)
		return submission.setFailed(CodeAnalysisFailed)
	})
	return err
}

// recordOutcome writes the pose track, the result, the XP and the lesson progress in one transaction.
func (p *Processor) recordOutcome(ctx context.Context, id uuid.UUID, clip analysedClip) error {
	track, err := json.Marshal(clip.outcome.Track)
	if err != nil {
		return fmt.Errorf("encode pose track of submission id=%s: %w", id, err)
	}
	_, err = p.updateSubmission(ctx, selectByID(id), func(tx *gorm.DB, submission *Submission) error {
		if submission.Status != StatusAnalysing {
			return nil
		}
		submission.DurationSec = clip.durationSec
		submission.PoseTrackKey = new(submission.buildKey("pose-track.json"))
		if err := p.Storage.Put(ctx, *submission.PoseTrackKey, "application/json", bytes.NewReader(track)); err != nil {
			return err
		}
		if clip.outcome.Rejection != nil {
			return submission.setRejected(*clip.outcome.Rejection)
		}
		return recordVerdict(tx, submission, clip)
	})
	return err
}

func recordVerdict(tx *gorm.DB, submission *Submission, clip analysedClip) error {
	scores := *clip.outcome.Result
	award, err := profile.RecordVerdict(tx, profile.VerdictRecord{
		UserID:       submission.UserID,
		SubmissionID: submission.ID,
		Lesson:       clip.lesson,
		Result:       scores,
		RecordedAt:   tx.NowFunc(),
	})
	if err != nil {
		return err
	}
	err = tx.Create(&AnalysisResult{
		SubmissionID: submission.ID,
		Scores:       scores,
		Growth:       award.Growth,
		XPAwarded:    award.XP,
		ModelVersion: clip.outcome.ModelVersion,
	}).Error
	if err != nil {
		return fmt.Errorf("insert result of submission id=%s: %w", submission.ID, err)
	}
	submission.Verdict = &scores.Verdict
	return submission.setStatus(StatusDone)
}
