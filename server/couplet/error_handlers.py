import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from starlette.exceptions import HTTPException

from couplet.errors import CoupletError, InvalidParameterError, ServiceUnavailableError
from couplet.schemas import ErrorBody

logger = logging.getLogger(__name__)


def create_error_response(error: CoupletError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error), parameter=error.parameter)
    return JSONResponse(body.model_dump(), status_code=error.status_code, headers=error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(CoupletError)
    async def handle_typed_error(_: Request, error: CoupletError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        problem = error.errors()[0]
        return create_error_response(InvalidParameterError(str(problem["loc"][-1]), problem["msg"]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), status_code=error.status_code, headers=error.headers)

    @app.exception_handler(RedisError)
    @app.exception_handler(BrokerError)
    @app.exception_handler(DatabaseError)
    async def handle_backing_service_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("A backing service failed with %r", type(error))
        return create_error_response(ServiceUnavailableError("PostgreSQL or Redis did not answer"))
