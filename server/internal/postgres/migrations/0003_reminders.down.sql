DROP TABLE reminder_mails, reminders, reminder_schedules;
