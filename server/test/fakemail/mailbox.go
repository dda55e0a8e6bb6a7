// Package fakemail captures mail in memory.
package fakemail

import (
	"context"
	"slices"
	"sync"

	"tongzhuo/server/internal/mail"
)

// Mailbox is a mail.Sender that keeps every message. Its zero value is ready to use.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send stores message.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages sent to address, oldest first.
func (m *Mailbox) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool { return message.To != address })
}
