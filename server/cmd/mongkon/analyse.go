package main

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"path/filepath"
	"strings"

	"github.com/spf13/cobra"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/analysis/posetrack"
	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/analysis/video"
	"mongkon/server/internal/catalog"
)

type analyseFlags struct {
	lessonID         string
	contentDirectory string
	trackOutputPath  string
}

// analyseReport holds the fields that a submission of the same file would end with.
type analyseReport struct {
	Status      string          `json:"status"`
	ErrorCode   *string         `json:"errorCode"`
	ErrorDetail *string         `json:"errorDetail"`
	Result      *scoring.Result `json:"result"`
}

func newAnalyseCommand() *cobra.Command {
	var flags analyseFlags
	command := &cobra.Command{
		Use:   "analyse --lesson ID PATH",
		Short: "Judge a video or a .json pose track against a lesson, and print the outcome as JSON",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			report, err := analyseFile(command.Context(), arguments[0], flags)
			if err != nil {
				return err
			}
			return writeReport(command.OutOrStdout(), report)
		},
	}
	command.Flags().StringVar(&flags.lessonID, "lesson", "", "id of the lesson, such as jab")
	command.Flags().StringVar(&flags.contentDirectory, "content", "content", "directory that holds lessons/")
	command.Flags().StringVar(&flags.trackOutputPath, "track-output", "", "also write the pose track to this JSON file")
	cobra.CheckErr(command.MarkFlagRequired("lesson"))
	return command
}

func analyseFile(ctx context.Context, path string, flags analyseFlags) (analyseReport, error) {
	lesson, err := catalog.ReadLesson(flags.contentDirectory, flags.lessonID)
	if err != nil {
		return analyseReport{}, err
	}
	tracks, err := loadTracks(ctx, path)
	if errors.Is(err, video.ErrUnsupported) {
		return analyseReport{Status: "failed", ErrorCode: new("unsupported_video")}, nil
	}
	if err != nil {
		return analyseReport{}, err
	}
	outcome, err := analysis.ScoreTracks(tracks, lesson.BuildRubric(), nil)
	if err != nil {
		return analyseReport{}, err
	}
	if flags.trackOutputPath != "" {
		if err := posetrack.WriteFile(flags.trackOutputPath, outcome.Track); err != nil {
			return analyseReport{}, err
		}
	}
	return buildReport(outcome), nil
}

func loadTracks(ctx context.Context, path string) ([]posetrack.Track, error) {
	if strings.EqualFold(filepath.Ext(path), ".json") {
		track, err := posetrack.ReadFile(path)
		return []posetrack.Track{track}, err
	}
	options, err := analysis.FindDevelopmentOptions()
	if err != nil {
		return nil, err
	}
	analyser, err := analysis.NewAnalyser(options)
	if err != nil {
		return nil, err
	}
	defer analyser.Close()
	return analyser.TrackPeople(ctx, path, nil)
}

func buildReport(outcome analysis.Outcome) analyseReport {
	if outcome.Rejection == nil {
		return analyseReport{Status: "done", Result: outcome.Result}
	}
	report := analyseReport{Status: "failed", ErrorCode: &outcome.Rejection.Code}
	if outcome.Rejection.Detail != "" {
		report.ErrorDetail = &outcome.Rejection.Detail
	}
	return report
}

func writeReport(output io.Writer, report analyseReport) error {
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(report)
}
