// Package events delivers change notifications to a user's connections on every server instance.
// Delivery is best effort: an event only tells the app to refetch, and a subscription that may have
// missed one is closed, which makes the app reconnect and refetch.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout = time.Second
	// subscriptionBuffer is allocated per socket, which is why subscriptions carry pointers.
	subscriptionBuffer = 256
)

// Type names what changed.
type Type string

// The event types.
const (
	AnswerScored Type = "answer_scored"
	Marking      Type = "marking"
	Marked       Type = "marked"
	Failed       Type = "failed"
	Returned     Type = "returned"
	Reopened     Type = "reopened"
	Published    Type = "published"
	HandedIn     Type = "handed_in"
)

// The types that a connection sends on its own; they are never published.
const (
	Ready     Type = "ready"
	Heartbeat Type = "heartbeat"
)

// Event identifies the resources that changed. An identifier that does not apply is uuid.Nil.
type Event struct {
	Type         Type      `json:"type"`
	SubmissionID uuid.UUID `json:"submissionId,omitzero"`
	AssignmentID uuid.UUID `json:"assignmentId,omitzero"`
	ClassID      uuid.UUID `json:"classId,omitzero"`
}

type envelope struct {
	UserIDs []uuid.UUID `json:"userIds"`
	Event   Event       `json:"event"`
}

// Bus publishes through Redis and fans out to this instance's subscriptions.
type Bus struct {
	redis   redis.UniversalClient
	channel string
	pubSub  *redis.PubSub
	logger  *slog.Logger

	mutex         sync.Mutex
	subscriptions map[uuid.UUID]map[chan *Event]struct{}
}

// Open subscribes to Redis. Buses exchange events when they share channelPrefix; Redis channels ignore
// the database number, so deployments and tests on one Redis need different prefixes.
func Open(ctx context.Context, client redis.UniversalClient, channelPrefix string, logger *slog.Logger) (*Bus, error) {
	bus := &Bus{
		redis:         client,
		channel:       channelPrefix + ":events",
		logger:        logger,
		subscriptions: map[uuid.UUID]map[chan *Event]struct{}{},
	}
	bus.pubSub = client.Subscribe(ctx, bus.channel)
	if _, err := bus.pubSub.Receive(ctx); err != nil {
		_ = bus.pubSub.Close()
		return nil, fmt.Errorf("subscribe to Redis channel %q: %w", bus.channel, err)
	}
	go bus.forwardMessages(bus.pubSub.ChannelWithSubscriptions())
	return bus, nil
}

// Close ends every subscription.
func (b *Bus) Close() error {
	return b.pubSub.Close()
}

// Publish sends event to userIDs. Call it after the commit. A failure is logged, not returned.
func (b *Bus) Publish(ctx context.Context, userIDs []uuid.UUID, event Event) {
	if len(userIDs) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()

	payload, err := json.Marshal(envelope{UserIDs: userIDs, Event: event})
	if err == nil {
		err = b.redis.Publish(ctx, b.channel, payload).Err()
	}
	if err != nil {
		b.logger.WarnContext(ctx, "publish event", "type", event.Type, "error", err)
	}
}

// Subscribe returns the events of userID until unsubscribe is called or the channel is closed.
func (b *Bus) Subscribe(userID uuid.UUID) (received <-chan *Event, unsubscribe func()) {
	subscription := make(chan *Event, subscriptionBuffer)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.subscriptions[userID] == nil {
		b.subscriptions[userID] = map[chan *Event]struct{}{}
	}
	b.subscriptions[userID][subscription] = struct{}{}
	return subscription, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.closeSubscription(userID, subscription)
	}
}

func (b *Bus) forwardMessages(messages <-chan any) {
	defer b.closeAllSubscriptions()
	for message := range messages {
		switch message := message.(type) {
		case *redis.Message:
			b.deliverPayload(message.Payload)
		case *redis.Subscription:
			// go-redis subscribed again after losing its connection, so events may be missing.
			b.closeAllSubscriptions()
		}
	}
}

func (b *Bus) deliverPayload(payload string) {
	var message envelope
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		b.logger.Warn("decode event", "error", err)
		return
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, userID := range message.UserIDs {
		for subscription := range b.subscriptions[userID] {
			select {
			case subscription <- &message.Event:
			default:
				b.closeSubscription(userID, subscription)
			}
		}
	}
}

func (b *Bus) closeAllSubscriptions() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for userID, subscriptions := range b.subscriptions {
		for subscription := range subscriptions {
			b.closeSubscription(userID, subscription)
		}
	}
}

// closeSubscription requires b.mutex and does nothing for a subscription that is already closed.
func (b *Bus) closeSubscription(userID uuid.UUID, subscription chan *Event) {
	if _, isOpen := b.subscriptions[userID][subscription]; !isOpen {
		return
	}
	close(subscription)
	delete(b.subscriptions[userID], subscription)
	if len(b.subscriptions[userID]) == 0 {
		delete(b.subscriptions, userID)
	}
}
