// Package config reads the server's settings from environment variables and validates them.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Database locates PostgreSQL.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"10" validate:"min=2"`
}

// Redis locates Redis. Namespace prefixes every key, queue and channel.
type Redis struct {
	URL       string `env:"REDIS_URL,notEmpty" validate:"uri"`
	Namespace string `env:"REDIS_NAMESPACE" envDefault:"mongkon"`
}

// Storage locates the object store: file:///directory or s3://bucket?region=….
type Storage struct {
	URL url.URL `env:"STORAGE_URL,notEmpty"`
}

// SMTP locates the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty" validate:"email"`
}

// Listener is the address that an API process binds. An empty Host means every interface.
type Listener struct {
	Host string `env:"LISTEN_HOST"`
	Port string `env:"PORT" envDefault:"8080" validate:"number"`
}

// API holds the settings of an API process.
type API struct {
	// SecretKey is the source of the keys that sign tokens, reset codes and media URLs.
	SecretKey string `env:"SECRET_KEY,notEmpty" validate:"min=32"`
	// UploadDirectory holds partial uploads. Every API process uses the same one.
	UploadDirectory string `env:"UPLOAD_DIRECTORY,notEmpty"`
	// UploadIdleTimeout ends an upload request that sends no byte for this long.
	UploadIdleTimeout time.Duration `env:"UPLOAD_IDLE_TIMEOUT" envDefault:"30s" validate:"gt=0"`
	// MaintenanceInterval is the period of the job that resumes lost work and removes expired data.
	MaintenanceInterval time.Duration `env:"MAINTENANCE_INTERVAL" envDefault:"30s" validate:"gt=0"`
	// TrustedProxies are the addresses whose X-Forwarded-For header names the client.
	TrustedProxies    []string           `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	IdentityProviders []IdentityProvider `envPrefix:"OIDC" validate:"unique=ID,dive"`
}

// IdentityProvider is an OpenID Connect provider, read from OIDC_0_ID, OIDC_0_NAME and so on.
type IdentityProvider struct {
	ID     string `env:"ID,notEmpty"`
	Name   string `env:"NAME,notEmpty"`
	Issuer string `env:"ISSUER,notEmpty" validate:"https_url"`
	// ClientIDs holds the OAuth client id of each platform, as in "ios:…,android:…".
	ClientIDs map[string]string `env:"CLIENT_IDS,notEmpty" validate:"dive,keys,oneof=ios android web,endkeys,required"`
}

// Worker holds the settings of a worker process.
type Worker struct {
	// Concurrency is the number of clips that the process handles at once.
	Concurrency int `env:"WORKER_CONCURRENCY" envDefault:"2" validate:"min=1"`
	// AnalysisTimeout bounds one attempt at analysing a clip.
	AnalysisTimeout time.Duration `env:"ANALYSIS_TIMEOUT" envDefault:"2m" validate:"gt=0,lte=10m"`
}

// Load reads a struct of settings from the process environment.
func Load[Settings any]() (Settings, error) {
	return Parse[Settings](nil)
}

// Parse reads a struct of settings from variables, or from the process environment when variables is nil.
// Its error names each invalid variable.
func Parse[Settings any](variables map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
	if err != nil {
		return settings, err
	}
	return settings, validateSettings(settings)
}

func validateSettings(settings any) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return variableName
	})
	err := validate.Struct(settings)
	fieldErrors, hasFieldErrors := errors.AsType[validator.ValidationErrors](err)
	if !hasFieldErrors {
		return err
	}
	var errs []error
	for _, fieldError := range fieldErrors {
		rule := strings.TrimSuffix(fieldError.Tag()+"="+fieldError.Param(), "=")
		errs = append(errs, fmt.Errorf("env: %s must satisfy %s", fieldError.Field(), rule))
	}
	return errors.Join(errs...)
}
