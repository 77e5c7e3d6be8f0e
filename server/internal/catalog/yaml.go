package catalog

import (
	"errors"
	"fmt"
	"os"
	"reflect"

	"github.com/go-playground/validator/v10"
	"go.yaml.in/yaml/v3"
)

var fieldValidator = newFieldValidator()

func newFieldValidator() *validator.Validate {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("yaml") })
	return validate
}

// decodeYAMLFile decodes the file at path into target. An unknown key is an error.
func decodeYAMLFile(path string, target any) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	decoder := yaml.NewDecoder(file)
	decoder.KnownFields(true)
	return joinFileErrors(path, decoder.Decode(target))
}

// validateFields checks the `validate` tags of a struct. Each error starts with the field's YAML key.
func validateFields(value any) []error {
	err := fieldValidator.Struct(value)
	fieldErrors, hasFieldErrors := errors.AsType[validator.ValidationErrors](err)
	if !hasFieldErrors {
		return []error{err}
	}
	errs := make([]error, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		errs[index] = describeFieldError(fieldError)
	}
	return errs
}

func describeFieldError(fieldError validator.FieldError) error {
	rule := fieldError.Tag()
	if fieldError.Param() != "" {
		rule += "=" + fieldError.Param()
	}
	switch {
	case rule == "required":
		return fmt.Errorf("%s: is required", fieldError.Field())
	case fieldError.Kind() == reflect.Slice:
		return fmt.Errorf("%s: expected %s, count=%d", fieldError.Field(), rule, reflect.ValueOf(fieldError.Value()).Len())
	default:
		return fmt.Errorf("%s: expected %s, value=%v", fieldError.Field(), rule, fieldError.Value())
	}
}

// joinFileErrors joins the non-nil errs, each prefixed with path.
func joinFileErrors(path string, errs ...error) error {
	var fileErrors []error
	for _, err := range errs {
		if err != nil {
			fileErrors = append(fileErrors, fmt.Errorf("%s: %w", path, err))
		}
	}
	return errors.Join(fileErrors...)
}
