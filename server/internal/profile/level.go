package profile

import "math"

const levelXPUnit = 100

// LevelProgress is a total of XP with the bounds of its level.
type LevelProgress struct {
	TotalXP      int `json:"totalXp"`
	Level        int `json:"level"`
	LevelStartXP int `json:"levelStartXp"`
	NextLevelXP  int `json:"nextLevelXp"`
}

func calculateLevelProgress(totalXP int) LevelProgress {
	level := int(math.Sqrt(float64(totalXP/levelXPUnit))) + 1
	return LevelProgress{
		TotalXP:      totalXP,
		Level:        level,
		LevelStartXP: calculateLevelStartXP(level),
		NextLevelXP:  calculateLevelStartXP(level + 1),
	}
}

func calculateLevelStartXP(level int) int {
	return (level - 1) * (level - 1) * levelXPUnit
}
