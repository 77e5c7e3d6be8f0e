package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/clipvariant"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/video"
	"mongkon/server/internal/catalog"
)

const maxVariantScoreDifference = 5

// variantReport compares each clipvariant of a clip with the clip itself.
type variantReport struct {
	sameVerdicts, similarScores tally
}

func (r *variantReport) buildRows() []row {
	return []row{
		r.sameVerdicts.buildRow("Variants of a clip that get its verdict", "95%"),
		r.similarScores.buildRow("Variants that score within 5 points of it", "95%"),
	}
}

// addSample skips a pose track, and a clip that gets no verdict. A variant without a verdict misses both measures.
func (r *variantReport) addSample(
	ctx context.Context, analyser *analysis.Analyser, s sample, lessons []catalog.Lesson, cacheDirectory string,
) error {
	rubric, expected, _ := scoreOwnLesson(s, lessons)
	if filepath.Ext(s.path) == ".json" || expected.Verdict == "" {
		return nil
	}
	info, err := video.ProbeClip(ctx, s.path)
	if err != nil {
		return err
	}
	for _, variant := range clipvariant.ListVariants(info.Duration) {
		track, err := loadVariantTrack(ctx, analyser, s.path, variant, cacheDirectory)
		if err != nil {
			return err
		}
		actual, rejection := scoring.ScoreTrack(track, rubric, nil)
		description := fmt.Sprintf("%s %s: expected %s %d, actual %s %d, rejection %v", filepath.Base(s.path), variant.Name,
			expected.Verdict, expected.OverallScore, actual.Verdict, actual.OverallScore, rejection)
		scoreDifference := max(actual.OverallScore-expected.OverallScore, expected.OverallScore-actual.OverallScore)
		r.sameVerdicts.add(rejection == nil && actual.Verdict == expected.Verdict, "%s", description)
		r.similarScores.add(rejection == nil && scoreDifference <= maxVariantScoreDifference, "%s", description)
	}
	return nil
}

// loadVariantTrack renders the variant only when cacheDirectory lacks its track.
func loadVariantTrack(
	ctx context.Context, analyser *analysis.Analyser, clipPath string, variant clipvariant.Variant, cacheDirectory string,
) (posetrack.Track, error) {
	temporaryDirectory, err := os.MkdirTemp("", "mongkon-variant-")
	if err != nil {
		return posetrack.Track{}, err
	}
	defer os.RemoveAll(temporaryDirectory)

	fileName := filepath.Base(clipPath) + "." + variant.Name + ".mp4"
	variantPath := filepath.Join(temporaryDirectory, fileName)
	if _, err := os.Stat(filepath.Join(cacheDirectory, fileName+".json")); err != nil {
		if err := variant.RenderClip(ctx, clipPath, variantPath); err != nil {
			return posetrack.Track{}, err
		}
	}
	return loadTrack(ctx, analyser, variantPath, cacheDirectory)
}
