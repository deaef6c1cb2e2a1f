from http import HTTPStatus

from fastapi import APIRouter, HTTPException, WebSocket, WebSocketDisconnect

from couplet.errors import CoupletError
from couplet.push.connection import PushConnection
from couplet.push.hub import provide_push_hub
from couplet.push.schemas import PushStatus, PushSubscription

# A refusal closes the socket with this number plus the HTTP status, and the error code as the reason.
CLOSE_CODE_OFFSET = 4000

router = APIRouter(tags=["push"], lifespan=provide_push_hub)


@router.websocket("/push")
async def serve_push(socket: WebSocket) -> None:
    await socket.accept()
    try:
        await PushConnection(socket, socket.state.push_hub).serve_client()
    except* CoupletError as errors:
        error = errors.exceptions[0]
        assert isinstance(error, CoupletError)
        await socket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)
    except* (WebSocketDisconnect, TimeoutError):
        # Returning closes the transport. A close frame would wait behind a slow client's backlog.
        pass


@router.get("/push", responses={200: {"model": PushSubscription | PushStatus}})
async def describe_push() -> None:
    """A WebSocket for tier 2; the schemas are those of its messages. A plain request gets 426."""
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, "/push is a WebSocket", {"Upgrade": "websocket"})
