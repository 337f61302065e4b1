"""What notes and stories share."""
