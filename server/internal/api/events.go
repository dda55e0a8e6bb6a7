package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/events"
)

const (
	socketTokenTimeout      = 10 * time.Second
	socketWriteTimeout      = 10 * time.Second
	socketHeartbeatInterval = 25 * time.Second
	maxSocketMessageBytes   = 2 << 10
	socketBufferBytes       = 256
	closeCodeUnauthorized   = 4401
)

var errSubscriptionClosed = errors.New("event subscription closed")

// streamEvents serves GET /events.
func (s *Server) streamEvents(c *gin.Context) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// The token in the first message authenticates, not a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			s.writeError(c, apperror.New(apperror.KindInvalid, "invalid_request", "the request is not a WebSocket handshake"))
		},
	}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	// Returning frees the request and its 8 KB of buffers, which thousands of sockets would otherwise hold.
	go s.runSocket(socket)
}

// runSocket serves socket until the client, its session or the event bus ends, and closes it.
func (s *Server) runSocket(socket *websocket.Conn) {
	defer func() { _ = socket.Close() }()

	closeCode := websocket.CloseTryAgainLater
	refusal, isRefused := errors.AsType[*apperror.Error](s.serveSocket(context.Background(), socket))
	if isRefused && refusal.Kind == apperror.KindUnauthorized {
		closeCode = closeCodeUnauthorized
	}
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// serveSocket is the socket's only writer of messages. It returns the reason that the stream ended.
func (s *Server) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	token, err := readSocketToken(socket)
	if err != nil {
		return err
	}
	user, _, err := s.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	received, unsubscribe := s.Events.Subscribe(user.ID)
	defer unsubscribe()
	go func() {
		defer unsubscribe()
		// The client sends nothing more, so this returns when it closes the socket or breaks the protocol.
		_, _, _ = socket.NextReader()
	}()

	event := events.Event{Type: events.Ready}
	for {
		if err := writeSocketEvent(socket, event); err != nil {
			return err
		}
		if event, err = waitForEvent(received); err != nil {
			return err
		}
		// A session that has been revoked receives nothing further.
		if _, _, err := s.Accounts.Authenticate(ctx, token); err != nil {
			return err
		}
	}
}

func readSocketToken(socket *websocket.Conn) (string, error) {
	var message struct {
		Token string `json:"token"`
	}
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketTokenTimeout)); err != nil {
		return "", err
	}
	if err := socket.ReadJSON(&message); err != nil {
		return "", err
	}
	return message.Token, socket.SetReadDeadline(time.Time{})
}

func waitForEvent(received <-chan *events.Event) (events.Event, error) {
	select {
	case event, isOpen := <-received:
		if !isOpen {
			return events.Event{}, errSubscriptionClosed
		}
		return *event, nil
	case <-time.After(socketHeartbeatInterval):
		return events.Event{Type: events.Heartbeat}, nil
	}
}

func writeSocketEvent(socket *websocket.Conn, event events.Event) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}
