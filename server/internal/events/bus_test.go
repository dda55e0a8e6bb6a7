package events_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/events"
	"tongzhuo/server/test/testdb"
)

func openBus(t *testing.T, channelPrefix string) *events.Bus {
	t.Helper()
	options, err := redis.ParseURL(testdb.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	bus, err := events.Open(t.Context(), client, channelPrefix, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { _ = bus.Close() })
	return bus
}

func receiveEvent(t *testing.T, received <-chan *events.Event) (event *events.Event, isOpen bool) {
	t.Helper()
	select {
	case event, isOpen = <-received:
	case <-time.After(10 * time.Second):
		t.Fatal("no event within 10 s")
	}
	return event, isOpen
}

func TestEventReachesSubscriberOnAnotherInstance(t *testing.T) {
	prefix, userID := uuid.NewString(), uuid.New()
	received, _ := openBus(t, prefix).Subscribe(userID)
	expected := events.Event{Type: events.Marked, SubmissionID: uuid.New()}

	openBus(t, prefix).Publish(t.Context(), []uuid.UUID{userID}, expected)

	event, _ := receiveEvent(t, received)
	assert.Equal(t, expected, *event)
}

func TestSubscriberGetsNoEventOfAnotherUser(t *testing.T) {
	bus, userID := openBus(t, uuid.NewString()), uuid.New()
	received, _ := bus.Subscribe(userID)

	bus.Publish(t.Context(), []uuid.UUID{uuid.New()}, events.Event{Type: events.Failed})
	bus.Publish(t.Context(), []uuid.UUID{userID}, events.Event{Type: events.Marked})

	event, _ := receiveEvent(t, received)
	assert.Equal(t, events.Marked, event.Type)
}

func TestSlowSubscriberIsClosedWithoutBlockingOthers(t *testing.T) {
	const eventCount = 300
	bus, slowUserID, otherUserID := openBus(t, uuid.NewString()), uuid.New(), uuid.New()
	slow, _ := bus.Subscribe(slowUserID)
	other, _ := bus.Subscribe(otherUserID)

	for range eventCount {
		bus.Publish(t.Context(), []uuid.UUID{slowUserID}, events.Event{Type: events.HandedIn})
	}
	bus.Publish(t.Context(), []uuid.UUID{otherUserID}, events.Event{Type: events.Marked})

	receiveEvent(t, other)
	receivedCount := 0
	for range slow {
		receivedCount++
	}
	assert.Less(t, receivedCount, eventCount)
}

func TestCloseEndsSubscriptions(t *testing.T) {
	bus := openBus(t, uuid.NewString())
	received, unsubscribe := bus.Subscribe(uuid.New())
	defer unsubscribe()

	require.NoError(t, bus.Close())

	_, isOpen := receiveEvent(t, received)
	assert.False(t, isOpen)
}
