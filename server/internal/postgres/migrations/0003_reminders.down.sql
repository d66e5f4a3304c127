DROP TABLE reminder_mails, reminders;
