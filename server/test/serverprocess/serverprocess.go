// Package serverprocess runs the production server as a child process, on loopback, so that it can
// be measured and killed. The child is the calling executable, which must call RunIfChild first.
package serverprocess

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"runtime/pprof"
	"strings"
	"sync"
	"syscall"

	"tongzhuo/server/internal/app"
)

const (
	childVariable = "RUN_AS_SERVER"
	// CPUProfileVariable names the file that receives the server's CPU profile when it stops.
	CPUProfileVariable = "CPU_PROFILE"
	maxLogBytes        = 16 << 10
)

// RunIfChild runs the server and exits if Start started this process.
func RunIfChild() {
	if os.Getenv(childVariable) == "" {
		return
	}
	go func() {
		// The parent holds the other end of stdin, so the server cannot outlive it.
		_, _ = io.Copy(io.Discard, os.Stdin)
		os.Exit(1)
	}()
	if path := os.Getenv(CPUProfileVariable); path != "" {
		file, err := os.Create(path)
		if err != nil || pprof.StartCPUProfile(file) != nil {
			panic("cannot write a CPU profile to " + path)
		}
	}
	status := app.RunProcess()
	pprof.StopCPUProfile()
	os.Exit(status)
}

// Process is a running server.
type Process struct {
	URL string
	PID int

	command *exec.Cmd
	// wait returns the exit error, once the whole log has been read.
	wait     func() error
	problems bytes.Buffer
}

// Start returns once the server answers. Of the caller's own variables, the server gets only those
// of libpq and the Go runtime, so it reaches no real provider or mail server.
func Start(environment map[string]string) (*Process, error) {
	executable, err := os.Executable()
	if err != nil {
		return nil, err
	}
	command := exec.Command(executable)
	command.Env = buildEnvironment(environment)
	_, stdinErr := command.StdinPipe()
	log, stderrErr := command.StderrPipe()
	if err := errors.Join(stdinErr, stderrErr, command.Start()); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}

	process := &Process{PID: command.Process.Pid, command: command}
	addresses := make(chan string, 1)
	go process.readLog(log, addresses)
	process.wait = sync.OnceValue(func() error {
		<-addresses
		return command.Wait()
	})
	address, isListening := <-addresses
	if !isListening {
		return nil, fmt.Errorf("server exited at start: %w\n%s", process.wait(), process.ReadProblems())
	}
	process.URL = "http://" + address
	// The server accepts connections before it has loaded the dictionary, and answers afterwards.
	response, err := http.Get(process.URL + "/health")
	if err != nil {
		process.Kill()
		return nil, fmt.Errorf("server does not answer: %w\n%s", err, process.ReadProblems())
	}
	return process, response.Body.Close()
}

func buildEnvironment(environment map[string]string) []string {
	variables := []string{childVariable + "=true", "LISTEN_HOST=127.0.0.1", "PORT=0"}
	for _, variable := range os.Environ() {
		for _, prefix := range []string{"PG", "GO", "HOME=", "USER="} {
			if strings.HasPrefix(variable, prefix) {
				variables = append(variables, variable)
			}
		}
	}
	for name, value := range environment {
		variables = append(variables, name+"="+value)
	}
	return variables
}

// readLog sends the listening address, and closes addresses at the end of the log.
func (p *Process) readLog(log io.Reader, addresses chan<- string) {
	defer close(addresses)
	for lines := bufio.NewScanner(log); lines.Scan(); {
		var entry struct{ Level, Msg, Address string }
		_ = json.Unmarshal(lines.Bytes(), &entry) // A panic or a race report is not JSON, and is kept.
		if entry.Msg == "listening" {
			addresses <- entry.Address
		}
		if entry.Level != "INFO" && p.problems.Len() < maxLogBytes {
			p.problems.WriteString(lines.Text() + "\n")
		}
	}
}

// Stop sends SIGTERM and returns an error unless the server exits with status 0.
func (p *Process) Stop() error {
	_ = p.command.Process.Signal(syscall.SIGTERM) // It fails only when the server has exited already.
	return p.wait()
}

// Kill ends the server with SIGKILL.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.wait()
}

// ReadProblems returns the first warnings and errors of the log. Call it after Stop or Kill.
func (p *Process) ReadProblems() string { return p.problems.String() }
