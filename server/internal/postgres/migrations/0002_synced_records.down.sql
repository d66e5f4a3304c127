DROP TABLE tombstones, reminder_overrides, gifts, notes, occasions, contacts, settings;
