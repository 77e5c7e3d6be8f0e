// Package storage keeps clips, thumbnails and lesson media on disk or in an S3 bucket.
package storage

import (
	"context"
	"io"
	"regexp"
	"time"
)

// PublicPrefix starts the key of every object that is served without a signature. Such a key contains a hash of
// the content, because clients cache the object indefinitely.
const PublicPrefix = "content/"

var publicKeyPattern = regexp.MustCompile(`^` + PublicPrefix + `[0-9a-f]{64}\.[a-z0-9]{3,4}$`)

// IsPublicKey reports whether key is PublicPrefix, a SHA-256 hash and a file extension.
func IsPublicKey(key string) bool {
	return publicKeyPattern.MatchString(key)
}

// Store holds objects under slash-separated keys.
type Store interface {
	// Put writes an object atomically and replaces any previous one.
	Put(ctx context.Context, key, contentType string, content io.Reader) error
	// Open returns apperror.ErrNotFound for a missing object.
	Open(ctx context.Context, key string) (Object, error)
	Exists(ctx context.Context, key string) (bool, error)
	// Delete succeeds for a missing object.
	Delete(ctx context.Context, key string) error
	// DeletePrefix deletes every object whose key starts with prefix, which ends with a slash.
	DeletePrefix(ctx context.Context, prefix string) error
}

// Object is the content of a stored object. It is seekable, so that it can be served in byte ranges.
type Object interface {
	io.ReadSeekCloser
	ContentType() string
	ModTime() time.Time
}
