package app

import (
	"tongzhuo/server/internal/account"
	"tongzhuo/server/internal/api"
	"tongzhuo/server/internal/mail"
	"tongzhuo/server/internal/progress"
	"tongzhuo/server/internal/ratelimit"
	"tongzhuo/server/internal/userdata"
)

// addAccountLifecycle needs the Accounts, Files and Submissions of services.
func (a *App) addAccountLifecycle(services *api.Server, limiter *ratelimit.Limiter, options Options) error {
	sender := options.MailSender
	if options.Config.Mail.Host != "" {
		var err error
		if sender, err = mail.NewSMTPSender(options.Config.Mail); err != nil {
			return err
		}
	}
	services.PasswordResets = account.NewPasswordResets(services.Accounts, sender, options.Logger)
	services.Progress = progress.NewService(a.DB, services.Submissions, options.Now)
	services.UserData = userdata.NewService(a.DB, services.Accounts, services.Files, limiter)
	a.closers = append(a.closers, func() error {
		services.PasswordResets.WaitForDeliveries()
		return nil
	})
	return nil
}
