from loopin.errors import ErrorCode


class TrackError(Exception):
    """A refused track. Unlike ApiException, it survives pickling out of a worker process."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
