package video

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"math"
	"os"
)

// frameHeight is the height of decoded frames. It is the same for every clip, so the models see the same detail at any
// recording resolution; a person who fills 40% of it fills the landmark model's input.
const frameHeight = 480

const decodeThreadCount = 2

// Frame is one upright picture of a clip.
type Frame struct {
	// TimeMs is the frame's timestamp relative to the clip's first frame.
	TimeMs        int
	Width, Height int
	// Y, Cb and Cr are the planes of limited-range 4:2:0 video, row by row: Cb and Cr have half the width and height.
	Y, Cb, Cr []byte
}

// DecodeFrames streams the clip's frames to handleFrame in time order, at about 30 fps at most. handleFrame may keep
// a frame; its error stops the decoder and is returned. A clip that cannot be decoded gives ErrUnsupported.
func DecodeFrames(ctx context.Context, path string, info Info, handleFrame func(Frame) error) error {
	ctx, cancel := context.WithTimeout(ctx, ffmpegTimeout)
	defer cancel()

	// Raw video has no timestamps, so the metadata filter prints them to descriptor 3. It prints tagged frames only.
	width := roundToEven(float64(frameHeight*info.Width) / float64(info.Height))
	process := newCommand(ctx, "ffmpeg", append(buildFilterArguments(path, decodeThreadCount,
		fmt.Sprintf("scale=%d:%d:flags=area:out_range=limited,format=yuv420p", width, frameHeight),
		`settb=1/1000,metadata=add:key=selected:value=1,metadata=print:direct=1:file='pipe\:3'`,
	), "-f", "rawvideo", "pipe:1"))
	pixels, timestamps, err := startDecoder(process)
	if err != nil {
		return fmt.Errorf("decode clip: %w", err)
	}
	defer timestamps.Close()

	frameCount, err := readFrames(pixels, timestamps, width, handleFrame)
	if err != nil {
		cancel()
		_ = process.Wait() // reports only the kill
		return err
	}
	if err := process.Wait(); err != nil {
		return fmt.Errorf("decode clip: %w", classifyReadError(process.describeError(ctx, err)))
	}
	if frameCount == 0 {
		return fmt.Errorf("decode clip: %w: frameCount=0", ErrUnsupported)
	}
	return nil
}

// startDecoder starts process with pipes on its standard output and on descriptor 3.
func startDecoder(process *command) (pixels io.Reader, timestamps io.ReadCloser, err error) {
	pixels, err = process.StdoutPipe()
	if err != nil {
		return nil, nil, err
	}
	timestamps, timestampWriter, err := os.Pipe()
	if err != nil {
		return nil, nil, err
	}
	defer timestampWriter.Close()
	process.ExtraFiles = []*os.File{timestampWriter}
	if err := process.Start(); err != nil {
		timestamps.Close()
		return nil, nil, err
	}
	return pixels, timestamps, nil
}

// readFrames returns when either pipe ends, and leaves it to ffmpeg's exit status to say why it ended.
func readFrames(pixels, timestamps io.Reader, width int, handleFrame func(Frame) error) (frameCount int, err error) {
	lines := bufio.NewScanner(timestamps)
	for lines.Scan() {
		var frameIndex, timeMs int
		if _, err := fmt.Sscanf(lines.Text(), "frame:%d pts:%d", &frameIndex, &timeMs); err != nil {
			continue // the tag's own line
		}
		frame, isComplete := readFrame(pixels, timeMs, width)
		if !isComplete {
			break
		}
		if err := handleFrame(frame); err != nil {
			return frameCount, err
		}
		frameCount++
	}
	return frameCount, nil
}

func readFrame(pixels io.Reader, timeMs, width int) (frame Frame, isComplete bool) {
	lumaSize := width * frameHeight
	chromaSize := lumaSize / 4
	planes := make([]byte, lumaSize+2*chromaSize)
	_, err := io.ReadFull(pixels, planes)
	return Frame{
		TimeMs: timeMs, Width: width, Height: frameHeight,
		Y: planes[:lumaSize], Cb: planes[lumaSize:][:chromaSize], Cr: planes[lumaSize+chromaSize:],
	}, err == nil
}

// roundToEven returns the nearest even size, which 4:2:0 chroma subsampling needs.
func roundToEven(size float64) int {
	return 2 * int(math.Round(size/2))
}
