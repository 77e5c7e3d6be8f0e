package main

import (
	"context"

	"github.com/spf13/cobra"

	"mongkon/server/internal/analysis"
	"mongkon/server/internal/app"
	"mongkon/server/internal/config"
)

type workerSettings struct {
	Platform           platformSettings
	Worker             config.Worker
	ModelDirectory     string `env:"POSE_MODEL_DIRECTORY,notEmpty" validate:"dir"`
	RuntimeLibraryPath string `env:"ONNXRUNTIME_LIBRARY_PATH,notEmpty" validate:"file"`
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Analyse and transcode submitted clips",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runWorker(command.Context()) },
	}
}

func runWorker(ctx context.Context) error {
	settings, err := config.Load[workerSettings]()
	if err != nil {
		return err
	}
	if err := app.CheckVideoPrograms(); err != nil {
		return err
	}
	// The analyser is not closed: a task that exceeds the shutdown timeout uses it until the process exits.
	analyser, err := analysis.NewAnalyser(analysis.Options{
		ModelDirectory:     settings.ModelDirectory,
		RuntimeLibraryPath: settings.RuntimeLibraryPath,
	})
	if err != nil {
		return err
	}
	return withPlatform(ctx, settings.Platform, func(platform *app.Platform) error {
		platform.Logger.InfoContext(ctx, "worker is starting", "concurrency", settings.Worker.Concurrency)
		return app.RunWorker(ctx, platform, settings.Worker, analyser)
	})
}
