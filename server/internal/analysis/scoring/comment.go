package scoring

import (
	"fmt"
	"unicode"
	"unicode/utf8"

	"mongkon/server/internal/analysis/motion"
)

// severity is the band of a score that selects a comment's clause.
type severity int

const (
	severityNone severity = iota
	severitySlight
	severityClear
	severitySevere
)

const (
	// maxSevereScore is beyond the faulty value of a range.
	maxSevereScore = 25
	// minReportedChange is larger than the score changes between two encodings of one clip.
	minReportedChange = 6
)

func classifyScore(criterion Criterion, score int) severity {
	switch {
	case score >= max(goodScore, criterion.PassThreshold):
		return severityNone
	case score >= criterion.PassThreshold:
		return severitySlight
	case score > maxSevereScore:
		return severityClear
	default:
		return severitySevere
	}
}

// buildComment describes the typical observation, and counts the repetitions of which that is true.
func buildComment(
	criterion Criterion, technique motion.Technique, typical observation, observations []observation, repetitionCount int,
) string {
	typicalSeverity := classifyScore(criterion, typical.score)
	fault := criterion.Wording.selectFault(typical.isTooHigh)
	clause := map[severity]string{
		severityNone:   criterion.Wording.Good,
		severitySlight: fault.Slight,
		severityClear:  fault.Clear,
		severitySevere: fault.Severe,
	}[typicalSeverity]

	matchCount := 0
	for _, other := range observations {
		otherSeverity := classifyScore(criterion, other.score)
		isAsGood := typicalSeverity == severityNone && otherSeverity == severityNone
		isAsFaulty := typicalSeverity != severityNone && otherSeverity >= typicalSeverity && other.isTooHigh == typical.isTooHigh
		if isAsGood || isAsFaulty {
			matchCount++
		}
	}
	return clause + describeCount(technique, matchCount, len(observations), repetitionCount) + "."
}

// buildTip returns the criterion's correction. For a good score it says first that this is no fault.
func buildTip(criterion Criterion, row CriterionResult) string {
	correction := criterion.Wording.selectFault(row.isTooHigh).Tip
	switch {
	case row.Score == idealScore:
		return "Nothing to fix. Now keep it this clean for ten in a row."
	case classifyScore(criterion, row.Score) == severityNone:
		firstLetter, byteCount := utf8.DecodeRuneInString(correction)
		return "Nothing to fix. To sharpen it: " + string(unicode.ToLower(firstLetter)) + correction[byteCount:]
	default:
		return correction
	}
}

func describeCount(technique motion.Technique, matchCount, visibleCount, repetitionCount int) string {
	switch {
	case repetitionCount == 1:
		return ""
	case visibleCount == 1:
		return fmt.Sprintf(" on the one %s that showed it", technique.Noun)
	case visibleCount < repetitionCount && matchCount == visibleCount:
		return fmt.Sprintf(" on the %d %s that showed it", visibleCount, technique.PluralNoun)
	case visibleCount < repetitionCount:
		return fmt.Sprintf(" on %d of the %d %s that showed it", matchCount, visibleCount, technique.PluralNoun)
	case matchCount < repetitionCount:
		return fmt.Sprintf(" on %d of %d %s", matchCount, repetitionCount, technique.PluralNoun)
	case repetitionCount == 2:
		return " on both " + technique.PluralNoun
	default:
		return fmt.Sprintf(" on all %d %s", repetitionCount, technique.PluralNoun)
	}
}

func describeChange(scoreChange int) string {
	switch {
	case scoreChange >= minReportedChange:
		return fmt.Sprintf(" Up %d on last time.", scoreChange)
	case scoreChange <= -minReportedChange:
		return fmt.Sprintf(" Down %d on last time.", -scoreChange)
	default:
		return ""
	}
}
