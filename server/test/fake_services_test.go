package test

import (
	"context"
	"errors"
	"io"
	"sync/atomic"

	"mongkon/server/internal/mail"
	"mongkon/server/internal/storage"
)

// fakeMailer delivers each message to the test.
type fakeMailer chan mail.Message

func newFakeMailer() fakeMailer {
	return make(fakeMailer, 100)
}

func (m fakeMailer) SendMessage(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

var errStorageReadOnly = errors.New("storage is read-only")

// faultyStore is a real store whose Put and DeletePrefix fail while isReadOnly is set.
type faultyStore struct {
	storage.Store
	isReadOnly atomic.Bool
}

func (s *faultyStore) Put(ctx context.Context, key, contentType string, content io.Reader) error {
	if s.isReadOnly.Load() {
		return errStorageReadOnly
	}
	return s.Store.Put(ctx, key, contentType, content)
}

func (s *faultyStore) DeletePrefix(ctx context.Context, prefix string) error {
	if s.isReadOnly.Load() {
		return errStorageReadOnly
	}
	return s.Store.DeletePrefix(ctx, prefix)
}
