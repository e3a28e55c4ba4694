"""Generated videos with the properties of real phone files."""

import io
import tempfile
from pathlib import Path

import av

from tests.support.image_files import draw_quadrants

LOCATION = "+51.5007-000.1246/"
AUDIO_SAMPLE_RATE_HZ = 44_100
ENCODER_OPTIONS = {"libx265": {"x265-params": "log-level=none"}}


def build_video(
    *, duration_s=2, rotation=0, video_codec="libx264", audio_codec=None, fast_start=False
):
    """Return a QuickTime file with a location tag that displays as `draw_quadrants()`."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "video.mov"
        options = {"movflags": "+faststart"} if fast_start else {}
        with av.open(path, "w", container_options=options) as container:
            container.metadata["location"] = LOCATION
            video = container.add_stream(video_codec, 1, ENCODER_OPTIONS.get(video_codec))
            packets = encode_frames(video, frame_count=duration_s, rotation=rotation)
            if audio_codec:
                audio = container.add_stream(audio_codec, AUDIO_SAMPLE_RATE_HZ, layout="mono")
                packets += encode_silence(audio, duration_s=duration_s)
            container.mux(packets)
        return path.read_bytes()


def encode_frames(stream, *, frame_count, rotation):
    stored_image = draw_quadrants().rotate(-rotation, expand=True)
    stream.cctx.width, stream.cctx.height = stored_image.size
    stream.set_display_rotation(rotation)
    frames = [av.VideoFrame.from_image(stored_image) for _ in range(frame_count)]
    return [packet for frame in frames for packet in stream.encode(frame)] + stream.drain()


def encode_silence(stream, *, duration_s):
    frame = av.AudioFrame("s16", "mono", samples=duration_s * AUDIO_SAMPLE_RATE_HZ)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = AUDIO_SAMPLE_RATE_HZ
    frame.pts = 0
    return stream.encode(frame) + stream.drain()


def build_audio_only_file():
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        audio = container.add_stream("aac", AUDIO_SAMPLE_RATE_HZ, layout="mono")
        container.mux(encode_silence(audio, duration_s=1))
    return buffer.getvalue()
