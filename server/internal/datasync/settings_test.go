package datasync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/apitest"
	"dearday/server/internal/datasync"
)

func disableEmailReminders(t *testing.T, server *apitest.Server, userID uuid.UUID) error {
	t.Helper()
	service := datasync.Service{Pool: server.Pool, Now: server.Clock.Now}
	return service.UpdateSettings(t.Context(), userID, func(settings *api.Settings) {
		settings.EmailReminders = api.EmailReminderModeNever
	})
}

func TestUpdateSettingsWinsOverATimestampFromAFastClock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stored := apitest.BuildSettings()
	stored.UpdatedAt = f.server.Clock.Now().Add(5 * time.Minute)
	cursor := f.client.Save(stored)

	require.NoError(t, disableEmailReminders(t, f.server, f.client.UserID))

	expected := stored
	expected.EmailReminders, expected.UpdatedAt = api.EmailReminderModeNever, stored.UpdatedAt.Add(time.Millisecond)
	assert.Equal(t, &expected, f.client.Pull(cursor).Settings)
}

func TestUpdateSettingsCreatesNoRevisionWithoutAChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, disableEmailReminders(t, f.server, f.client.UserID))
	expected := f.client.Pull(0).Revision

	require.NoError(t, disableEmailReminders(t, f.server, f.client.UserID))

	assert.Equal(t, expected, f.client.Pull(0).Revision)
}

func TestUpdateSettingsReportsAnUnknownUser(t *testing.T) {
	t.Parallel()

	err := disableEmailReminders(t, apitest.StartServer(t), uuid.New())

	assert.ErrorContains(t, err, "not_found")
}
