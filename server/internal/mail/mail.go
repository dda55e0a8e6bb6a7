// Package mail sends plain-text messages over SMTP.
package mail

import (
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Message is one plain-text mail.
type Message struct {
	To, Subject, Body string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Config describes the SMTP server. An empty Host turns mail off.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
}

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// SMTPSender is a Sender that opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates config without connecting.
func NewSMTPSender(config Config) (*SMTPSender, error) {
	security, isKnown := securityOptions[config.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q; it must be starttls, tls or none", config.Security)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address: %w", err)
	}
	options := []gomail.Option{security, gomail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send delivers message to the SMTP server.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := outgoing.From(s.from); err != nil {
		return err
	}
	if err := outgoing.To(message.To); err != nil {
		return err
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, outgoing)
}
