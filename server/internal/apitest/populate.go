package apitest

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dearday/server/internal/api"
)

// BuildSchedule returns a valid schedule with one call reminder, due a day after StartTime.
func BuildSchedule(contactID uuid.UUID, revision int64) api.Schedule {
	return api.Schedule{
		Revision: revision,
		Coverage: api.Coverage{
			ScheduleHash:   "hash",
			ScheduleEndsAt: StartTime.AddDate(0, 0, 400),
			ScheduledUntil: new(StartTime.AddDate(0, 0, 30)),
		},
		Reminders: []api.ScheduledReminder{{
			ID:        fmt.Sprintf("call:%s:2026-04-21", contactID),
			ContactID: contactID,
			Type:      api.ReminderTypeCall,
			Status:    api.ReminderStatusScheduled,
			DueAt:     StartTime.AddDate(0, 0, 1),
			LocalDate: BuildDate(2026, time.April, 21),
			Text:      "Time to call Anna",
		}},
	}
}

// PopulateAccount gives the client's user a row in every table that holds users' data.
// It returns the personal texts that it stored.
func (c *Client) PopulateAccount() []string {
	tb := c.server.tb
	tb.Helper()
	settings, contact := BuildSettings(), BuildContact()
	occasion, note, gift := BuildOccasion(contact.ID), BuildNote(contact.ID), BuildGift(contact.ID)
	tombstone := BuildTombstone(api.DeletableRecordTypeNote, uuid.New())
	revision := c.Save(settings, contact, occasion, note, gift, BuildReminderOverride(contact.ID), tombstone)

	schedule := BuildSchedule(contact.ID, revision)
	RequireStatus(tb, http.StatusNoContent, c.Send(http.MethodPut, "/reminders", schedule))
	deviceToken := api.DeviceToken{Token: "push-token-of-mara", Platform: api.PlatformAndroid}
	RequireStatus(tb, http.StatusNoContent, c.Send(http.MethodPut, "/device-token", deviceToken))
	feedbackRequest := api.FeedbackRequest{Body: "Please add a widget"}
	RequireStatus(tb, http.StatusNoContent, c.Send(http.MethodPost, "/feedback", feedbackRequest))

	// A search would record nothing, because the catalogue is empty.
	const productID = "Gipfelwerk:18"
	c.server.ExecuteSQL(`
		INSERT INTO suggestion_pages (user_id, search_id, page_index, contact_id, product_ids, shown_at)
		VALUES ($1, gen_random_uuid(), 0, $2, $3, $4)`,
		c.UserID, contact.ID, []string{productID}, StartTime)

	return []string{
		settings.DisplayName, contact.Name, occasion.Title, note.Body, gift.Title, tombstone.ID,
		schedule.Reminders[0].Text, deviceToken.Token, feedbackRequest.Body, productID,
	}
}
