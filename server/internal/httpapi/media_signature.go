package httpapi

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"mongkon/server/internal/apperror"
)

// signatureWindow is how long a signed URL stays the same, so that clients can cache it. It is valid for one more.
const signatureWindow = time.Hour

// mediaSigner is the secret that signs the URLs of private objects.
type mediaSigner []byte

// signKey returns the query that grants access to the object at key.
func (signer mediaSigner) signKey(key string, now time.Time) url.Values {
	expires := now.Truncate(signatureWindow).Add(2 * signatureWindow).Unix()
	return url.Values{"expires": {strconv.FormatInt(expires, 10)}, "signature": {signer.calculateSignature(key, expires)}}
}

func (signer mediaSigner) verifyKey(key string, query url.Values, now time.Time) error {
	expires, err := strconv.ParseInt(query.Get("expires"), 10, 64)
	if err != nil || !hmac.Equal([]byte(query.Get("signature")), []byte(signer.calculateSignature(key, expires))) {
		return fmt.Errorf("%w: URL signature is invalid", apperror.ErrUnauthenticated)
	}
	if now.Unix() >= expires {
		return fmt.Errorf("%w: URL has expired", apperror.ErrUnauthenticated)
	}
	return nil
}

func (signer mediaSigner) calculateSignature(key string, expires int64) string {
	hash := hmac.New(sha256.New, signer)
	fmt.Fprintf(hash, "%d:%s", expires, key)
	return base64.RawURLEncoding.EncodeToString(hash.Sum(nil))
}
