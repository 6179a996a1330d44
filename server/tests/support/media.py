import io

from PIL import Image

from kerbline.areas.context import ActorRole, AreaContext, begin_area_write
from kerbline.media.models import MediaKind, MediaPurpose
from kerbline.media.service import add_media
from kerbline.media.storage import store_file
from kerbline.reports.models import Report


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image(size=(64, 48), image_format="JPEG"):
    return encode_image(Image.new("RGB", size, "teal"), image_format)


def create_box(box_type, payload=b""):
    return (8 + len(payload)).to_bytes(4) + box_type + payload


def create_video(brand=b"mp42"):
    """Return an MP4 container without tracks."""
    return (
        create_box(b"ftyp", brand + bytes(4))
        + create_box(b"moov")
        + create_box(b"mdat", bytes(range(256)))
    )


async def post_media(client, report, content=None, *, headers=None, **fields):
    return await client.post(
        "/media",
        data={"reportId": report["id"], "kind": "photo", **fields},
        files={"file": ("upload", create_image() if content is None else content)},
        headers=headers,
    )


async def add_citizen_content(resources, area, report, description):
    """Give `report` a citizen's description and photo, and return the photo's URL."""
    stored_file = await store_file(resources.settings, MediaKind.PHOTO, io.BytesIO(create_image()))
    async with resources.create_session.begin() as session:
        write = await begin_area_write(AreaContext(session, area.id, None, ActorRole.CITIZEN))
        row = await session.get_one(Report, report["id"])
        row.citizen_description = description
        row.external_id = f"external-{report['id']}"
        return f"/media/{add_media(write, row, stored_file, MediaPurpose.CITIZEN).id}"
