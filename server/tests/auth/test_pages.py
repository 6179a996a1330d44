import pytest

from kerbline.auth.codes import generate_code

pytestmark = pytest.mark.parametrize("page", ["invite", "reset-password"])


async def test_page_links_to_the_app_and_shows_the_code(anonymous, page):
    code = generate_code()

    response = await anonymous.get(f"/{page}", params={"code": code})

    assert f'href="kerbline://{page}?code={code}"' in response.text
    assert f"<code>{code}</code>" in response.text


async def test_page_keeps_the_code_out_of_caches_and_referrers(anonymous, page):
    headers = (await anonymous.get(f"/{page}", params={"code": generate_code()})).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


async def test_page_does_not_repeat_a_malformed_code(anonymous, page):
    response = await anonymous.get(f"/{page}", params={"code": "<script>alert(1)</script>"})

    assert "This link is incomplete" in response.text
    assert "alert(1)" not in response.text
