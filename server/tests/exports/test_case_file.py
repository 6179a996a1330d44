import hashlib
import io

import pytest
from PIL import Image
from pypdf import PdfReader
from reportlab.pdfbase import pdfmetrics

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.exports.event_text import PREDICATES
from kerbline.history.models import EventType
from kerbline.media.models import Media, MediaKind, MediaPurpose
from kerbline.media.service import add_media
from kerbline.media.storage import get_file_path, store_file
from kerbline.reports.changes import record_change
from kerbline.reports.models import Report
from tests.support.report_rows import create_report_with_columns
from tests.support.reports import create_report, post_offence, put_sheet, read_json
from tests.support.workflow import (
    create_report_with_status,
    post_hold,
    post_outcome,
    put_drawing,
    record_notice,
    upload_drawing_image,
    upload_photo,
)

MULTILINGUAL_TEXT = "Łódź Đường İğde Οδός Πατησίων Вулиця Ґанок"
CITIZEN_TEXTS = ["Signed Ann", "SR-4711", "Call Bob", "Citizen photo"]


async def read_case_file(client, report):
    response = await client.get(f"/reports/{report['id']}/case-file")
    assert response.headers["content-type"] == "application/pdf", response.text
    return PdfReader(io.BytesIO(response.content))


async def read_text(client, report):
    pages = (await read_case_file(client, report)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


@pytest.fixture
async def citizen_report(resources, area, agent):
    """An approved report with a citizen's description, public reference, comment and photo."""
    report = await create_report_with_columns(
        resources, agent, status="approved", citizen_description="Signed Ann", external_id="SR-4711"
    )
    photo = io.BytesIO()
    Image.new("RGB", (80, 60), "grey").save(photo, "JPEG")
    stored_file = await store_file(resources.settings, MediaKind.PHOTO, photo)
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, area.id, None, ActorRole.CITIZEN))
        row = await session.get_one(Report, report["id"])
        record_change(write, row, EventType.CITIZEN_COMMENT, details={"text": "Call Bob"})
        media = add_media(write, row, stored_file, MediaPurpose.CITIZEN)
    return {**report, "photoId": media.id}


async def test_case_file_states_the_reference_vehicle_offence_and_outcome(agent):
    report = await create_report(agent)
    await put_sheet(agent, report)
    await post_offence(agent, report, motive="Flat tyres")
    await agent.post(f"/reports/{report['id']}/close", json={"reasonCode": "moved_by_owner"})
    expected_texts = [
        f"Case file {report['referenceNumber']}",
        "Plate KX09-RTV Vehicle Ford Fiesta Status Closed",
        "Offence: abandoned Observed 4 Jan 2027, 09:00",
        "Motive Flat tyres",
        "Reason Moved by owner",
    ]

    text = await read_text(agent, report)

    assert [expected for expected in expected_texts if expected not in text] == []


async def test_timeline_words_a_change_with_its_previous_value(agent):
    report = await create_report(agent)
    await put_sheet(agent, report)
    await put_sheet(agent, report, version=1, make="Opel")

    text = await read_text(agent, report)

    assert "A field agent saved the vehicle sheet. Make: Ford → Opel" in text


async def test_times_are_in_the_area_time_zone(create_area, create_client):
    agent = await create_client("agent", await create_area(timezone="Asia/Tokyo"))
    report = await create_report(agent)
    await post_offence(agent, report, observedAt="2027-01-04T20:00:00Z")

    assert "Observed 5 Jan 2027, 05:00" in await read_text(agent, report)


def test_every_event_type_has_a_sentence():
    assert set(PREDICATES) == set(EventType)


@pytest.mark.parametrize("address", [MULTILINGUAL_TEXT, "<b>A &amp; B</i> <unknown>"])
async def test_user_text_is_printed_as_typed(agent, address):
    report = await create_report(agent, address=address)

    assert address in await read_text(agent, report)


