package main

import (
	"time"

	"github.com/google/uuid"
)

const (
	historyDayCount = 56
	attemptInterval = 4 * time.Minute
)

// trainingSessions is the history of the trained login, oldest first. A clip name is a lesson id, for that lesson's
// reference clip, or "<lesson id>.<criterion key>", for the test clip with that fault.
var trainingSessions = []struct {
	daysAgo   int
	clipNames []string
}{
	{55, []string{"stance_and_guard", "jab.guard", "jab.guard"}},
	{53, []string{"jab.guard", "cross.posture", "jab"}},
	{50, []string{"lead_teep.guard", "lead_teep.guard", "stance_and_guard"}},
	{48, []string{"cross.posture", "cross", "lead_teep"}},
	{46, []string{"lead_teep.guard", "lead_teep", "jab"}},
	{43, []string{"rear_body_kick", "straight_knee.posture"}},
	{41, []string{"straight_knee.posture", "straight_knee", "rear_body_kick"}},
	{39, []string{"jab.guard", "jab", "cross"}},
	{36, []string{"low_kick"}},
	{34, []string{"cross.posture", "cross", "rear_body_kick"}},
	{32, []string{"lead_check", "stance_and_guard"}},
	{27, []string{"horizontal_elbow.guard", "jab.guard", "jab"}},
	{25, []string{"lead_teep.guard", "lead_teep", "low_kick"}},
	{22, []string{"straight_knee.posture", "straight_knee"}},
	{20, []string{"horizontal_elbow.guard", "horizontal_elbow", "jab_cross", "rear_body_kick"}},
	{18, []string{"lead_check"}},
	{15, []string{"jab", "cross"}},
	{13, []string{"rear_body_kick", "low_kick", "lead_teep"}},
	{11, []string{"horizontal_elbow", "stance_and_guard"}},
	{8, []string{"jab", "cross"}},
	{6, []string{"straight_knee", "low_kick"}},
	{4, []string{"lead_teep", "lead_check"}},
	{1, []string{"jab_cross", "rear_body_kick"}},
	{0, []string{"cross.posture", "cross", "rear_teep"}},
}

type plannedAttempt struct {
	submissionID uuid.UUID
	clipName     string
	submittedAt  time.Time
	// elapsedFraction runs from 0 at the start of the history to 1 today.
	elapsedFraction float64
}

// planAttempts schedules each session in the evening, except today's, which ends at now.
func planAttempts(now time.Time) []plannedAttempt {
	var attempts []plannedAttempt
	for _, session := range trainingSessions {
		endTime := time.Date(now.Year(), now.Month(), now.Day()-session.daysAgo, 18, session.daysAgo, 0, 0, now.Location())
		if session.daysAgo == 0 {
			endTime = now
		}
		for index, clipName := range session.clipNames {
			attempts = append(attempts, plannedAttempt{
				submissionID:    uuid.New(),
				clipName:        clipName,
				submittedAt:     endTime.Add(time.Duration(index+1-len(session.clipNames)) * attemptInterval),
				elapsedFraction: 1 - float64(session.daysAgo)/historyDayCount,
			})
		}
	}
	return attempts
}
