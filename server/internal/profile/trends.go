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
	// maxEndpointResultCount is the most results that are averaged at the start or the end of a series.
	maxEndpointResultCount = 5
)

// TrendPeriod is the time span of a trend, which ends now.
type TrendPeriod string

// The periods.
const (
	PeriodFourWeeks   TrendPeriod = "four_weeks"
	PeriodThreeMonths TrendPeriod = "three_months"
	PeriodAllTime     TrendPeriod = "all_time"
)

// Trend is a category's score over a period. Change is nil with fewer than two results.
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
	Categories   categoryScores
}

// scoreSeries holds one point for each result that scored a category, oldest first.
type scoreSeries []TrendPoint

// loadScoreHistory returns every result of the user, oldest first. It scans the rows itself, because GORM's
// reflection would take most of the request's time for a long history.
func loadScoreHistory(db *gorm.DB, userID uuid.UUID) ([]scoreHistoryEntry, error) {
	rows, err := db.Model(&resultScores{}).Where("user_id = ?", userID).Order("recorded_at, id").
		Select("submission_id, recorded_at, stance_score, guard_score, rotation_score, balance_score, extension_score, recovery_score").
		Rows()
	if err != nil {
		return nil, fmt.Errorf("load score history: userID=%s: %w", userID, err)
	}
	defer rows.Close()

	var history []scoreHistoryEntry
	for rows.Next() {
		var entry scoreHistoryEntry
		scores := &entry.Categories
		err := rows.Scan(&entry.SubmissionID, &entry.RecordedAt, &scores.StanceScore, &scores.GuardScore,
			&scores.RotationScore, &scores.BalanceScore, &scores.ExtensionScore, &scores.RecoveryScore)
		if err != nil {
			return nil, fmt.Errorf("scan score history: userID=%s: %w", userID, err)
		}
		history = append(history, entry)
	}
	return history, rows.Err()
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

// countEndpointResults returns the number of results that represent each end of the series. The ends never overlap.
func (series scoreSeries) countEndpointResults() int {
	return min(len(series)/2, maxEndpointResultCount)
}

// calculateStartingScore returns nil until a later result exists to compare with.
func (series scoreSeries) calculateStartingScore() *int {
	return calculateOptionalAverage(series[:series.countEndpointResults()].listScores())
}

// calculateChange compares averages of both ends, so that one poor clip cannot reverse a long trend.
func (series scoreSeries) calculateChange() *int {
	startingScore := series.calculateStartingScore()
	if startingScore == nil {
		return nil
	}
	latestResults := series[len(series)-series.countEndpointResults():]
	return new(calculateAverage(latestResults.listScores()) - *startingScore)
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
	trend := Trend{Category: category, Period: period, Change: series.calculateChange()}
	for index := range pointCount {
		group := series[index*len(series)/pointCount : (index+1)*len(series)/pointCount]
		point := group[len(group)-1]
		point.Score = calculateAverage(group.listScores())
		point.ResultCount = len(group)
		trend.Points = append(trend.Points, point)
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
