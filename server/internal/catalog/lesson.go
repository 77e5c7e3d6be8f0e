// Package catalog reads the styles and lessons of a content directory, publishes them and queries the published rows.
package catalog

import (
	"slices"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/scoring"
)

// LessonCategory is the weapon that a lesson teaches.
type LessonCategory string

// The lesson categories.
const (
	CategoryPunch   LessonCategory = "punch"
	CategoryKick    LessonCategory = "kick"
	CategoryKnee    LessonCategory = "knee"
	CategoryElbow   LessonCategory = "elbow"
	CategoryDefence LessonCategory = "defence"
)

// LessonCategories lists every lesson category in display order.
var LessonCategories = []LessonCategory{CategoryPunch, CategoryKick, CategoryKnee, CategoryElbow, CategoryDefence}

// The range of a style weight. A style that a lesson does not list has DefaultStyleWeight.
const (
	DefaultStyleWeight = 1.0
	MaxStyleWeight     = 1.5
)

// LessonSummary is the part of a lesson that lists and progression rules need.
type LessonSummary struct {
	ID           string             `yaml:"-"`
	SortOrder    int                `yaml:"order" validate:"min=1"`
	Title        string             `yaml:"title" validate:"required"`
	ThaiName     *string            `yaml:"thaiName"`
	Category     LessonCategory     `yaml:"category" validate:"oneof=punch kick knee elbow defence"`
	Difficulty   int                `yaml:"difficulty" validate:"min=1,max=5"`
	RequiredXP   int                `yaml:"requiredXp" validate:"min=0"`
	BaseXP       int                `yaml:"baseXp" validate:"min=1,max=10000"`
	StyleWeights map[string]float64 `yaml:"styleWeights" gorm:"serializer:json"`
	CameraSide   string             `yaml:"cameraSide" validate:"oneof=lead rear"`

	CriterionCategories []scoring.Category `yaml:"-" gorm:"serializer:json"`
	VideoKey            string             `yaml:"-"`
	PosterKey           string             `yaml:"-"`
	FigureKey           string             `yaml:"-"`
}

// Lesson is one drill. A field tagged `yaml:"-"` is derived from the lesson's directory.
type Lesson struct {
	LessonSummary `yaml:",inline"`

	Introduction string              `yaml:"introduction" validate:"required"`
	Steps        []string            `yaml:"steps" validate:"min=3,max=4,dive,required" gorm:"serializer:json"`
	SafetyNote   *string             `yaml:"safetyNote"`
	Technique    motion.Technique    `yaml:"technique" gorm:"serializer:json"`
	Criteria     []scoring.Criterion `yaml:"criteria" validate:"min=4,max=6" gorm:"-"`

	Captions  []Caption     `yaml:"-" gorm:"serializer:json"`
	Reference ReferenceClip `yaml:"-" gorm:"serializer:json"`
	IsRetired bool          `yaml:"-"`
}

// Caption is text that the app draws over the lesson video.
type Caption struct {
	StartMs     int     `json:"startMs" yaml:"startMs"`
	EndMs       int     `json:"endMs" yaml:"endMs"`
	Text        string  `json:"text" yaml:"text"`
	CriterionID *string `json:"criterionId" yaml:"criterion"`
}

// ReferenceClip is the coach's side-on repetition with its scores.
type ReferenceClip struct {
	ClipKey         string         `json:"clipKey"`
	PoseTrackKey    string         `json:"poseTrackKey"`
	PeakMs          int            `json:"peakMs"`
	Facing          scoring.Facing `json:"facing"`
	OverallScore    int            `json:"overallScore"`
	CriterionScores map[string]int `json:"criterionScores"`
}

// GetStyleWeight returns the lesson's XP factor for styleID, which is empty for a user without a style.
func (lesson LessonSummary) GetStyleWeight(styleID string) float64 {
	if weight, isListed := lesson.StyleWeights[styleID]; isListed {
		return weight
	}
	return DefaultStyleWeight
}

// HasCriterionCategory reports whether a criterion of the lesson belongs to category.
func (lesson LessonSummary) HasCriterionCategory(category scoring.Category) bool {
	return slices.Contains(lesson.CriterionCategories, category)
}

// BuildRubric returns what the analyser needs to score a clip of the lesson.
func (lesson Lesson) BuildRubric() scoring.Rubric {
	return scoring.Rubric{Technique: lesson.Technique, Criteria: lesson.Criteria}
}
