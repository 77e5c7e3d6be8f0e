package main

import (
	"bytes"
	"context"
	"io"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/video"
)

// sampleClip is a clip that the history submits several times. It implements submission.Uploads and
// submission.Transcoder from memory, so ffmpeg runs only once, for its thumbnail.
type sampleClip struct {
	lessonID string
	content  []byte
	track    posetrack.Track

	thumbnailMutex sync.Mutex
	thumbnail      []byte
}

// loadSampleClips returns the clips of attempts by name.
func loadSampleClips(attempts []plannedAttempt, contentDirectory string) (map[string]*sampleClip, error) {
	clips := map[string]*sampleClip{}
	for _, attempt := range attempts {
		if clips[attempt.clipName] != nil {
			continue
		}
		clip, err := loadSampleClip(attempt.clipName, contentDirectory)
		if err != nil {
			return nil, err
		}
		clips[attempt.clipName] = clip
	}
	return clips, nil
}

func loadSampleClip(clipName, contentDirectory string) (*sampleClip, error) {
	lessonID, _, isFaulty := strings.Cut(clipName, ".")
	basePath := filepath.Join(contentDirectory, "lessons", lessonID, "reference")
	if isFaulty {
		basePath = filepath.Join(contentDirectory, "..", "testdata", "clips", clipName)
	}
	content, err := os.ReadFile(basePath + ".mp4")
	if err != nil {
		return nil, err
	}
	// `mongkon analyse --track-output` writes this file.
	track, err := posetrack.ReadFile(basePath + "-track.json")
	return &sampleClip{lessonID: lessonID, content: content, track: track}, err
}

func (clip *sampleClip) getDuration() time.Duration {
	return time.Duration(clip.track.Frames[len(clip.track.Frames)-1].TimeMs) * time.Millisecond
}

func (clip *sampleClip) ProbeClip(context.Context, string) (video.Info, error) {
	return video.Info{Duration: clip.getDuration()}, nil
}

// EncodePlaybackCopy copies the clip, which was rendered as a silent H.264 video.
func (clip *sampleClip) EncodePlaybackCopy(_ context.Context, _, outputPath string) error {
	return os.WriteFile(outputPath, clip.content, 0o600)
}

func (clip *sampleClip) ExtractThumbnail(ctx context.Context, inputPath, outputPath string, timeMs int) (err error) {
	clip.thumbnailMutex.Lock()
	defer clip.thumbnailMutex.Unlock()
	if clip.thumbnail != nil {
		return os.WriteFile(outputPath, clip.thumbnail, 0o600)
	}
	if err := video.ExtractThumbnail(ctx, inputPath, outputPath, timeMs); err != nil {
		return err
	}
	clip.thumbnail, err = os.ReadFile(outputPath)
	return err
}

func (clip *sampleClip) Open(context.Context, uuid.UUID) (io.ReadCloser, error) {
	return io.NopCloser(bytes.NewReader(clip.content)), nil
}

func (*sampleClip) Create(context.Context, uuid.UUID, int64) error { return nil }
func (*sampleClip) Delete(uuid.UUID) error                         { return nil }
func (*sampleClip) ListIDs() ([]uuid.UUID, error)                  { return nil, nil }
