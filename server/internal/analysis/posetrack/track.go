// Package posetrack defines the pose track: the body landmarks of one person over the frames of a clip.
package posetrack

import (
	"encoding/json"
	"fmt"
	"math"
)

// LandmarkCount is the number of landmarks in a frame.
const LandmarkCount = 33

// Indexes into Frame.Landmarks, in BlazePose order. Left and right are the model's anatomical labels.
const (
	Nose          = 0
	LeftEar       = 7
	RightEar      = 8
	LeftShoulder  = 11
	RightShoulder = 12
	LeftElbow     = 13
	RightElbow    = 14
	LeftWrist     = 15
	RightWrist    = 16
	LeftHip       = 23
	RightHip      = 24
	LeftKnee      = 25
	RightKnee     = 26
	LeftAnkle     = 27
	RightAnkle    = 28
	LeftHeel      = 29
	RightHeel     = 30
	LeftToe       = 31
	RightToe      = 32
)

// Track holds the frames that show the person, in time order. Width and Height are those of the upright frame.
type Track struct {
	Width  int     `json:"width"`
	Height int     `json:"height"`
	Frames []Frame `json:"frames"`
}

// Frame holds the landmarks at TimeMs after the clip's first frame.
type Frame struct {
	TimeMs    int                     `json:"timeMs"`
	Landmarks [LandmarkCount]Landmark `json:"landmarks"`
}

// Landmark is a position in fractions of the upright frame, with the origin at the top left.
// Its JSON form is [x, y, visibility].
type Landmark struct {
	X, Y, Visibility float64
}

// MarshalJSON writes the position with 4 decimals and the visibility with 2.
func (landmark Landmark) MarshalJSON() ([]byte, error) {
	return json.Marshal([3]float64{
		math.Round(landmark.X*1e4) / 1e4,
		math.Round(landmark.Y*1e4) / 1e4,
		math.Round(landmark.Visibility*1e2) / 1e2,
	})
}

// UnmarshalJSON reads [x, y, visibility].
func (landmark *Landmark) UnmarshalJSON(data []byte) error {
	var values []float64
	if err := json.Unmarshal(data, &values); err != nil {
		return fmt.Errorf("decode landmark: %w", err)
	}
	if len(values) != 3 {
		return fmt.Errorf("decode landmark: expected [x, y, visibility], length=%d", len(values))
	}
	*landmark = Landmark{X: values[0], Y: values[1], Visibility: values[2]}
	return nil
}
