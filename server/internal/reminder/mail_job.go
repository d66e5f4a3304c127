package reminder

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"dearday/server/internal/email"
	"dearday/server/internal/postgres"
	"dearday/server/internal/postgres/db"
)

const (
	maxConcurrentSends = 8
	// queueBatchSize bounds how many users wait for the queueing transaction to release their lock.
	queueBatchSize = 500
	// leaseDuration must exceed email.SendTimeout, or two workers could send the same mail.
	leaseDuration = time.Minute
	// maxMailDelay is how long after its due time a mail is still sent.
	maxMailDelay = 2 * day
)

// MailJob sends one mail per user and local date. Any number of instances can share a database.
type MailJob struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	sender    email.Sender
	publicURL string
	now       func() time.Time
	logger    *slog.Logger
	// sendSemaphore is shared by overlapping runs.
	sendSemaphore *semaphore.Weighted
}

// NewMailJob returns a MailJob whose unsubscribe links start with publicURL.
func NewMailJob(pool *pgxpool.Pool, sender email.Sender, publicURL string, now func() time.Time, logger *slog.Logger) *MailJob {
	return &MailJob{
		pool:          pool,
		queries:       db.New(pool),
		sender:        sender,
		publicURL:     publicURL,
		now:           now,
		logger:        logger,
		sendSemaphore: semaphore.NewWeighted(maxConcurrentSends),
	}
}

// Run queues the due reminders and returns when no due mail is left to claim. A mail that fails is
// logged and retried by a later run. Runs may overlap.
func (j *MailJob) Run(ctx context.Context) error {
	now := j.now()
	if err := j.queueDueReminders(ctx, now); err != nil {
		return fmt.Errorf("queue due reminders: %w", err)
	}
	abandonedCount, err := j.queries.AbandonOverdueMails(ctx, db.AbandonOverdueMailsParams{Now: now, DueBefore: now.Add(-maxMailDelay)})
	if err != nil {
		return fmt.Errorf("abandon overdue mails: %w", err)
	}
	if abandonedCount > 0 {
		j.logger.ErrorContext(ctx, "overdue reminder mails abandoned", "mail_count", abandonedCount, "max_delay", maxMailDelay)
	}

	var workers errgroup.Group
	for range maxConcurrentSends {
		workers.Go(func() error {
			for {
				if hasClaimed, err := j.processNextMail(ctx); err != nil || !hasClaimed {
					return err
				}
			}
		})
	}
	return workers.Wait()
}

func (j *MailJob) queueDueReminders(ctx context.Context, now time.Time) error {
	for hasMoreUsers := true; hasMoreUsers; {
		err := postgres.RunInTransaction(ctx, j.pool, func(queries *db.Queries) error {
			userIDs, err := queries.LockUsersWithDueReminders(ctx, db.LockUsersWithDueRemindersParams{Now: now, BatchSize: queueBatchSize})
			if err != nil {
				return err
			}
			hasMoreUsers = len(userIDs) == queueBatchSize
			return queries.QueueDueReminders(ctx, db.QueueDueRemindersParams{UserIds: userIDs, Now: now})
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// processNextMail claims one due mail, attempts to send it and records the result.
func (j *MailJob) processNextMail(ctx context.Context) (hasClaimed bool, err error) {
	if err := j.sendSemaphore.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer j.sendSemaphore.Release(1)

	// A shutdown lets the attempt finish: a mail that is accepted but not recorded is sent again.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()

	now := j.now()
	mail, err := j.queries.ClaimMail(ctx, db.ClaimMailParams{Now: now, LeaseEndsAt: now.Add(leaseDuration)})
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("claim mail: %w", err)
	}
	return true, j.attemptMail(ctx, mail)
}
