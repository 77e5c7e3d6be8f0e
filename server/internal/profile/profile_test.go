package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/internal/apperror"
	"mongkon/server/internal/catalog"
)

func TestNewProfileHasDefaults(t *testing.T) {
	overview := newFixture(t).getOverview()

	assert.Equal(t, "Fighter", overview.Profile.DisplayName)
	assert.Equal(t, "orthodox", overview.Profile.Stance)
	assert.Nil(t, overview.Style)
	assert.Equal(t, LevelProgress{Level: 1, NextLevelXP: 100}, overview.Level)
	assert.Equal(t, "white", overview.Rank.ID)
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	f := newFixture(t)
	f.updateProfile(Update{Stance: new("southpaw"), StyleID: new("kicker")})
	expected := f.getOverview().Profile
	expected.TimeZone = "Asia/Bangkok"

	f.updateProfile(Update{TimeZone: new("Asia/Bangkok")})

	assert.Equal(t, expected, f.getOverview().Profile)
}

func TestEmptyUpdateChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.getOverview()

	f.updateProfile(Update{})

	assert.Equal(t, expected, f.getOverview())
}

func TestDisplayNameIsStoredAsOneTrimmedLine(t *testing.T) {
	f := newFixture(t)

	f.updateProfile(Update{DisplayName: new("  นักมวย\n\x00 O'Test ")})

	assert.Equal(t, "นักมวย O'Test", f.getOverview().Profile.DisplayName)
}

func TestInvalidUpdateChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.getOverview()
	updates := map[string]Update{
		"blank display name": {DisplayName: new(" \t")},
		"unknown style":      {StyleID: new("karate")},
		"unknown time zone":  {TimeZone: new("Mars/Olympus")},
		"empty time zone":    {TimeZone: new("")},
		"server's time zone": {TimeZone: new("Local")},
	}
	for name, update := range updates {
		t.Run(name, func(t *testing.T) {
			update.Stance = new("southpaw")

			require.ErrorIs(t, UpdateProfile(f.db, f.userID, update, wednesdayNoon), apperror.ErrInvalidInput)
			assert.Equal(t, expected, f.getOverview())
		})
	}
}

func TestRetiredStyleMustBePickedAgain(t *testing.T) {
	f := newFixture(t)
	f.updateProfile(Update{StyleID: new("kicker")})
	content := buildTestContent()
	content.Styles = content.Styles[1:]

	require.NoError(t, catalog.PublishContent(t.Context(), f.db, nil, content))

	assert.Nil(t, f.getOverview().Style)
}

func TestVerdictLeavesOtherUsersUnchanged(t *testing.T) {
	f := newFixture(t)
	other := createUser(t, f.db)
	expectedOverview, expectedStats := other.getOverview(), other.getStats()

	f.recordScores("jab", 95)

	assert.Equal(t, expectedOverview, other.getOverview())
	assert.Equal(t, expectedStats, other.getStats())
}
