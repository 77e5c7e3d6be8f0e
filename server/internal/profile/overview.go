package profile

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/catalog"
)

// Overview is the fighter card and the next lesson.
type Overview struct {
	Profile Profile
	// Style is nil when the user must pick one.
	Style             *catalog.Style
	Level             LevelProgress
	Rank              Rank
	PassedLessonCount int
	LessonCount       int
	StreakWeeks       int
	Recommendation    *Recommendation
}

// GetOverview returns the user's overview at now.
func GetOverview(db *gorm.DB, userID uuid.UUID, now time.Time) (Overview, error) {
	state, err := loadTrainingState(db, userID, now)
	if err != nil {
		return Overview{}, err
	}
	level := calculateLevelProgress(state.profile.TotalXP)
	return Overview{
		Profile:           state.profile,
		Style:             state.style,
		Level:             level,
		Rank:              selectRank(level.Level),
		PassedLessonCount: countPassedLessons(state.lessons),
		LessonCount:       len(state.lessons),
		StreakWeeks:       state.calendar.countStreakWeeks(),
		Recommendation:    selectRecommendation(state.lessons, state.categories.getWeakestCategory()),
	}, nil
}
