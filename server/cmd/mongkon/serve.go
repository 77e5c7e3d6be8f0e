package main

import (
	"context"
	"net"
	"net/http"
	"strings"

	"github.com/spf13/cobra"

	"mongkon/server/internal/app"
	"mongkon/server/internal/config"
	"mongkon/server/internal/mail"
)

type serveSettings struct {
	Platform platformSettings
	Listener config.Listener
	API      config.API
	SMTP     config.SMTP
	// PublicURL is the address at which the app reaches the API.
	PublicURL string `env:"PUBLIC_URL,notEmpty" validate:"http_url"`
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return serveAPI(command.Context()) },
	}
}

func serveAPI(ctx context.Context) error {
	settings, err := config.Load[serveSettings]()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	getBaseURL := func(*http.Request) string { return strings.TrimSuffix(settings.PublicURL, "/") }
	return withPlatform(ctx, settings.Platform, func(platform *app.Platform) error {
		api, err := app.NewAPI(platform, settings.API, mailer, getBaseURL)
		if err != nil {
			return err
		}
		listener, err := net.Listen("tcp", net.JoinHostPort(settings.Listener.Host, settings.Listener.Port))
		if err != nil {
			return err
		}
		platform.Logger.InfoContext(ctx, "API is listening", "address", listener.Addr().String())
		return api.Serve(ctx, listener)
	})
}
