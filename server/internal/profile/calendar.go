package profile

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	daysPerWeek = 7
	// calendarWeekCount is the number of weeks in the training-day grid, including the current one.
	calendarWeekCount = 12
)

// TrainingDay is a day with at least one verdict. Date is the user's calendar date at midnight UTC.
type TrainingDay struct {
	Date         time.Time
	VerdictCount int
}

// trainingCalendar counts verdicts by the user's calendar date. A date is stored at midnight UTC, so date arithmetic
// is unaffected by daylight saving time.
type trainingCalendar struct {
	today               time.Time
	verdictCountsByDate map[time.Time]int
}

func loadTrainingCalendar(db *gorm.DB, profile Profile, now time.Time) (trainingCalendar, error) {
	location, err := time.LoadLocation(profile.TimeZone)
	if err != nil {
		return trainingCalendar{}, fmt.Errorf("load time zone: userID=%s: %w", profile.UserID, err)
	}
	var verdictTimes []time.Time
	if err := db.Model(&xpAward{}).Where("user_id = ?", profile.UserID).Pluck("awarded_at", &verdictTimes).Error; err != nil {
		return trainingCalendar{}, fmt.Errorf("list verdict times: userID=%s: %w", profile.UserID, err)
	}
	return newTrainingCalendar(verdictTimes, now, location), nil
}

func newTrainingCalendar(verdictTimes []time.Time, now time.Time, location *time.Location) trainingCalendar {
	calendar := trainingCalendar{today: convertToDate(now, location), verdictCountsByDate: map[time.Time]int{}}
	for _, verdictTime := range verdictTimes {
		calendar.verdictCountsByDate[convertToDate(verdictTime, location)]++
	}
	return calendar
}

func (calendar trainingCalendar) countTrainingDays() int {
	return len(calendar.verdictCountsByDate)
}

// listRecentDays returns the training days of the last calendarWeekCount weeks, oldest first.
func (calendar trainingCalendar) listRecentDays() []TrainingDay {
	var days []TrainingDay
	firstDate := addWeeks(getWeekStart(calendar.today), 1-calendarWeekCount)
	for date := firstDate; !date.After(calendar.today); date = date.AddDate(0, 0, 1) {
		if verdictCount := calendar.verdictCountsByDate[date]; verdictCount > 0 {
			days = append(days, TrainingDay{Date: date, VerdictCount: verdictCount})
		}
	}
	return days
}

// countStreakWeeks counts consecutive weeks with a verdict. The current week breaks the streak only once it has ended.
func (calendar trainingCalendar) countStreakWeeks() int {
	hasVerdictByWeekStart := map[time.Time]bool{}
	for date := range calendar.verdictCountsByDate {
		hasVerdictByWeekStart[getWeekStart(date)] = true
	}
	weekStart := getWeekStart(calendar.today)
	if !hasVerdictByWeekStart[weekStart] {
		weekStart = addWeeks(weekStart, -1)
	}
	weekCount := 0
	for ; hasVerdictByWeekStart[weekStart]; weekStart = addWeeks(weekStart, -1) {
		weekCount++
	}
	return weekCount
}

func convertToDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getWeekStart returns the Monday on or before date.
func getWeekStart(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()) - int(time.Monday) + daysPerWeek) % daysPerWeek
	return date.AddDate(0, 0, -daysSinceMonday)
}

func addWeeks(date time.Time, weekCount int) time.Time {
	return date.AddDate(0, 0, weekCount*daysPerWeek)
}
