from couplet.errors import InvalidParameterError, NotFoundError


class OutOfCoverageError(NotFoundError):
    """The layer never has data for the bbox. A plain NotFoundError is a gap in time."""

    code = "out_of_coverage"


class TimeOutOfRangeError(InvalidParameterError):
    code = "time_out_of_range"

    def __init__(self, reason: str) -> None:
        super().__init__("time", reason)
