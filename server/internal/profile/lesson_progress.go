package profile

import (
	"time"

	"github.com/google/uuid"
)

// LessonProgress is a user's record on one lesson. The zero value is a lesson without an attempt.
type LessonProgress struct {
	UserID              uuid.UUID `gorm:"primaryKey"`
	LessonID            string    `gorm:"primaryKey"`
	AttemptCount        int
	FailCountBeforePass int
	FirstScore          int
	BestScore           int
	FirstPassAt         *time.Time
}

// TableName implements GORM's schema.Tabler.
func (LessonProgress) TableName() string { return "lesson_progress" }

// IsPassed reports whether any attempt was a pass.
func (progress LessonProgress) IsPassed() bool {
	return progress.FirstPassAt != nil
}

// addAttempt returns the progress after record.
func (progress LessonProgress) addAttempt(record VerdictRecord) LessonProgress {
	if progress.AttemptCount == 0 {
		progress = LessonProgress{UserID: record.UserID, LessonID: record.Lesson.ID, FirstScore: record.Result.OverallScore}
	}
	progress.AttemptCount++
	progress.BestScore = max(progress.BestScore, record.Result.OverallScore)
	if progress.IsPassed() {
		return progress
	}
	if record.isPass() {
		progress.FirstPassAt = &record.RecordedAt
	} else {
		progress.FailCountBeforePass++
	}
	return progress
}
