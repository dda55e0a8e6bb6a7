package storage

import (
	"errors"
	"time"

	"tongzhuo/server/internal/apperror"
	"tongzhuo/server/internal/speech"
)

const minRecordingDuration = time.Second

var (
	errInvalidAudio      = apperror.New(apperror.KindInvalid, "invalid_audio", "file must be a mono 16-bit PCM WAV at 8 to 48 kHz")
	errRecordingTooShort = apperror.New(apperror.KindInvalid, "recording_too_short", "file must last at least 1 s")
	errRecordingTooLong  = apperror.New(apperror.KindInvalid, "recording_too_long", "file must last at most 120 s")
)

// DecodeRecording returns the audio of an uploaded WAV file that is within the recording limits.
func DecodeRecording(data []byte) (speech.Audio, error) {
	audio, err := speech.DecodeWAV(data)
	if speechErr, ok := errors.AsType[*speech.Error](err); ok && speechErr.Code == speech.CodeAudioTooLong {
		return audio, errRecordingTooLong
	}
	if err != nil {
		return audio, errInvalidAudio
	}
	if audio.Duration() < minRecordingDuration {
		return audio, errRecordingTooShort
	}
	return audio, nil
}
