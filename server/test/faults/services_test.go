package faults_test

import (
	"context"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// postgresServer is a PostgreSQL cluster that belongs to one test. It listens only on a Unix socket.
type postgresServer struct {
	url             string
	directory       string
	binaryDirectory string
	// credential is set under root, as whom PostgreSQL refuses to run.
	credential *syscall.Credential
}

// createSocketDirectory replaces t.TempDir, whose path can exceed the length limit of a Unix socket.
func createSocketDirectory(t *testing.T) string {
	directory, err := os.MkdirTemp("", "faults")
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	return directory
}

// findProgram fails the test when the program is neither on PATH nor at fallbackPattern.
func findProgram(t *testing.T, name, fallbackPattern string) string {
	if path, err := exec.LookPath(name); err == nil {
		return path
	}
	paths, _ := filepath.Glob(fallbackPattern)
	require.NotEmpty(t, paths, "%s is not installed", name)
	return paths[len(paths)-1]
}

func startPostgres(t *testing.T) *postgresServer {
	server := &postgresServer{
		directory:       createSocketDirectory(t),
		binaryDirectory: filepath.Dir(findProgram(t, "initdb", "/usr/lib/postgresql/*/bin/initdb")),
	}
	server.url = "postgres://postgres@/postgres?port=5432&host=" + server.directory
	if os.Geteuid() == 0 {
		account, err := user.Lookup("postgres")
		require.NoError(t, err)
		userID, _ := strconv.Atoi(account.Uid)
		groupID, _ := strconv.Atoi(account.Gid)
		require.NoError(t, os.Chown(server.directory, userID, groupID))
		server.credential = &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
	}
	require.NoError(t, server.runProgram("initdb", "--no-sync", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--locale=C"))
	require.NoError(t, server.start())
	t.Cleanup(func() { _ = server.crash() })
	return server
}

// start turns fsync off, which loses nothing when only the process crashes.
func (p *postgresServer) start() error {
	return p.runProgram("pg_ctl", "start", "--log=postgres.log", "--options=-h '' -p 5432 -F -k "+p.directory)
}

// crash stops PostgreSQL without a checkpoint, so the next start replays its log.
func (p *postgresServer) crash() error { return p.runProgram("pg_ctl", "stop", "--mode=immediate") }

func (p *postgresServer) runProgram(name string, arguments ...string) error {
	command := exec.Command(filepath.Join(p.binaryDirectory, name), append(arguments, "--pgdata=data")...)
	command.Dir, command.Stderr = p.directory, os.Stderr
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	return command.Run()
}

// redisServer is a Redis server that belongs to one test and stores nothing on disk.
type redisServer struct {
	url     string
	client  *redis.Client
	command *exec.Cmd
}

func startRedis(t *testing.T) *redisServer {
	socketPath := filepath.Join(createSocketDirectory(t), "redis.sock")
	server := &redisServer{
		url:     "unix://" + socketPath,
		client:  redis.NewClient(&redis.Options{Network: "unix", Addr: socketPath}),
		command: exec.Command(findProgram(t, "redis-server", ""), "--port", "0", "--unixsocket", socketPath, "--save", ""),
	}
	require.NoError(t, server.command.Start())
	t.Cleanup(func() {
		_ = server.client.Close()
		server.kill()
	})
	require.Eventually(t, func() bool {
		_, err := os.Stat(socketPath)
		return err == nil && server.client.Ping(context.Background()).Err() == nil
	}, testTimeout, 10*time.Millisecond)
	return server
}

func (r *redisServer) kill() {
	_ = r.command.Process.Kill()
	_ = r.command.Wait()
}

// restartEmpty loses every key and subscription.
func (r *redisServer) restartEmpty() error {
	r.kill()
	r.command = exec.Command(r.command.Path, r.command.Args[1:]...)
	return r.command.Start()
}
