from dataclasses import dataclass

import shapely

from couplet.errors import InvalidParameterError


@dataclass(frozen=True)
class BoundingBox:
    """Degrees. `west` is greater than `east` when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    def get_center(self) -> tuple[float, float]:
        """Return (lon, lat)."""
        width = self.east - self.west + (360 if self.west > self.east else 0)
        return (self.west + width / 2 + 180) % 360 - 180, (self.south + self.north) / 2

    def to_geometry(self) -> shapely.MultiPolygon:
        crosses_antimeridian = self.west > self.east
        spans = [(self.west, 180), (-180, self.east)] if crosses_antimeridian else [(self.west, self.east)]
        return shapely.MultiPolygon([shapely.box(west, self.south, east, self.north) for west, east in spans])


WORLD_BBOX = BoundingBox(-180, -90, 180, 90)


def parse_bbox(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise InvalidParameterError("bbox", "expected four numbers: west,south,east,north") from None
    if not (-180 <= west <= 180 and -180 <= east <= 180 and west != east):
        raise InvalidParameterError("bbox", "west and east must differ and lie from -180 to 180")
    if not -90 <= south < north <= 90:
        raise InvalidParameterError("bbox", "south must be below north, and both from -90 to 90")
    return BoundingBox(west, south, east, north)
