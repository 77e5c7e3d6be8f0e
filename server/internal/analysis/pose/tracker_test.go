package pose

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis/posetrack"
)

const tolerance = 1e-9

func assertHipsStayAt(t *testing.T, expectedX float64, track posetrack.Track) {
	t.Helper()
	positions := listHorizontalPositions(track, posetrack.LeftHip)
	assert.InDeltaSlice(t, slices.Repeat([]float64{expectedX}, len(positions)), positions, tolerance)
}

func TestAnEmptySceneGivesOneTrackWithoutFrames(t *testing.T) {
	tracks := trackScene(t, 10, func(int) []figure { return nil })

	assert.Equal(t, []posetrack.Track{{Width: 100, Height: 100, Frames: []posetrack.Frame{}}}, tracks)
}

func TestSlowMovementGivesEveryFrameUpToTheLast(t *testing.T) {
	expectedPositions := []float64{0.5, 0.501, 0.502, 0.503, 0.504, 0.505}

	tracks := trackScene(t, len(expectedPositions), func(frameIndex int) []figure {
		return []figure{{x: expectedPositions[frameIndex], height: 0.8}}
	})

	require.Len(t, tracks[0].Frames, len(expectedPositions))
	assert.InDeltaSlice(t, expectedPositions, listHorizontalPositions(tracks[0], posetrack.LeftHip), tolerance)
}

func TestAOneFramePeakSurvivesAtAnyOffsetFromTheSamples(t *testing.T) {
	for peakFrameIndex := 9; peakFrameIndex < 9+sampleStride; peakFrameIndex++ {
		tracks := trackScene(t, 20, func(frameIndex int) []figure {
			framesFromPeak := max(frameIndex-peakFrameIndex, peakFrameIndex-frameIndex)
			return []figure{{x: 0.5, height: 0.8, wristOffset: max(0, 0.25-0.1*float64(framesFromPeak))}}
		})

		assert.InDelta(t, 0.75, listHorizontalPositions(tracks[0], posetrack.LeftWrist)[peakFrameIndex], tolerance)
	}
}

func TestFramesBeforeTheFirstDetectionAreRecovered(t *testing.T) {
	tracks := trackScene(t, 60, func(frameIndex int) []figure {
		return []figure{{x: 0.5, height: 0.8, hasHiddenFace: frameIndex < 25}}
	})

	assert.Len(t, tracks[0].Frames, 60)
}

func TestAPersonWhoLeavesAndReturnsHasOneTrackWithAGap(t *testing.T) {
	tracks := trackScene(t, 120, func(frameIndex int) []figure {
		return []figure{{x: 0.5, height: 0.8, isAbsent: frameIndex > 30 && frameIndex < 90}}
	})

	require.Len(t, tracks, 1)
	assert.Len(t, tracks[0].Frames, 61)
}

func TestTwoPeopleGetATrackEachWithTheLargerFirst(t *testing.T) {
	tracks := trackScene(t, 30, func(int) []figure { return []figure{{x: 0.3, height: 0.7}, {x: 0.7, height: 0.8}} })

	require.Len(t, tracks, 2)
	assertHipsStayAt(t, 0.7, tracks[0])
	assertHipsStayAt(t, 0.3, tracks[1])
}

func TestABystanderInTheBackgroundGetsNoTrack(t *testing.T) {
	tracks := trackScene(t, 120, func(frameIndex int) []figure {
		return []figure{{x: 0.7, height: 0.8, isAbsent: frameIndex < 60}, {x: 0.2, height: 0.3}}
	})

	require.Len(t, tracks, 1)
	assertHipsStayAt(t, 0.7, tracks[0])
}

func TestAPasserByDoesNotTakeOverTheTrack(t *testing.T) {
	for name, crossing := range map[string]struct{ isInFront, hasHiddenFace bool }{
		"behind":                   {},
		"in front":                 {isInFront: true},
		"in front, never detected": {isInFront: true, hasHiddenFace: true},
	} {
		t.Run(name, func(t *testing.T) {
			tracks := trackScene(t, 150, func(frameIndex int) []figure {
				x := 0.5 + 0.02*float64(frameIndex-75)
				trainee := figure{x: 0.5, height: 0.8}
				passerBy := figure{x: x, height: 0.85, isAbsent: x < -0.4 || x > 1.4, hasHiddenFace: crossing.hasHiddenFace}
				if crossing.isInFront {
					return []figure{passerBy, trainee}
				}
				return []figure{trainee, passerBy}
			})

			positions := listHorizontalPositions(tracks[0], posetrack.LeftHip)
			assert.Greater(t, len(positions), 135)
			assert.InDeltaSlice(t, slices.Repeat([]float64{0.5}, len(positions)), positions, 0.13)
		})
	}
}
