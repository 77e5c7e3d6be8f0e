package profile

import (
	"cmp"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mongkon/server/internal/analysis/scoring"
	"mongkon/server/internal/catalog"
	"mongkon/server/test/testdb"
)

const (
	stance    = scoring.CategoryStance
	guard     = scoring.CategoryGuard
	rotation  = scoring.CategoryRotation
	balance   = scoring.CategoryBalance
	extension = scoring.CategoryExtension
	recovery  = scoring.CategoryRecovery
)

// wednesdayNoon is the time of every query, and of a verdict that sets none.
var wednesdayNoon = time.Date(2026, time.June, 17, 12, 0, 0, 0, time.UTC)

type scoresByCategory = map[scoring.Category]int

// verdictInput describes a result. Every criterion gets score, unless scores has its category.
type verdictInput struct {
	lessonID          string
	score             int
	scores            scoresByCategory
	estimatedCategory scoring.Category
	recordedAt        time.Time
}

// fixture is one user in a database with the content of buildTestContent.
type fixture struct {
	t      require.TestingT
	db     *gorm.DB
	userID uuid.UUID
}

func buildTestContent() catalog.Content {
	lessons := []catalog.Lesson{
		buildTestLesson("jab", catalog.CategoryPunch, stance, guard, balance, extension),
		buildTestLesson("cross", catalog.CategoryPunch, scoring.Categories...),
		buildTestLesson("teep", catalog.CategoryKick, guard, balance, extension, extension),
		buildTestLesson("knee", catalog.CategoryKnee, guard, balance, extension, recovery),
		buildTestLesson("elbow", catalog.CategoryElbow, guard, rotation, balance, extension, recovery),
		buildTestLesson("check", catalog.CategoryDefence, stance, guard, balance, recovery),
		buildTestLesson("head_kick", catalog.CategoryKick, guard, rotation, balance, extension),
	}
	for index := range lessons {
		lessons[index].SortOrder = index + 1
	}
	teep, headKick := &lessons[2], &lessons[6]
	teep.StyleWeights = map[string]float64{"kicker": 1.5, "technician": 1.2}
	headKick.StyleWeights = map[string]float64{"kicker": 1.5}
	headKick.RequiredXP = 160
	return catalog.Content{
		Lessons: lessons,
		Styles: []catalog.Style{
			{ID: "kicker", Name: "Muay Tae", EmphasisTags: []string{}},
			{ID: "technician", Name: "Muay Femur", EmphasisTags: []string{}},
		},
	}
}

func buildTestLesson(id string, category catalog.LessonCategory, criterionCategories ...scoring.Category) catalog.Lesson {
	lesson := catalog.Lesson{Steps: []string{}, Captions: []catalog.Caption{}}
	lesson.LessonSummary = catalog.LessonSummary{
		ID: id, Title: "Title of " + id, Category: category, Difficulty: 1, BaseXP: 100,
		StyleWeights: map[string]float64{}, CriterionCategories: criterionCategories,
	}
	for index, criterionCategory := range criterionCategories {
		lesson.Criteria = append(lesson.Criteria, scoring.Criterion{
			ID:    fmt.Sprintf("%s.%s_%d", id, criterionCategory, index),
			Title: "Title of " + string(criterionCategory), Category: criterionCategory, Weight: 1, PassThreshold: 60,
			Wording: scoring.Wording{Low: &scoring.FaultWording{Tip: "Tip for " + string(criterionCategory)}},
		})
	}
	return lesson
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	db := testdb.Open(t)
	require.NoError(t, catalog.PublishContent(t.Context(), db, nil, buildTestContent()))
	return createUser(t, db)
}

func createUser(t require.TestingT, db *gorm.DB) fixture {
	userID := uuid.New()
	user := map[string]any{"id": userID, "auth_subject": userID.String(), "created_at": wednesdayNoon}
	require.NoError(t, db.Table("users").Create(user).Error)
	require.NoError(t, CreateProfile(db, userID, ""))
	return fixture{t: t, db: db, userID: userID}
}

// createRecord creates a submission and returns its verdict, without recording it.
func (f fixture) createRecord(input verdictInput) VerdictRecord {
	lesson, err := catalog.GetLessonIncludingRetired(f.db, input.lessonID)
	require.NoError(f.t, err)
	var rows []scoring.CriterionResult
	for _, criterion := range lesson.Criteria {
		score := cmp.Or(input.scores[criterion.Category], input.score)
		rows = append(rows, scoring.CriterionResult{
			Score:       score,
			Comment:     fmt.Sprintf("%s scored %d", criterion.ID, score),
			IsEstimated: criterion.Category == input.estimatedCategory,
		})
	}
	record := VerdictRecord{
		UserID: f.userID, SubmissionID: uuid.New(), Lesson: lesson,
		Result: scoring.BuildResult(lesson.Criteria, rows), RecordedAt: cmp.Or(input.recordedAt, wednesdayNoon),
	}
	require.NoError(f.t, f.db.Table("submissions").Create(map[string]any{
		"id": record.SubmissionID, "user_id": f.userID, "lesson_id": lesson.ID, "lesson_title": lesson.Title,
		"source": "record", "duration_sec": 5, "size_bytes": 1, "status": "analysing",
		"created_at": record.RecordedAt, "updated_at": record.RecordedAt,
	}).Error)
	return record
}

func (f fixture) commitRecord(record VerdictRecord) (Award, error) {
	var award Award
	err := f.db.Transaction(func(tx *gorm.DB) (err error) {
		award, err = RecordVerdict(tx, record)
		return err
	})
	return award, err
}

func (f fixture) recordVerdict(input verdictInput) (Award, uuid.UUID) {
	record := f.createRecord(input)
	award, err := f.commitRecord(record)
	require.NoError(f.t, err)
	return award, record.SubmissionID
}

// recordScores records one verdict for each score and returns the last award. A score of 70 or more is a pass.
func (f fixture) recordScores(lessonID string, scores ...int) Award {
	var award Award
	for _, score := range scores {
		award, _ = f.recordVerdict(verdictInput{lessonID: lessonID, score: score})
	}
	return award
}

func (f fixture) deleteSubmission(submissionID uuid.UUID) {
	require.NoError(f.t, f.db.Exec("DELETE FROM submissions WHERE id = ?", submissionID).Error)
}

func (f fixture) updateProfile(update Update) {
	require.NoError(f.t, UpdateProfile(f.db, f.userID, update, wednesdayNoon))
}

func (f fixture) getOverview() Overview {
	overview, err := GetOverview(f.db, f.userID, wednesdayNoon)
	require.NoError(f.t, err)
	return overview
}

func (f fixture) getStats() Stats {
	stats, err := GetStats(f.db, f.userID, wednesdayNoon)
	require.NoError(f.t, err)
	return stats
}

func (f fixture) getLesson(lessonID string) catalog.Lesson {
	lesson, err := catalog.GetLesson(f.db, lessonID)
	require.NoError(f.t, err)
	return lesson
}

func (f fixture) getLessonState(lessonID string) LessonState {
	state, err := GetLessonState(f.db, f.userID, f.getLesson(lessonID))
	require.NoError(f.t, err)
	return state
}
