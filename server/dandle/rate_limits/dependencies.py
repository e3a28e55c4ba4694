from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from dandle.dependencies import AppDatabase, AppSettings
from dandle.rate_limits.service import RateLimiter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def get_rate_limiter(
    request: Request, database: AppDatabase, settings: AppSettings
) -> RateLimiter:
    host = request.client.host if request.client else "unknown"
    return RateLimiter(database, settings, client_address=normalize_client_address(host))


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
