package video

import (
	"context"
	"fmt"
	"runtime/debug"
	"slices"
	"strconv"
)

// transcodeThreadCount leaves the other cores to the analyses that users wait for.
const transcodeThreadCount = 1

// outputFormat describes an upright SDR copy of a clip. The size limits apply to either orientation.
type outputFormat struct {
	maxShortSide, maxLongSide float64
	colourFilter              string
	encoderArguments          []string
}

var playbackFormat = outputFormat{
	maxShortSide: 720,
	maxLongSide:  1280,
	colourFilter: "scale=out_color_matrix=bt709:out_range=limited,format=yuv420p," +
		"setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709:range=limited",
	encoderArguments: []string{
		"-c:v", "libx264", "-preset", "veryfast", "-crf", "24",
		"-g", "10", "-bf", "0", // a player reaches any frame by decoding at most 10
		"-movflags", "+faststart", "-f", "mp4",
	},
}

var thumbnailFormat = outputFormat{
	maxShortSide: 360,
	maxLongSide:  640,
	colourFilter: "scale=out_color_matrix=bt601:out_range=full,format=yuvj420p",
	// The clip's first frame is written, and then overwritten by the requested one.
	encoderArguments: []string{"-c:v", "mjpeg", "-q:v", "4", "-frames:v", "2", "-update", "1", "-f", "image2"},
}

// toneMapFilter converts HLG or PQ to BT.709 RGB, with HDR reference white (203 cd/m²) as SDR white.
// It sets the BT.2020 tags first, because zscale refuses a clip that lacks them.
const toneMapFilter = "setparams=colorspace=bt2020nc:color_primaries=bt2020," +
	"zscale=transfer=linear:npl=203:primaries=bt709,format=gbrpf32le," +
	"tonemap=mobius:desat=0,zscale=transfer=bt709,format=gbrp"

// EncodePlaybackCopy writes an upright SDR H.264 MP4 of at most 720p, without audio or metadata, to outputPath.
// Its frames and timestamps are those that DecodeFrames gives for inputPath.
func EncodePlaybackCopy(ctx context.Context, inputPath, outputPath string) error {
	// The analysed frames would otherwise stay resident beside the encoder, which is the worker's memory peak.
	debug.FreeOSMemory()
	if err := transcodeClip(ctx, inputPath, outputPath, playbackFormat, 0); err != nil {
		return fmt.Errorf("encode playback copy: %w", err)
	}
	return nil
}

// ExtractThumbnail writes the first frame at or after timeMs to outputPath as an upright SDR JPEG of at most 360p.
// A clip that ends before timeMs gives its first frame.
func ExtractThumbnail(ctx context.Context, inputPath, outputPath string, timeMs int) error {
	if err := transcodeClip(ctx, inputPath, outputPath, thumbnailFormat, timeMs); err != nil {
		return fmt.Errorf("extract thumbnail: timeMs=%d: %w", timeMs, err)
	}
	return nil
}

// transcodeClip encodes the first frame and those from startMs on.
func transcodeClip(ctx context.Context, inputPath, outputPath string, format outputFormat, startMs int) error {
	info, err := ProbeClip(ctx, inputPath)
	if err != nil {
		return err
	}
	width, height := float64(info.Width), float64(info.Height)
	scale := min(1, format.maxShortSide/min(width, height), format.maxLongSide/max(width, height))
	filters := []string{
		fmt.Sprintf("select='eq(n,0)+gte(round(1000*t),%d)'", startMs),
		fmt.Sprintf("scale=%d:%d,setsar=1", roundToEven(scale*width), roundToEven(scale*height)),
	}
	if info.IsHDR {
		filters = append(filters, toneMapFilter)
	}
	filters = append(filters, format.colourFilter, "sidedata=delete")

	_, err = runCommand(ctx, ffmpegTimeout, "ffmpeg", slices.Concat(
		buildFilterArguments(inputPath, transcodeThreadCount, filters...),
		format.encoderArguments,
		[]string{
			"-threads", strconv.Itoa(transcodeThreadCount), "-map_metadata", "-1", "-map_chapters", "-1", "-bitexact",
			"-y", "file:" + outputPath,
		},
	))
	return err
}
