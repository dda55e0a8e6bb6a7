package faults_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/fakeprovider"
	"tongzhuo/server/test/school"
)

func isListening(url string) bool {
	response, err := http.Get(url + "/health")
	return err == nil && response.Body.Close() == nil
}

func TestShutdownFinishesTheRunningRequest(t *testing.T) {
	d := prepareDeployment(t).start(1)
	server := d.servers[0]
	exitResult := make(chan error, 1)
	d.provider.SetReplyFunc("translate", func(fakeprovider.Request) any {
		go func() { exitResult <- server.Stop() }()
		assert.Eventually(t, func() bool { return !isListening(server.URL) }, testTimeout, 10*time.Millisecond)
		return map[string]string{"sourceLanguage": "en", "chinese": "茶"}
	})

	err := d.sendRequest(school.Request{Method: "POST", Path: "/ai/translate", Body: contract.TranslationRequest{Text: "tea"}})

	if assert.NoError(t, err) {
		assert.NoError(t, <-exitResult)
	}
}
