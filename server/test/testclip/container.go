package testclip

import (
	"bytes"
	"encoding/binary"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Offsets from the type of a version 0 box in an MP4 file.
const (
	headerTimescaleOffset = 16 // mvhd and mdhd
	headerDurationOffset  = 20
)

// WriteFile returns the path of a temporary file that holds data.
func WriteFile(t testing.TB, fileName string, data []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}

// EditBytes returns the path of a copy of inputPath with the bytes that edit returns.
func EditBytes(t testing.TB, inputPath string, edit func(data []byte) []byte) string {
	t.Helper()
	data, err := os.ReadFile(inputPath)
	require.NoError(t, err)
	return WriteFile(t, filepath.Base(inputPath), edit(data))
}

// SetHeaderDuration returns a copy of an MP4 file whose movie and media headers claim durationSec.
func SetHeaderDuration(t testing.TB, inputPath string, durationSec uint32) string {
	t.Helper()
	return EditBytes(t, inputPath, func(data []byte) []byte {
		for _, boxType := range []string{"mvhd", "mdhd"} {
			box := data[bytes.LastIndex(data, []byte(boxType)):]
			timescale := binary.BigEndian.Uint32(box[headerTimescaleOffset:])
			binary.BigEndian.PutUint32(box[headerDurationOffset:], durationSec*timescale)
		}
		return data
	})
}

// AddUndecodableAudio returns a MOV whose first stream is audio with an unknown codec, as an iPhone's spatial audio is.
func AddUndecodableAudio(t testing.TB, inputPath string) string {
	t.Helper()
	path := RunFFmpeg(t, "audio.mov", "-f", "lavfi", "-i", "anullsrc=duration=1", "-i", inputPath,
		"-map", "0:a", "-map", "1:v", "-c:a", "pcm_s16le", "-c:v", "copy")
	return EditBytes(t, path, func(data []byte) []byte {
		copy(data[bytes.LastIndex(data, []byte("sowt")):], "apac")
		return data
	})
}
