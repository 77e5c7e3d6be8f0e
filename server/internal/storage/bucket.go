package storage

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"path/filepath"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 URL scheme.
	"gocloud.dev/gcerrors"

	"mongkon/server/internal/apperror"
)

// Bucket implements Store with gocloud.dev/blob.
type Bucket struct {
	bucket *blob.Bucket
	// directory is empty for a bucket that is not on disk.
	directory string
}

// OpenDirectory opens a bucket in directory, which it creates when missing.
func OpenDirectory(directory string) (*Bucket, error) {
	// NoTempDir keeps the rename that ends a write on one file system.
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{CreateDir: true, NoTempDir: true, DirFileMode: 0o700})
	if err != nil {
		return nil, fmt.Errorf("open storage directory=%q: %w", directory, err)
	}
	return &Bucket{bucket: bucket, directory: directory}, nil
}

// OpenURL opens file:///directory or s3://bucket?region=….
func OpenURL(ctx context.Context, storageURL url.URL) (*Bucket, error) {
	if storageURL.Scheme == fileblob.Scheme {
		if storageURL.Host != "" || storageURL.Path == "" {
			return nil, fmt.Errorf("open storage: expected file:///absolute/directory, url=%q", storageURL.String())
		}
		return OpenDirectory(storageURL.Path)
	}
	bucket, err := blob.OpenBucket(ctx, storageURL.String())
	if err != nil {
		return nil, fmt.Errorf("open storage: %w", err)
	}
	return &Bucket{bucket: bucket}, nil
}

// Put implements Store.
func (b *Bucket) Put(ctx context.Context, key, contentType string, content io.Reader) error {
	ctx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()
	writer, err := b.bucket.NewWriter(ctx, key, &blob.WriterOptions{ContentType: contentType})
	if err != nil {
		return fmt.Errorf("create object key=%q: %w", key, err)
	}
	// Close commits the bytes written so far unless ctx is cancelled, which blob's own Upload does not do.
	if _, err = io.Copy(writer, content); err != nil {
		abortWrite()
	}
	if err := cmp.Or(err, writer.Close()); err != nil {
		return fmt.Errorf("write object key=%q: %w", key, err)
	}
	return nil
}

// Open implements Store.
func (b *Bucket) Open(ctx context.Context, key string) (Object, error) {
	reader, err := b.bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, fmt.Errorf("%w: object key=%q", apperror.ErrNotFound, key)
	}
	if err != nil {
		return nil, fmt.Errorf("open object key=%q: %w", key, err)
	}
	return reader, nil
}

// Exists implements Store.
func (b *Bucket) Exists(ctx context.Context, key string) (bool, error) {
	exists, err := b.bucket.Exists(ctx, key)
	if err != nil {
		return false, fmt.Errorf("find object key=%q: %w", key, err)
	}
	return exists, nil
}

// Delete implements Store.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	if err := b.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
		return fmt.Errorf("delete object key=%q: %w", key, err)
	}
	return nil
}

// DeletePrefix implements Store.
func (b *Bucket) DeletePrefix(ctx context.Context, prefix string) error {
	if b.directory != "" {
		// fileblob would leave the directories, which are named after users and submissions.
		return os.RemoveAll(filepath.Join(b.directory, prefix))
	}
	objects := b.bucket.List(&blob.ListOptions{Prefix: prefix})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list objects prefix=%q: %w", prefix, err)
		}
		if err := b.Delete(ctx, object.Key); err != nil {
			return err
		}
	}
}

// Close releases the bucket.
func (b *Bucket) Close() error {
	return b.bucket.Close()
}
