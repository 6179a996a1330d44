import zipfile

from hatchling.builders.wheel import WheelBuilder

from tests.support.commands import SERVER_DIRECTORY


def test_wheel_contains_every_file_of_the_package(tmp_path):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "kerbline").rglob("*.*")
        if "__pycache__" not in path.parts and not path.name.startswith(".")
    }

    [wheel_path] = WheelBuilder(str(SERVER_DIRECTORY)).build(
        directory=str(tmp_path), versions=["standard"]
    )

    with zipfile.ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names
