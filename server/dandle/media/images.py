"""Converts an uploaded image to an upright sRGB JPEG without metadata."""

import errno
import io
import struct
from functools import lru_cache
from itertools import chain, product
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image, ImageChops, ImageCms, ImageFile, UnidentifiedImageError
from pillow_heif import register_heif_opener

from dandle.errors import UnsupportedMediaError
from dandle.media.errors import ImageTooLargeError, translate_decoder_errors
from dandle.media.iso_container import require_complete_media_data

MAX_SOURCE_PIXELS = 80_000_000
MAX_LONG_EDGE_PX = 2048
JPEG_QUALITY = 80
THUMBNAIL_SHORT_EDGE_PX = 480
THUMBNAIL_JPEG_QUALITY = 70
JPEG_END_MARKER = b"\xff\xd9"

# Pillow's JPEG plugin also opens MPO files.
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF", "TIFF", "BMP")
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# Larger than any output, so that a file is one write and a short write loses JPEG_END_MARKER.
ImageFile.MAXBLOCK = 4 * 1024 * 1024


@translate_decoder_errors()
def decode_image(source: BinaryIO) -> Image.Image:
    """Return the first frame of `source` upright, opaque, in sRGB and within MAX_LONG_EDGE_PX."""
    image = open_image(source)
    if image.format in ("HEIF", "AVIF"):
        require_complete_media_data(source)
    output_size = scale_down(image.size, MAX_LONG_EDGE_PX / max(image.size))
    image.draft(None, output_size)
    image.load()

    transpose = get_transpose(image)
    icc_profile = image.info.get("icc_profile")
    image = convert_to_opaque_8_bit(image)
    if image.size != output_size:
        image = image.resize(output_size, Image.Resampling.LANCZOS, reducing_gap=2.0)
    image = convert_to_srgb(image, icc_profile=icc_profile)
    return image if transpose is None else image.transpose(transpose)


def save_image(image: Image.Image, path: Path, *, quality: int = JPEG_QUALITY) -> None:
    # Pillow releases the GIL only when it encodes to a file. It would copy the source's comment.
    image.save(path, "JPEG", quality=quality, comment=b"")
    # Pillow ignores a short write, which a full disk causes.
    if not path.read_bytes().endswith(JPEG_END_MARKER):
        raise OSError(errno.EIO, "JPEG file was written incompletely", str(path))


def save_thumbnail(image: Image.Image, path: Path) -> None:
    width, height = scale_down(image.size, THUMBNAIL_SHORT_EDGE_PX / min(image.size))
    # At these factors, averaging 2x2 samples is as sharp as a convolution and takes half the time.
    thumbnail = image.resize((2 * width, 2 * height), Image.Resampling.NEAREST).reduce(2)
    save_image(thumbnail, path, quality=THUMBNAIL_JPEG_QUALITY)


def open_image(source: BinaryIO) -> Image.Image:
    """Read the header only, so that an oversized image is refused before it is decoded."""
    try:
        image = Image.open(source, formats=SOURCE_FORMATS)
    except UnidentifiedImageError as error:
        raise UnsupportedMediaError(f"file format is not one of {SOURCE_FORMATS}") from error
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_SOURCE_PIXELS} pixels") from error
    if image.width * image.height > MAX_SOURCE_PIXELS:
        raise ImageTooLargeError(f"image size={image.size} exceeds {MAX_SOURCE_PIXELS} pixels")
    return image


def scale_down(size: tuple[int, int], factor: float) -> tuple[int, int]:
    if factor >= 1:
        return size
    width, height = size
    return max(1, round(width * factor)), max(1, round(height * factor))


def get_transpose(image: Image.Image) -> Image.Transpose | None:
    # ImageOps.exif_transpose serializes the other tags again and raises if one is malformed.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        return None
    return TRANSPOSE_BY_ORIENTATION.get(orientation)


def convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, RGB or CMYK, whichever its ICC profile would describe."""
    if image.mode.startswith("I;16"):
        # convert("L") clips 16-bit samples instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 257).convert("L")
    base_mode = "L" if Image.getmodebase(image.mode) == "L" else "RGB"
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert(base_mode)
    return image if image.mode in (base_mode, "CMYK") else image.convert(base_mode)


def convert_to_srgb(image: Image.Image, *, icc_profile: bytes | None) -> Image.Image:
    transform = build_srgb_transform(icc_profile, image.mode) if icc_profile else None
    if transform is None:
        return image if image.mode == "RGB" else image.convert("RGB")
    return transform.apply_in_place(image) if image.mode == "RGB" else transform.apply(image)


@lru_cache(maxsize=8)
def build_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    """Return None if `icc_profile` equals sRGB, is malformed or does not describe `mode`."""
    try:
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), mode, "RGB"
        )
    except ImageCms.PyCMSError:
        return None
    return None if mode == "RGB" and is_identity_transform(transform) else transform


def is_identity_transform(transform: ImageCms.ImageCmsTransform) -> bool:
    # Phones embed many variants of the sRGB profile, and a transform costs more than decoding.
    samples = bytes(chain.from_iterable(product(range(0, 256, 51), repeat=3)))
    probe = Image.frombytes("RGB", (len(samples) // 3, 1), samples)
    return max(ImageChops.difference(probe, transform.apply(probe)).tobytes()) <= 2
