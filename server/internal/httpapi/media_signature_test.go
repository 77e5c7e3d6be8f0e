package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mongkon/server/internal/apperror"
)

const clipKey = "users/1/2/clip.mp4"

var (
	testSigner  = mediaSigner("secret")
	windowStart = time.Date(2026, time.March, 2, 10, 0, 0, 0, time.UTC)
	windowEnd   = windowStart.Add(time.Hour - time.Second)
)

func TestSignedQueryIsStableWithinWindow(t *testing.T) {
	assert.Equal(t, testSigner.signKey(clipKey, windowStart), testSigner.signKey(clipKey, windowEnd))
}

func TestSignedQueryIsValidForAtLeastOneHour(t *testing.T) {
	query := testSigner.signKey(clipKey, windowEnd)

	assert.NoError(t, testSigner.verifyKey(clipKey, query, windowEnd.Add(time.Hour)))
}

func TestSignedQueryExpiresWithinTwoHours(t *testing.T) {
	query := testSigner.signKey(clipKey, windowStart)

	assert.ErrorIs(t, testSigner.verifyKey(clipKey, query, windowStart.Add(2*time.Hour)), apperror.ErrUnauthenticated)
}

func TestQuerySignedWithAnotherSecretIsRefused(t *testing.T) {
	query := mediaSigner("another secret").signKey(clipKey, windowStart)

	assert.ErrorIs(t, testSigner.verifyKey(clipKey, query, windowStart), apperror.ErrUnauthenticated)
}
