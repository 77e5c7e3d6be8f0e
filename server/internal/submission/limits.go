package submission

import (
	"fmt"

	"mongkon/server/internal/apperror"
)

// Users are told 2–15 s. The tolerance admits a recording that the camera stopped a few frames early or late.
const (
	minClipDurationSec = 1.95
	maxClipDurationSec = 15.5
	maxClipSizeBytes   = 100 << 20
)

func validateClipDuration(durationSec float64) error {
	if durationSec < minClipDurationSec {
		return fmt.Errorf("%w: durationSec=%g minimum=%g", apperror.ErrClipTooShort, durationSec, minClipDurationSec)
	}
	if durationSec > maxClipDurationSec {
		return fmt.Errorf("%w: durationSec=%g maximum=%g", apperror.ErrClipTooLong, durationSec, maxClipDurationSec)
	}
	return nil
}

func validateClipSize(sizeBytes int64) error {
	if sizeBytes > maxClipSizeBytes {
		return fmt.Errorf("%w: sizeBytes=%d maximum=%d", apperror.ErrClipTooLarge, sizeBytes, maxClipSizeBytes)
	}
	return nil
}
