from pydantic import Field, HttpUrl, field_validator

from loopin.imports.regions import Region
from loopin.settings import DatabaseSettings


class ImportSettings(DatabaseSettings):
    """Settings of the provider imports and the scheduler."""

    import_regions: dict[str, Region] = Field(
        default={}, description='JSON, such as {"helsinki": [24.78, 60.13, 25.25, 60.3]}'
    )
    import_interval_hours: float = Field(default=7 * 24, ge=1)
    import_contact: str | None = Field(
        default=None, pattern=r"^[ -~]*[!-~]$", description="URL or email for the User-Agent"
    )
    # Overpass asks for a pause of 30 seconds after a 429.
    import_backoff_seconds: float = Field(default=30, ge=0)
    overpass_url: HttpUrl = HttpUrl("https://overpass-api.de/api/interpreter")
    # Off by default, because Refuge Restrooms states no licence for its data.
    directory_import_enabled: bool = False
    directory_url: HttpUrl = HttpUrl("https://www.refugerestrooms.org/api/v1/restrooms")
    directory_page_delay_seconds: float = Field(default=1, ge=0)

    @field_validator("import_regions")
    @classmethod
    def check_region_extents(cls, regions: dict[str, Region]) -> dict[str, Region]:
        for name, region in regions.items():
            if region.south >= region.north or region.west == region.east:
                raise ValueError(
                    f"region {name} must be [west, south, east, north], got {list(region)}"
                )
        return regions
