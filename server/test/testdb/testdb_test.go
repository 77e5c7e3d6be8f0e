package testdb_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/test/testdb"
)

func TestOpenReturnsIndependentMigratedDatabases(t *testing.T) {
	first, second := testdb.Open(t), testdb.Open(t)

	require.NoError(t, first.Exec("DROP TABLE sessions").Error)

	assert.True(t, second.Migrator().HasTable("sessions"))
}
