package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"mongkon/server/internal/app"
	"mongkon/server/internal/events"
	"mongkon/server/internal/profile"
	"mongkon/server/internal/submission"
)

// seedHistory gives the trained login the results of trainingSessions, unless it already has XP. One transaction
// holds them all, so an interrupted start leaves no partial history.
func seedHistory(ctx context.Context, platform *app.Platform, contentDirectory string) error {
	db := platform.DB.WithContext(ctx)
	var userIDs []uuid.UUID
	err := db.Model(&profile.Profile{}).Joins("JOIN users ON users.id = user_id").
		Where("email = ? AND locked_at IS NULL AND total_xp = 0", trainedUserEmail).Pluck("user_id", &userIDs).Error
	if err != nil || len(userIDs) == 0 {
		return err
	}

	attempts := planAttempts(time.Now())
	clips, err := loadSampleClips(attempts, contentDirectory)
	if err != nil {
		return fmt.Errorf("seed history: %w", err)
	}
	writer := historyWriter{platform: platform, userID: userIDs[0], clips: clips, random: rand.New(rand.NewPCG(1, 1))}
	if err := db.Transaction(func(tx *gorm.DB) error { return writer.writeResults(ctx, tx, attempts) }); err != nil {
		return err
	}

	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, attempt := range attempts {
		group.Go(func() error { return writer.newProcessor(db, attempt).CreatePlaybackCopy(ctx, attempt.submissionID) })
	}
	return group.Wait()
}

type historyWriter struct {
	platform *app.Platform
	userID   uuid.UUID
	clips    map[string]*sampleClip
	random   *rand.Rand
}

func (w historyWriter) writeResults(ctx context.Context, tx *gorm.DB, attempts []plannedAttempt) error {
	startTime := attempts[0].submittedAt
	update := profile.Update{DisplayName: new("Test Fighter"), StyleID: new("muay_tae")}
	if err := profile.UpdateProfile(tx, w.userID, update, startTime); err != nil {
		return err
	}
	if err := tx.Model(&profile.Profile{UserID: w.userID}).Update("created_at", startTime).Error; err != nil {
		return err
	}
	for _, attempt := range attempts {
		if err := w.submitAttempt(ctx, tx, attempt); err != nil {
			return fmt.Errorf("seed history: clip=%s: %w", attempt.clipName, err)
		}
	}
	return nil
}

// newProcessor returns a processor whose clock shows the time of attempt.
func (w historyWriter) newProcessor(db *gorm.DB, attempt plannedAttempt) *submission.Processor {
	clip := w.clips[attempt.clipName]
	return &submission.Processor{
		Dependencies: submission.Dependencies{
			DB:      db.Session(&gorm.Session{NowFunc: func() time.Time { return attempt.submittedAt }}),
			Storage: w.platform.Storage,
			Queue:   noopBroker{},
			Events:  noopBroker{},
			Logger:  w.platform.Logger,
		},
		Analyser:        historyAnalyser{track: clip.track, elapsedFraction: attempt.elapsedFraction, random: w.random},
		Transcoder:      clip,
		AnalysisTimeout: time.Minute,
	}
}

// submitAttempt runs the steps of a submission up to its verdict.
func (w historyWriter) submitAttempt(ctx context.Context, tx *gorm.DB, attempt plannedAttempt) error {
	clip, processor := w.clips[attempt.clipName], w.newProcessor(tx, attempt)
	service := submission.Service{Dependencies: processor.Dependencies, Uploads: clip}
	request := submission.Request{
		ID:          attempt.submissionID,
		LessonID:    clip.lessonID,
		Source:      "record",
		DurationSec: clip.getDuration().Seconds(),
		SizeBytes:   int64(len(clip.content)),
	}
	if _, err := service.CreateSubmission(ctx, w.userID, request); err != nil {
		return err
	}
	if err := service.CompleteUpload(ctx, request.ID); err != nil {
		return err
	}
	return processor.AnalyseSubmission(ctx, request.ID)
}

// noopBroker implements submission.Queue and submission.Publisher, and drops every task and event.
type noopBroker struct{}

func (noopBroker) EnqueueAnalysis(context.Context, uuid.UUID, int) error     { return nil }
func (noopBroker) EnqueuePlaybackCopy(context.Context, uuid.UUID, int) error { return nil }
func (noopBroker) Publish(context.Context, events.Event) error               { return nil }
