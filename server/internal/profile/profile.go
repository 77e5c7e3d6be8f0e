// Package profile holds the progression rules: XP, levels, lesson progress, milestones and the statistics of a user's
// results. Every figure that the app shows about a fighter is calculated here.
package profile

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // Time zones resolve on a host without a zone database.
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
)

const (
	defaultDisplayName = "Fighter"
	defaultStance      = "orthodox"
	defaultTimeZone    = "UTC"
)

// Profile is a user's settings and running totals.
type Profile struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	DisplayName string
	StyleID     *string
	Stance      string
	TimeZone    string
	TotalXP     int
	CreatedAt   time.Time

	// Milestone counters. They are stored, not derived, because they outlive deleted submissions.
	ConsecutivePassCount int
	SolidGuardCount      int
	// PastWeaknessScores holds the lowest average that each category had while it was a weakness.
	PastWeaknessScores map[scoring.Category]int `gorm:"serializer:json"`
}

// Update holds the settings to change. A nil field keeps its value.
type Update struct {
	DisplayName *string
	StyleID     *string
	Stance      *string
	TimeZone    *string
}

// CreateProfile creates the profile of a new user. A blank displayName gets a default.
func CreateProfile(tx *gorm.DB, userID uuid.UUID, displayName string) error {
	profile := Profile{
		UserID:             userID,
		DisplayName:        cmp.Or(normalizeDisplayName(displayName), defaultDisplayName),
		Stance:             defaultStance,
		TimeZone:           defaultTimeZone,
		PastWeaknessScores: map[scoring.Category]int{},
	}
	if err := tx.Create(&profile).Error; err != nil {
		return fmt.Errorf("create profile: userID=%s: %w", userID, err)
	}
	return nil
}

// UpdateProfile applies the whole update, or returns apperror.ErrInvalidInput and changes nothing.
func UpdateProfile(db *gorm.DB, userID uuid.UUID, update Update, now time.Time) error {
	if update.DisplayName != nil {
		update.DisplayName = new(normalizeDisplayName(*update.DisplayName))
	}
	if err := validateUpdate(db, update); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := lockProfile(tx, userID); err != nil {
			return err
		}
		if err := tx.Model(&Profile{UserID: userID}).Updates(update).Error; err != nil {
			return fmt.Errorf("update profile: userID=%s: %w", userID, err)
		}
		// The path of a new style may already be complete.
		state, err := loadTrainingState(tx, userID, now)
		if err != nil {
			return err
		}
		_, err = awardMilestones(tx, state, now)
		return err
	})
}

func validateUpdate(db *gorm.DB, update Update) error {
	if update.DisplayName != nil && *update.DisplayName == "" {
		return fmt.Errorf("%w: displayName is blank", apperror.ErrInvalidInput)
	}
	if update.TimeZone != nil && !isIANATimeZone(*update.TimeZone) {
		return fmt.Errorf("%w: unknown timeZone=%q", apperror.ErrInvalidInput, *update.TimeZone)
	}
	if update.StyleID == nil {
		return nil
	}
	_, err := catalog.GetStyle(db, *update.StyleID)
	if errors.Is(err, apperror.ErrNotFound) {
		return fmt.Errorf("%w: unknown styleId=%q", apperror.ErrInvalidInput, *update.StyleID)
	}
	return err
}

func isIANATimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	// LoadLocation also accepts "" and "Local".
	return err == nil && name != "" && name != "Local"
}

// normalizeDisplayName trims displayName and replaces each run of white space or control characters with one space.
func normalizeDisplayName(displayName string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(displayName, isSeparator), " ")
}

func getProfile(db *gorm.DB, userID uuid.UUID) (Profile, error) {
	var profile Profile
	if err := db.Take(&profile, "user_id = ?", userID).Error; err != nil {
		return Profile{}, fmt.Errorf("get profile: userID=%s: %w", userID, err)
	}
	return profile, nil
}

// lockProfile serialises the transactions that change one user's progression.
func lockProfile(tx *gorm.DB, userID uuid.UUID) error {
	_, err := getProfile(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), userID)
	return err
}

func (profile Profile) getStyleID() string {
	if profile.StyleID == nil {
		return ""
	}
	return *profile.StyleID
}
