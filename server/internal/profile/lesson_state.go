package profile

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
)

// LessonStatus is the badge of a lesson.
type LessonStatus string

// The statuses. A passed lesson stays open, also when an editor raises its required XP.
const (
	StatusLocked    LessonStatus = "locked"
	StatusAvailable LessonStatus = "available"
	StatusPassed    LessonStatus = "passed"
)

// LessonState is a lesson as it stands for one user.
type LessonState struct {
	catalog.LessonSummary
	Status      LessonStatus
	StyleWeight float64
	Progress    LessonProgress
}

// CalculateMaxXP returns what a pass with the highest score would earn now.
func (lesson LessonState) CalculateMaxXP() int {
	return newXPCalculation(lesson, true).calculateXP(maxScore)
}

// ListLessonStates returns every published lesson in catalogue order.
func ListLessonStates(db *gorm.DB, userID uuid.UUID) ([]LessonState, error) {
	profile, err := getProfile(db, userID)
	if err != nil {
		return nil, err
	}
	return loadLessonStates(db, profile)
}

// GetLessonState returns the state of one lesson, which may be retired.
func GetLessonState(db *gorm.DB, userID uuid.UUID, lesson catalog.Lesson) (LessonState, error) {
	profile, err := getProfile(db, userID)
	if err != nil {
		return LessonState{}, err
	}
	progressByLessonID, err := loadLessonProgress(db, userID)
	if err != nil {
		return LessonState{}, err
	}
	return newLessonState(lesson.LessonSummary, profile, progressByLessonID[lesson.ID]), nil
}

// CheckLessonUnlocked returns apperror.ErrLessonLocked when the user may not submit a clip for lesson.
func CheckLessonUnlocked(db *gorm.DB, userID uuid.UUID, lesson catalog.Lesson) error {
	state, err := GetLessonState(db, userID, lesson)
	if err != nil {
		return err
	}
	if state.Status == StatusLocked {
		return fmt.Errorf("%w: lessonId=%q requiredXp=%d", apperror.ErrLessonLocked, lesson.ID, lesson.RequiredXP)
	}
	return nil
}

func loadLessonStates(db *gorm.DB, profile Profile) ([]LessonState, error) {
	lessons, err := catalog.ListLessons(db)
	if err != nil {
		return nil, err
	}
	progressByLessonID, err := loadLessonProgress(db, profile.UserID)
	if err != nil {
		return nil, err
	}
	states := make([]LessonState, len(lessons))
	for index, lesson := range lessons {
		states[index] = newLessonState(lesson, profile, progressByLessonID[lesson.ID])
	}
	return states, nil
}

func loadLessonProgress(db *gorm.DB, userID uuid.UUID) (map[string]LessonProgress, error) {
	var rows []LessonProgress
	if err := db.Find(&rows, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list lesson progress: userID=%s: %w", userID, err)
	}
	progressByLessonID := make(map[string]LessonProgress, len(rows))
	for _, progress := range rows {
		progressByLessonID[progress.LessonID] = progress
	}
	return progressByLessonID, nil
}

func newLessonState(lesson catalog.LessonSummary, profile Profile, progress LessonProgress) LessonState {
	status := StatusLocked
	if progress.IsPassed() {
		status = StatusPassed
	} else if profile.TotalXP >= lesson.RequiredXP {
		status = StatusAvailable
	}
	return LessonState{
		LessonSummary: lesson,
		Status:        status,
		StyleWeight:   lesson.GetStyleWeight(profile.getStyleID()),
		Progress:      progress,
	}
}

func filterLessons(lessons []LessonState, isIncluded func(LessonState) bool) []LessonState {
	var included []LessonState
	for _, lesson := range lessons {
		if isIncluded(lesson) {
			included = append(included, lesson)
		}
	}
	return included
}

func filterLessonsByStatus(lessons []LessonState, status LessonStatus) []LessonState {
	return filterLessons(lessons, func(lesson LessonState) bool { return lesson.Status == status })
}

func countPassedLessons(lessons []LessonState) int {
	return len(filterLessonsByStatus(lessons, StatusPassed))
}

func listLessonIDs(lessons []LessonState) []string {
	lessonIDs := make([]string, len(lessons))
	for index, lesson := range lessons {
		lessonIDs[index] = lesson.ID
	}
	return lessonIDs
}
