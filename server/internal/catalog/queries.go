package catalog

import (
	"database/sql"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"mongkon/server/internal/analysis/motion"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/apperror"
)

// criterionRow is a scoring.Criterion in the criteria table.
type criterionRow struct {
	LessonID  string
	SortOrder int
	Criterion criterionColumns `gorm:"embedded"`
}

// criterionColumns converts to and from scoring.Criterion, so a field that is missing here fails to compile.
type criterionColumns struct {
	ID            string
	Title         string
	Description   string
	Category      scoring.Category
	Weight        float64
	PassThreshold int
	Measurement   motion.Measurement `gorm:"serializer:json"`
	Range         scoring.Range      `gorm:"serializer:json"`
	Wording       scoring.Wording    `gorm:"serializer:json"`
}

func (criterionRow) TableName() string { return "criteria" }

// ListStyles returns the published styles in catalogue order.
func ListStyles(db *gorm.DB) ([]Style, error) {
	var styles []Style
	if err := db.Where("NOT is_retired").Order("sort_order").Find(&styles).Error; err != nil {
		return nil, fmt.Errorf("list styles: %w", err)
	}
	return styles, nil
}

// GetStyle returns a published style, or apperror.ErrNotFound.
func GetStyle(db *gorm.DB, styleID string) (Style, error) {
	var style Style
	if err := db.Take(&style, "id = ? AND NOT is_retired", styleID).Error; err != nil {
		return Style{}, fmt.Errorf("get style: id=%q: %w", styleID, translateError(err))
	}
	return style, nil
}

// ListLessons returns the published lessons in catalogue order.
func ListLessons(db *gorm.DB) ([]LessonSummary, error) {
	var lessons []LessonSummary
	if err := db.Model(&Lesson{}).Where("NOT is_retired").Order("sort_order").Find(&lessons).Error; err != nil {
		return nil, fmt.Errorf("list lessons: %w", err)
	}
	return lessons, nil
}

// GetLesson returns a published lesson with its criteria, or apperror.ErrNotFound.
func GetLesson(db *gorm.DB, lessonID string) (Lesson, error) {
	lesson, err := GetLessonIncludingRetired(db, lessonID)
	if lesson.IsRetired {
		return Lesson{}, fmt.Errorf("get lesson: id=%q is retired: %w", lessonID, apperror.ErrNotFound)
	}
	return lesson, err
}

// GetLessonIncludingRetired is GetLesson for a submission that was created before its lesson was retired.
func GetLessonIncludingRetired(db *gorm.DB, lessonID string) (Lesson, error) {
	var lesson Lesson
	var rows []criterionRow
	// One snapshot keeps the technique and the criteria consistent during a concurrent PublishContent.
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Take(&lesson, "id = ?", lessonID).Error; err != nil {
			return translateError(err)
		}
		return tx.Order("sort_order").Find(&rows, "lesson_id = ?", lessonID).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return Lesson{}, fmt.Errorf("get lesson: id=%q: %w", lessonID, err)
	}
	for _, row := range rows {
		lesson.Criteria = append(lesson.Criteria, scoring.Criterion(row.Criterion))
	}
	return lesson, nil
}

func translateError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	return err
}
