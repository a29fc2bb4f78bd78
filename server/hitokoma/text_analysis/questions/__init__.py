"""Japanese questions about a diary, parsed into an intent, a period and search terms."""
