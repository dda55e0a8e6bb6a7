package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAnnotateLinesPrintsOneArrayPerLine(t *testing.T) {
	var output strings.Builder

	require.NoError(t, annotateLines(strings.NewReader("12本。\r\n\n好"), &output))

	require.Equal(t, `["shi2 er4","","ben3",""]`+"\n[]\n"+`["hao3"]`+"\n", output.String())
}
