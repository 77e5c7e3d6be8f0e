// Package motion finds the repetitions of a technique in a pose track and measures them. It does no I/O.
package motion

import (
	"errors"
	"fmt"
	"maps"
	"slices"
)

// Technique describes one repetition of a lesson.
type Technique struct {
	// Noun and PluralNoun name a repetition in comments, as in "on 2 of 3 kicks".
	Noun       string `json:"noun" yaml:"noun"`
	PluralNoun string `json:"pluralNoun" yaml:"pluralNoun"`
	// Actions holds one action, or the two of a combination in order.
	Actions []Action `json:"actions" yaml:"actions"`
}

// Action is one strike, block or held position.
type Action struct {
	Kind  ActionKind `json:"kind" yaml:"kind"`
	Side  Side       `json:"side,omitempty" yaml:"side,omitempty"`
	Entry Entry      `json:"entry,omitempty" yaml:"entry,omitempty"`
}

// ActionKind selects how an action is recognised and where its peak is.
type ActionKind string

// The kinds of action.
const (
	KindStraightPunch ActionKind = "straight_punch"
	KindHook          ActionKind = "hook"
	KindUppercut      ActionKind = "uppercut"
	KindElbow         ActionKind = "elbow"
	KindDownwardElbow ActionKind = "downward_elbow"
	KindTeep          ActionKind = "teep"
	KindRoundKick     ActionKind = "round_kick"
	KindKnee          ActionKind = "knee"
	KindCheck         ActionKind = "check"
	KindStance        ActionKind = "stance"
	KindLongGuard     ActionKind = "long_guard"
	KindLeanBack      ActionKind = "lean_back"
)

// Side is the acting side of the body. The lead side has its ankle forward at setup.
type Side string

// The sides. An action without a side accepts both.
const (
	SideAny  Side = ""
	SideLead Side = "lead"
	SideRear Side = "rear"
)

// Entry is the footwork that precedes a leg action.
type Entry string

// The entries.
const (
	EntryNone   Entry = ""
	EntryStep   Entry = "step"
	EntrySwitch Entry = "switch"
	EntryJump   Entry = "jump"
)

const maxActionCount = 2

// Validate returns an error that names the first invalid field.
func (technique Technique) Validate() error {
	if technique.Noun == "" {
		return errors.New("noun: is required")
	}
	if technique.PluralNoun == "" {
		return errors.New("pluralNoun: is required")
	}
	if len(technique.Actions) == 0 || len(technique.Actions) > maxActionCount {
		return fmt.Errorf("actions: expected 1 to %d, count=%d", maxActionCount, len(technique.Actions))
	}
	for index, action := range technique.Actions {
		if err := action.validate(); err != nil {
			return fmt.Errorf("actions[%d].%w", index, err)
		}
	}
	return nil
}

func (action Action) validate() error {
	if err := validateOption("kind", action.Kind, slices.Sorted(maps.Keys(kindDefinitions))); err != nil {
		return err
	}
	if err := validateOption("side", action.Side, []Side{SideAny, SideLead, SideRear}); err != nil {
		return err
	}
	entries := []Entry{EntryNone}
	if kindDefinitions[action.Kind].part == leg {
		entries = append(entries, EntryStep, EntrySwitch, EntryJump)
	}
	return validateOption("entry", action.Entry, entries)
}

func validateOption[Option ~string](field string, value Option, options []Option) error {
	if !slices.Contains(options, value) {
		return fmt.Errorf("%s: unknown value %q, expected one of %q", field, value, options)
	}
	return nil
}
