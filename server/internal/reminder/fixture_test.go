package reminder_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"dearday/server/internal/api"
	"dearday/server/internal/email"
	"dearday/server/internal/email/emailtest"
	"dearday/server/internal/postgres/postgrestest"
	"dearday/server/internal/reminder"
)

const (
	day          = 24 * time.Hour
	publicURL    = "https://dearday.example"
	birthdayText = "Anna turns 36 today"
)

var (
	startTime = time.Date(2026, time.May, 1, 12, 0, 0, 0, time.UTC)
	// birthdayTime is Tuesday, 12 May, 09:00 in Europe/Berlin.
	birthdayTime = time.Date(2026, time.May, 12, 7, 0, 0, 0, time.UTC)
)

func TestMain(m *testing.M) { postgrestest.RunTests(m) }

// phone is one session of a user in Europe/Berlin who has one contact.
type phone struct {
	userID, sessionID uuid.UUID
}

// contactID is the id of every user's contact.
var contactID = uuid.New()

// fixture is a database with the user mara@example.com, and a clock that the test sets through now.
type fixture struct {
	t       *testing.T
	pool    *pgxpool.Pool
	now     time.Time
	service *reminder.Service
	sender  *emailtest.Sender
	phone   phone
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, pool: postgrestest.NewPool(t), now: startTime, sender: &emailtest.Sender{}}
	f.service = &reminder.Service{Pool: f.pool, Now: f.getTime}
	f.phone = f.createUser("mara@example.com")
	return f
}

func (f *fixture) getTime() time.Time { return f.now }

func (f *fixture) executeSQL(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.pool.Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

func queryColumn[T any](f *fixture, query string, arguments ...any) []T {
	f.t.Helper()
	rows, err := f.pool.Query(f.t.Context(), query, arguments...)
	require.NoError(f.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(f.t, err)
	return values
}

func (f *fixture) createUser(address string) phone {
	f.t.Helper()
	userID := uuid.New()
	f.executeSQL(`INSERT INTO users (id, email, created_at) VALUES ($1, $2, now())`, userID, address)
	f.executeSQL(`INSERT INTO settings (user_id, timezone, locale) VALUES ($1, 'Europe/Berlin', 'en')`, userID)
	f.executeSQL(`INSERT INTO contacts (user_id, id, name, relation, interests, reminders_paused, created_at, updated_at, revision)
		VALUES ($1, $2, 'Anna', 'friend', '{}', false, now(), now(), 1)`, userID, contactID)
	return f.createPhone(userID)
}

func (f *fixture) createPhone(userID uuid.UUID) phone {
	f.t.Helper()
	sessionID := uuid.New()
	f.executeSQL(`INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, now(), 'infinity')`, sessionID, userID)
	return phone{userID: userID, sessionID: sessionID}
}

// createDueUsers creates user0@example.com and its successors, each with two reminders at birthdayTime.
func (f *fixture) createDueUsers(userCount int) {
	f.t.Helper()
	f.executeSQL(`
		WITH new_users AS (
			INSERT INTO users (email, created_at)
			SELECT 'user' || index || '@example.com', now() FROM generate_series(0, $1 - 1) AS index
			RETURNING id
		), new_settings AS (
			INSERT INTO settings (user_id, timezone, locale) SELECT id, 'Europe/Berlin', 'en' FROM new_users
		), new_schedules AS (
			INSERT INTO reminder_schedules (user_id, schedule_hash, ends_at) SELECT id, 'hash', '2100-01-01' FROM new_users
		), new_contacts AS (
			INSERT INTO contacts (user_id, id, name, relation, interests, reminders_paused, created_at, updated_at, revision)
			SELECT id, id, 'Anna', 'friend', '{}', false, now(), now(), 1 FROM new_users
		)
		INSERT INTO reminders (user_id, id, contact_id, type, status, due_at, local_date, text)
		SELECT id, type, id, type, 'scheduled', $2, $3, text
		FROM new_users, (VALUES ('occasion', $4), ('call', 'Call Anna')) AS texts (type, text)`,
		userCount, birthdayTime, birthdayTime.Truncate(day), birthdayText)
}

func (f *fixture) uploadSchedule(from phone, schedule api.Schedule) {
	f.t.Helper()
	require.NoError(f.t, f.service.ReplaceSchedule(f.t.Context(), from.userID, from.sessionID, schedule))
}

// uploadReminders uploads from the fixture's phone, which has no notification permission.
func (f *fixture) uploadReminders(reminders ...api.ScheduledReminder) {
	f.t.Helper()
	f.uploadSchedule(f.phone, buildSchedule(nil, reminders...))
}

func (f *fixture) renewCoverage(coverage api.Coverage) error {
	return f.service.RenewCoverage(f.t.Context(), f.phone.userID, f.phone.sessionID, coverage)
}

func (f *fixture) createJob(sender email.Sender, now time.Time) *reminder.MailJob {
	return reminder.NewMailJob(f.pool, sender, publicURL, func() time.Time { return now }, slog.New(slog.DiscardHandler))
}

func (f *fixture) runJobAt(now time.Time) {
	f.t.Helper()
	f.now = now
	require.NoError(f.t, f.createJob(f.sender, now).Run(f.t.Context()))
}

func (f *fixture) getSubjects() []string {
	var subjects []string
	for _, message := range f.sender.Messages() {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func (f *fixture) getOnlyMessage() email.Message {
	f.t.Helper()
	messages := f.sender.Messages()
	require.Len(f.t, messages, 1)
	return messages[0]
}

func (f *fixture) getStatuses() []string {
	return queryColumn[string](f, `SELECT status FROM reminders WHERE user_id = $1 ORDER BY due_at`, f.phone.userID)
}

// buildReminder returns an occasion reminder whose id is its text.
func buildReminder(text string, dueAt time.Time) api.ScheduledReminder {
	return api.ScheduledReminder{
		ID:        text,
		ContactID: contactID,
		Type:      api.ReminderTypeOccasion,
		Status:    api.ReminderStatusScheduled,
		DueAt:     dueAt,
		LocalDate: types.Date{Time: dueAt.Truncate(day)},
		Text:      text,
	}
}

func buildBirthday() api.ScheduledReminder { return buildReminder(birthdayText, birthdayTime) }

func buildCoverage(scheduledUntil *time.Time) api.Coverage {
	return api.Coverage{ScheduleHash: "hash", ScheduleEndsAt: startTime.Add(400 * day), ScheduledUntil: scheduledUntil}
}

func buildSchedule(scheduledUntil *time.Time, reminders ...api.ScheduledReminder) api.Schedule {
	return api.Schedule{Revision: 1, Coverage: buildCoverage(scheduledUntil), Reminders: append([]api.ScheduledReminder{}, reminders...)}
}
