class ImportFailedError(Exception):
    """The import could not finish. The message is one line that names the cause."""


class ImportInProgressError(ImportFailedError):
    """Another process holds the import lock of the same source."""
