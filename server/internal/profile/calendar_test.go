package profile

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	parsed, err := time.Parse("2006-01-02 15:04", text)
	require.NoError(t, err)
	return parsed
}

// buildCalendar takes UTC times.
func buildCalendar(t *testing.T, timeZone, now string, verdictTexts ...string) trainingCalendar {
	t.Helper()
	location, err := time.LoadLocation(timeZone)
	require.NoError(t, err)
	var verdictTimes []time.Time
	for _, text := range verdictTexts {
		verdictTimes = append(verdictTimes, parseTime(t, text))
	}
	return newTrainingCalendar(verdictTimes, parseTime(t, now), location)
}

func TestStreakOnWednesday17June(t *testing.T) {
	testCases := map[string]struct {
		timeZone      string
		verdictTimes  []string
		expectedWeeks int
	}{
		"no verdict":                            {"UTC", nil, 0},
		"two days of one week":                  {"UTC", []string{"2026-06-15 09:00", "2026-06-17 09:00"}, 1},
		"12 rest days within adjacent weeks":    {"UTC", []string{"2026-06-01 09:00", "2026-06-14 09:00", "2026-06-15 09:00"}, 3},
		"no verdict yet in the current week":    {"UTC", []string{"2026-06-02 09:00", "2026-06-09 09:00"}, 2},
		"a missed week restarts it":             {"UTC", []string{"2026-06-02 09:00", "2026-06-16 09:00"}, 1},
		"no verdict since the week before last": {"UTC", []string{"2026-06-07 23:59"}, 0},
		"Sunday in UTC is Monday in Bangkok":    {"Asia/Bangkok", []string{"2026-06-14 16:59", "2026-06-14 17:00"}, 2},
		"Monday in UTC is Sunday in New York":   {"America/New_York", []string{"2026-06-14 12:00", "2026-06-15 03:00"}, 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			calendar := buildCalendar(t, testCase.timeZone, "2026-06-17 12:00", testCase.verdictTimes...)

			assert.Equal(t, testCase.expectedWeeks, calendar.countStreakWeeks())
		})
	}
}

func TestStreakContinuesAcrossDaylightSavingChange(t *testing.T) {
	calendar := buildCalendar(t, "Europe/London", "2026-04-01 12:00", "2026-03-23 00:30", "2026-03-29 23:30")

	assert.Equal(t, 2, calendar.countStreakWeeks())
}

func TestStreakContinuesAcrossNewYear(t *testing.T) {
	calendar := buildCalendar(t, "UTC", "2027-01-05 12:00", "2026-12-22 12:00", "2027-01-01 12:00", "2027-01-04 12:00")

	assert.Equal(t, 3, calendar.countStreakWeeks())
}

func TestRecentDaysStartOnMondayElevenWeeksAgo(t *testing.T) {
	calendar := buildCalendar(t, "UTC", "2026-06-17 12:00", "2026-03-29 23:59", "2026-03-30 00:00", "2026-03-30 18:00")

	assert.Equal(t, []TrainingDay{{Date: parseTime(t, "2026-03-30 00:00"), VerdictCount: 2}}, calendar.listRecentDays())
}

func TestTrainingDayCountCoversAllTime(t *testing.T) {
	calendar := buildCalendar(t, "UTC", "2026-06-17 12:00", "2024-01-01 09:00", "2024-01-01 10:00", "2026-06-17 09:00")

	assert.Equal(t, 2, calendar.countTrainingDays())
}

func TestTrainingDaysFollowProfileTimeZone(t *testing.T) {
	f := newFixture(t)
	f.recordScores("jab", 80)

	f.updateProfile(Update{TimeZone: new("Pacific/Auckland")})

	stats, thursday := f.getStats(), parseTime(t, "2026-06-18 00:00")
	assert.Equal(t, thursday, stats.Today)
	assert.Equal(t, []TrainingDay{{Date: thursday, VerdictCount: 1}}, stats.TrainingDays)
}
