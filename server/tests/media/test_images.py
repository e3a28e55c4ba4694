import io

import pytest
from PIL import Image

from dandle.errors import UnsupportedMediaError
from dandle.media.errors import DamagedMediaError, ImageTooLargeError
from dandle.media.images import build_srgb_transform, decode_image, save_image, save_thumbnail
from tests.support.image_files import (
    RED,
    UPRIGHT_QUADRANT_COLORS,
    WHITE,
    build_display_p3_profile,
    build_gps_exif,
    build_jpeg,
    build_malformed_exif,
    build_orientation_exif,
    build_srgb_profile,
    draw_quadrants,
    encode_image,
    get_quadrant_colors,
    parse_image,
)
from tests.support.video_files import build_video

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF", "TIFF", "BMP"]


def decode_content(content):
    return decode_image(io.BytesIO(content))


def convert_content(content, directory):
    output_path = directory / "output.jpg"
    save_image(decode_content(content), output_path)
    return output_path.read_bytes()


def transpose_quadrants(transpose):
    return draw_quadrants().transpose(transpose)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_format_is_identified_by_content(image_format):
    image = decode_content(encode_image(draw_quadrants(), image_format))

    assert get_quadrant_colors(image) == UPRIGHT_QUADRANT_COLORS


@pytest.mark.parametrize("image_format", ["MPO", "GIF"])
def test_multi_frame_file_yields_its_first_frame(image_format):
    second_frame = Image.new("RGB", (96, 64))
    content = encode_image(
        draw_quadrants(), image_format, save_all=True, append_images=[second_frame]
    )

    assert get_quadrant_colors(decode_content(content)) == UPRIGHT_QUADRANT_COLORS


@pytest.mark.parametrize(
    ("orientation", "stored_image"),
    [
        (1, draw_quadrants()),
        (2, transpose_quadrants(Image.Transpose.FLIP_LEFT_RIGHT)),
        (3, transpose_quadrants(Image.Transpose.ROTATE_180)),
        (4, transpose_quadrants(Image.Transpose.FLIP_TOP_BOTTOM)),
        (5, transpose_quadrants(Image.Transpose.TRANSPOSE)),
        (6, transpose_quadrants(Image.Transpose.ROTATE_90)),
        (7, transpose_quadrants(Image.Transpose.TRANSVERSE)),
        (8, transpose_quadrants(Image.Transpose.ROTATE_270)),
    ],
)
def test_exif_orientation_is_applied(orientation, stored_image):
    image = decode_content(encode_image(stored_image, exif=build_orientation_exif(orientation)))

    assert image.size == (96, 64)
    assert get_quadrant_colors(image) == UPRIGHT_QUADRANT_COLORS


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "AVIF", "HEIF", "TIFF"])
def test_orientation_is_applied_once_in_other_formats(image_format):
    stored_image = transpose_quadrants(Image.Transpose.ROTATE_90)

    image = decode_content(encode_image(stored_image, image_format, exif=build_orientation_exif(6)))

    assert image.size == (96, 64)
    assert get_quadrant_colors(image) == UPRIGHT_QUADRANT_COLORS


def test_orientation_is_applied_beside_a_malformed_exif_value():
    stored_image = transpose_quadrants(Image.Transpose.ROTATE_90)

    image = decode_content(encode_image(stored_image, exif=build_malformed_exif(orientation=6)))

    assert get_quadrant_colors(image) == UPRIGHT_QUADRANT_COLORS


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_unparsable_exif_block_is_ignored(image_format):
    content = encode_image(draw_quadrants(), image_format, exif=b"Exif\0\0not a TIFF header")

    assert get_quadrant_colors(decode_content(content)) == UPRIGHT_QUADRANT_COLORS


@pytest.mark.parametrize(
    ("mode", "options"),
    [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0}), ("RGB", {"transparency": (0, 0, 0)})],
)
def test_transparent_pixels_become_white(mode, options):
    image = decode_content(encode_image(Image.new(mode, (8, 8)), "PNG", **options))

    assert image.getpixel((0, 0)) == WHITE


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("CMYK", (0, 255, 255, 0), "JPEG", RED),
        ("L", 100, "JPEG", (100, 100, 100)),
        ("1", 1, "PNG", WHITE),
        ("I;16", 100 * 257, "PNG", (100, 100, 100)),
        ("I;16B", 100 * 257, "TIFF", (100, 100, 100)),
    ],
)
def test_color_mode_is_converted_to_rgb(mode, color, image_format, expected_color):
    image = decode_content(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=2)


def test_display_p3_is_converted_to_srgb():
    source_image = Image.new("RGB", (8, 8), (200, 100, 50))

    image = decode_content(encode_image(source_image, icc_profile=build_display_p3_profile()))

    assert image.getpixel((0, 0)) == pytest.approx((215, 93, 31), abs=3)


def test_srgb_profile_needs_no_transform():
    assert build_srgb_transform(build_srgb_profile(), "RGB") is None


def test_malformed_icc_profile_is_ignored():
    image = decode_content(build_jpeg(icc_profile=b"not a profile"))

    assert get_quadrant_colors(image) == UPRIGHT_QUADRANT_COLORS


def test_icc_profile_of_another_color_space_is_ignored():
    content = encode_image(Image.new("L", (8, 8), 100), icc_profile=build_display_p3_profile())

    assert decode_content(content).getpixel((0, 0)) == (100, 100, 100)


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((4096, 1024), (2048, 512)), ((300, 3000), (205, 2048)), ((9000, 2), (2048, 1))],
)
def test_long_edge_is_limited_to_2048_px(source_size, expected_size):
    assert decode_content(build_jpeg(source_size)).size == expected_size


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((2048, 1536), (640, 480)), ((1536, 2048), (480, 640)), ((96, 64), (96, 64))],
)
def test_thumbnail_short_edge_is_limited_to_480_px(source_size, expected_size, tmp_path):
    thumbnail_path = tmp_path / "thumbnail.jpg"

    save_thumbnail(draw_quadrants(source_size), thumbnail_path)

    assert parse_image(thumbnail_path.read_bytes()).size == expected_size


def test_output_has_no_metadata(tmp_path):
    content = build_jpeg(
        exif=build_gps_exif(),
        xmp=b'<x exif:GPSLatitude="51,30N"/>',
        comment=b"10 Downing Street",
        icc_profile=build_srgb_profile(),
    )

    output = parse_image(convert_content(content, tmp_path))

    assert [marker for marker, _ in output.applist] == ["APP0"]


def test_clip_of_a_motion_photo_is_dropped(tmp_path):
    output = convert_content(build_jpeg() + build_video(), tmp_path)

    assert output == convert_content(build_jpeg(), tmp_path)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_truncated_image_is_refused(image_format):
    content = encode_image(Image.effect_mandelbrot((256, 256), (-2, -1, 1, 1), 50), image_format)

    with pytest.raises((DamagedMediaError, UnsupportedMediaError)):
        decode_content(content[: len(content) * 3 // 4])


def test_heic_that_lacks_its_last_tile_is_refused():
    content = encode_image(draw_quadrants((256, 256)), "HEIF", tile_size=64)

    with pytest.raises(DamagedMediaError, match="truncated"):
        decode_content(content[:-10])


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(9000, 9000), (10_000, 10_000), (14_000, 14_000)])
def test_image_over_80_megapixels_is_refused_from_its_header(size):
    header = encode_image(Image.new("1", size), "BMP")[:100]

    with pytest.raises(ImageTooLargeError):
        decode_content(header)
