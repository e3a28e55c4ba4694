"""Generated images with the properties of real phone and camera files."""

import io
import struct

from PIL import ExifTags, Image, ImageCms

RED = (255, 0, 0)
GREEN = (0, 255, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)
UPRIGHT_QUADRANT_COLORS = [RED, GREEN, BLUE, WHITE]

DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}


def draw_quadrants(size=(96, 64)):
    """Return an image in which every rotation and reflection is detectable."""
    image = Image.new("RGB", (2, 2))
    image.putdata(UPRIGHT_QUADRANT_COLORS)
    return image.resize(size, Image.Resampling.NEAREST)


def get_quadrant_colors(image):
    quadrants = image.resize((2, 2), Image.Resampling.NEAREST)
    return list(quadrants.point(lambda sample: 255 * (sample > 127)).get_flattened_data())


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_jpeg(size=(96, 64), **options):
    return encode_image(draw_quadrants(size), **options)


def parse_image(content):
    return Image.open(io.BytesIO(content))


def build_orientation_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif.tobytes()


def build_gps_exif():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (51.0, 30.0, 2.0),
    }
    return exif.tobytes()


def build_malformed_exif(orientation):
    """Return EXIF data whose XResolution, a rational tag, holds text."""
    orientation_entry = struct.pack("<HHII", ExifTags.Base.Orientation, 3, 1, orientation)
    resolution_entry = struct.pack("<HHI4s", ExifTags.Base.XResolution, 2, 4, b"bad\0")
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    return header + orientation_entry + resolution_entry + bytes(4)


def build_srgb_profile():
    return ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def build_display_p3_profile():
    """Display P3 is sRGB with other primaries, so only the colorant tags are replaced."""
    profile = bytearray(build_srgb_profile())
    for signature, xyz in DISPLAY_P3_COLORANTS.items():
        (offset,) = struct.unpack_from(">I", profile, profile.index(signature) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)
