package main

import (
	"context"

	"github.com/spf13/cobra"

	"mongkon/server/internal/config"
	"mongkon/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return migrateDatabase(command.Context()) },
	}
}

func migrateDatabase(ctx context.Context) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.PoolSize)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}
