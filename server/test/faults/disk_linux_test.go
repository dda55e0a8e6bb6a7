package faults_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"

	"tongzhuo/server/test/school"
	"tongzhuo/server/test/testapp"
)

func buildCompactPNG(t *testing.T) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewPaletted(image.Rect(0, 0, 1000, 1000), color.Palette{color.White})))
	return buffer.Bytes()
}

const limitBytes = 8 << 10

// limitFileSize makes the server's writes fail part-way, as a full disk does, without the privilege
// to mount a small file system.
func limitFileSize(t *testing.T, d *deployment) {
	require.NoError(t, unix.Prlimit(d.servers[0].PID, unix.RLIMIT_FSIZE, &unix.Rlimit{Cur: limitBytes, Max: limitBytes}, nil))
}

func TestFullDiskGivesClearErrorAndNoPartialFile(t *testing.T) {
	d := prepareDeployment(t).start(1)
	limitFileSize(t, d)
	// The recording fails while it arrives. The image arrives whole and fails when stored as a larger JPEG.
	uploads := map[string][]byte{"audio": testapp.BuildWAV(time.Second), "image": buildCompactPNG(t)}
	require.Less(t, len(uploads["image"]), limitBytes*3/4)

	for kind, file := range uploads {
		contentType, body := testapp.EncodeForm(t, testapp.Form{Fields: map[string]string{"kind": kind}, File: file})
		err := d.sendRequest(school.Request{Method: "PUT", Path: "/files/" + uuid.NewString(), Body: body, ContentType: contentType})

		assert.ErrorContains(t, err, `status 507: {"code":"storage_full"`, kind)
	}
	entries, err := os.ReadDir(d.environment["FILE_DIRECTORY"])
	require.NoError(t, err)
	assert.Empty(t, entries)
	var rowCount int64
	require.NoError(t, d.db.Table("files").Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestFullDiskGivesClearErrorForAnExport(t *testing.T) {
	d := prepareDeployment(t).start(1)
	contentType, body := testapp.EncodeForm(t, testapp.Form{Fields: map[string]string{"kind": "audio"}, File: testapp.BuildWAV(time.Second)})
	require.NoError(t, d.sendRequest(school.Request{Method: "PUT", Path: "/files/" + uuid.NewString(), Body: body, ContentType: contentType}))
	limitFileSize(t, d)

	err := d.sendRequest(school.Request{Method: "GET", Path: "/account/export"})

	assert.ErrorContains(t, err, `status 507: {"code":"storage_full"`)
}
