import json
from dataclasses import dataclass, field
from urllib.parse import quote

import httpx


@dataclass(frozen=True)
class SampleRequest:
    """A request whose values are encoded without any check, so that each can be malformed."""

    client: httpx.AsyncClient
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    form: dict = field(default_factory=dict)
    file: bytes | None = None
    headers: dict = field(default_factory=dict)
    # Replaces the encoded body.
    content: bytes | None = None

    def build(self, route):
        method, template = route.split()
        url = template.format_map({name: escape_value(value) for name, value in self.path.items()})
        if self.query:
            url += f"?{encode_pairs(self.query)}"
        request = self.client.build_request(method, url, **self._encode_body())
        content = request.read() if self.content is None else self.content
        request.headers.pop("Content-Length", None)
        headers = dict(request.headers.items()) | self.headers
        return httpx.Request(method, request.url, headers=headers, content=content)

    def _encode_body(self):
        if self.file is not None:
            fields = {name: encode_value(value) for name, value in self.form.items()}
            # A fixed boundary lets `content` be derived from an earlier encoding.
            headers = {"Content-Type": "multipart/form-data; boundary=sample-boundary"}
            return {"data": fields, "files": {"file": ("upload", self.file)}, "headers": headers}
        if self.form:
            headers = {"Content-Type": "application/x-www-form-urlencoded"}
            return {"content": encode_pairs(self.form), "headers": headers}
        if self.body is not None:
            headers = {"Content-Type": "application/json"}
            return {"content": json.dumps(self.body), "headers": headers}
        return {}


def encode_value(value):
    """A lone surrogate becomes invalid UTF-8."""
    text = value if isinstance(value, str) else json.dumps(value)
    return text.encode(errors="surrogatepass")


def escape_value(value):
    return quote(encode_value(value), safe="")


def encode_pairs(values):
    return "&".join(f"{quote(name)}={escape_value(value)}" for name, value in values.items())
