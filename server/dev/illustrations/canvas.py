"""A small vector canvas over Pillow.

Both axes run from -50 to 50, with the origin at the centre of the image and y pointing down.
"""

import math
import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple

from PIL import Image, ImageDraw

IMAGE_SIZE_PX = 1200
# ImageDraw has no antialiasing, so shapes are drawn larger and the image is reduced.
SUPERSAMPLING_FACTOR = 3
CURVE_SEGMENT_COUNT = 32
ELLIPSE_SEGMENT_COUNT = 120


class Basis(NamedTuple):
    """A coordinate system in pixels. Points and vectors are complex numbers."""

    origin: complex
    x_axis: complex
    y_axis: complex

    def map_point(self, point: complex) -> tuple[float, float]:
        pixel = self.origin + point.real * self.x_axis + point.imag * self.y_axis
        return pixel.real, pixel.imag


def evaluate_bezier(points: list[complex], t: float) -> complex:
    degree = len(points) - 1
    return sum(
        math.comb(degree, index) * t**index * (1 - t) ** (degree - index) * point
        for index, point in enumerate(points)
    )


def flatten_path(path: str) -> list[list[complex]]:
    """Convert SVG path data (absolute M, L, Q and C commands) to one polyline per subpath."""
    polylines: list[list[complex]] = []
    for command, arguments in re.findall(r"([MLQC])([^MLQC]+)", path):
        numbers = [float(number) for number in arguments.split()]
        points = [complex(x, y) for x, y in zip(numbers[::2], numbers[1::2], strict=True)]
        if command == "M":
            polylines.append(points)
        elif command == "L":
            polylines[-1] += points
        else:
            control_points = [polylines[-1][-1], *points]
            polylines[-1] += [
                evaluate_bezier(control_points, step / CURVE_SEGMENT_COUNT)
                for step in range(1, CURVE_SEGMENT_COUNT + 1)
            ]
    return polylines


class Canvas:
    def __init__(self) -> None:
        size_px = IMAGE_SIZE_PX * SUPERSAMPLING_FACTOR
        self._image = Image.new("RGB", (size_px, size_px))
        self._draw = ImageDraw.Draw(self._image, "RGBA")
        # Each shape is drawn once per basis. Inside mirror_shapes there are two.
        self._bases = [Basis(complex(size_px, size_px) / 2, size_px / 100, size_px / 100 * 1j)]

    @contextmanager
    def transform_shapes(
        self, x: float, y: float, scale: float = 1, degrees: float = 0
    ) -> Iterator[None]:
        """Move the origin to (x, y), then scale and rotate clockwise around it."""
        cosine = scale * math.cos(math.radians(degrees))
        sine = scale * math.sin(math.radians(degrees))
        outer_bases = self._bases
        self._bases = [
            Basis(
                origin + x * x_axis + y * y_axis,
                cosine * x_axis + sine * y_axis,
                cosine * y_axis - sine * x_axis,
            )
            for origin, x_axis, y_axis in outer_bases
        ]
        yield
        self._bases = outer_bases

    @contextmanager
    def mirror_shapes(self) -> Iterator[None]:
        """Draw each shape together with its reflection in the y axis."""
        outer_bases = self._bases
        self._bases = outer_bases + [basis._replace(x_axis=-basis.x_axis) for basis in outer_bases]
        yield
        self._bases = outer_bases

    def fill_background(self, color: str) -> None:
        self._image.paste(color, (0, 0, *self._image.size))

    def fill_polygon(self, points: list[complex], color: str) -> None:
        for basis in self._bases:
            self._draw.polygon([basis.map_point(point) for point in points], color)

    def fill_path(self, path: str, color: str) -> None:
        for polyline in flatten_path(path):
            self.fill_polygon(polyline, color)

    def stroke_path(self, path: str, color: str, width: float) -> None:
        """Stroke with round caps and joins. These overlap, so color must be opaque."""
        for polyline in flatten_path(path):
            for basis in self._bases:
                pixels = [basis.map_point(point) for point in polyline]
                width_px = width * abs(basis.x_axis)
                self._draw.line(pixels, color, round(width_px))
                for pixel in pixels:
                    self._draw.circle(pixel, width_px / 2, color)

    def fill_ellipse(
        self, x: float, y: float, x_radius: float, y_radius: float, color: str
    ) -> None:
        angles = [math.tau * step / ELLIPSE_SEGMENT_COUNT for step in range(ELLIPSE_SEGMENT_COUNT)]
        points = [
            complex(x + x_radius * math.cos(angle), y + y_radius * math.sin(angle))
            for angle in angles
        ]
        self.fill_polygon(points, color)

    def fill_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.fill_ellipse(x, y, radius, radius, color)

    def fill_rectangle(
        self, left: float, top: float, right: float, bottom: float, color: str, radius: float = 0
    ) -> None:
        self.fill_path(
            f"M {right - radius} {top} Q {right} {top} {right} {top + radius} "
            f"L {right} {bottom - radius} Q {right} {bottom} {right - radius} {bottom} "
            f"L {left + radius} {bottom} Q {left} {bottom} {left} {bottom - radius} "
            f"L {left} {top + radius} Q {left} {top} {left + radius} {top}",
            color,
        )

    def render_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)
