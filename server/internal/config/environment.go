package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// parseEnvironment is env.ParseAs with one line per error. Its errors name the variable instead of the struct field.
func parseEnvironment[Settings any]() (Settings, error) {
	settings, err := env.ParseAs[Settings]()
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	for index, cause := range aggregate.Errors {
		if parseError, isParseError := errors.AsType[env.ParseError](cause); isParseError {
			field, _ := reflect.TypeFor[Settings]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}
