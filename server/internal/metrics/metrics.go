// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"context"
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"tongzhuo/server/internal/marking"
)

const probeTimeout = 2 * time.Second

var (
	dependencyUp = prometheus.NewDesc("tongzhuo_dependency_up",
		"1 if the dependency answered during this scrape.", []string{"dependency"}, nil)
	backlogAnswers = prometheus.NewDesc("tongzhuo_marking_backlog_answers",
		"Handed-in answers that wait for a mark, over all instances.", nil, nil)
	backlogAge = prometheus.NewDesc("tongzhuo_marking_backlog_age_seconds",
		"Time since the oldest of those answers was handed in.", nil, nil)
)

// Metrics is the registry of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns Metrics that query db, through pool, and Redis on each scrape.
func New(db *gorm.DB, pool *sql.DB, redisClient *redis.Client) *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "tongzhuo_request_duration_seconds",
			Help:    "Duration of finished HTTP requests.",
			Buckets: []float64{0.005, 0.025, 0.1, 0.3, 1, 3, 10, 30, 90},
		}, []string{"method", "route", "status"}),
	}
	metrics.registry.MustRegister(
		metrics.requestDurations,
		dependencyCollector{db: db, redis: redisClient},
		collectors.NewDBStatsCollector(pool, "tongzhuo"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return metrics
}

// ObserveRequest records a request by its route pattern, which is empty when no route matched.
func (m *Metrics) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// The client chooses the method of an unmatched request, and could create series without limit.
		method = ""
	}
	m.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler serves GET /metrics.
func (m *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// dependencyCollector counts the backlog in PostgreSQL, because the queue in Redis may lose or repeat tasks.
type dependencyCollector struct {
	db    *gorm.DB
	redis *redis.Client
}

func (dependencyCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- dependencyUp
	descriptions <- backlogAnswers
	descriptions <- backlogAge
}

func (c dependencyCollector) Collect(samples chan<- prometheus.Metric) {
	samples <- probeDependency("postgresql", func(ctx context.Context) error {
		backlog, err := marking.MeasureBacklog(c.db.WithContext(ctx))
		if err == nil {
			samples <- prometheus.MustNewConstMetric(backlogAnswers, prometheus.GaugeValue, float64(backlog.AnswerCount))
			samples <- prometheus.MustNewConstMetric(backlogAge, prometheus.GaugeValue, backlog.AgeSeconds)
		}
		return err
	})
	samples <- probeDependency("redis", func(ctx context.Context) error { return c.redis.Ping(ctx).Err() })
}

func probeDependency(name string, probe func(context.Context) error) prometheus.Metric {
	ctx, cancel := context.WithTimeout(context.Background(), probeTimeout)
	defer cancel()
	value := 0.0
	if probe(ctx) == nil {
		value = 1
	}
	return prometheus.MustNewConstMetric(dependencyUp, prometheus.GaugeValue, value, name)
}
