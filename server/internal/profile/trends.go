package profile

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis/scoring"
)

const (
	maxTrendPointCount = 30
	// maxStartingResultCount is the most results in a category's starting score.
	maxStartingResultCount = 5
)

// TrendPeriod is the time span of a trend, which ends now.
type TrendPeriod string

// The periods.
const (
	PeriodFourWeeks   TrendPeriod = "four_weeks"
	PeriodThreeMonths TrendPeriod = "three_months"
	PeriodAllTime     TrendPeriod = "all_time"
)

// Trend is a category's score over a period. Change is the last point's score minus the first's, or nil with fewer
// than two points.
type Trend struct {
	Category scoring.Category
	Period   TrendPeriod
	Points   []TrendPoint
	Change   *int
}

// TrendPoint is the mean of ResultCount consecutive results. Time and SubmissionID are those of the latest one.
type TrendPoint struct {
	Time         time.Time
	Score        int
	ResultCount  int
	SubmissionID uuid.UUID
}

// scoreHistoryEntry holds the columns of resultScores that a trend needs.
type scoreHistoryEntry struct {
	SubmissionID uuid.UUID
	RecordedAt   time.Time
	Categories   categoryScores `gorm:"embedded"`
}

// scoreSeries holds one point for each result that scored a category, oldest first.
type scoreSeries []TrendPoint

// loadScoreHistory returns every result of the user, oldest first.
func loadScoreHistory(db *gorm.DB, userID uuid.UUID) ([]scoreHistoryEntry, error) {
	var history []scoreHistoryEntry
	if err := db.Model(&resultScores{}).Order("recorded_at, id").Find(&history, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load score history: userID=%s: %w", userID, err)
	}
	return history, nil
}

func buildScoreSeries(history []scoreHistoryEntry, category scoring.Category) scoreSeries {
	series := make(scoreSeries, 0, len(history))
	for _, entry := range history {
		if score := entry.Categories.getScore(category); score != nil {
			series = append(series, TrendPoint{Time: entry.RecordedAt, Score: *score, ResultCount: 1, SubmissionID: entry.SubmissionID})
		}
	}
	return series
}

// calculateStartingScore averages the first results, and at most half of the series. It is nil for a single result.
func (series scoreSeries) calculateStartingScore() *int {
	return calculateOptionalAverage(series[:min(len(series)/2, maxStartingResultCount)].listScores())
}

func (series scoreSeries) buildTrends(category scoring.Category, now time.Time) []Trend {
	return []Trend{
		series.selectSince(addWeeks(now, -4)).buildTrend(category, PeriodFourWeeks),
		series.selectSince(now.AddDate(0, -3, 0)).buildTrend(category, PeriodThreeMonths),
		series.buildTrend(category, PeriodAllTime),
	}
}

func (series scoreSeries) selectSince(startTime time.Time) scoreSeries {
	startIndex, _ := slices.BinarySearchFunc(series, startTime, func(point TrendPoint, target time.Time) int {
		return point.Time.Compare(target)
	})
	return series[startIndex:]
}

// buildTrend splits the series into at most maxTrendPointCount groups whose sizes differ by at most one.
func (series scoreSeries) buildTrend(category scoring.Category, period TrendPeriod) Trend {
	pointCount := min(len(series), maxTrendPointCount)
	trend := Trend{Category: category, Period: period}
	for index := range pointCount {
		group := series[index*len(series)/pointCount : (index+1)*len(series)/pointCount]
		point := group[len(group)-1]
		point.Score = calculateAverage(group.listScores())
		point.ResultCount = len(group)
		trend.Points = append(trend.Points, point)
	}
	if pointCount > 1 {
		trend.Change = new(trend.Points[pointCount-1].Score - trend.Points[0].Score)
	}
	return trend
}

func (series scoreSeries) listScores() []int {
	scores := make([]int, len(series))
	for index, point := range series {
		scores[index] = point.Score
	}
	return scores
}
