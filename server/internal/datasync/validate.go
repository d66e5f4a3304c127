package datasync

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
	"dearday/server/internal/apierror"
	"dearday/server/internal/validate"
)

// The literal limits below are those of openapi.yaml.
const (
	maxLeadDays         = 60
	maxReminderIDLength = 80
	// placeholderYear stands in for an unknown year. It is a leap year, so 29 February is valid.
	placeholderYear = 2000
	// maxUTCOffset is how far a phone's calendar date can be ahead of UTC.
	maxUTCOffset = 14 * time.Hour
)

var (
	reminderTimePattern = regexp.MustCompile(`^([01][0-9]|2[0-3]):[0-5][0-9]$`)
	callFrequencies     = []int{7, 14, 30, 90}
)

func validateRecord(record any, now time.Time) error {
	switch record := record.(type) {
	case api.Settings:
		return validateSettings(record)
	case api.Contact:
		return validateContact(record, now)
	case api.Occasion:
		return validateOccasion(record)
	case api.Note:
		return validateNote(record)
	case api.Gift:
		return validateGift(record)
	case api.ReminderOverride:
		return validateReminderOverride(record)
	case api.Tombstone:
		return validateTombstone(record)
	default:
		return fmt.Errorf("unsupported record type %T", record)
	}
}

func validateSettings(settings api.Settings) error {
	if settings.ID != uuid.Nil {
		return apierror.NewInvalidField("id", "must be the nil UUID")
	}
	if !reminderTimePattern.MatchString(settings.ReminderTime) {
		return apierror.NewInvalidField("reminder_time", "must have the format HH:MM, received %.40q", settings.ReminderTime)
	}
	return cmp.Or(
		validate.Text("display_name", settings.DisplayName, 0, 80),
		validate.Range("default_lead_days", settings.DefaultLeadDays, 0, maxLeadDays),
		validate.TimeZone("timezone", settings.Timezone),
		validate.Enum("locale", settings.Locale),
		validate.Enum("email_reminders", settings.EmailReminders),
	)
}

func validateContact(contact api.Contact, now time.Time) error {
	if days := contact.CallFrequencyDays; days != nil && !slices.Contains(callFrequencies, *days) {
		return apierror.NewInvalidField("call_frequency_days", "must be one of %v, received %d", callFrequencies, *days)
	}
	return cmp.Or(
		validate.ID("id", contact.ID),
		validate.Text("name", contact.Name, 1, 80),
		validate.Enum("relation", contact.Relation),
		validate.OptionalRange("birth_day", contact.BirthDay, 1, 31),
		validate.OptionalRange("birth_month", contact.BirthMonth, 1, 12),
		validate.OptionalRange("birth_year", contact.BirthYear, validate.MinYear, validate.MaxYear),
		validateBirthDate(contact, now),
		validateInterests(contact.Interests),
		validate.OptionalDate("last_called_at", contact.LastCalledAt),
		validateAddress(contact.Address),
		validate.OptionalText("phone", contact.Phone, 1, 40),
		validate.OptionalText("address_book_id", contact.AddressBookID, 0, 200),
		validate.Time("created_at", contact.CreatedAt),
	)
}

func validateBirthDate(contact api.Contact, now time.Time) error {
	day, month, year := contact.BirthDay, contact.BirthMonth, contact.BirthYear
	if day == nil && month == nil && year == nil {
		return nil
	}
	if day == nil {
		return apierror.NewInvalidField("birth_day", "is required with birth_month or birth_year")
	}
	if month == nil {
		return apierror.NewInvalidField("birth_month", "is required with birth_day")
	}
	if year == nil {
		year = new(placeholderYear)
	}
	date := time.Date(*year, time.Month(*month), *day, 0, 0, 0, 0, time.UTC)
	if date.Day() != *day {
		return apierror.NewInvalidField("birth_day", "%d does not exist in month %d of that year", *day, *month)
	}
	if date.After(now.Add(maxUTCOffset)) {
		return apierror.NewInvalidField("birth_year", "must not give a birth date in the future")
	}
	return nil
}

func validateInterests(interests []api.Interest) error {
	for index, interest := range interests {
		if err := validate.Enum("interests", interest); err != nil {
			return err
		}
		if slices.Contains(interests[:index], interest) {
			return apierror.NewInvalidField("interests", "contains %q more than once", interest)
		}
	}
	return nil
}

func validateAddress(address *api.Address) error {
	if address == nil {
		return nil
	}
	return cmp.Or(
		validate.Text("address.street", address.Street, 0, 120),
		validate.Text("address.postcode", address.Postcode, 0, 20),
		validate.Text("address.city", address.City, 0, 80),
		validate.Text("address.country", address.Country, 0, 80),
	)
}

func validateOccasion(occasion api.Occasion) error {
	if !occasion.HasYear && occasion.Date.Year() != placeholderYear {
		return apierror.NewInvalidField("date", "must have the year %d when has_year is false", placeholderYear)
	}
	return cmp.Or(
		validate.ID("id", occasion.ID),
		validate.ID("contact_id", occasion.ContactID),
		validate.Enum("kind", occasion.Kind),
		validate.Text("title", occasion.Title, 0, 80),
		validate.Time("date", occasion.Date.Time),
		validate.Range("lead_days", occasion.LeadDays, 0, maxLeadDays),
	)
}

func validateNote(note api.Note) error {
	return cmp.Or(
		validate.ID("id", note.ID),
		validate.ID("contact_id", note.ContactID),
		validate.Text("body", note.Body, 1, 2000),
		validate.Time("created_at", note.CreatedAt),
	)
}

func validateGift(gift api.Gift) error {
	return cmp.Or(
		validate.ID("id", gift.ID),
		validate.ID("contact_id", gift.ContactID),
		validate.OptionalDate("occurrence_date", gift.OccurrenceDate),
		validate.OptionalText("product_id", gift.ProductID, 0, 300),
		validate.Text("title", gift.Title, 1, 200),
		validate.OptionalText("partner", gift.Partner, 0, 80),
		validate.OptionalRange("price_cents", gift.PriceCents, 0, 99_999_999),
		validate.Enum("status", gift.Status),
		validate.Time("created_at", gift.CreatedAt),
	)
}

func validateReminderOverride(override api.ReminderOverride) error {
	if override.Status == api.OverrideStatusSnoozed && override.SnoozedUntil == nil {
		return apierror.NewInvalidField("snoozed_until", "is required when status is snoozed")
	}
	return cmp.Or(
		validate.Text("id", override.ID, 1, maxReminderIDLength),
		validate.ID("contact_id", override.ContactID),
		validate.Enum("status", override.Status),
		validate.OptionalDate("snoozed_until", override.SnoozedUntil),
	)
}

func validateTombstone(tombstone api.Tombstone) error {
	if err := validate.Enum("record_type", tombstone.RecordType); err != nil {
		return err
	}
	if tombstone.RecordType == api.DeletableRecordTypeReminderOverride {
		return validate.Text("id", tombstone.ID, 1, maxReminderIDLength)
	}
	if uuid.Validate(tombstone.ID) != nil {
		return apierror.NewInvalidField("id", "must be a UUID when record_type is %s", tombstone.RecordType)
	}
	return nil
}
