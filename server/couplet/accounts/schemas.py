from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, EmailStr, Field, StringConstraints

from couplet.billing.features import FEATURE_TABLE
from couplet.schemas import ApiModel, UtcTime

RULES = FEATURE_TABLE.account_rules

CodePurpose = Literal["signUp", "resetPassword"]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=RULES.max_password_length)]


class CodeRequest(ApiModel):
    email: Email
    purpose: CodePurpose


class VerifiedCredentials(ApiModel):
    email: Email
    password: Password = Field(min_length=RULES.min_password_length)
    code: str = Field(pattern=rf"^[0-9]{{{RULES.code_length}}}$")


class DeletionRequest(ApiModel):
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=1000)
    request_id: UUID | None = Field(
        None, description="Repeat it after a lost response, so that the retry does not count as token reuse."
    )


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str


class DeviceRegistration(ApiModel):
    id: UUID = Field(description="Random, and created by the app.")
    name: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=60, pattern=r"^[^\x00-\x1f\x7f-\x9f]+$")
    ]
    platform: Literal["ios", "android"]


class RegisteredDevice(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    name: str
    platform: Literal["ios", "android"]
    registered_at: UtcTime
