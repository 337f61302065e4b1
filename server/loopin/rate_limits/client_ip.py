from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request

# An IPv6 subscriber controls a whole /64, so its addresses count as one client.
IPV6_PREFIX_LENGTH = 64


async def get_client_ip(request: Request) -> str:
    """Return the caller's rate-limit key. Uvicorn has applied a trusted proxy's X-Forwarded-For."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        # A proxy may forward "unknown" or an obfuscated identifier.
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


ClientIp = Annotated[str, Depends(get_client_ip)]
