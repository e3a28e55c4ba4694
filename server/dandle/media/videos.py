"""Remuxes an uploaded video to a fast-start MP4 without metadata."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any, BinaryIO

import av
from av.container import InputContainer, OutputContainer
from PIL import Image

from dandle.errors import UnsupportedMediaError
from dandle.media.errors import DamagedMediaError, VideoTooLongError, translate_decoder_errors
from dandle.media.iso_container import require_complete_media_data

MAX_DURATION_S = 180
# Encoder padding makes a clip that was cut at MAX_DURATION_S slightly longer.
DURATION_TOLERANCE_S = 1
VIDEO_CODECS = ("h264", "hevc", "mpeg4", "av1", "vp9")


@dataclass(frozen=True)
class RemuxedVideo:
    poster: Image.Image
    duration_s: int


@translate_decoder_errors()
def remux_video(source: BinaryIO, output_path: Path) -> RemuxedVideo:
    require_complete_media_data(source)
    # A fixed format keeps FFmpeg from probing for playlists, which can reference other files.
    with av.open(source, "r", format="mp4") as container:
        video = get_video_stream(container)
        duration_s = get_duration_s(container)
        copy_streams(container, video=video, output_path=output_path)
    # Decoding the output instead of the source also proves that the output is playable.
    return RemuxedVideo(poster=decode_poster(output_path), duration_s=duration_s)


def get_video_stream(container: InputContainer) -> av.VideoStream:
    for stream in container.streams.video:
        if stream.cctx is not None and stream.cctx.codec.canonical_name in VIDEO_CODECS:
            return stream
    raise UnsupportedMediaError(f"file has no video stream with a codec in {VIDEO_CODECS}")


def get_duration_s(container: InputContainer) -> int:
    if not container.duration:
        raise DamagedMediaError("video has no duration")
    duration_s = container.duration / av.time_base
    if duration_s >= MAX_DURATION_S + DURATION_TOLERANCE_S:
        raise VideoTooLongError(f"duration_s={duration_s:.1f} exceeds {MAX_DURATION_S}")
    return min(max(1, round(duration_s)), MAX_DURATION_S)


def copy_streams(container: InputContainer, *, video: av.VideoStream, output_path: Path) -> None:
    """Write video and one audio stream. Tags and data streams, which hold locations, are lost."""
    audio_streams = [stream for stream in container.streams.audio if stream.cctx is not None][:1]
    with av.open(
        output_path, "w", format="mp4", container_options={"movflags": "+faststart"}
    ) as output:
        output_streams: dict[int, av.VideoStream | av.AudioStream] = {
            video.index: add_video_stream(output, video),
            **{audio.index: add_audio_stream(output, audio) for audio in audio_streams},
        }
        needs_transcoding = any(audio.name != "aac" for audio in audio_streams)
        for packet in container.demux([video, *audio_streams]):
            output_stream = output_streams[packet.stream_index]
            if isinstance(output_stream, av.AudioStream) and needs_transcoding:
                transcode_audio_packet(output, packet=packet, stream=output_stream)
            elif packet.size > 0:
                packet.stream = output_stream
                output.mux(packet)


def add_video_stream(output: OutputContainer, template: av.VideoStream) -> av.VideoStream:
    stream = output.add_stream_from_template(template)
    if template.name == "hevc":
        # The muxer defaults to hev1, which Apple's players reject.
        stream.cctx.codec_tag = "hvc1"
    return stream


def add_audio_stream(output: OutputContainer, template: av.AudioStream) -> av.AudioStream:
    """Add an AAC stream, the one audio codec that every phone plays from an MP4 file."""
    if template.name == "aac":
        return output.add_stream_from_template(template)
    return output.add_stream("aac", rate=48_000, layout="stereo")


def transcode_audio_packet(
    output: OutputContainer, *, packet: "av.Packet[Any]", stream: av.AudioStream
) -> None:
    for frame in packet.decode():
        output.mux(stream.encode(frame))
    # An empty packet marks the end of its stream.
    if packet.size == 0:
        output.mux(stream.drain())


def decode_poster(path: Path) -> Image.Image:
    with av.open(path, "r", format="mp4") as container:
        frame = next(container.decode(video=0), None)
    if frame is None:
        raise DamagedMediaError("video has no decodable frame")
    poster: Image.Image = frame.to_image()
    return poster.rotate(frame.rotation, expand=True)
