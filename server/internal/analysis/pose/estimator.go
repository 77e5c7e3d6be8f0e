// Package pose turns the frames of a clip into pose tracks, with BlazePose on ONNX Runtime.
package pose

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

// ModelVersion names the models and the revision of the tracking around them.
const ModelVersion = "blazepose-full-0.5.1675469404+1"

// Estimator holds the loaded models. It is safe for concurrent use.
type Estimator struct {
	detector   *network
	landmarker *network
}

// NewEstimator loads ONNX Runtime from runtimeLibraryPath and the BlazePose files from modelDirectory.
func NewEstimator(modelDirectory, runtimeLibraryPath string) (*Estimator, error) {
	if err := initializeRuntime(runtimeLibraryPath); err != nil {
		return nil, err
	}
	detector, err := loadNetwork(filepath.Join(modelDirectory, detectorSpecification.fileName), detectorSpecification)
	if err != nil {
		return nil, fmt.Errorf("load person detector: %w", err)
	}
	landmarker, err := loadNetwork(filepath.Join(modelDirectory, landmarkSpecification.fileName), landmarkSpecification)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("load landmark model: %w", err), detector.session.Destroy())
	}
	return &Estimator{detector: detector, landmarker: landmarker}, nil
}

// Close releases the models. No call may be running.
func (e *Estimator) Close() error {
	return errors.Join(e.detector.session.Destroy(), e.landmarker.session.Destroy())
}

// TrackPeople returns the tracks of the people in the clip, the most prominent first.
func (e *Estimator) TrackPeople(ctx context.Context, clipPath string, info video.Info) ([]posetrack.Track, error) {
	track := posetrack.Track{Width: info.Width, Height: info.Height, Frames: []posetrack.Frame{}}
	var previous estimate
	err := video.DecodeFrames(ctx, clipPath, info, func(frame video.Frame) (err error) {
		area := previous.body
		if !previous.hasPerson() {
			detections, err := e.detectPeople(frame, newFrameRegion(frame))
			if err != nil || len(detections) == 0 {
				return err
			}
			area = detections[0].body
		}
		previous, err = e.estimateLandmarks(frame, area)
		if previous.hasPerson() {
			track.Frames = append(track.Frames, previous.Frame)
		}
		return err
	})
	return []posetrack.Track{track}, err
}
