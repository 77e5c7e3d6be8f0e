package profile

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// buildDailySeries returns one result a day, the last an hour before wednesdayNoon.
func buildDailySeries(scores ...int) scoreSeries {
	var series scoreSeries
	for index, score := range scores {
		recordedAt := wednesdayNoon.AddDate(0, 0, index+1-len(scores)).Add(-time.Hour)
		series = append(series, TrendPoint{Time: recordedAt, Score: score, ResultCount: 1, SubmissionID: uuid.New()})
	}
	return series
}

func countTrendResults(trend Trend) int {
	resultCount := 0
	for _, point := range trend.Points {
		resultCount += point.ResultCount
	}
	return resultCount
}

func TestShortTrendHasOnePointForEachResult(t *testing.T) {
	series := buildDailySeries(50, 70, 60)

	assert.Equal(t, []TrendPoint(series), series.buildTrend(guard, PeriodAllTime).Points)
}

func TestGroupedPointHasMeanScoreAndLatestSubmission(t *testing.T) {
	series := buildDailySeries(slices.Repeat([]int{50, 61}, 30)...)

	expected := TrendPoint{Time: series[1].Time, Score: 56, ResultCount: 2, SubmissionID: series[1].SubmissionID}
	assert.Equal(t, expected, series.buildTrend(guard, PeriodAllTime).Points[0])
}

func TestTrendCoversEveryResultInAtMost30Points(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		resultCount := rapid.IntRange(0, 500).Draw(t, "resultCount")

		trend := buildDailySeries(make([]int, resultCount)...).buildTrend(guard, PeriodAllTime)

		require.Len(t, trend.Points, min(resultCount, 30))
		require.Equal(t, resultCount, countTrendResults(trend))
	})
}

func TestTrendHoldsOnlyResultsOfItsPeriod(t *testing.T) {
	actual := map[TrendPeriod]int{}
	for _, trend := range buildDailySeries(make([]int, 200)...).buildTrends(guard, wednesdayNoon) {
		actual[trend.Period] = countTrendResults(trend)
	}

	assert.Equal(t, map[TrendPeriod]int{PeriodFourWeeks: 28, PeriodThreeMonths: 92, PeriodAllTime: 200}, actual)
}

func TestChangeOfShortTrendIsLastScoreMinusFirst(t *testing.T) {
	assert.Equal(t, new(-8), buildDailySeries(70, 90, 62).buildTrend(guard, PeriodAllTime).Change)
}

func TestOnePoorResultDoesNotReverseLongTrend(t *testing.T) {
	series := buildDailySeries(60, 60, 60, 60, 60, 75, 90, 90, 90, 90, 40)

	assert.Equal(t, new(20), series.buildTrend(guard, PeriodAllTime).Change)
}

func TestSingleResultHasNoTrendChange(t *testing.T) {
	assert.Nil(t, buildDailySeries(70).buildTrend(guard, PeriodAllTime).Change)
}

func TestStartingScore(t *testing.T) {
	testCases := map[string]struct {
		scores   []int
		expected *int
	}{
		"is unknown with one result":       {[]int{50}, nil},
		"is the first of two results":      {[]int{50, 90}, new(50)},
		"averages at most half of results": {[]int{50, 60, 90, 90, 90}, new(55)},
		"averages at most five results":    {[]int{40, 50, 50, 50, 60, 90, 90, 90, 90, 90, 90, 90, 90, 90}, new(50)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, buildDailySeries(testCase.scores...).calculateStartingScore())
		})
	}
}
