import re
from uuid import uuid4

import pytest
from passlib.context import CryptContext

from tests.billing.stores import AppleSubscription, post_receipts

PASSWORD = "correct horse battery"


class User:
    """An address of its own, because the tests share one database."""

    password = PASSWORD

    def __init__(self, client, mailer):
        self.client = client
        self.mailer = mailer
        self.email = f"{uuid4().hex}@example.org"

    def read_last_mail(self):
        return next(mail for mail in self.mailer.read_mails() if mail.recipient == self.email)

    def request_code(self, purpose):
        return self.client.post("/account/codes", json={"email": self.email, "purpose": purpose})

    def fetch_code(self, purpose):
        self.request_code(purpose).raise_for_status()
        return re.search(r"\d{6}", self.read_last_mail().text)[0]

    def submit_code(self, path, code, password=PASSWORD):
        return self.client.post(path, json={"email": self.email, "password": password, "code": code})

    def sign_up(self):
        self.tokens = self.submit_code("/account", self.fetch_code("signUp")).raise_for_status().json()
        self.headers = self.create_headers(self.tokens)
        return self

    def sign_in(self, password=PASSWORD):
        return self.client.post("/account/session", data={"email": self.email, "password": password})

    def start_session(self):
        return self.create_headers(self.sign_in().raise_for_status().json())

    def register_device(self, headers=None, device_id=None, name="Pixel 9"):
        body = {"id": device_id or str(uuid4()), "name": name, "platform": "android"}
        return self.client.post("/devices", json=body, headers=headers or self.headers)

    def list_devices(self):
        return self.client.get("/devices", headers=self.headers).raise_for_status().json()

    @staticmethod
    def create_headers(tokens):
        return {"Authorization": f"Bearer {tokens['accessToken']}"}


@pytest.fixture(autouse=True)
def use_fast_password_hash(monkeypatch):
    fast_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=4)
    monkeypatch.setattr("couplet.accounts.service.PASSWORD_CONTEXT", fast_context)


@pytest.fixture
def visitor(client, integrations):
    """Has no account."""
    return User(client, integrations.mailer)


@pytest.fixture
def user(client, integrations):
    return User(client, integrations.mailer).sign_up()


@pytest.fixture
def apple(client, clock):
    return AppleSubscription(client, clock)


@pytest.fixture
def subscriber(client, integrations, apple):
    """Has an account that holds the `apple` subscription."""
    subscriber = User(client, integrations.mailer).sign_up()
    post_receipts(client, apple.create_receipt(), headers=subscriber.headers).raise_for_status()
    return subscriber
