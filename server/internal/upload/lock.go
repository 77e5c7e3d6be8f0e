package upload

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"time"

	"github.com/gofrs/flock"
	tus "github.com/tus/tusd/v2/pkg/handler"
)

const lockPollInterval = 100 * time.Millisecond

// fileLock is an flock on the info file of an upload. tusd's own file locker stores a process id, which means
// nothing in another container or after a restart as process 1.
//
// A waiter asks for the lock by changing the file's modification time, so a resumed upload interrupts its stalled
// request at once.
type fileLock struct {
	file         *flock.Flock
	stopWatching context.CancelFunc
}

// NewLock implements tusd's Locker.
func (s *Store) NewLock(id string) (tus.Lock, error) {
	return &fileLock{file: flock.New(s.buildPath(id)+infoExtension, flock.SetFlag(os.O_RDWR))}, nil
}

func (l *fileLock) Lock(ctx context.Context, requestRelease func()) error {
	info, err := l.acquireFile(ctx)
	if errors.Is(err, fs.ErrNotExist) {
		err = tus.ErrNotFound
	}
	if err != nil {
		return errors.Join(err, l.file.Unlock())
	}
	var watchContext context.Context
	watchContext, l.stopWatching = context.WithCancel(context.Background())
	go l.watchForWaiter(watchContext, info.ModTime(), requestRelease)
	return nil
}

func (l *fileLock) Unlock() error {
	l.stopWatching()
	return l.file.Unlock()
}

func (l *fileLock) acquireFile(ctx context.Context) (fs.FileInfo, error) {
	for ctx.Err() == nil {
		isLocked, err := l.file.TryLock()
		if err != nil {
			return nil, err
		}
		if isLocked {
			return os.Stat(l.file.Path())
		}
		if err := os.Chtimes(l.file.Path(), time.Time{}, time.Now()); err != nil {
			return nil, err
		}
		time.Sleep(lockPollInterval)
	}
	return nil, tus.ErrLockTimeout
}

func (l *fileLock) watchForWaiter(ctx context.Context, modifiedAt time.Time, requestRelease func()) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(lockPollInterval):
			if info, err := os.Stat(l.file.Path()); err == nil && !info.ModTime().Equal(modifiedAt) {
				requestRelease()
				return
			}
		}
	}
}
