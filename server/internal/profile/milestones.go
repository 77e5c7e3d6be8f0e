package profile

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Milestone is an achievement. Once earned it stays, and its Progress equals its Target.
type Milestone struct {
	ID          string     `json:"id"`
	Title       string     `json:"title"`
	Description string     `json:"description"`
	Progress    int        `json:"progress"`
	Target      int        `json:"target"`
	EarnedAt    *time.Time `json:"earnedAt"`
}

type earnedMilestone struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	MilestoneID string    `gorm:"primaryKey"`
	EarnedAt    time.Time
}

// loadMilestones returns every milestone with the user's progress.
func loadMilestones(db *gorm.DB, state trainingState) ([]Milestone, error) {
	var rows []earnedMilestone
	if err := db.Find(&rows, "user_id = ?", state.profile.UserID).Error; err != nil {
		return nil, fmt.Errorf("list milestones: userID=%s: %w", state.profile.UserID, err)
	}
	earnedAtByID := map[string]*time.Time{}
	for _, row := range rows {
		earnedAtByID[row.MilestoneID] = &row.EarnedAt
	}

	milestones := make([]Milestone, len(milestoneRules))
	for index, rule := range milestoneRules {
		progress, target := rule.measureProgress(state)
		if earnedAtByID[rule.id] != nil {
			progress = target
		}
		milestones[index] = Milestone{
			ID:          rule.id,
			Title:       rule.title,
			Description: rule.description,
			Progress:    min(progress, target),
			Target:      target,
			EarnedAt:    earnedAtByID[rule.id],
		}
	}
	return milestones, nil
}

// awardMilestones stores and returns the milestones that state reaches for the first time.
func awardMilestones(tx *gorm.DB, state trainingState, now time.Time) ([]Milestone, error) {
	milestones, err := loadMilestones(tx, state)
	if err != nil {
		return nil, err
	}
	awarded := []Milestone{}
	for _, milestone := range milestones {
		if milestone.EarnedAt != nil || milestone.Progress < milestone.Target {
			continue
		}
		row := earnedMilestone{UserID: state.profile.UserID, MilestoneID: milestone.ID, EarnedAt: now}
		if err := tx.Create(&row).Error; err != nil {
			return nil, fmt.Errorf("award milestone: userID=%s id=%s: %w", row.UserID, milestone.ID, err)
		}
		milestone.EarnedAt = &now
		awarded = append(awarded, milestone)
	}
	return awarded, nil
}
