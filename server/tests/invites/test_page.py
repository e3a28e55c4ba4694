import pytest

from tests.support.invites import accept_invite


async def test_page_links_to_the_app(anonymous, code):
    response = await anonymous.get(f"/invite/{code}")

    assert f'href="dandle://invite/{code}"' in response.text


@pytest.mark.parametrize("setting_name", ["ios_app_url", "android_app_url"])
async def test_page_links_to_the_configured_download(anonymous, code, settings, setting_name):
    setattr(settings, setting_name, "https://apps.example/dandle")

    response = await anonymous.get(f"/invite/{code}")

    assert 'href="https://apps.example/dandle"' in response.text


async def test_page_without_download_urls_refers_to_the_inviter(anonymous, code):
    response = await anonymous.get(f"/invite/{code}")

    assert "can tell you where to get the app" in response.text


async def test_page_shows_the_code(anonymous, code):
    response = await anonymous.get(f"/invite/{code.lower()}")

    assert f"{code[:4]}-{code[4:]}" in response.text


@pytest.mark.parametrize("name", ["Mia", "Mum"])
async def test_page_names_nobody(anonymous, code, name):
    response = await anonymous.get(f"/invite/{code}")

    assert name not in response.raise_for_status().text


async def test_page_does_not_consume_the_invite(anonymous, stranger, code):
    await anonymous.get(f"/invite/{code}")

    assert (await accept_invite(stranger, code)).status_code == 200


async def test_page_says_that_an_expired_invite_is_no_longer_valid(anonymous, code, advance_clock):
    advance_clock(days=7)

    response = await anonymous.get(f"/invite/{code}")

    assert response.status_code == 410
    assert "This invite is no longer valid" in response.text


async def test_page_does_not_echo_an_unknown_code(anonymous):
    response = await anonymous.get("/invite/<marquee>")

    assert "marquee" not in response.text.lower()
