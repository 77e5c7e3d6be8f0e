// Package pose turns the frames of a clip into pose tracks, with BlazePose on ONNX Runtime.
//
// Inside the package, points and lengths are in frame heights, from the frame's top left corner.
package pose

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"golang.org/x/sync/errgroup"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

// ModelVersion names the models and the revision of the tracking around them.
const ModelVersion = "blazepose-full-0.5.1675469404+1"

// frameQueueLength lets the decoder run ahead while the tracker is busy.
const frameQueueLength = 9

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

// TrackPeople returns one track for each person in the foreground of the clip, the most prominent first.
// A clip without a person gives one track without frames.
func (e *Estimator) TrackPeople(ctx context.Context, clipPath string, info video.Info) ([]posetrack.Track, error) {
	tracklets, err := e.findTracklets(ctx, clipPath, info)
	if err != nil {
		return nil, err
	}
	return buildTracks(tracklets, info), nil
}

func buildTracks(tracklets []*tracklet, info video.Info) []posetrack.Track {
	people := selectForeground(linkTracklets(tracklets))
	if len(people) == 0 {
		people = []*tracklet{{}}
	}
	tracks := make([]posetrack.Track, len(people))
	for index, person := range people {
		tracks[index] = person.buildTrack(info.Width, info.Height)
	}
	return tracks
}

// findTracklets runs the decoder and the tracker concurrently.
func (e *Estimator) findTracklets(ctx context.Context, clipPath string, info video.Info) ([]*tracklet, error) {
	group, ctx := errgroup.WithContext(ctx)
	frames := make(chan video.Frame, frameQueueLength)
	group.Go(func() error {
		defer close(frames)
		return video.DecodeFrames(ctx, clipPath, info, func(frame video.Frame) error {
			select {
			case frames <- frame:
				return nil
			case <-ctx.Done():
				return ctx.Err()
			}
		})
	})
	var tracklets []*tracklet
	group.Go(func() (err error) {
		tracklets, err = trackFrames(e, frames)
		return err
	})
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return tracklets, nil
}
