import smtplib

import pytest

from kerbline.areas.models import Area
from kerbline.mail.delivery import deliver_queued_mail
from tests.support.accounts import (
    create_invite,
    dump_database,
    post_accept_invite,
    receive_code,
    receive_mail,
)
from tests.support.reports import read_json
from tests.support.workflow import read_field_errors


async def test_invite_mail_has_the_link_in_text_and_html(admin, resources):
    await create_invite(admin)

    code = await receive_code(resources)

    [message] = resources.mailer.messages
    link = f"https://kerbline.example/invite?code={code}"
    assert link in message.get_body(("plain",)).get_content()
    assert f'href="{link}"' in message.get_body(("html",)).get_content()


async def test_area_name_stays_text_in_invite_mail(admin, area, resources):
    async with resources.create_session.begin() as session:
        (await session.get(Area, area.id)).name = "<b>Évry</b>\r\nBcc: x@example.com"
    await create_invite(admin)

    message = await receive_mail(resources)

    assert message["Subject"] == "Join <b>Évry</b> Bcc: x@example.com on Kerbline"
    assert "&lt;b&gt;Évry" in message.get_body(("html",)).get_content()


async def test_code_is_not_stored_in_clear_after_delivery(admin, resources, database_url):
    await create_invite(admin)

    code = await receive_code(resources)

    assert code not in dump_database(database_url)


@pytest.mark.parametrize("email", ["ines", "ines@", "ines@example.com\r\nBcc: x@example.com"])
async def test_invite_returns_422_for_malformed_email(admin, email):
    response = await admin.post("/invites", json={"email": email, "role": "agent"})

    assert list(read_field_errors(response)) == ["email"]


async def test_invite_does_not_reveal_an_account_of_another_area(admin, create_area, create_client):
    outsider = await create_client("agent", await create_area())

    invite = await create_invite(admin, outsider.user.email)

    assert invite["deliveryState"] == "queued"


async def test_second_invite_replaces_the_first(admin):
    await create_invite(admin, "ines@example.com", "agent")
    second_invite = await create_invite(admin, "INES@example.com", "operator")

    assert read_json(await admin.get("/invites")) == [second_invite]


async def test_list_shows_delivery_failure(admin, resources):
    await create_invite(admin)
    resources.mailer.error = smtplib.SMTPRecipientsRefused({"ines": (550, b"No such mailbox")})
    await deliver_queued_mail(resources)

    [invite] = read_json(await admin.get("/invites"))

    assert (invite["deliveryState"], invite["deliveryError"]) == ("failed", "550 No such mailbox")


async def test_resend_replaces_the_code(admin, anonymous, resources):
    invite = await create_invite(admin)
    first_code = await receive_code(resources)

    read_json(await admin.post(f"/invites/{invite['id']}/resend"))

    assert (await post_accept_invite(anonymous, first_code)).status_code == 422
    assert (await post_accept_invite(anonymous, await receive_code(resources))).status_code == 200


async def test_resend_cancels_the_undelivered_mail(admin, resources):
    invite = await create_invite(admin)

    read_json(await admin.post(f"/invites/{invite['id']}/resend"))
    await deliver_queued_mail(resources)

    assert len(resources.mailer.messages) == 1


async def test_revoked_invite_cannot_be_accepted(admin, anonymous, resources):
    invite = await create_invite(admin)
    code = await receive_code(resources)

    await admin.delete(f"/invites/{invite['id']}")

    assert read_field_errors(await post_accept_invite(anonymous, code)) == {
        "inviteCode": "invalid_code"
    }


async def test_invites_of_another_area_are_not_listed(admin, create_area, create_client):
    await create_invite(admin)
    other_admin = await create_client("admin", await create_area())

    assert read_json(await other_admin.get("/invites")) == []


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/resend"), ("DELETE", "")])
async def test_change_to_an_invite_of_another_area_returns_404(
    admin, create_area, create_client, method, suffix
):
    invite = await create_invite(admin)
    other_admin = await create_client("admin", await create_area())

    response = await other_admin.request(method, f"/invites/{invite['id']}{suffix}")

    assert response.status_code == 404


async def test_invite_returns_403_for_non_admin(approver):
    response = await approver.post("/invites", json={"email": "ines@example.com", "role": "admin"})

    assert response.status_code == 403
