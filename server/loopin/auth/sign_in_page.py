"""The hosted sign-in page, which the app opens in a WebView."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

PAGE_PATH = Path(__file__).with_name("sign_in.html")
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
    "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
    # Revalidated on each use, so that a release never mixes a new page with old scripts.
    "Cache-Control": "no-cache",
}

router = APIRouter(prefix="/auth", include_in_schema=False)
static_files = StaticFiles(directory=PAGE_PATH.with_name("static"))


@router.get("/sign-in")
async def get_sign_in_page() -> Response:
    return FileResponse(PAGE_PATH, headers=HEADERS)


@router.get("/static/{path:path}")
async def get_sign_in_asset(path: str, request: Request) -> Response:
    response = await static_files.get_response(path, request.scope)
    response.headers.update(HEADERS)
    return response
