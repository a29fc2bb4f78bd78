"""HTML pages that the server hosts: sign-in, account deletion and the legal texts."""
