package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/mail"
)

// startSMTPServer accepts one connection, offers no TLS, and reports the message that it receives.
func startSMTPServer(t *testing.T) (mail.Config, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	received := make(chan string, 1)
	go func() {
		if socket, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(socket), received)
		}
	}()
	port := listener.Addr().(*net.TCPAddr).Port
	return mail.Config{Host: "127.0.0.1", Port: port, From: "Tongzhuo <no-reply@example.com>"}, received
}

func serveSMTP(connection *textproto.Conn, received chan<- string) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch command {
		case "DATA":
			_ = connection.PrintfLine("354 continue")
			content, _ := connection.ReadDotBytes()
			received <- string(content)
		case "QUIT":
			reply = "221 closing"
		}
	}
}

func TestSendKeepsChineseSubjectAndBody(t *testing.T) {
	config, received := startSMTPServer(t)
	config.Security = "none"
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "mei@example.com", Subject: "验证码", Body: "你好"}))

	message, err := netmail.ReadMessage(strings.NewReader(<-received))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, []string{"<mei@example.com>", "验证码", "你好"}, []string{message.Header.Get("To"), subject, strings.TrimSpace(string(body))})
}

func TestSendRefusesAServerWithoutSTARTTLS(t *testing.T) {
	config, _ := startSMTPServer(t)
	config.Security = "starttls"
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "mei@example.com"}), "STARTTLS")
}

func TestNewSMTPSenderNamesTheInvalidVariable(t *testing.T) {
	for variable, config := range map[string]mail.Config{
		"SMTP_SECURITY": {Host: "127.0.0.1", Port: 25, From: "a@example.com", Security: "maybe"},
		"SMTP_FROM":     {Host: "127.0.0.1", Port: 25, Security: "none"},
	} {
		_, err := mail.NewSMTPSender(config)
		assert.ErrorContains(t, err, variable)
	}
}
