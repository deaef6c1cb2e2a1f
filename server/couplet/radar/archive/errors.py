from couplet.errors import CoupletError, DecodeError, NotFoundError


class InvalidWindowError(CoupletError):
    status_code = 422


class FutureDateError(InvalidWindowError):
    code = "future_date"


class WindowTooLongError(InvalidWindowError):
    code = "window_too_long"


class BeyondArchiveDepthError(InvalidWindowError):
    code = "beyond_archive_depth"


class BeforeSiteOpenedError(InvalidWindowError):
    code = "before_site_opened"


class AfterSiteClosedError(InvalidWindowError):
    code = "after_site_closed"


class ProductNotRecordedError(InvalidWindowError):
    code = "product_not_recorded"


class EmptyWindowError(NotFoundError):
    code = "empty_window"


class UnreadableVolumeError(DecodeError):
    code = "unreadable_volume"
