// Package testtrack gives tests the shipped lessons and edited copies of their reference pose tracks.
package testtrack

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
	"mongkon/server/test/testclip"
)

const frameIntervalMs = 33

// ListLessonIDs returns the ids of the shipped lessons.
func ListLessonIDs(t testing.TB) []string {
	t.Helper()
	entries, err := os.ReadDir(filepath.Join(testclip.GetContentDirectory(), "lessons"))
	require.NoError(t, err)
	var lessonIDs []string
	for _, entry := range entries {
		lessonIDs = append(lessonIDs, entry.Name())
	}
	return lessonIDs
}

// ReadRubric returns the rubric of a shipped lesson.
func ReadRubric(t testing.TB, lessonID string) scoring.Rubric {
	t.Helper()
	lesson, err := catalog.ReadLesson(testclip.GetContentDirectory(), lessonID)
	require.NoError(t, err)
	return lesson.BuildRubric()
}

// ReadReference returns the pose track of a lesson's reference clip.
func ReadReference(t testing.TB, lessonID string) posetrack.Track {
	t.Helper()
	track, err := posetrack.ReadFile(filepath.Join(testclip.GetContentDirectory(), "lessons", lessonID, "reference-track.json"))
	require.NoError(t, err)
	return track
}

// Score returns the result of a track that must get a verdict.
func Score(t testing.TB, track posetrack.Track, lessonID string) scoring.Result {
	t.Helper()
	result, err := scoring.ScoreTrack(track, ReadRubric(t, lessonID), nil)
	require.NoError(t, err)
	return result
}

// EditFrames returns a copy of track with edit applied to each frame.
func EditFrames(track posetrack.Track, edit func(*posetrack.Frame)) posetrack.Track {
	track.Frames = slices.Clone(track.Frames)
	for index := range track.Frames {
		edit(&track.Frames[index])
	}
	return track
}

// EditLandmarks returns a copy of track with edit applied to each landmark of each frame.
func EditLandmarks(track posetrack.Track, edit func(landmark *posetrack.Landmark, timeMs int)) posetrack.Track {
	return EditFrames(track, func(frame *posetrack.Frame) {
		for index := range frame.Landmarks {
			edit(&frame.Landmarks[index], frame.TimeMs)
		}
	})
}

// Concatenate returns the tracks played one after another.
func Concatenate(tracks ...posetrack.Track) posetrack.Track {
	joined := posetrack.Track{Width: tracks[0].Width, Height: tracks[0].Height}
	nextTimeMs := 0
	for _, track := range tracks {
		offsetMs := nextTimeMs - track.Frames[0].TimeMs
		for _, frame := range track.Frames {
			frame.TimeMs += offsetMs
			joined.Frames = append(joined.Frames, frame)
			nextTimeMs = frame.TimeMs + frameIntervalMs
		}
	}
	return joined
}

// SwapSides exchanges the labels of each left-right pair from the left landmark firstIndex onwards.
func SwapSides(frame *posetrack.Frame, firstIndex int) {
	for index := firstIndex; index < posetrack.LandmarkCount; index += 2 {
		frame.Landmarks[index], frame.Landmarks[index+1] = frame.Landmarks[index+1], frame.Landmarks[index]
	}
}
