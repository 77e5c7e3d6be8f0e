// Package events carries submission changes through Redis to whichever API process holds the user's connection.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// subscriptionBufferSize is the backlog above which a slow subscriber misses events.
const subscriptionBufferSize = 32

// Event reports that a submission changed or was deleted. Delivery is at most once.
type Event struct {
	UserID       uuid.UUID `json:"userId"`
	SubmissionID uuid.UUID `json:"submissionId"`
	Status       string    `json:"status,omitempty"`
	IsDeleted    bool      `json:"isDeleted,omitempty"`
}

// Bus publishes events, and distributes them to the subscribers in this process.
type Bus struct {
	client      *redis.Client
	channelName string
	logger      *slog.Logger

	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]chan Event
}

// NewBus returns a bus on the Redis channel of namespace.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{
		client:        client,
		channelName:   namespace + ":events",
		logger:        logger,
		subscriptions: map[uuid.UUID][]chan Event{},
	}
}

// Publish sends event to every process that runs a bus.
func (b *Bus) Publish(ctx context.Context, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event: %w", err)
	}
	return b.client.Publish(ctx, b.channelName, payload).Err()
}

// Subscribe returns the events of one user. They arrive after Start.
func (b *Bus) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscription := make(chan Event, subscriptionBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscriptions[userID] = append(b.subscriptions[userID], subscription)

	return subscription, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.subscriptions[userID] = slices.DeleteFunc(b.subscriptions[userID], func(other chan Event) bool {
			return other == subscription
		})
		if len(b.subscriptions[userID]) == 0 {
			delete(b.subscriptions, userID)
		}
	}
}

// Start distributes events in the background until ctx ends. The Redis client subscribes again after a lost connection.
func (b *Bus) Start(ctx context.Context) {
	redisSubscription := b.client.Subscribe(ctx, b.channelName)
	context.AfterFunc(ctx, func() { _ = redisSubscription.Close() })
	go b.distributeMessages(redisSubscription.Channel())
}

func (b *Bus) distributeMessages(messages <-chan *redis.Message) {
	for message := range messages {
		var event Event
		if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
			b.logger.Error("event is not valid JSON", "error", err)
			continue
		}
		b.distributeEvent(event)
	}
}

func (b *Bus) distributeEvent(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscription := range b.subscriptions[event.UserID] {
		select {
		case subscription <- event:
		default:
		}
	}
}
