package httpapi

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
)

func FuzzJSONCodecDecodesLikeTheStandardLibrary(f *testing.F) {
	f.Add(`{"revision":3,"reminders":[{"id":"a","text":"Zo\u00eb \ud83c\udf82","local_date":"2026-05-12","due_at":"2026-05-12T07:00:00Z"}]}`)
	f.Add(`{"coverage":{"schedule_hash":"ab","scheduled_until":null},"unknown":[1.5e3,{"a":true}]}`)
	f.Add(`{"reminders":[{"contact_id":"6f1c1f0e-5d0a-4b8e-9c55-0d2a7f3b9e11"},null]}`)
	f.Add(`{"revision":"3"}`)
	f.Add(`{"reminders":[{"text":"cut`)

	f.Fuzz(func(t *testing.T, body string) {
		var expected, actual api.Schedule
		expectedErr := json.Unmarshal([]byte(body), &expected)

		actualErr := jsonCodec{}.UnmarshalRead(strings.NewReader(body), &actual)

		if expectedErr != nil {
			require.Error(t, actualErr)
			return
		}
		require.NoError(t, actualErr)
		require.Equal(t, expected, actual)
	})
}

func FuzzJSONCodecEncodesLikeTheStandardLibrary(f *testing.F) {
	f.Add("Zoë 🎂 <b>\"tea\"</b>\n\\\u2028\x01")

	f.Fuzz(func(t *testing.T, text string) {
		contact := api.Contact{Name: text, Phone: &text, Address: &api.Address{Street: text}}
		expected, err := json.Marshal(contact)
		require.NoError(t, err)

		actual, err := jsonCodec{}.Marshal(contact)

		require.NoError(t, err)
		require.JSONEq(t, string(expected), string(actual))
	})
}
