"""Encodes the demo's photos and videos, from its illustrations or from DEMO_PHOTO_DIRECTORY."""

import io
import os
from datetime import datetime
from functools import cache, partial
from pathlib import Path

import av
from PIL import ExifTags, Image, ImageOps

from dev.illustrations import SCENE_NAMES, draw_scene
from dev.settings import SERVER_DIRECTORY

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}
MAX_PHOTO_SIZE_PX = (1200, 1200)
VIDEO_ZOOM_FRACTION = 0.1


def score_match(scene_name: str, path: Path) -> tuple[int, int]:
    """Rank a file by the words of scene_name in its name, then by the shortest name."""
    return sum(word in path.stem for word in scene_name.split("_")), -len(path.stem)


@cache
def assign_photos_to_scenes(photo_directory: Path) -> dict[str, Path]:
    """Give each scene the unused photo whose file name has the most words of its name."""
    paths = [path for path in photo_directory.iterdir() if path.suffix.lower() in PHOTO_SUFFIXES]
    if not paths:
        raise ValueError(f"DEMO_PHOTO_DIRECTORY={photo_directory} has no JPEG, PNG or WebP file")
    # Scenes with more matching words choose first, then those that are newer on the timeline.
    word_counts = {
        name: max(score_match(name, path) for path in paths)[0] for name in reversed(SCENE_NAMES)
    }
    assignments = {}
    unused_paths: list[Path] = []
    for scene_name in sorted(word_counts, key=lambda name: -word_counts[name]):
        unused_paths = unused_paths or sorted(paths)
        assignments[scene_name] = max(unused_paths, key=partial(score_match, scene_name))
        unused_paths.remove(assignments[scene_name])
    return assignments


@cache
def load_scene_image(scene_name: str) -> Image.Image:
    photo_directory = os.environ.get("DEMO_PHOTO_DIRECTORY")
    if not photo_directory:
        return draw_scene(scene_name)
    # The npm scripts run this module in server/, and a relative path starts at the project's root.
    paths_by_scene_name = assign_photos_to_scenes(SERVER_DIRECTORY.parent / photo_directory)
    with Image.open(paths_by_scene_name[scene_name]) as photo:
        return ImageOps.contain(ImageOps.exif_transpose(photo).convert("RGB"), MAX_PHOTO_SIZE_PX)


def encode_photo(image: Image.Image, *, captured_at: datetime | None = None) -> bytes:
    exif = Image.Exif()
    if captured_at:
        capture_time = captured_at.strftime("%Y:%m:%d %H:%M:%S")
        exif[ExifTags.IFD.Exif] = {ExifTags.Base.DateTimeOriginal: capture_time}
    buffer = io.BytesIO()
    # save() keeps its options on the image, and request threads share the cached one.
    image.copy().save(buffer, "JPEG", quality=90, exif=exif)
    return buffer.getvalue()


def encode_video(image: Image.Image, *, duration_s: int, edge_px: int, frame_rate: int) -> bytes:
    """Return a square H.264 clip that slowly zooms in on the image."""
    square = ImageOps.fit(image, (edge_px, edge_px))
    frame_count = duration_s * frame_rate
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        stream = container.add_stream("libx264", frame_rate, {"preset": "ultrafast"})
        stream.cctx.width = stream.cctx.height = edge_px
        for frame_index in range(frame_count):
            inset = edge_px * VIDEO_ZOOM_FRACTION * frame_index / frame_count
            box = (inset, inset, edge_px - inset, edge_px - inset)
            frame = square.resize(square.size, Image.Resampling.BILINEAR, box)
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.drain())
    return buffer.getvalue()
