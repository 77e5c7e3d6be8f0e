package submission

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/video"
	"mongkon/server/internal/apperror"
)

// Analyser tracks and scores a clip. Its error wraps video.ErrUnsupported or is transient.
type Analyser interface {
	AnalyseClip(ctx context.Context, request analysis.Request) (analysis.Outcome, error)
}

// Transcoder inspects and converts video files, as the functions of package video do.
type Transcoder interface {
	ProbeClip(ctx context.Context, path string) (video.Info, error)
	EncodePlaybackCopy(ctx context.Context, inputPath, outputPath string) error
	ExtractThumbnail(ctx context.Context, inputPath, outputPath string, timeMs int) error
}

// Processor runs the steps that follow an upload. It runs in the worker process.
type Processor struct {
	Dependencies
	Analyser   Analyser
	Transcoder Transcoder
	// AnalysisTimeout bounds one attempt at an analysis.
	AnalysisTimeout time.Duration
}

var errOriginalMissing = errors.New("original is missing from storage")

// withOriginal calls use with a copy of the submission's original. The copy's directory is removed afterwards.
func (p *Processor) withOriginal(ctx context.Context, submission Submission, use func(originalPath string) error) error {
	original, err := p.Storage.Open(ctx, *submission.OriginalKey)
	if errors.Is(err, apperror.ErrNotFound) {
		return errOriginalMissing
	}
	if err != nil {
		return err
	}
	defer original.Close()

	directory, err := os.MkdirTemp("", "mongkon-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	file, err := os.Create(filepath.Join(directory, "original"))
	if err != nil {
		return err
	}
	_, err = io.Copy(file, original)
	if err := errors.Join(err, file.Close()); err != nil {
		return fmt.Errorf("download original of submission id=%s: %w", submission.ID, err)
	}
	return use(file.Name())
}
