package posetrack

import (
	"encoding/json"
	"fmt"
	"os"
)

// ReadFile reads a JSON track, and checks its frame size and the order of its frames.
func ReadFile(path string) (Track, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return Track{}, fmt.Errorf("read pose track: %w", err)
	}
	var track Track
	if err := json.Unmarshal(encoded, &track); err != nil {
		return Track{}, fmt.Errorf("read pose track: path=%s: %w", path, err)
	}
	if err := track.validate(); err != nil {
		return Track{}, fmt.Errorf("read pose track: path=%s: %w", path, err)
	}
	return track, nil
}

// WriteFile writes track to path as one line of JSON.
func WriteFile(path string, track Track) error {
	encoded, err := json.Marshal(track)
	if err != nil {
		return fmt.Errorf("encode pose track: %w", err)
	}
	if err := os.WriteFile(path, append(encoded, '\n'), 0o644); err != nil {
		return fmt.Errorf("write pose track: %w", err)
	}
	return nil
}

func (track Track) validate() error {
	if track.Width <= 0 || track.Height <= 0 {
		return fmt.Errorf("frame size must be positive: width=%d height=%d", track.Width, track.Height)
	}
	for index := 1; index < len(track.Frames); index++ {
		if timeMs := track.Frames[index].TimeMs; timeMs < track.Frames[index-1].TimeMs {
			return fmt.Errorf("frames must be in time order: frames[%d].timeMs=%d", index, timeMs)
		}
	}
	return nil
}
