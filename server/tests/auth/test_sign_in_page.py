import re


async def test_page_allows_only_its_own_origin(client):
    response = await client.get("/auth/sign-in?theme=dark")

    directives = response.headers["Content-Security-Policy"].split("; ")
    assert "default-src 'none'" in directives
    assert {directive.partition(" ")[2] for directive in directives} == {"'none'", "'self'"}


async def test_every_asset_of_the_page_is_served(client):
    page = (await client.get("/auth/sign-in")).text
    stylesheet = (await client.get("/auth/static/theme.css")).text
    paths = re.findall(r'"static/(.+?)"', page) + re.findall(r"url\('(.+?)'\)", stylesheet)

    statuses = {(await client.get(f"/auth/static/{path}")).status_code for path in paths}

    assert statuses == {200}


async def test_path_outside_the_asset_directory_is_not_found(client):
    response = await client.get("/auth/static/..%2Ftokens.py")

    assert response.json()["code"] == "not_found"
