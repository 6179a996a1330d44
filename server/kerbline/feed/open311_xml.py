"""Open311's XML bodies, errors included. FixMyStreet reads no other format."""

from collections.abc import Callable, Coroutine, Mapping, Sequence
from typing import Any
from xml.etree.ElementTree import Element, SubElement, tostring

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException

from kerbline.core.error_handlers import convert_validation_error
from kerbline.feed.rows import clean_text


def build_list(list_tag: str, item_tag: str, items: Sequence[Mapping[str, str]]) -> Element:
    list_element = Element(list_tag)
    for item in items:
        item_element = SubElement(list_element, item_tag)
        for tag, text in item.items():
            SubElement(item_element, tag).text = clean_text(text)
    return list_element


def create_xml_response(root: Element, status_code: int = 200) -> Response:
    content = tostring(root, encoding="utf-8", xml_declaration=True)
    return Response(content, status_code, media_type="text/xml")


def create_error_response(status_code: int, description: str) -> Response:
    error = {"code": str(status_code), "description": description}
    return create_xml_response(build_list("errors", "error", [error]), status_code)


class Open311Route(APIRoute):
    """Answers a refusal in Open311's format, which has the statuses 400, 403 and 404."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_open311_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError as error:
                return create_error_response(400, convert_validation_error(error).body.detail)
            except HTTPException as error:
                status_code = error.status_code if error.status_code in (403, 404) else 400
                return create_error_response(status_code, error.detail)

        return handle_open311_request
