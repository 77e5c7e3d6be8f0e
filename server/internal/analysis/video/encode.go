package video

import (
	"context"
	"fmt"
	"slices"
)

// sizeLimit bounds a picture of either orientation.
type sizeLimit struct {
	shortSide, longSide float64
}

var (
	playbackSizeLimit  = sizeLimit{shortSide: 720, longSide: 1280}
	thumbnailSizeLimit = sizeLimit{shortSide: 360, longSide: 640}
)

// keyframeInterval lets a player seek to any frame by decoding at most this many.
const keyframeInterval = "10"

// toneMapFilter converts HLG or PQ to BT.709 RGB, with HDR reference white (203 cd/m², ITU-R BT.2408) as SDR white.
const toneMapFilter = "zscale=transfer=linear:npl=203,format=gbrpf32le,zscale=primaries=bt709," +
	"tonemap=mobius:desat=0,zscale=transfer=bt709,format=gbrp"

// EncodePlaybackCopy writes an upright SDR H.264 MP4 of at most 720p, without audio or metadata, to outputPath.
// Its frames and timestamps are those that DecodeFrames gives for inputPath.
func EncodePlaybackCopy(ctx context.Context, inputPath, outputPath string) error {
	err := transcodeClip(ctx, inputPath, outputPath, playbackSizeLimit,
		"null",
		"scale=out_color_matrix=bt709:out_range=limited,format=yuv420p",
		"-c:v", "libx264", "-preset", "veryfast", "-crf", "24", "-g", keyframeInterval, "-bf", "0",
		"-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv",
		"-movflags", "+faststart", "-f", "mp4")
	if err != nil {
		return fmt.Errorf("encode playback copy: %w", err)
	}
	return nil
}

// ExtractThumbnail writes the first frame at or after timeMs to outputPath as an upright SDR JPEG of at most 360p.
func ExtractThumbnail(ctx context.Context, inputPath, outputPath string, timeMs int) error {
	err := transcodeClip(ctx, inputPath, outputPath, thumbnailSizeLimit,
		fmt.Sprintf("select='gte(round(1000*t),%d)'", timeMs),
		"scale=out_color_matrix=bt601:out_range=full,format=yuvj420p",
		"-frames:v", "1", "-q:v", "4", "-f", "mjpeg")
	if err != nil {
		return fmt.Errorf("extract thumbnail: timeMs=%d: %w", timeMs, err)
	}
	return nil
}

func transcodeClip(
	ctx context.Context, inputPath, outputPath string, limit sizeLimit, timeFilter, formatFilter string, encoderArguments ...string,
) error {
	info, err := ProbeClip(ctx, inputPath)
	if err != nil {
		return err
	}
	_, err = runCommand(ctx, ffmpegTimeout, "ffmpeg", slices.Concat(
		buildFilterArguments(inputPath, timeFilter, buildDisplayFilter(info, limit), formatFilter, "sidedata=delete"),
		encoderArguments,
		[]string{"-threads", codecThreadCount, "-map_metadata", "-1", "-map_chapters", "-1", "-bitexact", "-y", "file:" + outputPath},
	))
	return err
}

// buildDisplayFilter returns the filters that shrink a frame to limit and tone-map it when it is HDR.
func buildDisplayFilter(info Info, limit sizeLimit) string {
	width, height := float64(info.Width), float64(info.Height)
	scale := min(1, limit.shortSide/min(width, height), limit.longSide/max(width, height))
	filter := fmt.Sprintf("scale=%d:%d,setsar=1", roundToEven(scale*width), roundToEven(scale*height))
	if info.IsHDR {
		filter += "," + toneMapFilter
	}
	return filter
}
