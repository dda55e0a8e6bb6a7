package storage

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"tongzhuo/server/internal/apperror"
)

const (
	maxImageBytes   = 10 << 20
	maxImagePixels  = 50_000_000
	storedImageSide = 1024
	storedQuality   = 85
)

var (
	errInvalidImage  = apperror.New(apperror.KindInvalid, "invalid_image", "file must be a JPEG, PNG, GIF or WebP image")
	errImageTooLarge = apperror.New(apperror.KindTooLarge, "too_large", "file must be an image of at most 10 MiB and 50 megapixels")

	// decodedPixels bounds the memory of all the images being decoded to that of the largest allowed one.
	decodedPixels = semaphore.NewWeighted(maxImagePixels)
)

// reencodeImage returns an upright JPEG that fits storedImageSide and has no metadata.
func reencodeImage(ctx context.Context, data []byte) ([]byte, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width <= 0 || header.Height <= 0 {
		return nil, errInvalidImage
	}
	if len(data) > maxImageBytes || header.Width > maxImagePixels/header.Height {
		return nil, errImageTooLarge
	}
	pixelCount := int64(header.Width * header.Height)
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer decodedPixels.Release(pixelCount)

	decoded, err := imaging.Decode(bytes.NewReader(data),
		imaging.Backends(imaging.GO_IMAGE), imaging.AutoOrientation(true), imaging.Background(color.White))
	if err != nil {
		return nil, errInvalidImage
	}
	var output bytes.Buffer
	fitted := imaging.Fit(decoded, storedImageSide, storedImageSide, imaging.CatmullRom)
	if err := imaging.Encode(&output, fitted, imaging.JPEG, imaging.JPEGQuality(storedQuality)); err != nil {
		return nil, fmt.Errorf("encode image: %w", err)
	}
	return output.Bytes(), nil
}
