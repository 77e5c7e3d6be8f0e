package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"mongkon/server/internal/catalog"
	"mongkon/server/internal/config"
	"mongkon/server/internal/database"
	"mongkon/server/internal/storage"
)

type publishSettings struct {
	Database config.Database
	Storage  config.Storage
}

func newPublishCommand() *cobra.Command {
	var contentDirectory string
	var isDryRun bool
	command := &cobra.Command{
		Use:   "publish",
		Short: "Validate the styles and lessons, then write their rows and media",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			content, err := catalog.ReadContent(contentDirectory)
			if err != nil {
				return fmt.Errorf("invalid content:\n%w", err)
			}
			outcome := "Validated"
			if !isDryRun {
				if err := publishContent(command.Context(), content); err != nil {
					return err
				}
				outcome = "Published"
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "%s %d styles and %d lessons.\n", outcome, len(content.Styles), len(content.Lessons))
			return err
		},
	}
	command.Flags().StringVar(&contentDirectory, "content", "content", "directory that holds styles/ and lessons/")
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "only validate; needs no database or storage")
	return command
}

func publishContent(ctx context.Context, content catalog.Content) error {
	settings, err := config.Load[publishSettings]()
	if err != nil {
		return err
	}
	bucket, err := storage.OpenURL(ctx, settings.Storage.URL)
	if err != nil {
		return err
	}
	defer bucket.Close()
	db, err := database.Open(settings.Database.URL, settings.Database.PoolSize)
	if err != nil {
		return err
	}
	return errors.Join(catalog.PublishContent(ctx, db, bucket, content), database.Close(db))
}
