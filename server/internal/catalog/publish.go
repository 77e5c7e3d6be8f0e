package catalog

import (
	"context"
	"fmt"
	"os"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mongkon/server/internal/storage"
)

// PublishContent makes content the catalogue and retires every other style and lesson. It stores the media first and
// then writes the rows in one transaction, so a running server sees the previous catalogue or the whole new one.
func PublishContent(ctx context.Context, db *gorm.DB, store storage.Store, content Content) error {
	for _, file := range content.MediaFiles {
		if err := storeMediaFile(ctx, store, file); err != nil {
			return fmt.Errorf("store media: path=%s: %w", file.Path, err)
		}
	}
	if err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return writeRows(tx, content) }); err != nil {
		return fmt.Errorf("write catalogue: %w", err)
	}
	return nil
}

func storeMediaFile(ctx context.Context, store storage.Store, file MediaFile) error {
	isStored, err := store.Exists(ctx, file.Key)
	if err != nil || isStored {
		return err
	}
	source, err := os.Open(file.Path)
	if err != nil {
		return err
	}
	defer source.Close()
	return store.Put(ctx, file.Key, file.ContentType, source)
}

func writeRows(tx *gorm.DB, content Content) error {
	if err := replaceRows(tx, content.Styles); err != nil {
		return err
	}
	if err := replaceRows(tx, content.Lessons); err != nil {
		return err
	}

	var lessonIDs []string
	var criterionRows []criterionRow
	for _, lesson := range content.Lessons {
		lessonIDs = append(lessonIDs, lesson.ID)
		for index, criterion := range lesson.Criteria {
			row := criterionRow{LessonID: lesson.ID, SortOrder: index, Criterion: criterionColumns(criterion)}
			criterionRows = append(criterionRows, row)
		}
	}
	if err := tx.Delete(&criterionRow{}, "lesson_id IN ?", lessonIDs).Error; err != nil {
		return err
	}
	return tx.Create(criterionRows).Error
}

// replaceRows retires every row of the table, then upserts rows, which are not retired.
func replaceRows[Row Style | Lesson](tx *gorm.DB, rows []Row) error {
	if err := tx.Model(new(Row)).Where("NOT is_retired").Update("is_retired", true).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(slices.Clone(rows)).Error
}
