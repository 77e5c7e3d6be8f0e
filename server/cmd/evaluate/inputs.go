package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/catalog"
)

func readLessons(contentDirectory string) ([]catalog.Lesson, error) {
	entries, err := os.ReadDir(filepath.Join(contentDirectory, "lessons"))
	if err != nil {
		return nil, fmt.Errorf("list lessons: %w", err)
	}
	lessons := make([]catalog.Lesson, len(entries))
	for index, entry := range entries {
		if lessons[index], err = catalog.ReadLesson(contentDirectory, entry.Name()); err != nil {
			return nil, err
		}
	}
	return lessons, nil
}

func newAnalyser() (*analysis.Analyser, error) {
	analyserOptions, err := analysis.FindDevelopmentOptions()
	if err != nil {
		return nil, err
	}
	return analysis.NewAnalyser(analyserOptions)
}

// loadTrack reads a pose track, or tracks the most prominent person of a clip. An empty cacheDirectory keeps nothing.
func loadTrack(ctx context.Context, analyser *analysis.Analyser, path, cacheDirectory string) (posetrack.Track, error) {
	if filepath.Ext(path) == ".json" {
		return posetrack.ReadFile(path)
	}
	if cacheDirectory == "" {
		return trackClip(ctx, analyser, path)
	}
	cachePath := filepath.Join(cacheDirectory, filepath.Base(path)+".json")
	track, err := posetrack.ReadFile(cachePath)
	if !errors.Is(err, fs.ErrNotExist) {
		return track, err
	}
	if track, err = trackClip(ctx, analyser, path); err != nil {
		return posetrack.Track{}, err
	}
	return track, errors.Join(os.MkdirAll(cacheDirectory, 0o755), posetrack.WriteFile(cachePath, track))
}

func trackClip(ctx context.Context, analyser *analysis.Analyser, path string) (posetrack.Track, error) {
	tracks, err := analyser.TrackPeople(ctx, path, nil)
	if err != nil {
		return posetrack.Track{}, fmt.Errorf("track clip: path=%s: %w", path, err)
	}
	return tracks[0], nil
}
