package postgres

// IdleTimeoutOptions lets a test run its own SQL in a transaction like those of RunInTransaction.
var IdleTimeoutOptions = idleTimeoutOptions

// RunMigrator lets a test migrate step by step, and down.
var RunMigrator = runMigrator
