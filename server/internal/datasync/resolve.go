package datasync

import (
	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
)

const (
	maxContactCount = 2000
	maxRecordCount  = 30_000
	// maxKeyCount bounds records and tombstones together. Deleting a stored record adds no key, so
	// it is never refused. Pruning tombstones instead would let an offline phone undo a deletion.
	maxKeyCount = 200_000
)

// outcome is the decision on one change. The zero value means that the change is applied.
type outcome struct {
	// supersededBy is the key of the stored record or tombstone that wins over the change.
	supersededBy *recordKey
	// err is the reason for rejecting the change.
	err error
}

// resolver decides the changes of one request in memory. Each decision sees the earlier ones.
type resolver struct {
	versions versionMap
	revision int64
	// The counts are read only for a request that can exceed a limit.
	contactCount int
	recordCount  int
	keyCount     int
	writes       writeBatch
}

func (r *resolver) isCreation(change change) bool {
	return change.err == nil && !change.isDeletion && !r.versions.hasRecord(change.key)
}

// hasNewKey reports whether neither a record nor a tombstone is stored under the key of change.
func (r *resolver) hasNewKey(change change) bool {
	_, found := r.versions.findVersion(change.key)
	return change.err == nil && !found
}

// canExceedLimit spares most requests the counting of the account. Every key has used up a
// revision, so no count is higher than the revision.
func (r *resolver) canExceedLimit(change change) bool {
	lowestLimit := int64(maxRecordCount)
	if change.key.recordType == typeContact {
		lowestLimit = maxContactCount
	}
	return (r.isCreation(change) || r.hasNewKey(change)) && r.revision+maxChangeCount > lowestLimit
}

func (r *resolver) resolveChange(change change) outcome {
	if change.err != nil {
		return outcome{err: change.err}
	}
	contactKey := recordKey{typeContact, change.contactID}
	if r.versions.isContactDeleted(change.contactID) {
		return outcome{supersededBy: &contactKey}
	}
	if r.isSuperseded(change) {
		return outcome{supersededBy: &change.key}
	}
	if change.contactID != "" && !r.versions.hasRecord(contactKey) {
		contactMissing := apierror.New(api.ErrorCodeContactMissing, "contact_id names no stored contact")
		contactMissing.Field = new("contact_id")
		return outcome{err: contactMissing}
	}
	if err := r.checkLimits(change); err != nil {
		return outcome{err: err}
	}
	r.applyChange(change)
	return outcome{}
}

func (r *resolver) isSuperseded(change change) bool {
	stored, found := r.versions.findVersion(change.key)
	if !found {
		return false
	}
	// Deleting a contact is final, whatever the timestamps are.
	if change.key.recordType == typeContact && (stored.isDeleted || change.isDeletion) {
		return stored.isDeleted
	}
	// A tie keeps the stored version, so a replay changes nothing.
	return !change.updatedAt.After(stored.updatedAt)
}

func (r *resolver) checkLimits(change change) error {
	switch {
	case r.hasNewKey(change) && r.keyCount >= maxKeyCount:
		return apierror.NewLimitExceeded("records_and_tombstones", maxKeyCount)
	case !r.isCreation(change):
		return nil
	case change.key.recordType == typeContact && r.contactCount >= maxContactCount:
		return apierror.NewLimitExceeded("contacts", maxContactCount)
	case r.recordCount >= maxRecordCount:
		return apierror.NewLimitExceeded("records", maxRecordCount)
	default:
		return nil
	}
}

func (r *resolver) applyChange(change change) {
	if r.hasNewKey(change) {
		r.keyCount++
	}
	if r.isCreation(change) {
		r.adjustCounts(change.key.recordType, 1)
	} else if change.isDeletion && r.versions.hasRecord(change.key) {
		r.adjustCounts(change.key.recordType, -1)
	}
	if !change.isDeletion && r.versions[change.key].isDeleted {
		r.writes.removeTombstone(change.key)
	}

	r.revision++
	r.writes.addChange(change, r.revision)
	r.versions[change.key] = version{
		contactID: change.contactID,
		isDeleted: change.isDeletion,
		updatedAt: change.updatedAt,
		revision:  r.revision,
	}
}

func (r *resolver) adjustCounts(changedType recordType, delta int) {
	r.recordCount += delta
	if changedType == typeContact {
		r.contactCount += delta
	}
}
