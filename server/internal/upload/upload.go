// Package upload keeps partial tus uploads in a directory that the API processes share.
package upload

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/tus/tusd/v2/pkg/filestore"
	tus "github.com/tus/tusd/v2/pkg/handler"
)

// infoExtension ends the name of the file in which tusd's filestore describes an upload.
const infoExtension = ".info"

// ErrIncomplete means that an upload has fewer bytes than its declared size.
var ErrIncomplete = errors.New("upload is incomplete")

// Store holds one upload per submission id.
type Store struct {
	files filestore.FileStore
}

// OpenStore opens the uploads in directory, which it creates when missing.
func OpenStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create upload directory: %w", err)
	}
	return &Store{files: filestore.New(directory)}, nil
}

// NewComposer returns the store in the form that a tusd handler takes.
func (s *Store) NewComposer() *tus.StoreComposer {
	composer := tus.NewStoreComposer()
	composer.UseCore(s.files)
	composer.UseLocker(s)
	return composer
}

// Create starts an upload that accepts exactly sizeBytes. An existing upload keeps its bytes.
func (s *Store) Create(ctx context.Context, id uuid.UUID, sizeBytes int64) error {
	_, err := s.files.GetUpload(ctx, id.String())
	if errors.Is(err, tus.ErrNotFound) {
		_, err = s.files.NewUpload(ctx, tus.FileInfo{ID: id.String(), Size: sizeBytes})
	}
	if err != nil {
		return fmt.Errorf("create upload id=%s: %w", id, err)
	}
	return nil
}

// Open returns the bytes of a complete upload, or ErrIncomplete.
func (s *Store) Open(ctx context.Context, id uuid.UUID) (io.ReadCloser, error) {
	upload, err := s.files.GetUpload(ctx, id.String())
	if err != nil {
		return nil, fmt.Errorf("open upload id=%s: %w", id, err)
	}
	info, err := upload.GetInfo(ctx)
	if err != nil {
		return nil, fmt.Errorf("read upload info id=%s: %w", id, err)
	}
	if info.Offset < info.Size {
		return nil, fmt.Errorf("%w: id=%s offset=%d size=%d", ErrIncomplete, id, info.Offset, info.Size)
	}
	return upload.GetReader(ctx)
}

// Delete removes whichever files of an upload exist.
func (s *Store) Delete(id uuid.UUID) error {
	path := s.buildPath(id.String())
	return errors.Join(os.RemoveAll(path), os.RemoveAll(path+infoExtension))
}

// ListIDs returns the id of every upload that has a file.
func (s *Store) ListIDs() ([]uuid.UUID, error) {
	entries, err := os.ReadDir(s.files.Path)
	if err != nil {
		return nil, fmt.Errorf("list uploads: %w", err)
	}
	var ids []uuid.UUID
	for _, entry := range entries {
		baseName, _, _ := strings.Cut(entry.Name(), ".")
		if id, err := uuid.Parse(baseName); err == nil {
			ids = append(ids, id)
		}
	}
	return slices.Compact(ids), nil
}

func (s *Store) buildPath(id string) string {
	return filepath.Join(s.files.Path, id)
}
