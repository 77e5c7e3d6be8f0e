package app

import (
	"context"
	"fmt"
	"os/exec"

	"mongkon/server/internal/analysis/video"
	"mongkon/server/internal/config"
	"mongkon/server/internal/submission"
)

// CheckVideoPrograms returns an error when a program that the worker runs is not on PATH.
func CheckVideoPrograms() error {
	for _, program := range []string{"ffmpeg", "ffprobe"} {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("install ffmpeg: %w", err)
		}
	}
	return nil
}

// RunWorker analyses and transcodes clips until ctx ends, and then waits for the running tasks.
func RunWorker(ctx context.Context, platform *Platform, settings config.Worker, analyser submission.Analyser) error {
	processor := &submission.Processor{
		Dependencies:    platform.buildSubmissionDependencies(),
		Analyser:        analyser,
		Transcoder:      ffmpegTranscoder{},
		AnalysisTimeout: settings.AnalysisTimeout,
	}
	return platform.queue.ConsumeSubmissionTasks(ctx, processor, settings.Concurrency)
}

// ffmpegTranscoder implements submission.Transcoder with package video.
type ffmpegTranscoder struct{}

func (ffmpegTranscoder) ProbeClip(ctx context.Context, path string) (video.Info, error) {
	return video.ProbeClip(ctx, path)
}

func (ffmpegTranscoder) EncodePlaybackCopy(ctx context.Context, inputPath, outputPath string) error {
	return video.EncodePlaybackCopy(ctx, inputPath, outputPath)
}

func (ffmpegTranscoder) ExtractThumbnail(ctx context.Context, inputPath, outputPath string, timeMs int) error {
	return video.ExtractThumbnail(ctx, inputPath, outputPath, timeMs)
}
