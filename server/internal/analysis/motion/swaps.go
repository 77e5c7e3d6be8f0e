package motion

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r2"

	"mongkon/server/internal/analysis/posetrack"
)

// swapCostPerFrame is the travel, in T for each joint, that a repair must save for every frame in which it overrules
// the model's labels. Limbs that really cross save almost none, so they are left alone.
const swapCostPerFrame = 0.1

// swapGroups are the joints whose left and right labels the model exchanges together. It exchanges them all
// when it takes a back for a chest.
var swapGroups = [][]joint{
	{shoulder, elbow, wrist, hip, knee, ankle, heel, toe},
	{shoulder, elbow, wrist},
	{shoulder}, {elbow, wrist}, {hip}, {knee, ankle, heel, toe},
}

// RepairTrack returns a copy of track with the left and right labels that the analysis uses.
func RepairTrack(track posetrack.Track) posetrack.Track {
	frames := convertFrames(track)
	track.Frames = slices.Clone(track.Frames)
	for frameIndex, f := range frames {
		landmarks := &track.Frames[frameIndex].Landmarks
		for index, isSwapped := range f.isSwapped {
			if isSwapped {
				landmarks[index], landmarks[index+1] = landmarks[index+1], landmarks[index]
			}
		}
	}
	return track
}

// repairSwaps undoes the model's short left-right swaps.
func repairSwaps(frames window) {
	for _, group := range swapGroups {
		for index, isSwapped := range findSwappedFrames(frames, group) {
			if isSwapped {
				frames[index].swapSides(group)
			}
		}
	}
}

// findSwappedFrames returns the labelling with the least joint travel, by the Viterbi algorithm over two states.
func findSwappedFrames(frames window, group []joint) []bool {
	const kept, swapped = 0, 1
	var costs [2]float64
	previousStates := make([][2]int, len(frames))
	for index := 1; index < len(frames); index++ {
		previous, current := frames[index-1], frames[index]
		sameTravel, crossedTravel := measureTravel(previous, current, group)
		previousCosts := costs
		for state := range costs {
			costs[state], previousStates[index][state] = previousCosts[state]+sameTravel, state
			if changeCost := previousCosts[1-state] + crossedTravel; changeCost < costs[state] {
				costs[state], previousStates[index][state] = changeCost, 1-state
			}
		}
		costs[swapped] += swapCostPerFrame * float64(len(group))
	}

	state := kept
	if costs[swapped] < costs[kept] {
		state = swapped
	}
	isSwapped := make([]bool, len(frames))
	for index := len(frames) - 1; index >= 0; index-- {
		isSwapped[index] = state == swapped
		state = previousStates[index][state]
	}
	return isSwapped
}

// measureTravel returns the distance that the joints move between two frames, in T: with the labels as they are,
// and with the labels of one frame exchanged.
func measureTravel(previous, current *frame, group []joint) (sameTravel, crossedTravel float64) {
	for _, j := range group {
		for _, side := range bodySides {
			sameTravel += r2.Norm(r2.Sub(current.point(j, side), previous.point(j, side)))
			crossedTravel += r2.Norm(r2.Sub(current.point(j, side.opposite()), previous.point(j, side)))
		}
	}
	return sameTravel / current.torsoLength, crossedTravel / current.torsoLength
}

func (f *frame) swapSides(group []joint) {
	for _, j := range group {
		leftIndex, rightIndex := j.landmarkIndex(left), j.landmarkIndex(right)
		f.isSwapped[j] = !f.isSwapped[j]
		f.points[leftIndex], f.points[rightIndex] = f.points[rightIndex], f.points[leftIndex]
		f.visibilities[leftIndex], f.visibilities[rightIndex] = f.visibilities[rightIndex], f.visibilities[leftIndex]
	}
}
