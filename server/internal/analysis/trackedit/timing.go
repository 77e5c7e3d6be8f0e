package trackedit

import (
	"slices"

	"mongkon/server/internal/analysis/posetrack"
)

const pausedFrameIntervalMs = 33

// Cut returns a copy of the frames of track from startMs to endMs, with their times unchanged.
func Cut(track posetrack.Track, startMs, endMs int) posetrack.Track {
	track.Frames = slices.DeleteFunc(slices.Clone(track.Frames), func(frame posetrack.Frame) bool {
		return frame.TimeMs < startMs || frame.TimeMs > endMs
	})
	return track
}

// Stretch returns a copy of track in which the time from startMs to endMs takes extraMs longer.
func Stretch(track posetrack.Track, startMs, endMs, extraMs int) posetrack.Track {
	track.Frames = slices.Clone(track.Frames)
	for index := range track.Frames {
		frame := &track.Frames[index]
		frame.TimeMs += extraMs * min(max(frame.TimeMs-startMs, 0), endMs-startMs) / max(endMs-startMs, 1)
	}
	return track
}

// Pause returns a copy of track that repeats the frame at timeMs for durationMs.
func Pause(track posetrack.Track, timeMs, durationMs int) posetrack.Track {
	pausedIndex := findFrameIndex(track, timeMs)
	paused := track.Frames[pausedIndex]
	var repeats []posetrack.Frame
	for elapsedMs := pausedFrameIntervalMs; elapsedMs <= durationMs; elapsedMs += pausedFrameIntervalMs {
		repeats = append(repeats, posetrack.Frame{TimeMs: paused.TimeMs + elapsedMs, Landmarks: paused.Landmarks})
	}
	track = Stretch(track, paused.TimeMs, paused.TimeMs+1, durationMs)
	track.Frames = slices.Insert(track.Frames, pausedIndex+1, repeats...)
	return track
}
