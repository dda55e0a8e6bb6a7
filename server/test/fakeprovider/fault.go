package fakeprovider

import (
	"net/http"

	"tongzhuo/server/test/providerprotocol"
)

// Fault is one way in which a real provider fails.
type Fault string

// The faults that Provider.Fail injects.
const (
	RateLimited  Fault = "status 429"
	Overloaded   Fault = "status 503"
	Stalled      Fault = "no reply until the client gives up"
	Disconnected Fault = "connection closed"
	HTMLPage     Fault = "status 200 with an HTML body"
	NoChoices    Fault = "no choices"
	EmptyContent Fault = "empty content"
	Malformed    Fault = "content that is not JSON"
	WrongShape   Fault = "JSON of another shape"
	// Truncated carries the valid canned reply, so only finish_reason reveals the fault.
	Truncated Fault = "finish_reason length"
)

// AllFaults lists every Fault, for table tests.
var AllFaults = []Fault{
	RateLimited, Overloaded, Stalled, Disconnected, HTMLPage, NoChoices, EmptyContent, Malformed, WrongShape, Truncated,
}

func (p *Provider) writeFault(writer http.ResponseWriter, request *http.Request, chat Request, fault Fault) {
	writeContent := func(content, finishReason string) {
		providerprotocol.WriteChatReply(writer, chat, providerprotocol.ChatReply{Content: content, FinishReason: finishReason})
	}
	switch fault {
	case RateLimited:
		providerprotocol.WriteError(writer, http.StatusTooManyRequests, "rate limited")
	case Overloaded:
		providerprotocol.WriteError(writer, http.StatusServiceUnavailable, "overloaded")
	case Stalled:
		p.waitFor(request, nil)
	case Disconnected:
		panic(http.ErrAbortHandler)
	case HTMLPage:
		writer.Header().Set("Content-Type", "text/html")
		_, _ = writer.Write([]byte("<html><body>Gateway</body></html>"))
	case NoChoices:
		writer.Header().Set("Content-Type", "application/json")
		_, _ = writer.Write([]byte(`{"choices":[]}`))
	case EmptyContent:
		writeContent("", "stop")
	case Malformed:
		writeContent(`{"overall": 80, "comment": "unterminated`, "stop")
	case WrongShape:
		writeContent(`{"unexpected": true}`, "stop")
	case Truncated:
		content, _ := p.buildContent(chat)
		writeContent(content, "length")
	}
}
