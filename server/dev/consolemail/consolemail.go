// Package consolemail stands in for the SMTP server during development.
package consolemail

import (
	"context"
	"fmt"
	"net/http"

	"tongzhuo/server/internal/mail"
	"tongzhuo/server/test/fakemail"
)

// Route serves the body of the latest message to an address, for the browser tests.
const Route = "GET /dev/mail/{address}"

// Sender prints each message.
type Sender struct{ mailbox fakemail.Mailbox }

// Send prints message and keeps it for Route.
func (s *Sender) Send(ctx context.Context, message mail.Message) error {
	fmt.Printf("\nMail to %s: %s\n%s\n", message.To, message.Subject, message.Body)
	return s.mailbox.Send(ctx, message)
}

func (s *Sender) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	messages := s.mailbox.ListMessages(request.PathValue("address"))
	if len(messages) == 0 {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Content-Type", "text/plain; charset=utf-8")
	_, _ = fmt.Fprint(writer, messages[len(messages)-1].Body)
}
