"""Parses an address CSV: OpenAddresses, French BAN, or address, latitude and longitude."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import islice
from typing import BinaryIO, NamedTuple

from kerbline.areas.schemas import SkippedRow, SkipReason
from kerbline.core.errors import InvalidFieldError
from kerbline.core.schemas import MAX_SHORT_TEXT_LENGTH

MAX_HEADER_LINE_NUMBER = 20
MAX_LISTED_ROW_COUNT = 100
DELIMITERS = ",;\t|"
# Header names in lower case without separators, in order of preference.
COLUMN_NAMES = {
    "lat": ("latitude", "lat"),
    "lng": ("longitude", "lon", "lng", "long"),
    "address": ("address", "fulladdress", "streetaddress", "adresse"),
    "number": ("number", "housenumber", "numero"),
    "suffix": ("rep", "suffixe"),
    "street": ("street", "streetname", "nomvoie", "voienom"),
}


class Address(NamedTuple):
    address: str
    lat: float
    lng: float


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    column_count: int
    indexes: dict[str, int]


@dataclass
class AddressFile:
    addresses: list[Address] = field(default_factory=list)
    skipped_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)

    def skip_row(self, line_number: int, reason: SkipReason) -> None:
        self.skipped_count += 1
        if self.skipped_count <= MAX_LISTED_ROW_COUNT:
            self.skipped_rows.append(SkippedRow(line_number=line_number, reason_code=reason))


def parse_address_file(file: BinaryIO) -> AddressFile:
    try:
        with io.TextIOWrapper(file, encoding="utf-8-sig", newline="") as lines:
            result = parse_lines(lines)
    except UnicodeDecodeError as error:
        detail = "file is not UTF-8 text; save it as CSV UTF-8"
        raise InvalidFieldError("file", "invalid_encoding", detail) from error
    if not result.addresses:
        detail = "file has no usable row"
        if result.skipped_rows:
            row = result.skipped_rows[0]
            detail += f"; line {row.line_number} has {row.reason_code}"
        raise InvalidFieldError("file", "no_addresses", detail)
    return result


def parse_lines(lines: Iterator[str]) -> AddressFile:
    header = find_header(lines)
    result = AddressFile()
    for line_number, cells in read_rows(lines, header):
        if not any(cells):
            continue
        address = parse_row(cells, header)
        if isinstance(address, SkipReason):
            result.skip_row(line_number, address)
        else:
            result.addresses.append(address)
    return result


def find_header(lines: Iterator[str]) -> Header:
    """Consume `lines` up to the header row, which title rows may precede."""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter), [])
            names = [re.sub(r"[\W_]", "", cell).lower() for cell in cells]
            indexes = {
                column: names.index(name)
                for column, candidates in COLUMN_NAMES.items()
                for name in reversed(candidates)
                if name in names
            }
            if {"lat", "lng"} <= indexes.keys() and {"address", "street"} & indexes.keys():
                return Header(line_number, delimiter, len(cells), indexes)
    raise InvalidFieldError(
        "file",
        "missing_columns",
        f"no header in the first {MAX_HEADER_LINE_NUMBER} lines; expected the columns address, "
        "latitude and longitude, or those of OpenAddresses or BAN",
    )


def read_rows(lines: Iterator[str], header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield each row's first line number and its trimmed cells."""
    # Strict mode reports an unclosed quote, which would otherwise swallow the following rows.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            yield line_number, [cell.strip() for cell in cells]
            line_number = header.line_number + reader.line_num + 1
    except csv.Error as error:
        detail = f"line {line_number} is not valid CSV: {error}"
        raise InvalidFieldError(
            "file", "invalid_csv", detail, {"lineNumber": line_number}
        ) from error


def parse_row(cells: list[str], header: Header) -> Address | SkipReason:
    # An unquoted delimiter has shifted the cells, so none of them can be trusted.
    if any(cells[header.column_count :]):
        return SkipReason.TOO_MANY_COLUMNS
    values = {
        column: cells[index] for column, index in header.indexes.items() if index < len(cells)
    }

    address = format_address(values)
    if not address:
        return SkipReason.MISSING_ADDRESS
    if len(address) > MAX_SHORT_TEXT_LENGTH or "\x00" in address:
        return SkipReason.INVALID_ADDRESS

    if not values.get("lat") or not values.get("lng"):
        return SkipReason.MISSING_COORDINATES
    try:
        lat, lng = parse_degrees(values["lat"]), parse_degrees(values["lng"])
    except ValueError:
        return SkipReason.INVALID_COORDINATES
    if not (abs(lat) <= 90 and abs(lng) <= 180):
        return SkipReason.INVALID_COORDINATES
    # Geocoders write 0, 0 for an address that they could not locate.
    if lat == lng == 0:
        return SkipReason.MISSING_COORDINATES
    return Address(address, lat, lng)


def format_address(values: dict[str, str]) -> str:
    if values.get("address"):
        return " ".join(values["address"].split())
    if not values.get("street"):
        return ""
    # BAN gives the number 99999 to a street or hamlet without numbers.
    number = "" if values.get("number") == "99999" else values.get("number", "")
    return " ".join(f"{number} {values.get('suffix', '')} {values['street']}".split())


def parse_degrees(text: str) -> float:
    """Degrees never reach 1,000, so a comma is always the decimal separator."""
    plain_text = unicodedata.normalize("NFKC", text)
    return float(plain_text.replace(",", ".").replace("−", "-").removesuffix("°"))
