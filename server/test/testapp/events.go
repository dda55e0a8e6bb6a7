package testapp

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/events"
)

const eventTimeout = 30 * time.Second

// EventStream is a client's live-updates WebSocket.
type EventStream struct {
	socket *websocket.Conn
	t      testing.TB
}

// DialEvents connects and sends token, without waiting for the server to accept it.
func (a *App) DialEvents(token string) *EventStream {
	a.t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(a.URL, "http")+"/events", nil)
	require.NoError(a.t, err)
	require.NoError(a.t, response.Body.Close())
	a.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(a.t, socket.WriteJSON(map[string]string{"token": token}))
	return &EventStream{socket: socket, t: a.t}
}

// OpenEvents returns a stream that receives this user's events from now on.
func (c *Client) OpenEvents() *EventStream {
	stream := c.app.DialEvents(c.Token)
	stream.WaitFor(events.Ready)
	return stream
}

// Read returns the next event, or the error that ended the stream.
func (s *EventStream) Read() (events.Event, error) {
	var event events.Event
	require.NoError(s.t, s.socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	err := s.socket.ReadJSON(&event)
	return event, err
}

// WaitFor skips events until one has eventType.
func (s *EventStream) WaitFor(eventType events.Type) events.Event {
	s.t.Helper()
	for {
		event, err := s.Read()
		require.NoError(s.t, err, "waiting for a %s event", eventType)
		require.NotEqual(s.t, events.Heartbeat, event.Type, "no %s event before a heartbeat", eventType)
		if event.Type == eventType {
			return event
		}
	}
}
