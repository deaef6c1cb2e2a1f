from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


def convert_to_utc(time: datetime) -> datetime:
    if not 1900 <= time.year <= 2200:
        raise ValueError(f"year {time.year} is outside 1900 to 2200")
    return time.astimezone(UTC)


UtcTime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(ApiModel):
    code: str
    message: str
    parameter: str | None = None
