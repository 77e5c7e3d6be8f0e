package profile

import (
	"flag"
	"fmt"
	"math"
	"math/big"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// TestMain gives the property tests a fixed seed, which -rapid.seed overrides.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

func TestLevelMatchesFormula(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totalXP := rapid.IntRange(0, 10_000_000).Draw(t, "totalXP")

		expectedLevel := int(math.Floor(math.Sqrt(float64(totalXP)/100))) + 1
		require.Equal(t, expectedLevel, calculateLevelProgress(totalXP).Level)
	})
}

func TestLevelChangesExactlyAtItsBounds(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		progress := calculateLevelProgress(rapid.IntRange(0, 10_000_000).Draw(t, "totalXP"))

		require.Equal(t, progress.Level, calculateLevelProgress(progress.LevelStartXP).Level)
		require.Equal(t, progress.Level, calculateLevelProgress(progress.NextLevelXP-1).Level)
		require.Equal(t, progress.Level+1, calculateLevelProgress(progress.NextLevelXP).Level)
	})
}

func TestXPMatchesExactArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		score := rapid.IntRange(0, 100).Draw(t, "score")
		calculation := XPCalculation{
			BaseXP:      rapid.IntRange(1, 10_000).Draw(t, "baseXP"),
			StyleWeight: float64(rapid.IntRange(100, 150).Draw(t, "styleWeightPercent")) / 100,
			Multiplier:  rapid.SampledFrom([]float64{1, 0.25, 0.1}).Draw(t, "multiplier"),
		}

		expectedXP := big.NewRat(int64(calculation.BaseXP*score), 100)
		for _, factor := range []float64{calculation.StyleWeight, calculation.Multiplier} {
			decimal, _ := new(big.Rat).SetString(fmt.Sprint(factor))
			expectedXP.Mul(expectedXP, decimal)
		}
		require.Equal(t, expectedXP.FloatString(0), fmt.Sprint(calculation.calculateXP(score)))
	})
}

func TestTotalXPNeverDecreases(t *testing.T) {
	db := newFixture(t).db
	rapid.Check(t, func(t *rapid.T) {
		f := createUser(t, db)
		previousXP := 0
		for range rapid.IntRange(1, 5).Draw(t, "verdictCount") {
			award, submissionID := f.recordVerdict(verdictInput{
				lessonID: rapid.SampledFrom([]string{"jab", "teep"}).Draw(t, "lessonID"),
				score:    rapid.IntRange(0, 100).Draw(t, "score"),
			})
			if rapid.Bool().Draw(t, "deletesSubmission") {
				f.deleteSubmission(submissionID)
			}
			if rapid.Bool().Draw(t, "changesStyle") {
				f.updateProfile(Update{StyleID: new(rapid.SampledFrom([]string{"kicker", "technician"}).Draw(t, "styleID"))})
			}

			totalXP := f.getOverview().Level.TotalXP
			require.GreaterOrEqual(t, totalXP, previousXP)
			require.Equal(t, award.XP, totalXP-previousXP)
			previousXP = totalXP
		}
	})
}
