package datasync

import (
	"reflect"
	"time"

	"github.com/goccy/go-json"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
)

// changeEnvelope is the JSON form that all variants of api.Change share.
type changeEnvelope[Record any] struct {
	Type   recordType `json:"type"`
	Record Record     `json:"record"`
}

type jsonObject map[string]json.RawMessage

// parseChange returns the change in uploaded, with err set if it is malformed or invalid.
func parseChange(uploaded api.Change, now time.Time) change {
	record, err := decodeChange(uploaded)
	if err != nil {
		return change{err: err}
	}
	return newValidatedChange(record, now)
}

func decodeChange(uploaded api.Change) (record any, err error) {
	var envelope changeEnvelope[jsonObject]
	data, err := uploaded.MarshalJSON()
	if err != nil || json.Unmarshal(data, &envelope) != nil || envelope.Record == nil {
		return nil, apierror.New(api.ErrorCodeMalformedRequest, "a change must be an object with a type string and a record object")
	}
	switch envelope.Type {
	case typeSettings:
		return decodeRecord[api.Settings](envelope.Record)
	case typeContact:
		return decodeRecord[api.Contact](envelope.Record)
	case typeOccasion:
		return decodeRecord[api.Occasion](envelope.Record)
	case typeNote:
		return decodeRecord[api.Note](envelope.Record)
	case typeGift:
		return decodeRecord[api.Gift](envelope.Record)
	case typeReminderOverride:
		return decodeRecord[api.ReminderOverride](envelope.Record)
	case typeTombstone:
		return decodeRecord[api.Tombstone](envelope.Record)
	default:
		return nil, apierror.NewInvalidField("type", "has the unknown value %.40q", envelope.Type)
	}
}

func decodeRecord[Record any](object jsonObject) (Record, error) {
	var record Record
	err := decodeFields(object, reflect.ValueOf(&record).Elem(), "")
	return record, err
}

// decodeFields fills the struct target from object, and requires every field. json.Unmarshal alone
// would overwrite stored data with the zero value of a missing field, and names no field for a bad date or UUID.
func decodeFields(object jsonObject, target reflect.Value, pathPrefix string) error {
	for field, value := range target.Fields() {
		name := field.Tag.Get("json")
		data, isPresent := object[name]
		if !isPresent {
			return apierror.NewInvalidField(pathPrefix+name, "is required")
		}
		if err := decodeValue(data, value, pathPrefix+name); err != nil {
			return err
		}
	}
	return nil
}

func decodeValue(data json.RawMessage, target reflect.Value, path string) error {
	if string(data) == "null" {
		if target.Kind() != reflect.Pointer {
			return apierror.NewInvalidField(path, "must not be null")
		}
		return nil
	}
	if target.Type() == reflect.TypeFor[*api.Address]() {
		var object jsonObject
		if err := json.Unmarshal(data, &object); err != nil {
			return apierror.NewInvalidField(path, "must be an object")
		}
		target.Set(reflect.ValueOf(&api.Address{}))
		return decodeFields(object, target.Elem(), path+".")
	}
	if err := json.Unmarshal(data, target.Addr().Interface()); err != nil {
		return apierror.NewInvalidField(path, "has the wrong type or format")
	}
	return nil
}
