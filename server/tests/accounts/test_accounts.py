import asyncio
import socket
from unittest.mock import patch

import pytest
from passlib.context import CryptContext
from sqlalchemy import event, select

from couplet.accounts.codes import get_code_key
from couplet.accounts.mailer import Mail, MailSettings, SmtpMailer
from couplet.database import Base
from couplet.errors import UpstreamUnavailableError
from tests.billing.stores import fetch_tier, post_receipts
from tests.responses import get_error

NEW_PASSWORD = "another long password"


def get_other_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def reset_password(user):
    user.submit_code("/account/password", user.fetch_code("resetPassword"), NEW_PASSWORD).raise_for_status()


def dump_account_tables(context):
    tables = [Base.metadata.tables[name] for name in ("accounts", "account_sessions", "devices")]
    with context.database.connect() as connection:
        return [set(connection.execute(select(table))) for table in tables]


def test_verified_account_signs_in(user):
    assert user.sign_in().status_code == 200


def test_address_is_not_case_sensitive(user):
    user.email = user.email.upper()
    assert user.sign_in().status_code == 200


def test_password_is_stored_only_as_a_bcrypt_hash(context, user):
    (row,) = (row for row in dump_account_tables(context)[0] if row.email == user.email)
    assert row.password_hash.startswith("$bcrypt-sha256$")


def test_every_character_of_a_long_password_counts(visitor):
    visitor.submit_code("/account", visitor.fetch_code("signUp"), "a" * 100 + "b").raise_for_status()
    assert visitor.sign_in("a" * 100 + "c").status_code == 401


def test_short_password_is_refused_without_using_the_code(visitor):
    code = visitor.fetch_code("signUp")
    statuses = [
        visitor.submit_code("/account", code, password).status_code for password in ("short", NEW_PASSWORD)
    ]
    assert statuses == [422, 201]


def test_wrong_code_is_refused(visitor):
    code = get_other_code(visitor.fetch_code("signUp"))
    assert get_error(visitor.submit_code("/account", code)) == (422, "invalid_code")


def test_code_works_once(user):
    code = user.fetch_code("resetPassword")
    assert [user.submit_code("/account/password", code).status_code for _ in range(2)] == [200, 422]


def test_code_of_another_address_is_refused(user, visitor):
    assert get_error(user.submit_code("/account/password", visitor.fetch_code("signUp"))) == (
        422,
        "invalid_code",
    )


def test_code_expires_after_15_minutes(context, visitor):
    visitor.fetch_code("signUp")
    assert 0 < context.redis.ttl(get_code_key(context, "signUp", visitor.email)) <= 15 * 60


def test_correct_code_is_refused_after_five_guesses(visitor):
    code = visitor.fetch_code("signUp")
    for _ in range(5):
        visitor.submit_code("/account", get_other_code(code))
    assert visitor.submit_code("/account", code).status_code == 429


def test_mail_to_one_address_is_rate_limited(visitor):
    assert [visitor.request_code("signUp").status_code for _ in range(4)] == [202, 202, 202, 429]


def test_sign_in_is_rate_limited(user):
    for _ in range(10):
        user.sign_in("a wrong password")
    assert user.sign_in().status_code == 429


@pytest.mark.parametrize("purpose", ["signUp", "resetPassword"])
def test_code_response_is_the_same_with_and_without_an_account(user, visitor, purpose):
    responses = [person.request_code(purpose) for person in (user, visitor)]
    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


def test_code_request_leaves_the_address_lookup_to_the_worker(context, user):
    context.task_queue.conf.task_always_eager = False
    statements = []
    event.listen(
        context.database, "before_cursor_execute", lambda *arguments: statements.append(arguments[2])
    )
    assert (user.request_code("resetPassword").status_code, statements) == (202, [])


def test_sign_in_error_is_the_same_with_and_without_an_account(user, visitor):
    assert user.sign_in("a wrong password").json() == visitor.sign_in().json()


def test_sign_in_with_an_unknown_address_still_verifies_a_hash(visitor):
    with patch.object(CryptContext, "dummy_verify") as dummy_verify:
        visitor.sign_in()
    dummy_verify.assert_called_once()


def test_sign_up_with_a_registered_address_mails_a_notice(user):
    user.request_code("signUp")
    assert user.read_last_mail().subject == "You already have a Couplet account"


def test_reset_replaces_the_password(user):
    reset_password(user)
    assert (user.sign_in().status_code, user.sign_in(NEW_PASSWORD).status_code) == (401, 200)


def test_reset_ends_every_earlier_session(client, user):
    reset_password(user)
    assert client.get("/devices", headers=user.headers).status_code == 401


def test_deletion_needs_the_password(client, user):
    response = client.post("/account/deletion", json={"password": "a wrong password"}, headers=user.headers)
    assert get_error(response) == (401, "invalid_credentials")


def test_deletion_removes_every_row_of_the_account(client, context, apple, visitor):
    expected = dump_account_tables(context)
    visitor.sign_up()
    post_receipts(client, apple.create_receipt(), headers=visitor.headers)
    visitor.register_device().raise_for_status()
    client.post("/account/deletion", json={"password": visitor.password}, headers=visitor.headers)
    assert dump_account_tables(context) == expected


def test_subscription_of_a_deleted_account_attaches_to_another(client, apple, subscriber, user):
    client.post("/account/deletion", json={"password": subscriber.password}, headers=subscriber.headers)
    post_receipts(client, apple.create_receipt(), headers=user.headers)
    user.register_device()
    assert fetch_tier(client, headers=user.headers) == 2


def test_mail_failure_does_not_name_the_recipient():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        settings = MailSettings(server="127.0.0.1", port=closed_port.getsockname()[1], sender="a@example.org")
        with pytest.raises(UpstreamUnavailableError, match=r"^MAIL_SERVER failed with ConnectionErrors$"):
            asyncio.run(SmtpMailer(settings).send_mail(Mail("b@example.org", "Subject", "Text")))
