package storage_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tongzhuo/server/internal/contract"
	"tongzhuo/server/test/testapp"
)

func sendFile(client *testapp.Client, id uuid.UUID, kind string, data []byte) testapp.Response {
	return client.Send("PUT", "/files/"+id.String(), testapp.Form{Fields: map[string]string{"kind": kind}, File: data})
}

func downloadImage(t *testing.T, app *testapp.App, data []byte) (image.Image, []byte) {
	file := app.CreateTeacher().UploadFile(contract.FileKindImage, data)
	body := app.NewAnonymous().Send("GET", file.URL, nil).RequireSuccess().Body
	decoded, err := jpeg.Decode(bytes.NewReader(body))
	require.NoError(t, err)
	return decoded, body
}

func TestImageIsScaledDown(t *testing.T) {
	decoded, _ := downloadImage(t, testapp.Start(t), testapp.BuildPNG(2048, 64))

	assert.Equal(t, image.Pt(1024, 32), decoded.Bounds().Size())
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	decoded, _ := downloadImage(t, testapp.Start(t), testapp.BuildPNG(8, 8))

	red, _, _, _ := decoded.At(4, 4).RGBA()
	assert.Greater(t, red, uint32(0xF000))
}

func TestPhotoIsTurnedUprightAndLosesItsEXIF(t *testing.T) {
	// An APP1 segment with one EXIF entry: orientation 6, a quarter turn.
	const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewRGBA(image.Rect(0, 0, 40, 20)), nil))

	decoded, body := downloadImage(t, testapp.Start(t), slices.Insert(photo.Bytes(), 2, []byte(exifSegment)...))

	assert.Equal(t, image.Pt(20, 40), decoded.Bounds().Size())
	assert.NotContains(t, string(body), "Exif")
}

func TestUploadRefusesBadFiles(t *testing.T) {
	// Only the header of this PNG claims 64 megapixels.
	hugeImage := testapp.BuildPNG(1, 1)
	binary.BigEndian.PutUint32(hugeImage[16:], 8000)
	binary.BigEndian.PutUint32(hugeImage[20:], 8000)
	binary.BigEndian.PutUint32(hugeImage[29:], crc32.ChecksumIEEE(hugeImage[12:29]))
	student := testapp.Start(t).CreateStudent()
	for _, test := range []struct {
		kind   string
		data   []byte
		status int
		code   string
	}{
		{"image", []byte("not an image"), http.StatusBadRequest, "invalid_image"},
		{"image", hugeImage, http.StatusRequestEntityTooLarge, "too_large"},
		{"audio", []byte("not a recording"), http.StatusBadRequest, "invalid_audio"},
		{"audio", testapp.BuildWAV(500 * time.Millisecond), http.StatusBadRequest, "recording_too_short"},
		{"audio", testapp.BuildWAV(125 * time.Second), http.StatusBadRequest, "recording_too_long"},
		{"video", []byte("anything"), http.StatusBadRequest, "invalid_request"},
		{"audio", nil, http.StatusBadRequest, "invalid_request"},
	} {
		sendFile(student, uuid.New(), test.kind, test.data).RequireError(test.status, test.code)
	}
}

func TestReplayedUploadSucceeds(t *testing.T) {
	student, id, recording := testapp.Start(t).CreateStudent(), uuid.New(), testapp.BuildWAV(time.Second)
	first := sendFile(student, id, "audio", recording).RequireSuccess()

	assert.Equal(t, first.Body, sendFile(student, id, "audio", recording).Body)
}

func TestUploadCannotReplaceAnotherUsersFile(t *testing.T) {
	app := testapp.Start(t)
	file := app.CreateStudent().UploadFile(contract.FileKindAudio, testapp.BuildWAV(time.Second))

	sendFile(app.CreateStudent(), file.ID, "audio", testapp.BuildWAV(2*time.Second)).RequireError(http.StatusConflict, "id_conflict")
}

func TestRecordingIsServedInRangesWithItsContentType(t *testing.T) {
	app := testapp.Start(t)
	request := app.NewAnonymous().NewRequest("GET", app.CreateStudent().UploadFile(contract.FileKindAudio, testapp.BuildWAV(time.Second)).URL, nil)
	request.Header.Set("Range", "bytes=0-1")

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusPartialContent, response.StatusCode)
	assert.Equal(t, "audio/wav", response.Header.Get("Content-Type"))
}

func TestSignatureOpensOnlyItsOwnFile(t *testing.T) {
	app := testapp.Start(t)
	teacher := app.CreateTeacher()
	first, second := teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2)), teacher.UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2))

	path := strings.Replace(first.URL, first.ID.String(), second.ID.String(), 1)

	app.NewAnonymous().Send("GET", path, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestSignedPathExpires(t *testing.T) {
	app := testapp.Start(t)
	file := app.CreateTeacher().UploadFile(contract.FileKindImage, testapp.BuildPNG(2, 2))

	app.AdvanceClock(49 * time.Hour)

	app.NewAnonymous().Send("GET", file.URL, nil).RequireError(http.StatusNotFound, "not_found")
}
