package profile

import (
	"cmp"
	"slices"

	"mongkon/server/internal/catalog"
)

// WeaponMastery counts the passed lessons of one lesson category.
type WeaponMastery struct {
	Category    catalog.LessonCategory `json:"category"`
	PassedCount int                    `json:"passedCount"`
	LessonCount int                    `json:"lessonCount"`
}

// listWeapons returns the mastery of each category that has a lesson.
func listWeapons(lessons []LessonState) []WeaponMastery {
	var weapons []WeaponMastery
	for _, category := range catalog.LessonCategories {
		if weapon := calculateWeaponMastery(lessons, category); weapon.LessonCount > 0 {
			weapons = append(weapons, weapon)
		}
	}
	return weapons
}

func calculateWeaponMastery(lessons []LessonState, category catalog.LessonCategory) WeaponMastery {
	lessons = filterLessons(lessons, func(lesson LessonState) bool { return lesson.Category == category })
	return WeaponMastery{Category: category, PassedCount: countPassedLessons(lessons), LessonCount: len(lessons)}
}

// selectStylePath returns the lessons that the user's style weights above the default, in unlock order.
func selectStylePath(lessons []LessonState) []LessonState {
	path := filterLessons(lessons, func(lesson LessonState) bool { return lesson.StyleWeight > catalog.DefaultStyleWeight })
	slices.SortStableFunc(path, func(first, second LessonState) int {
		return cmp.Or(
			cmp.Compare(first.RequiredXP, second.RequiredXP),
			cmp.Compare(second.StyleWeight, first.StyleWeight),
		)
	})
	return path
}
