// Command server runs the Tongzhuo API and its background workers. It applies pending migrations
// at start and reads its settings from the environment.
package main

import (
	"os"

	"tongzhuo/server/internal/app"
)

func main() { os.Exit(app.RunProcess()) }
