package video

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"os"
	"slices"
	"strings"
	"time"
)

const (
	// maxPacketCount bounds ffprobe's output. It is 55 minutes at 30 fps.
	maxPacketCount = 100_000
	// maxAspectRatio bounds the width of decoded frames, which have a fixed height.
	maxAspectRatio = 4
	minFrameSide   = 16
)

var allowedCodecs = []string{"h264", "hevc", "vp8", "vp9", "av1", "mpeg4", "prores"}

// Info describes the first video stream of a clip.
type Info struct {
	// Duration spans the timestamps of the stream's packets. The container's header is not trusted.
	Duration time.Duration
	// Width and Height are those of the upright frame, in square pixels.
	Width, Height int
	// IsHDR is true for the HLG and PQ transfer functions.
	IsHDR bool
}

type probeOutput struct {
	Streams []probeStream `json:"streams"`
	Packets []probePacket `json:"packets"`
}

type probeStream struct {
	CodecName         string `json:"codec_name"`
	Width             int    `json:"width"`
	Height            int    `json:"height"`
	SampleAspectRatio string `json:"sample_aspect_ratio"`
	ColorTransfer     string `json:"color_transfer"`
	SideData          []struct {
		Rotation int `json:"rotation"`
	} `json:"side_data_list"`
}

type probePacket struct {
	TimeSec     float64 `json:"pts_time,string"`
	DurationSec float64 `json:"duration_time,string"`
	Flags       string  `json:"flags"`
}

// ProbeClip reads the duration and frame size of the clip at path.
// The error wraps ErrUnsupported when the file is no accepted video.
func ProbeClip(ctx context.Context, path string) (Info, error) {
	// ffprobe has one exit code for a missing file and an invalid one.
	if _, err := os.Stat(path); err != nil {
		return Info{}, fmt.Errorf("probe clip: %w", err)
	}
	encoded, err := runCommand(ctx, probeTimeout, "ffprobe", append(buildInputArguments(path, 1),
		"-select_streams", firstVideoStream,
		"-read_intervals", fmt.Sprintf("%%+#%d", maxPacketCount),
		"-show_entries", "stream=codec_name,width,height,sample_aspect_ratio,color_transfer"+
			":stream_side_data=rotation:packet=pts_time,duration_time,flags",
		"-print_format", "json=compact=1",
	))
	if err != nil {
		return Info{}, fmt.Errorf("probe clip: %w", classifyReadError(err))
	}
	var output probeOutput
	if err := json.Unmarshal(encoded, &output); err != nil {
		return Info{}, fmt.Errorf("probe clip: decode ffprobe output: %w", err)
	}
	info, err := output.buildInfo()
	if err != nil {
		return Info{}, fmt.Errorf("probe clip: %w: %w", ErrUnsupported, err)
	}
	return info, nil
}

func (output probeOutput) buildInfo() (Info, error) {
	if len(output.Streams) == 0 || len(output.Packets) == 0 || len(output.Packets) >= maxPacketCount {
		return Info{}, fmt.Errorf("videoStreamCount=%d packetCount=%d", len(output.Streams), len(output.Packets))
	}
	stream := output.Streams[0]
	if !slices.Contains(allowedCodecs, stream.CodecName) {
		return Info{}, fmt.Errorf("codec=%q", stream.CodecName)
	}
	width, height := stream.calculateUprightSize()
	shortSide, longSide := min(width, height), max(width, height)
	if shortSide < minFrameSide || longSide > maxAspectRatio*shortSide || stream.Width*stream.Height > maxPixelCount {
		return Info{}, fmt.Errorf("width=%d height=%d", width, height)
	}
	return Info{
		Duration: measureDuration(output.Packets),
		Width:    width,
		Height:   height,
		IsHDR:    stream.ColorTransfer == "arib-std-b67" || stream.ColorTransfer == "smpte2084",
	}, nil
}

func (stream probeStream) calculateUprightSize() (width, height int) {
	width, height = stream.Width, stream.Height
	var pixelWidth, pixelHeight int
	_, err := fmt.Sscanf(stream.SampleAspectRatio, "%d:%d", &pixelWidth, &pixelHeight)
	if err == nil && pixelWidth > 0 && pixelHeight > 0 {
		width = width * pixelWidth / pixelHeight
	}
	for _, sideData := range stream.SideData {
		if rotation := sideData.Rotation % 180; rotation == 90 || rotation == -90 {
			return height, width
		}
	}
	return width, height
}

// measureDuration skips packets with the discard flag: a clip trimmed in a gallery app keeps them, but never shows them.
func measureDuration(packets []probePacket) time.Duration {
	startSec, endSec := math.Inf(1), math.Inf(-1)
	for _, packet := range packets {
		if !strings.Contains(packet.Flags, "D") {
			startSec = min(startSec, packet.TimeSec)
			endSec = max(endSec, packet.TimeSec+packet.DurationSec)
		}
	}
	durationMs := min(max(0, endSec-startSec)*1000, math.MaxInt32)
	return time.Duration(math.Round(durationMs)) * time.Millisecond
}
