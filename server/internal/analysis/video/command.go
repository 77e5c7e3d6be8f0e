// Package video probes, decodes and transcodes untrusted clips with the ffprobe and ffmpeg programs.
package video

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"strconv"
	"strings"
	"time"
)

// ErrUnsupported means that the file is not a video that the server accepts. A retry cannot succeed.
var ErrUnsupported = errors.New("unsupported video")

const (
	probeTimeout  = 30 * time.Second
	ffmpegTimeout = 4 * time.Minute

	// maxPixelCount admits every 4K format, with the decoders' row padding.
	maxPixelCount = 4096 * 2304
	// allowedDemuxers covers MP4, MOV, 3GP, Matroska and WebM. None of them opens another file.
	allowedDemuxers = "mov,matroska"
	// firstVideoStream excludes cover images, which ffmpeg also lists as video streams.
	firstVideoStream = "V:0"

	maxStderrSize = 2048
	// signalExitCode is ffmpeg's exit code after it has handled SIGINT or SIGTERM.
	signalExitCode = 255
)

// frameSelectionFilter moves the first frame to time 0 and drops each frame that follows the last kept one by less
// than 26 ms: up to 38 fps every frame is kept, and 60 or 120 fps becomes 30. Analysis, playback copy and thumbnail
// all start with it, so they share their frames and timestamps.
const frameSelectionFilter = "setpts=PTS-STARTPTS,select='isnan(prev_selected_t)+gte(t-prev_selected_t,0.026)'"

// buildInputArguments returns the arguments with which ffprobe and ffmpeg open an untrusted file.
// threadCount is never left to ffmpeg, because every decoder thread holds full-size frames.
func buildInputArguments(path string, threadCount int) []string {
	return []string{
		"-loglevel", "error",
		"-protocol_whitelist", "file",
		"-format_whitelist", allowedDemuxers,
		"-max_pixels", strconv.Itoa(maxPixelCount),
		"-threads", strconv.Itoa(threadCount),
		"-i", "file:" + path,
	}
}

// buildFilterArguments returns the ffmpeg arguments that send the selected, upright frames of path through filters.
func buildFilterArguments(path string, threadCount int, filters ...string) []string {
	return append(buildInputArguments(path, threadCount),
		"-nostdin",
		"-map", "0:"+firstVideoStream,
		"-filter_threads", "1",
		"-vf", frameSelectionFilter+","+strings.Join(filters, ","),
		"-fps_mode", "passthrough",
		"-enc_time_base", "1/90000",
	)
}

// command is a process that is killed when its context ends.
type command struct {
	*exec.Cmd
	stderr tailBuffer
}

func newCommand(ctx context.Context, program string, arguments []string) *command {
	process := &command{Cmd: exec.CommandContext(ctx, program, arguments...)}
	process.Stderr = &process.stderr
	return process
}

// describeError adds the program's diagnostics to err, or replaces err with the error of ctx if ctx has ended.
func (c *command) describeError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return fmt.Errorf("run %s: %w", c.Args[0], ctx.Err())
	}
	return fmt.Errorf("run %s: %w: stderr=%q", c.Args[0], err, c.stderr)
}

func runCommand(ctx context.Context, timeout time.Duration, program string, arguments []string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	process := newCommand(ctx, program, arguments)
	output, err := process.Output()
	if err != nil {
		return nil, process.describeError(ctx, err)
	}
	return output, nil
}

// classifyReadError wraps ErrUnsupported around the error of a program that refused its input.
// A timeout, a signal or a missing program stays a transient error.
func classifyReadError(err error) error {
	exitError, hasExited := errors.AsType[*exec.ExitError](err)
	if hasExited && exitError.Exited() && exitError.ExitCode() != signalExitCode {
		return fmt.Errorf("%w: %w", ErrUnsupported, err)
	}
	return err
}

// tailBuffer keeps the last maxStderrSize bytes written to it: a corrupt clip logs an error for every packet.
type tailBuffer []byte

func (b *tailBuffer) Write(data []byte) (int, error) {
	joined := append(*b, data...)
	*b = joined[max(0, len(joined)-maxStderrSize):]
	return len(data), nil
}
