"""No error here has status 403, which the app treats as a locked tier feature."""

from couplet.errors import CoupletError
from couplet.reports.schemas import ReportFailure


class SpotterCredentialsError(CoupletError):
    status_code = 401
    code = "spotter_credentials_invalid"


class SpotterTokenError(CoupletError):
    status_code = 401
    code = "spotter_token_revoked"


class SpotterSuspendedError(CoupletError):
    status_code = 409
    code = "spotter_account_suspended"


class DeliveryError(Exception):
    """A destination did not confirm a report. Only `destination_unreachable` is safe to retry."""

    def __init__(self, failure: ReportFailure) -> None:
        super().__init__(failure)
        self.failure = failure
