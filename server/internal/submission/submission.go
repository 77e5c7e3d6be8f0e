// Package submission takes a clip from its upload to its result.
//
// PostgreSQL holds the only authoritative state. Tasks and events are sent after a commit and may be lost or
// repeated: every step is idempotent, and RunMaintenance resumes the steps that were lost. A submission's objects are
// written only while its row is locked, so no object can appear after the row is deleted.
package submission

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/profile"
)

// Status is the state of a submission. A draft exists only on the phone.
type Status string

// The statuses.
const (
	StatusUploading Status = "uploading"
	StatusQueued    Status = "queued"
	StatusAnalysing Status = "analysing"
	StatusDone      Status = "done"
	StatusFailed    Status = "failed"
	StatusCancelled Status = "cancelled"
)

var nextStatuses = map[Status][]Status{
	StatusUploading: {StatusQueued, StatusFailed, StatusCancelled},
	StatusQueued:    {StatusAnalysing, StatusFailed},
	// An analysis starts again after a transient error or the loss of its worker.
	StatusAnalysing: {StatusAnalysing, StatusDone, StatusFailed},
	StatusFailed:    {StatusUploading, StatusQueued},
}

// ErrorCode is the cause of StatusFailed.
type ErrorCode string

// The error codes.
const (
	CodeNoPose               ErrorCode = motion.CodeNoPose
	CodeTechniqueNotDetected ErrorCode = motion.CodeTechniqueNotDetected
	CodeClipTooShort         ErrorCode = "clip_too_short"
	CodeClipTooLong          ErrorCode = "clip_too_long"
	CodeUnsupportedVideo     ErrorCode = "unsupported_video"
	CodeUploadFailed         ErrorCode = "upload_failed"
	CodeAnalysisFailed       ErrorCode = "analysis_failed"
)

// Submission is one clip for one lesson. Each storage key is nil while its object does not exist.
type Submission struct {
	ID                   uuid.UUID
	UserID               uuid.UUID
	LessonID             string
	LessonTitle          string
	Source               string
	DurationSec          float64
	SizeBytes            int64
	Status               Status
	ErrorCode            *ErrorCode
	ErrorDetail          *string
	Verdict              *scoring.Verdict
	RetryCount           int
	AnalysisAttemptCount int
	OriginalKey          *string
	ClipKey              *string
	ThumbnailKey         *string
	PoseTrackKey         *string
	CreatedAt            time.Time
	UpdatedAt            time.Time
	Result               *AnalysisResult
}

// AnalysisResult is the verdict on a submission and its effect on the profile. It is written once.
type AnalysisResult struct {
	SubmissionID uuid.UUID      `gorm:"primaryKey"`
	Scores       scoring.Result `gorm:"serializer:json"`
	Growth       profile.Growth `gorm:"serializer:json"`
	XPAwarded    int
	ModelVersion string
}

// AfterFind is a GORM hook. It drops the empty Result that GORM allocates for a join without a match.
func (s *Submission) AfterFind(*gorm.DB) error {
	if s.Status != StatusDone {
		s.Result = nil
	}
	return nil
}

// IsUploaded reports whether every byte of the clip arrived.
func (s *Submission) IsUploaded() bool {
	hasUploadFailed := s.ErrorCode != nil && *s.ErrorCode == CodeUploadFailed
	return s.Status != StatusUploading && s.Status != StatusCancelled && !hasUploadFailed
}

func (s *Submission) setStatus(status Status) error {
	if !slices.Contains(nextStatuses[s.Status], status) {
		return fmt.Errorf("%w: submission id=%s cannot change from %s to %s", apperror.ErrInvalidState, s.ID, s.Status, status)
	}
	s.Status, s.ErrorCode, s.ErrorDetail = status, nil, nil
	return nil
}

func (s *Submission) setFailed(code ErrorCode) error {
	if err := s.setStatus(StatusFailed); err != nil {
		return err
	}
	s.ErrorCode = &code
	return nil
}

func (s *Submission) setRejected(rejection motion.Rejection) error {
	if err := s.setFailed(ErrorCode(rejection.Code)); err != nil {
		return err
	}
	if rejection.Detail != "" {
		s.ErrorDetail = &rejection.Detail
	}
	return nil
}

func (s *Submission) needsAnalysis() bool {
	return s.Status == StatusQueued || s.Status == StatusAnalysing
}

// needsPlaybackCopy is true from the end of tracking, with or without a verdict, until the original is deleted.
func (s *Submission) needsPlaybackCopy() bool {
	return s.OriginalKey != nil && s.PoseTrackKey != nil && !s.needsAnalysis()
}

func (s *Submission) buildKey(fileName string) string {
	return buildKeyPrefix(s.UserID, s.ID) + fileName
}

func buildKeyPrefix(userID, submissionID uuid.UUID) string {
	return fmt.Sprintf("%s%s/", buildUserKeyPrefix(userID), submissionID)
}

func buildUserKeyPrefix(userID uuid.UUID) string {
	return fmt.Sprintf("users/%s/", userID)
}
