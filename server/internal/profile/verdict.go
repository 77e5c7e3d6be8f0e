package profile

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
)

// VerdictRecord is the result of one submission.
type VerdictRecord struct {
	UserID       uuid.UUID
	SubmissionID uuid.UUID
	Lesson       catalog.Lesson
	Result       scoring.Result
	RecordedAt   time.Time
}

// Award is what the caller stores with the result.
type Award struct {
	XP     int
	Growth Growth
}

// attemptContext is a verdict with the state that preceded it.
type attemptContext struct {
	record         VerdictRecord
	scores         resultScores
	before         trainingState
	lesson         LessonState
	previousResult *resultScores
}

// RecordVerdict adds a result to the user's XP, lesson progress, charts and milestones, inside the transaction that
// stores the result. It locks the profile until tx ends, so concurrent verdicts apply one after the other. A second
// call for one submission fails with gorm.ErrDuplicatedKey. Deleting the submission's row later removes the result from
// charts and averages, and from nothing else.
func RecordVerdict(tx *gorm.DB, record VerdictRecord) (Award, error) {
	if err := lockProfile(tx, record.UserID); err != nil {
		return Award{}, err
	}
	attempt, err := loadAttemptContext(tx, record)
	if err != nil {
		return Award{}, err
	}
	xp := attempt.buildXPCalculation().calculateXP(record.Result.OverallScore)
	if err := attempt.writeRows(tx, xp); err != nil {
		return Award{}, fmt.Errorf("record verdict: submissionID=%s: %w", record.SubmissionID, err)
	}

	after, err := loadTrainingState(tx, record.UserID, record.RecordedAt)
	if err != nil {
		return Award{}, err
	}
	milestones, err := awardMilestones(tx, after, record.RecordedAt)
	if err != nil {
		return Award{}, err
	}
	return Award{XP: xp, Growth: attempt.buildGrowth(after, milestones)}, nil
}

func (record VerdictRecord) isPass() bool {
	return record.Result.Verdict == scoring.VerdictPass
}

func loadAttemptContext(tx *gorm.DB, record VerdictRecord) (attemptContext, error) {
	before, err := loadTrainingState(tx, record.UserID, record.RecordedAt)
	if err != nil {
		return attemptContext{}, err
	}
	lesson, err := GetLessonState(tx, record.UserID, record.Lesson)
	if err != nil {
		return attemptContext{}, err
	}
	previousResult, err := findLatestLessonResult(tx, record.UserID, record.Lesson.ID)
	if err != nil {
		return attemptContext{}, err
	}
	return attemptContext{
		record:         record,
		scores:         newResultScores(record),
		before:         before,
		lesson:         lesson,
		previousResult: previousResult,
	}, nil
}

func (attempt attemptContext) buildXPCalculation() XPCalculation {
	calculation := newXPCalculation(attempt.lesson, attempt.record.isPass())
	if attempt.before.style != nil {
		calculation.StyleName = &attempt.before.style.Name
	}
	return calculation
}

func (attempt attemptContext) writeRows(tx *gorm.DB, xp int) error {
	record := attempt.record
	award := xpAward{SubmissionID: record.SubmissionID, UserID: record.UserID, XP: xp, AwardedAt: record.RecordedAt}
	if err := tx.Create(&award).Error; err != nil {
		return err
	}
	if err := tx.Create(&attempt.scores).Error; err != nil {
		return err
	}
	progress := attempt.lesson.Progress.addAttempt(record)
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&progress).Error; err != nil {
		return err
	}
	profile := advanceMilestoneCounters(attempt.before, attempt.scores.Categories, record.isPass())
	profile.TotalXP += xp
	return tx.Save(&profile).Error
}

func (attempt attemptContext) buildGrowth(after trainingState, milestones []Milestone) Growth {
	before, previousProgress := attempt.before, attempt.lesson.Progress
	growth := Growth{
		XP:              attempt.buildXPCalculation(),
		Before:          calculateLevelProgress(before.profile.TotalXP),
		After:           calculateLevelProgress(after.profile.TotalXP),
		IsPersonalBest:  previousProgress.AttemptCount > 0 && attempt.scores.OverallScore > previousProgress.BestScore,
		CategoryChanges: listCategoryChanges(before.categories, after.categories, attempt.scores.Categories),
		Weapon:          calculateWeaponMastery(after.lessons, attempt.lesson.Category),
		UnlockedLessons: listUnlockedLessons(before.lessons, after.lessons),
		Milestones:      milestones,
	}
	growth.NewRank = findNewRank(growth.Before, growth.After)
	if attempt.previousResult != nil {
		growth.PreviousScore = &attempt.previousResult.OverallScore
	}
	return growth
}