async def test_character_outside_the_font_is_marked(agent):
    report = await create_report(agent, address="Unit 車 4")

    assert "Unit □ 4" in await read_text(agent, report)


@pytest.mark.parametrize("font_name", ["Inter-Regular", "Inter-Bold"])
def test_font_has_latin_greek_and_cyrillic_glyphs(font_name):
    glyphs = pdfmetrics.getFont(font_name).face.charToGlyph

    assert [character for character in MULTILINGUAL_TEXT if ord(character) not in glyphs] == []


@pytest.mark.parametrize("filler", ["W" * 3990, "a\n" * 1990], ids=["one word", "many lines"])
async def test_text_taller_than_a_page_is_printed_to_its_end(agent, filler):
    report = await create_report(agent)
    await put_sheet(agent, report, notes=f"{filler} first")
    await put_sheet(agent, report, notes=f"{filler} second", version=1)

    text = await read_text(agent, report)

    assert (text.count("first"), text.count("second")) == (1, 2)


async def test_longest_make_and_model_fit_the_summary(agent):
    report = await create_report(agent)
    name = ("W" * 19 + "\n") * 10
    await put_sheet(agent, report, make=name, model=name)

    assert (await read_text(agent, report)).count("W") == 380


async def test_digest_is_that_of_the_stored_file(agent, citizen_report):
    photo = await agent.get(f"/media/{citizen_report['photoId']}")

    assert hashlib.sha256(photo.content).hexdigest() in await read_text(agent, citizen_report)


@pytest.mark.parametrize(("role", "expected_texts"), [("agent", CITIZEN_TEXTS), ("operator", [])])
async def test_citizen_text_is_omitted_only_for_operators(
    create_client, area, citizen_report, role, expected_texts
):
    text = await read_text(await create_client(role, area), citizen_report)

    assert [item for item in CITIZEN_TEXTS if item in text] == expected_texts


@pytest.mark.parametrize(("role", "expected_count"), [("agent", 1), ("operator", 0)])
async def test_citizen_photo_is_omitted_only_for_operators(
    create_client, area, citizen_report, role, expected_count
):
    document = await read_case_file(await create_client(role, area), citizen_report)

    assert sum(len(page.images) for page in document.pages) == expected_count


async def test_missing_photo_file_is_stated(resources, agent, citizen_report):
    async with resources.create_session() as session:
        media = await session.get_one(Media, citizen_report["photoId"])
    get_file_path(resources.settings, media.file_id).unlink()

    assert "This picture could not be read" in await read_text(agent, citizen_report)


async def test_operator_gets_404_before_approval(agent, operator):
    report = await create_report(agent)

    assert (await operator.get(f"/reports/{report['id']}/case-file")).status_code == 404


@pytest.mark.parametrize("purpose", ["notice", "reinspection"])
async def test_photo_that_no_record_refers_to_is_omitted(agent, purpose):
    report = await create_report(agent)

    await upload_photo(agent, report, purpose)

    assert "File 1" not in await read_text(agent, report)


async def test_drawing_image_that_was_never_saved_is_omitted(agent):
    report = await create_report(agent)
    read_json(await put_drawing(agent, report, await upload_drawing_image(agent, report)))

    await upload_drawing_image(agent, report)

    assert (await read_text(agent, report)).count("drawing, added") == 1


async def test_photo_of_an_earlier_notice_is_kept(agent):
    report = await create_report(agent)

    for placed_at in ("2024-03-01T09:00:00Z", "2024-04-01T09:00:00Z"):
        await record_notice(agent, report, placed_at)

    assert "File 2" in await read_text(agent, report)


async def test_late_collection_names_the_hold_that_was_in_place(agent, approver, operator):
    report, operation = await create_report_with_status("scheduled", agent, approver, operator)
    read_json(await post_hold(agent, report))

    read_json(await post_outcome(operator, operation, report))

    assert "Hold at the time: Reported stolen" in await read_text(agent, report)
