package tflite_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/tflite"
)

// The tests of package analysis check the converted models' numbers, on rendered clips.

func readLandmarkModel(t *testing.T) []byte {
	t.Helper()
	options, err := analysis.FindDevelopmentOptions()
	require.NoError(t, err)
	modelData, err := os.ReadFile(filepath.Join(options.ModelDirectory, "pose_landmark_lite.tflite"))
	require.NoError(t, err)
	return modelData
}

func TestConvertToONNXOmitsTheLayersOfUnrequestedOutputs(t *testing.T) {
	modelData := readLandmarkModel(t)

	landmarksOnly, err := tflite.ConvertToONNX(modelData, []string{"Identity"})
	require.NoError(t, err)
	withWorldLandmarks, err := tflite.ConvertToONNX(modelData, []string{"Identity", "Identity_4"})
	require.NoError(t, err)

	assert.Greater(t, len(withWorldLandmarks)-len(landmarksOnly), 100_000)
}

func TestConvertToONNXNamesAnUnknownOutput(t *testing.T) {
	_, err := tflite.ConvertToONNX(readLandmarkModel(t), []string{"Missing"})

	assert.ErrorContains(t, err, `name="Missing"`)
}

func TestConvertToONNXRefusesAnotherFileFormat(t *testing.T) {
	_, err := tflite.ConvertToONNX([]byte("not a TFLite model"), nil)

	assert.ErrorContains(t, err, "file identifier TFL3 is missing")
}
