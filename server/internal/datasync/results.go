package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"slices"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/postgres/db"
)

// buildResults runs after the writes, so a stored_record is the final version of this request.
func buildResults(ctx context.Context, queries *db.Queries, userID uuid.UUID, applied appliedBatch) ([]api.ChangeResult, error) {
	storedChanges, err := readSupersedingRecords(ctx, queries, userID, applied)
	if err != nil {
		return nil, err
	}
	results := make([]api.ChangeResult, len(applied.outcomes))
	for index, outcome := range applied.outcomes {
		switch {
		case outcome.err != nil:
			rejection, isRejection := errors.AsType[*apierror.Error](outcome.err)
			if !isRejection {
				return nil, outcome.err
			}
			results[index] = api.ChangeResult{Status: api.ChangeStatusRejected, Error: (*api.ErrorBody)(rejection)}
		case outcome.supersededBy != nil:
			storedRecord, err := encodeChange(storedChanges[getFinalKey(applied.versions, *outcome.supersededBy)])
			if err != nil {
				return nil, err
			}
			results[index] = api.ChangeResult{Status: api.ChangeStatusSuperseded, StoredRecord: storedRecord}
		default:
			results[index] = api.ChangeResult{Status: api.ChangeStatusApplied}
		}
	}
	return results, nil
}

// getFinalKey returns key, or the key of its contact if a later change deleted that contact with its children.
func getFinalKey(versions versionMap, key recordKey) recordKey {
	if contactID := versions[key].contactID; versions.isContactDeleted(contactID) {
		return recordKey{typeContact, contactID}
	}
	return key
}

func readSupersedingRecords(ctx context.Context, queries *db.Queries, userID uuid.UUID, applied appliedBatch) (map[recordKey]change, error) {
	var revisions []int64
	for _, outcome := range applied.outcomes {
		if outcome.supersededBy != nil {
			revisions = append(revisions, applied.versions[getFinalKey(applied.versions, *outcome.supersededBy)].revision)
		}
	}
	changes := make(map[recordKey]change, len(revisions))
	if len(revisions) == 0 {
		return changes, nil
	}

	records, err := readRecords(ctx, queries, recordFilter{
		UserID:        userID,
		FirstRevision: slices.Min(revisions),
		LastRevision:  slices.Max(revisions),
		OnlyRevisions: revisions,
	})
	if err != nil {
		return nil, err
	}
	if records.Settings != nil {
		addChanges(changes, *records.Settings)
	}
	addChanges(changes, records.Contacts...)
	addChanges(changes, records.Occasions...)
	addChanges(changes, records.Notes...)
	addChanges(changes, records.Gifts...)
	addChanges(changes, records.ReminderOverrides...)
	addChanges(changes, records.Tombstones...)
	return changes, nil
}

func addChanges[Record any](changes map[recordKey]change, records ...Record) {
	for _, record := range records {
		change := newChange(record)
		changes[change.key] = change
	}
}

func encodeChange(change change) (*api.Change, error) {
	envelope := changeEnvelope[any]{Type: change.key.recordType, Record: change.record}
	if change.isDeletion {
		envelope.Type = typeTombstone
	}
	data, err := json.Marshal(envelope)
	if err != nil {
		return nil, err
	}
	encoded := &api.Change{}
	return encoded, encoded.UnmarshalJSON(data)
}
