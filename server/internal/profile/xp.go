package profile

import (
	"math"
	"time"

	"github.com/google/uuid"
)

const maxScore = 100

// AwardKind selects the share of the XP formula that a verdict earns.
type AwardKind string

// The kinds of award.
const (
	AwardFirstPass  AwardKind = "first_pass"
	AwardRepeatPass AwardKind = "repeat_pass"
	AwardFail       AwardKind = "fail"
)

var awardMultipliers = map[AwardKind]float64{AwardFirstPass: 1, AwardRepeatPass: 0.25, AwardFail: 0.1}

// XPCalculation holds the factors of an XP award, except the score.
type XPCalculation struct {
	Kind        AwardKind `json:"kind"`
	BaseXP      int       `json:"baseXp"`
	StyleName   *string   `json:"styleName"`
	StyleWeight float64   `json:"styleWeight"`
	Multiplier  float64   `json:"multiplier"`
}

// xpAward is the permanent record of one verdict. Its primary key prevents a second award for a submission.
type xpAward struct {
	SubmissionID uuid.UUID `gorm:"primaryKey"`
	UserID       uuid.UUID
	XP           int
	AwardedAt    time.Time
}

// newXPCalculation returns the factors for the user's next verdict on lesson.
func newXPCalculation(lesson LessonState, isPass bool) XPCalculation {
	kind := AwardFirstPass
	if !isPass {
		kind = AwardFail
	} else if lesson.Progress.IsPassed() {
		kind = AwardRepeatPass
	}
	return XPCalculation{Kind: kind, BaseXP: lesson.BaseXP, StyleWeight: lesson.StyleWeight, Multiplier: awardMultipliers[kind]}
}

// calculateXP returns BaseXP × overallScore/100 × StyleWeight × Multiplier, rounded half up. It multiplies integers,
// because a floating-point product can fall just below an exact half.
func (calculation XPCalculation) calculateXP(overallScore int) int {
	product := calculation.BaseXP * overallScore *
		convertToPercent(calculation.StyleWeight) * convertToPercent(calculation.Multiplier)
	return divideRoundingHalfUp(product, maxScore*100*100)
}

func convertToPercent(factor float64) int {
	return int(math.Round(factor * 100))
}

// divideRoundingHalfUp requires dividend >= 0 and divisor > 0.
func divideRoundingHalfUp(dividend, divisor int) int {
	return (2*dividend + divisor) / (2 * divisor)
}
