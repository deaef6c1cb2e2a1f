from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from couplet.accounts.models import Account, AccountSession, Device
from couplet.accounts.schemas import RULES, DeviceRegistration, RegisteredDevice
from couplet.accounts.sessions import end_session
from couplet.billing.access import FeatureLockedError
from couplet.billing.subscriptions import SHARING_TIER, find_shared_entitlements
from couplet.billing.tokens import InvalidTokenError
from couplet.context import Context
from couplet.errors import CoupletError, NotFoundError


class DeviceLimitError(CoupletError):
    status_code = 409
    code = "device_limit_reached"

    def __init__(self) -> None:
        super().__init__("Device limit reached \N{EN DASH} remove a device.")


def lock_account(database: Session, session: AccountSession) -> None:
    """Makes concurrent changes to one account's devices run one after another."""
    database.get(Account, session.account_id, with_for_update=True)
    if database.get(AccountSession, session.id, with_for_update=True) is None:
        raise InvalidTokenError("the session has ended")


def list_devices(context: Context, account_id: UUID) -> list[RegisteredDevice]:
    query = select(Device).where(Device.account_id == account_id).order_by(Device.registered_at, Device.id)
    with Session(context.database) as database:
        return [RegisteredDevice.model_validate(device) for device in database.scalars(query)]


def register_device(
    context: Context, session: AccountSession, registration: DeviceRegistration
) -> RegisteredDevice:
    with Session(context.database) as database, database.begin():
        lock_account(database, session)
        if not find_shared_entitlements(context, database, session.account_id):
            raise FeatureLockedError(f"the account holds no active tier {SHARING_TIER} subscription")
        device = database.get(Device, (session.account_id, registration.id))
        if device is None:
            count_query = select(func.count()).where(Device.account_id == session.account_id)
            if database.scalars(count_query).one() >= RULES.max_device_count:
                raise DeviceLimitError
            device = Device(
                account_id=session.account_id, id=registration.id, registered_at=context.get_time()
            )
            database.add(device)
        elif device.session_id != session.id:
            # Two sessions that claim one device ID would otherwise take turns in its slot.
            previous_session_id, device.session_id = device.session_id, session.id
            database.flush()
            end_session(database, previous_session_id)
        device.session_id = session.id
        device.name = registration.name
        device.platform = registration.platform
        return RegisteredDevice.model_validate(device)


def remove_device(context: Context, session: AccountSession, device_id: UUID) -> None:
    """Another device is also signed out, so that it cannot register itself again."""
    with Session(context.database) as database, database.begin():
        lock_account(database, session)
        device = database.get(Device, (session.account_id, device_id))
        if device is None:
            raise NotFoundError(f"the account has no device {device_id}")
        if device.session_id == session.id:
            database.delete(device)
        else:
            end_session(database, device.session_id)
