package profile

import (
	"cmp"
	"maps"
	"slices"

	"mongkon/server/internal/catalog"
)

const (
	solidGuardScore = 80
	// A category counts as a past weakness from minWeaknessResultCount results on, and as turned around once its
	// average has risen by minTurnaroundGain. Both keep a ranking that changes by chance from earning the milestone.
	minWeaknessResultCount = 5
	minTurnaroundGain      = 5
)

// milestoneRule defines a milestone. measureProgress returns a target of at least 1.
type milestoneRule struct {
	id, title, description string
	measureProgress        func(trainingState) (progress, target int)
}

var milestoneRules = []milestoneRule{
	{"first_verdict", "First round", "Get your first verdict.", measureFirstVerdict},
	{"first_pass", "First pass", "Pass your first lesson.", measureFirstPass},
	{"score_90", "Sharp", "Score 90 or more on any lesson.", measureBestScore},
	{"pass_after_three_fails", "Fighter’s heart", "Fail a new lesson three times, then pass it.", measurePassAfterFails},
	{"improve_by_15", "Big step up", "Beat your first score on a lesson by 15 points.", measureImprovement},
	{"five_passes_in_a_row", "On a roll", "Pass five times in a row.", measureConsecutivePasses},
	{"ten_solid_guards", "Hands up", "Score 80 or more for guard in ten clips.", measureSolidGuards},
	{"weakness_to_strength", "Turnaround", "Train a weakness until it is a strength.", measureTurnaround},
	{"every_weapon", "Eight limbs", "Pass a punch, a kick, a knee, an elbow and a defence.", measureWeaponVariety},
	{"weapon_mastered", "Specialist", "Pass every lesson of one weapon.", measureWeaponMastery},
	{"style_path_complete", "True to style", "Pass every lesson on your style’s path.", measureStylePath},
	{"four_week_streak", "Fight camp", "Train four weeks running.", measureStreak},
}

// advanceMilestoneCounters returns the profile of before with the counters that follow from one more verdict.
func advanceMilestoneCounters(before trainingState, scores categoryScores, isPass bool) Profile {
	profile := before.profile
	if isPass {
		profile.ConsecutivePassCount++
	} else {
		profile.ConsecutivePassCount = 0
	}
	if scores.GuardScore != nil && *scores.GuardScore >= solidGuardScore {
		profile.SolidGuardCount++
	}
	if len(before.recentResults) < minWeaknessResultCount {
		return profile
	}
	profile.PastWeaknessScores = maps.Clone(profile.PastWeaknessScores)
	for _, weakness := range before.categories.listWeaknesses() {
		if lowestScore, wasWeakness := profile.PastWeaknessScores[weakness.Category]; !wasWeakness || weakness.AverageScore < lowestScore {
			profile.PastWeaknessScores[weakness.Category] = weakness.AverageScore
		}
	}
	return profile
}

func measureFirstVerdict(state trainingState) (progress, target int) {
	return state.calendar.countTrainingDays(), 1
}

func measureFirstPass(state trainingState) (progress, target int) {
	return countPassedLessons(state.lessons), 1
}

func measureBestScore(state trainingState) (progress, target int) {
	for _, lesson := range state.lessons {
		progress = max(progress, lesson.Progress.BestScore)
	}
	return progress, 90
}

// measurePassAfterFails counts the three fails and the pass as one step each.
func measurePassAfterFails(state trainingState) (progress, target int) {
	const failCount, stepCount = 3, 4
	for _, lesson := range state.lessons {
		if !lesson.Progress.IsPassed() {
			progress = max(progress, min(lesson.Progress.FailCountBeforePass, failCount))
		} else if lesson.Progress.FailCountBeforePass >= failCount {
			return stepCount, stepCount
		}
	}
	return progress, stepCount
}

func measureImprovement(state trainingState) (progress, target int) {
	for _, lesson := range state.lessons {
		progress = max(progress, lesson.Progress.BestScore-lesson.Progress.FirstScore)
	}
	return progress, 15
}

func measureConsecutivePasses(state trainingState) (progress, target int) {
	return state.profile.ConsecutivePassCount, 5
}

func measureSolidGuards(state trainingState) (progress, target int) {
	return state.profile.SolidGuardCount, 10
}

func measureTurnaround(state trainingState) (progress, target int) {
	for _, strength := range state.categories.listStrengths() {
		lowestScore, wasWeakness := state.profile.PastWeaknessScores[strength.Category]
		if wasWeakness && strength.AverageScore >= lowestScore+minTurnaroundGain {
			progress++
		}
	}
	return progress, 1
}

func measureWeaponVariety(state trainingState) (progress, target int) {
	for _, weapon := range listWeapons(state.lessons) {
		if weapon.PassedCount > 0 {
			progress++
		}
	}
	return progress, len(catalog.LessonCategories)
}

// measureWeaponMastery follows the weapon with the largest share of passed lessons.
func measureWeaponMastery(state trainingState) (progress, target int) {
	weapons := listWeapons(state.lessons)
	if len(weapons) == 0 {
		return 0, 1
	}
	closest := slices.MaxFunc(weapons, func(first, second WeaponMastery) int {
		return cmp.Compare(first.PassedCount*second.LessonCount, second.PassedCount*first.LessonCount)
	})
	return closest.PassedCount, closest.LessonCount
}

func measureStylePath(state trainingState) (progress, target int) {
	path := selectStylePath(state.lessons)
	return countPassedLessons(path), max(len(path), 1)
}

func measureStreak(state trainingState) (progress, target int) {
	return state.calendar.countStreakWeeks(), 4
}
