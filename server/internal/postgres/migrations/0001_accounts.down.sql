DROP TABLE feedback, sign_in_codes, device_tokens, deleted_account_sessions, sessions, users;
