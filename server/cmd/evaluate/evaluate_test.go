package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mongkon/server/test/testclip"
	"mongkon/server/test/testtrack"
)

func writeLabels(t *testing.T, rows string) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "tracks.csv"), []byte("file,technique,rep_intervals_ms\n"+rows), 0o600))
	return directory
}

func evaluateReferenceJab(t *testing.T, technique string, intervals ...[2]int) report {
	t.Helper()
	lessons, err := readLessons(testclip.GetContentDirectory())
	require.NoError(t, err)
	var actual report
	actual.addSample(sample{
		path: "jab.json", technique: techniqueLabels[technique], isSideOn: true, repetitionIntervals: intervals,
		track: testtrack.ReadReference(t, "jab"),
	}, lessons)
	return actual
}

func TestEveryThirdFileInNameOrderIsHeldOut(t *testing.T) {
	samples, err := readSamples(writeLabels(t, "d.json,teep,\nc.json,teep,\nb.json,teep,\na.json,teep,\n"))

	require.NoError(t, err)
	require.Len(t, samples, 4)
	for _, s := range samples {
		assert.Equal(t, filepath.Base(s.path) == "c.json", s.isHeldOut, "path=%s", s.path)
	}
}

func TestUnknownTechniqueNamesItsLine(t *testing.T) {
	_, err := readSamples(writeLabels(t, "a.json,teep,\nb.json,headbutt,\n"))

	assert.ErrorContains(t, err, `line 3: technique: unknown value "headbutt"`)
}

func TestLabelledIntervalWithoutARepetitionIsAMiss(t *testing.T) {
	actual := evaluateReferenceJab(t, "straight_punch", [2]int{0, 3000}, [2]int{8000, 9000})

	assert.Equal(t, tally{hitCount: 1, misses: []string{"jab.json from 8000 to 9000 ms"}}, actual.foundRepetitions)
}

func TestPassOnALessonOfAnotherFamilyIsAMiss(t *testing.T) {
	assert.Contains(t, evaluateReferenceJab(t, "side_kick").otherFamilyRefusals.misses, "jab.json passes jab")
}
