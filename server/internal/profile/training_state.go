package profile

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
)

// trainingState is the input of the progression rules for one user at one time.
type trainingState struct {
	profile Profile
	// style is nil before the user picks one, and after that one is retired.
	style   *catalog.Style
	lessons []LessonState
	// recentResults is newest first.
	recentResults []resultScores
	categories    categoryRanking
	calendar      trainingCalendar
}

func loadTrainingState(db *gorm.DB, userID uuid.UUID, now time.Time) (trainingState, error) {
	var state trainingState
	var err error
	if state.profile, err = getProfile(db, userID); err != nil {
		return trainingState{}, err
	}
	if state.style, err = findStyle(db, state.profile.getStyleID()); err != nil {
		return trainingState{}, err
	}
	if state.lessons, err = loadLessonStates(db, state.profile); err != nil {
		return trainingState{}, err
	}
	if state.recentResults, err = listResults(db, userID, recentResultCount); err != nil {
		return trainingState{}, err
	}
	if state.calendar, err = loadTrainingCalendar(db, state.profile, now); err != nil {
		return trainingState{}, err
	}
	state.categories = rankCategories(state.recentResults)
	return state, nil
}

// findStyle returns nil when no published style has styleID.
func findStyle(db *gorm.DB, styleID string) (*catalog.Style, error) {
	style, err := catalog.GetStyle(db, styleID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, nil
	}
	return &style, err
}
