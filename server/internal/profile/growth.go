package profile

import (
	"slices"

	"mongkon/server/internal/analysis/scoring"
)

// Growth is what one verdict changed. It is stored with the result as JSON, so its tags are a stored format.
type Growth struct {
	XP      XPCalculation `json:"xp"`
	Before  LevelProgress `json:"before"`
	After   LevelProgress `json:"after"`
	NewRank *Rank         `json:"newRank"`
	// PreviousScore is the overall score of the user's previous result on the lesson.
	PreviousScore *int `json:"previousScore"`
	// IsPersonalBest is false for a first attempt.
	IsPersonalBest  bool             `json:"isPersonalBest"`
	CategoryChanges []CategoryChange `json:"categoryChanges"`
	Weapon          WeaponMastery    `json:"weapon"`
	UnlockedLessons []UnlockedLesson `json:"unlockedLessons"`
	Milestones      []Milestone      `json:"milestones"`
}

// CategoryChange is a category's average before and after a verdict. Before is nil when it had none.
type CategoryChange struct {
	Category scoring.Category `json:"category"`
	Before   *int             `json:"before"`
	After    int              `json:"after"`
}

// UnlockedLesson is a lesson that a verdict's XP opened.
type UnlockedLesson struct {
	ID    string `json:"id"`
	Title string `json:"title"`
}

func findNewRank(before, after LevelProgress) *Rank {
	if rank := selectRank(after.Level); rank != selectRank(before.Level) {
		return &rank
	}
	return nil
}

// listCategoryChanges returns the changed averages of the categories in scores. Another category's average can change
// too, when its oldest result leaves the recent ones, but that says nothing about this verdict.
func listCategoryChanges(before, after categoryRanking, scores categoryScores) []CategoryChange {
	changes := []CategoryChange{}
	for _, category := range scoring.Categories {
		previous, current := before.findAverage(category), after.findAverage(category)
		if scores.getScore(category) == nil || current == nil {
			continue
		}
		if previous == nil || *previous != *current {
			changes = append(changes, CategoryChange{Category: category, Before: previous, After: *current})
		}
	}
	return changes
}

func listUnlockedLessons(before, after []LessonState) []UnlockedLesson {
	lockedIDs := listLessonIDs(filterLessonsByStatus(before, StatusLocked))
	unlocked := []UnlockedLesson{}
	for _, lesson := range filterLessonsByStatus(after, StatusAvailable) {
		if slices.Contains(lockedIDs, lesson.ID) {
			unlocked = append(unlocked, UnlockedLesson{ID: lesson.ID, Title: lesson.Title})
		}
	}
	return unlocked
}
