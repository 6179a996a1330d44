import pytest

from tests.support.reports import create_report, read_json

HEADER = "address,latitude,longitude\n"
MILL_LANE_ROW = "12 Mill Lane,52.5,-1.5\n"
MILL_LANE_FILE = HEADER + MILL_LANE_ROW
INVALID_FILES = [
    ("", "missing_columns"),
    ("address,x,y\nQuay Street,1,2", "missing_columns"),
    (HEADER, "no_addresses"),
    (HEADER + "Quay Street,,", "no_addresses"),
    (HEADER + "Quay Street,-1.5,52.5", "addresses_outside_area"),
    (HEADER + 'Quay Street,52.5,-1.5\n"Towpath,52.5,-1.5\n', "invalid_csv"),
    (f"{HEADER}Église,52.5,-1.5".encode("cp1252"), "invalid_encoding"),
]


async def put_file(client, content):
    content = content if isinstance(content, bytes) else content.encode()
    return await client.put("/area/addresses", files={"file": ("addresses.csv", content)})


async def get_new_report_address(agent, **fields):
    return (await create_report(agent, **fields))["address"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(MILL_LANE_FILE, id="plain"),
        pytest.param("LON,LAT,NUMBER,STREET,UNIT\n-1.5,52.5,12,Mill Lane,4", id="OpenAddresses"),
        pytest.param("Address;Latitude;Longitude\r\n12 Mill Lane;52,5;-1,5", id="decimal commas"),
        pytest.param(MILL_LANE_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(MILL_LANE_FILE.replace("\n", "\r"), id="carriage returns"),
        pytest.param("\ufeff" + MILL_LANE_FILE, id="byte order mark"),
        pytest.param(f"Addresses, 2027\n\n{HEADER}\n,,\n{MILL_LANE_ROW}", id="title, empty rows"),
        pytest.param('address, lat, lng\n"12  Mill\nLane", "52.5", −1.5°', id="typed by hand"),
    ],
)
async def test_each_form_gives_a_new_report_the_same_address(admin, agent, content):
    result = read_json(await put_file(admin, content))

    assert result == {"importedCount": 1, "skippedCount": 0, "skippedRows": []}
    assert await get_new_report_address(agent) == "12 Mill Lane"


@pytest.mark.parametrize(
    ("number_cells", "expected_address"),
    [("12;bis", "12 bis Rue de l’Église"), ("99999;", "Rue de l’Église")],
)
async def test_ban_columns_are_joined(admin, agent, number_cells, expected_address):
    header = "id;numero;rep;nom_voie;x;y;lon;lat\n"
    await put_file(admin, f"{header}1;{number_cells};Rue de l’Église;892000;6247000;-1.5;52.5")

    assert await get_new_report_address(agent) == expected_address


async def test_report_gets_the_nearest_address(admin, agent):
    await put_file(admin, f"{HEADER}10 Mill Lane,52.5004,-1.5\n{MILL_LANE_ROW}")

    assert await get_new_report_address(agent, lat=52.5001) == "12 Mill Lane"


async def test_address_beyond_75_metres_is_not_used(admin, agent):
    await put_file(admin, MILL_LANE_FILE)

    assert await get_new_report_address(agent, lat=52.5007, address="Towpath") == "Towpath"


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",52.5,-1.5", "missing_address"),
        ("a" * 201 + ",52.5,-1.5", "invalid_address"),
        ("a\x00b,52.5,-1.5", "invalid_address"),
        ("Quay Street,52.5", "missing_coordinates"),
        ("Quay Street,0,0", "missing_coordinates"),
        ("Quay Street,north,-1.5", "invalid_coordinates"),
        ("Quay Street,NaN,-1.5", "invalid_coordinates"),
        ("Quay Street,6247000,892000", "invalid_coordinates"),
        ("Quay Street,52,5,-1,5", "too_many_columns"),
    ],
)
async def test_skipped_row_is_named_by_line_and_reason(admin, row, expected_code):
    content = f'Title\n{HEADER}"12\nMill Lane",52.5,-1.5\n\n{row}\n'

    result = read_json(await put_file(admin, content))

    assert result["skippedRows"] == [{"lineNumber": 6, "reasonCode": expected_code}]


async def test_only_the_first_hundred_skipped_rows_are_listed(admin):
    result = read_json(await put_file(admin, MILL_LANE_FILE + "Quay Street,,\n" * 150))

    assert (result["skippedCount"], len(result["skippedRows"])) == (150, 100)


async def test_import_replaces_the_previous_addresses(admin, agent):
    await put_file(admin, MILL_LANE_FILE + "14 Mill Lane,52.6,-1.5")

    await put_file(admin, HEADER + "3 Quay Street,52.5001,-1.5")

    assert await get_new_report_address(agent) == "3 Quay Street"
    assert read_json(await admin.get("/area"))["addressCount"] == 1


async def test_import_gives_other_phones_a_new_area_version(admin, agent):
    previous_version = read_json(await agent.get("/reports"))["areaVersion"]

    await put_file(admin, MILL_LANE_FILE)

    assert read_json(await agent.get("/reports"))["areaVersion"] == previous_version + 1


@pytest.mark.parametrize(("content", "expected_code"), INVALID_FILES)
async def test_failed_import_names_its_cause(admin, content, expected_code):
    [error] = (await put_file(admin, content)).json()["fieldErrors"]

    assert (error["field"], error["code"]) == ("file", expected_code)


@pytest.mark.parametrize("content", [content for content, _ in INVALID_FILES])
async def test_failed_import_keeps_the_previous_addresses(admin, agent, content):
    await put_file(admin, MILL_LANE_FILE)

    await put_file(admin, content)

    assert await get_new_report_address(agent) == "12 Mill Lane"


async def test_invalid_csv_names_the_line_of_the_unclosed_quote(admin):
    rows = 'Quay Street,52.5,-1.5\n"Towpath,52.5,-1.5\nMill Lane,52.5,-1.5\n'

    response = await put_file(admin, HEADER + rows)

    assert response.json()["fieldErrors"][0]["params"] == {"lineNumber": 3}


async def test_import_leaves_other_areas_alone(create_area, create_client, admin, agent):
    await put_file(admin, MILL_LANE_FILE)
    other_admin = await create_client("admin", await create_area())

    await put_file(other_admin, HEADER + "3 Quay Street,52.5,-1.5")

    assert await get_new_report_address(agent) == "12 Mill Lane"


async def test_agent_cannot_import(agent):
    assert (await put_file(agent, MILL_LANE_FILE)).status_code == 403
