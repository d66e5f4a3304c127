package datasync_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
)

func TestSaveGiftCreatesARevision(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cursor := f.client.Pull(0).Cursor
	gift := apitest.BuildGift(f.contact.ID)

	response := f.client.Send(http.MethodPost, "/gifts", gift)

	apitest.RequireStatus(t, http.StatusNoContent, response)
	assert.Equal(t, []api.Gift{gift}, f.client.Pull(cursor).Gifts)
}

func TestSaveGiftKeepsANewerStoredVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ordered := apitest.BuildGift(f.contact.ID)
	given := ordered
	given.Status, given.UpdatedAt = api.GiftStatusGiven, ordered.UpdatedAt.Add(time.Second)
	f.client.Save(given)

	response := f.client.Send(http.MethodPost, "/gifts", ordered)

	apitest.RequireStatus(t, http.StatusNoContent, response)
	assert.Equal(t, []api.Gift{given}, f.client.Pull(0).Gifts)
}

func TestSaveGiftRefusesAnUnknownContact(t *testing.T) {
	t.Parallel()

	response := newFixture(t).client.Send(http.MethodPost, "/gifts", apitest.BuildGift(uuid.New()))

	apitest.RequireError(t, http.StatusUnprocessableEntity, api.ErrorCodeContactMissing, response)
}

func TestSaveGiftNamesAMissingField(t *testing.T) {
	t.Parallel()

	response := newFixture(t).client.Send(http.MethodPost, "/gifts", fields{"id": uuid.New()})

	actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
	assert.Equal(t, new("contact_id"), actual.Field)
}

func TestSaveGiftNamesAMalformedField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	malformedValues := fields{
		"contact_id":      "not a UUID",
		"occurrence_date": "2027-02-30",
		"created_at":      "yesterday",
		"price_cents":     "19,99",
		"title":           nil,
	}
	for expected, value := range malformedValues {
		t.Run(expected, func(t *testing.T) {
			var gift fields
			require.NoError(t, json.Unmarshal(encodeJSON(t, apitest.BuildGift(f.contact.ID)), &gift))
			gift[expected] = value

			response := f.client.Send(http.MethodPost, "/gifts", gift)

			actual := apitest.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidField, response)
			assert.Equal(t, &expected, actual.Field)
		})
	}
}
