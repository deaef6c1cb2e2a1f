from pydantic import Field

from couplet.layers.features.schemas import WindowMetadata


class LightningStrikes(WindowMetadata):
    """Parallel arrays with one entry per strike, oldest first."""

    timestamps: list[int] = Field(description="Seconds since 1970.")
    lon: list[float]
    lat: list[float]
    peak_ka: list[float | None] = Field(
        serialization_alias="peakKA", description="Signed peak current. Null for a satellite flash."
    )
