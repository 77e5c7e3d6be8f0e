package analysis

import (
	"cmp"
	"fmt"
	"os"
	"path/filepath"
	"runtime"
)

const (
	modelPackageDirectory   = "@mediapipe/pose"
	runtimePackageDirectory = "onnxruntime-node/bin/napi-v6"
)

// Options locates the BlazePose files and the ONNX Runtime shared library.
type Options struct {
	ModelDirectory     string
	RuntimeLibraryPath string
}

// FindDevelopmentOptions reads POSE_MODEL_DIRECTORY and ONNXRUNTIME_LIBRARY_PATH. An unset variable defaults to the
// npm package in the nearest node_modules at or above the working directory.
func FindDevelopmentOptions() (Options, error) {
	modelDirectory, libraryPath := os.Getenv("POSE_MODEL_DIRECTORY"), os.Getenv("ONNXRUNTIME_LIBRARY_PATH")
	if modelDirectory == "" || libraryPath == "" {
		modulesDirectory, err := findModulesDirectory()
		if err != nil {
			return Options{}, err
		}
		modelDirectory = cmp.Or(modelDirectory, filepath.Join(modulesDirectory, modelPackageDirectory))
		libraryPath = cmp.Or(libraryPath, buildLibraryPath(modulesDirectory))
	}
	if _, err := os.Stat(libraryPath); err != nil {
		return Options{}, fmt.Errorf("find ONNX Runtime: %w; run `npm ci` or set ONNXRUNTIME_LIBRARY_PATH", err)
	}
	return Options{ModelDirectory: modelDirectory, RuntimeLibraryPath: libraryPath}, nil
}

func findModulesDirectory() (string, error) {
	workingDirectory, err := os.Getwd()
	if err != nil {
		return "", fmt.Errorf("find pose models: %w", err)
	}
	for directory := workingDirectory; ; directory = filepath.Dir(directory) {
		modulesDirectory := filepath.Join(directory, "node_modules")
		if _, err := os.Stat(filepath.Join(modulesDirectory, modelPackageDirectory)); err == nil {
			return modulesDirectory, nil
		}
		if directory == filepath.Dir(directory) {
			return "", fmt.Errorf("find pose models: no node_modules/%s at or above %s; "+
				"run `npm ci` or set POSE_MODEL_DIRECTORY and ONNXRUNTIME_LIBRARY_PATH", modelPackageDirectory, workingDirectory)
		}
	}
}

func buildLibraryPath(modulesDirectory string) string {
	architecture, fileName := runtime.GOARCH, "libonnxruntime.so.1"
	if architecture == "amd64" {
		architecture = "x64"
	}
	if runtime.GOOS == "darwin" {
		fileName = "libonnxruntime.1.dylib"
	}
	return filepath.Join(modulesDirectory, runtimePackageDirectory, runtime.GOOS, architecture, fileName)
}
