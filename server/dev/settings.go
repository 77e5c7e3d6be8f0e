package main

import (
	"cmp"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"mongkon/server/internal/config"
)

// devSettings isolate one server from another through PORT, DATABASE_URL, REDIS_NAMESPACE and DATA_DIRECTORY.
type devSettings struct {
	Listener         config.Listener
	Database         config.Database
	Redis            config.Redis
	API              config.API
	Worker           config.Worker
	DataDirectory    string     `env:"DATA_DIRECTORY"`
	ContentDirectory string     `env:"CONTENT_DIRECTORY" envDefault:"content"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

// loadSettings supplies local defaults for the variables that cmd/mongkon requires.
func loadSettings() (devSettings, error) {
	variables := env.ToMap(os.Environ())
	setDefault := func(name, value string) { variables[name] = cmp.Or(variables[name], value) }
	setDefault("DATABASE_URL", "postgres:///mongkon_dev")
	setDefault("REDIS_URL", "redis://localhost:6379")
	setDefault("REDIS_NAMESPACE", "mongkon_dev")
	setDefault("SECRET_KEY", "development-only-secret-key-0123456789")
	setDefault("DATA_DIRECTORY", ".data")
	variables["UPLOAD_DIRECTORY"] = filepath.Join(variables["DATA_DIRECTORY"], "uploads")
	return config.Parse[devSettings](variables)
}

func (s devSettings) getStorageDirectory() string {
	return filepath.Join(s.DataDirectory, "storage")
}

func (s devSettings) getMailDirectory() string {
	return filepath.Join(s.DataDirectory, "mail")
}
