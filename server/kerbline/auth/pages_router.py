import re

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from kerbline.auth.codes import CODE_PATTERN
from kerbline.core.templates import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(include_in_schema=False)


def render_code_page(template_name: str, code: str) -> HTMLResponse:
    """The code is not looked up, so a mail scanner that opens the link cannot use it up."""
    if not re.fullmatch(CODE_PATTERN, code):
        return HTMLResponse(render_template("pages/incomplete_link.html"), 404, PAGE_HEADERS)
    return HTMLResponse(render_template(template_name, code=code), headers=PAGE_HEADERS)


@router.get("/invite")
async def get_invite_page(code: str = "") -> HTMLResponse:
    return render_code_page("pages/invite.html", code)


@router.get("/reset-password")
async def get_password_reset_page(code: str = "") -> HTMLResponse:
    return render_code_page("pages/password_reset.html", code)
