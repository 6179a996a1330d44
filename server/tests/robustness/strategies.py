"""Hypothesis strategies that make one part of a valid value malformed."""

import json
import math
from functools import reduce

from hypothesis import strategies as st

MALFORMED_TEXTS = [
    *("a\x00b", "a\ud800b", "", " ", "\x00", "\udfff", "\u202e", "İ" * 200),
    "\r\nBcc: a@example.com",
    *("%_\\", "'\"<&>{0}", "x" * 199, "x" * 4001, "😀" * 4000, "ﷺ" * 200, "²٣", "\x1b\x7f\uffff"),
    *("NaN", "-inf", "1e999", "9" * 5000, "-1", "null", "00000000-0000-0000-0000-000000000000"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2000-01-01T00:00:00+23:59"),
    *("2024-03-01T09:00:00", "0001-01-01", "9999-12-31", "2027-02-30", "24:00", "08:00+01:00"),
    *("https://feed.example:99999", "https://[", "https://xn--", "https://feed.example/\t%"),
]
MALFORMED_NUMBERS = [
    *(math.nan, math.inf, -math.inf, 1e308, 5e-324, -0.0, 0.5),
    *(-1, 0, 90, -90, 180, 2**31 - 1, 2**31, 2**63, -(2**63) - 1, 10**400),
]
NESTED_LIST = reduce(lambda inner, _: [inner], range(300), [])
WRONG_TYPES = [None, True, [], {}, [None], [[]], ["\x00"], {"\ud800": "\x00"}, [0] * 100]
MALFORMED_BODIES = [
    *(b"", b"null", b"[]", b'"text"', b"\xff\xfe\xfd", b"\x00", b"%", b"=&" * 2000),
    *(b"[" * 100_000, b"[" * 900 + b"]" * 900, b'{"a":' * 100_000, b'{"\\ud800": 1}'),
    b'{"version": ' + b"9" * 5000 + b"}",
]
MALFORMED_HEADERS = {
    "idempotency-key": [b"", b"\xe9", b"\xb2", b"k" * 5000, b"'"],
    "range": [
        b"bytes=9-1",
        b"bytes=-",
        b"bytes=0-1,1-2,-0",
        b"bytes=" + b"9" * 5000 + b"-",
        b"\xff",
    ],
    "accept-encoding": [b"gzip;q=NaN", b"\xff"],
    "host": [b"[", b"\xff", b"a:b", b""],
    "content-type": [
        *(b"", b"text/plain", b"\xff", b"application/json; charset=utf-16", b"multipart/form-data"),
        *(b"multipart/form-data; boundary=x", b"multipart/form-data; boundary=" + b"x" * 5000),
        *(b"application/x-www-form-urlencoded", b"application/json"),
    ],
}
MALFORMED_TOKENS = [b"", b"a.b.c", b"\xff.\xff.\xff", b"e30.e30.", b"W10.W10.W10", b"." * 5000]

texts = st.sampled_from(MALFORMED_TEXTS) | st.text(st.characters(codec=None), max_size=20)
numbers = st.sampled_from(MALFORMED_NUMBERS) | st.floats()
any_values = st.sampled_from([*WRONG_TYPES, NESTED_LIST, *MALFORMED_TEXTS, *MALFORMED_NUMBERS])
headers = st.sampled_from(
    [{name: value} for name, values in MALFORMED_HEADERS.items() for value in values]
)


def list_locations(value, location=()):
    """Return the key path of `value` and of each value in it."""
    if isinstance(value, dict | list):
        keys = value if isinstance(value, dict) else range(len(value))
        inner = [path for key in keys for path in list_locations(value[key], (*location, key))]
        return [*inner, location]
    return [location]


@st.composite
def replace_one_value(draw, document):
    result = json.loads(json.dumps({"root": document}))
    *parent_keys, key = draw(st.sampled_from(list_locations(document, ("root",))))
    parent = reduce(lambda node, parent_key: node[parent_key], parent_keys, result)
    # A value of the same type is more likely to pass validation and reach the service.
    same_type_values = numbers if isinstance(parent[key], int | float) else texts
    parent[key] = draw(same_type_values if draw(st.integers(0, 2)) < 2 else any_values)
    return result["root"]


@st.composite
def replace_one_parameter(draw, parameters):
    name = draw(st.sampled_from(list(parameters)))
    return {**parameters, name: draw(replace_one_value(parameters[name]))}


@st.composite
def corrupt_bytes(draw, content):
    """Truncate `content`, or overwrite a few of its bytes."""
    # A file format's structure is mostly in its first bytes.
    index = draw(st.integers(0, min(len(content), 60)) | st.integers(0, len(content)))
    if draw(st.booleans()):
        return content[:index]
    replacement = draw(st.sampled_from([b"\x00", b"\xff" * 4, b'"']) | st.binary(max_size=4))
    return content[:index] + replacement + content[index + len(replacement) :]
