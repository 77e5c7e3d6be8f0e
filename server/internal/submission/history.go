package submission

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mongkon/server/internal/apperror"
)

const pageSize = 20

// ListOptions selects a page of submissions. A nil field does not filter.
type ListOptions struct {
	LessonID *string
	Verdict  *string
	Cursor   *string
}

// Page is part of a user's submissions, newest first. NextCursor is nil on the last page.
type Page struct {
	Submissions []Submission
	NextCursor  *string
}

// cursor is the sort key of the last submission of a page.
type cursor struct {
	CreatedAt time.Time `json:"createdAt"`
	ID        uuid.UUID `json:"id"`
}

// ListSubmissions returns one page of a user's submissions with their results.
func (s *Service) ListSubmissions(ctx context.Context, userID uuid.UUID, options ListOptions) (Page, error) {
	query := s.DB.WithContext(ctx).Joins("Result").Where("user_id = ?", userID)
	if options.LessonID != nil {
		query = query.Where("lesson_id = ?", *options.LessonID)
	}
	if options.Verdict != nil {
		query = query.Where("verdict = ?", *options.Verdict)
	}
	if options.Cursor != nil {
		start, err := decodeCursor(*options.Cursor)
		if err != nil {
			return Page{}, fmt.Errorf("%w: cursor: %w", apperror.ErrInvalidInput, err)
		}
		query = query.Where("(created_at, id) < (?, ?)", start.CreatedAt, start.ID)
	}

	var submissions []Submission
	if err := query.Order("created_at DESC, id DESC").Limit(pageSize + 1).Find(&submissions).Error; err != nil {
		return Page{}, fmt.Errorf("list submissions: %w", err)
	}
	if len(submissions) <= pageSize {
		return Page{Submissions: submissions}, nil
	}
	nextCursor, err := encodeCursor(submissions[pageSize-1])
	return Page{Submissions: submissions[:pageSize], NextCursor: &nextCursor}, err
}

func encodeCursor(submission Submission) (string, error) {
	data, err := json.Marshal(cursor{CreatedAt: submission.CreatedAt, ID: submission.ID})
	return base64.RawURLEncoding.EncodeToString(data), err
}

func decodeCursor(text string) (cursor, error) {
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return cursor{}, err
	}
	var decoded cursor
	err = json.Unmarshal(data, &decoded)
	return decoded, err
}
