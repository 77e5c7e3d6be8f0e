package catalog

// Style is a fighter style. A field tagged `yaml:"-"` is derived from the style's files.
type Style struct {
	ID           string   `yaml:"-"`
	SortOrder    int      `yaml:"order" validate:"min=1"`
	Name         string   `yaml:"name" validate:"required"`
	Nickname     string   `yaml:"nickname" validate:"required"`
	Description  string   `yaml:"description" validate:"required,max=48"`
	Color        string   `yaml:"color" validate:"len=7,hexcolor"`
	EmphasisTags []string `yaml:"emphasisTags" validate:"min=1,max=3,dive,required" gorm:"serializer:json"`
	ImageKey     string   `yaml:"-"`
	IsRetired    bool     `yaml:"-"`
}
