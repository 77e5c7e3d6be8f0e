package main

import (
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/test/testclip"
)

func runAnalyse(t *testing.T, arguments ...string) (output string, err error) {
	t.Helper()
	var buffer bytes.Buffer
	command := newAnalyseCommand()
	command.SetOut(&buffer)
	command.SetErr(io.Discard)
	command.SetArgs(append([]string{"--content", testclip.GetContentDirectory(), "--lesson", "jab"}, arguments...))
	err = command.ExecuteContext(t.Context())
	return buffer.String(), err
}

func readAnalyseReport(t *testing.T, arguments ...string) analyseReport {
	t.Helper()
	output, err := runAnalyse(t, arguments...)
	require.NoError(t, err)
	var report analyseReport
	require.NoError(t, json.Unmarshal([]byte(output), &report))
	return report
}

func TestAnalyseGivesAWrittenTrackTheScoreOfItsVideo(t *testing.T) {
	trackPath := filepath.Join(t.TempDir(), "track.json")
	videoReport := readAnalyseReport(t, "--track-output", trackPath, testclip.GetReferencePath("jab"))

	trackReport := readAnalyseReport(t, trackPath)

	require.Equal(t, "done", trackReport.Status)
	assert.InDelta(t, videoReport.Result.OverallScore, trackReport.Result.OverallScore, 1)
}

func TestAnalyseReportsARejectionWithoutAnError(t *testing.T) {
	output, err := runAnalyse(t, testclip.WriteFile(t, "empty.json", []byte(`{"width": 720, "height": 1280, "frames": []}`)))

	require.NoError(t, err)
	assert.JSONEq(t, `{"status": "failed", "errorCode": "no_pose", "errorDetail": "no_person", "result": null}`, output)
}

func TestAnalyseReportsATextFileAsUnsupported(t *testing.T) {
	output, err := runAnalyse(t, testclip.WriteFile(t, "text.mp4", []byte("This is not a video.")))

	require.NoError(t, err)
	assert.JSONEq(t, `{"status": "failed", "errorCode": "unsupported_video", "errorDetail": null, "result": null}`, output)
}

func TestAnalyseFailsForAMissingFile(t *testing.T) {
	_, err := runAnalyse(t, filepath.Join(t.TempDir(), "missing.json"))

	assert.ErrorIs(t, err, fs.ErrNotExist)
}
