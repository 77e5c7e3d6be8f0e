package profile

import (
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis/scoring"
)

const weakestCriterionCount = 3

// Stats holds the figures of Home and Profile. Its size does not grow with ResultCount.
type Stats struct {
	ResultCount        int
	Categories         []CategoryProgress
	Strengths          []CategoryAverage
	Weaknesses         []CategoryAverage
	WeakestCriteria    []CriterionAverage
	Trends             []Trend
	Weapons            []WeaponMastery
	StylePathLessonIDs []string
	Today              time.Time
	TrainingDays       []TrainingDay
	TrainingDayCount   int
	Milestones         []Milestone
	Ranks              []Rank
}

// CategoryProgress is one axis of the radar. A score is nil while it is unknown.
type CategoryProgress struct {
	Category      scoring.Category
	AverageScore  *int
	StartingScore *int
}

// GetStats returns the user's statistics at now. It queries concurrently, so db must not be a transaction.
func GetStats(db *gorm.DB, userID uuid.UUID, now time.Time) (Stats, error) {
	var state trainingState
	var history []scoreHistoryEntry
	var group errgroup.Group
	group.Go(func() (err error) {
		state, err = loadTrainingState(db, userID, now)
		return err
	})
	group.Go(func() (err error) {
		history, err = loadScoreHistory(db, userID)
		return err
	})
	if err := group.Wait(); err != nil {
		return Stats{}, err
	}
	milestones, err := loadMilestones(db, state)
	if err != nil {
		return Stats{}, err
	}

	criteria := rankCriteria(state.recentResults, state.lessons)
	stats := Stats{
		ResultCount:        len(history),
		Strengths:          state.categories.listStrengths(),
		Weaknesses:         state.categories.listWeaknesses(),
		WeakestCriteria:    criteria[:min(len(criteria), weakestCriterionCount)],
		Weapons:            listWeapons(state.lessons),
		StylePathLessonIDs: listLessonIDs(selectStylePath(state.lessons)),
		Today:              state.calendar.today,
		TrainingDays:       state.calendar.listRecentDays(),
		TrainingDayCount:   state.calendar.countTrainingDays(),
		Milestones:         milestones,
		Ranks:              ranks,
	}
	for _, category := range scoring.Categories {
		series := buildScoreSeries(history, category)
		stats.Trends = append(stats.Trends, series.buildTrends(category, now)...)
		stats.Categories = append(stats.Categories, CategoryProgress{
			Category:      category,
			AverageScore:  state.categories.findAverage(category),
			StartingScore: series.calculateStartingScore(),
		})
	}
	return stats, nil
}
