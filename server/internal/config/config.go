// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"tongzhuo/server/internal/ai"
	"tongzhuo/server/internal/aiquota"
	"tongzhuo/server/internal/mail"
	"tongzhuo/server/internal/marking"
	"tongzhuo/server/internal/storage"
)

const minSecretLength = 32

// Config holds every setting; docs/configuration.md describes each variable.
type Config struct {
	ListenHost       string   `env:"LISTEN_HOST"`
	Port             int      `env:"PORT" envDefault:"8080"`
	MetricsAddress   string   `env:"METRICS_ADDRESS"`
	DatabaseURL      string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int      `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string   `env:"REDIS_URL,notEmpty"`
	RedisPrefix      string   `env:"REDIS_PREFIX" envDefault:"tongzhuo"`
	SecretKey        string   `env:"SECRET_KEY,notEmpty"`
	FileDirectory    string   `env:"FILE_DIRECTORY,notEmpty"`
	TrustedProxies   []string `env:"TRUSTED_PROXIES"`
	CORSOrigins      []string `env:"CORS_ORIGINS"`

	AI      ai.Config
	AIQuota aiquota.Config
	Mail    mail.Config
	Marking marking.Config
	Uploads storage.Limits
}

// Parse builds a Config from environment, a map of variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.SecretKey) < minSecretLength {
		return Config{}, fmt.Errorf("SECRET_KEY has %d bytes; it needs at least %d", len(config.SecretKey), minSecretLength)
	}
	if config.DatabasePoolSize < 2 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE is %d; it must be at least 2", config.DatabasePoolSize)
	}
	if uploads := config.Uploads; uploads.MegabyteCount < 1 || uploads.FileCount < 1 {
		return Config{}, fmt.Errorf("UPLOAD_DAILY_MEGABYTES is %d and UPLOAD_DAILY_FILES is %d; each must be at least 1", uploads.MegabyteCount, uploads.FileCount)
	}
	return config, nil
}
