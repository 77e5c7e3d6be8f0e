package profile

// Rank is an armband. The ranks are this app's own, not a federation's grades.
type Rank struct {
	ID          string `json:"id"`
	Name        string `json:"name"`
	Description string `json:"description"`
	Color       string `json:"color"`
	MinLevel    int    `json:"minLevel"`
	MinXP       int    `json:"minXp"`
}

// ranks is in ascending order of MinLevel.
var ranks = []Rank{
	newRank(1, "white", "White armband", "#F2F2F4", "Every fighter starts here."),
	newRank(3, "yellow", "Yellow armband", "#F5B83D", "Your basics are taking shape."),
	newRank(4, "orange", "Orange armband", "#F2782C", "Clean reps are becoming a habit."),
	newRank(5, "green", "Green armband", "#22A45D", "You have a base to build on."),
	newRank(6, "blue", "Blue armband", "#2F7DE1", "The hardest lessons are in reach."),
	newRank(7, "brown", "Brown armband", "#8A5630", "Seasoned by steady practice."),
	newRank(8, "black", "Black armband", "#16161A", "The top rank. Keep it sharp."),
}

func newRank(minLevel int, id, name, color, description string) Rank {
	return Rank{
		ID:          id,
		Name:        name,
		Description: description,
		Color:       color,
		MinLevel:    minLevel,
		MinXP:       calculateLevelStartXP(minLevel),
	}
}

func selectRank(level int) Rank {
	selected := ranks[0]
	for _, rank := range ranks {
		if level >= rank.MinLevel {
			selected = rank
		}
	}
	return selected
}
