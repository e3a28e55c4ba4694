import io

import av
import pytest

from dandle.errors import UnsupportedMediaError
from dandle.media.errors import DamagedMediaError, VideoTooLongError
from dandle.media.iso_container import is_video
from dandle.media.videos import remux_video
from tests.support.image_files import (
    UPRIGHT_QUADRANT_COLORS,
    draw_quadrants,
    encode_image,
    get_quadrant_colors,
)
from tests.support.video_files import LOCATION, build_audio_only_file, build_video


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output.mp4"


def remux_content(content, output_path):
    return remux_video(io.BytesIO(content), output_path)


def test_quicktime_file_is_identified_as_video():
    assert is_video(io.BytesIO(build_video()))


def test_image_in_an_mp4_container_is_not_identified_as_video():
    assert not is_video(io.BytesIO(encode_image(draw_quadrants(), "AVIF")))


@pytest.mark.parametrize("rotation", [0, 90, 180, -90])
def test_poster_is_upright(rotation, output_path):
    video = remux_content(build_video(rotation=rotation), output_path)

    assert video.poster.size == (96, 64)
    assert get_quadrant_colors(video.poster) == UPRIGHT_QUADRANT_COLORS


def test_output_keeps_the_display_rotation(output_path):
    remux_content(build_video(rotation=-90), output_path)

    with av.open(output_path) as container:
        assert next(container.decode(video=0)).rotation == -90


def test_output_keeps_every_frame(output_path):
    remux_content(build_video(duration_s=7, audio_codec="aac"), output_path)

    with av.open(output_path) as container:
        assert len(list(container.decode(video=0))) == 7


def test_output_has_no_location(output_path):
    content = build_video()

    remux_content(content, output_path)

    assert LOCATION.encode() in content
    with av.open(output_path) as container:
        assert "location" not in container.metadata


def test_index_precedes_the_media_data(output_path):
    remux_content(build_video(), output_path)

    output = output_path.read_bytes()
    assert output.index(b"moov") < output.index(b"mdat")


def test_hevc_output_has_the_tag_that_apple_players_accept(output_path):
    remux_content(build_video(video_codec="libx265"), output_path)

    with av.open(output_path) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


@pytest.mark.parametrize("audio_codec", ["aac", "pcm_s16le"])
def test_output_audio_is_aac_of_the_full_duration(audio_codec, output_path):
    remux_content(build_video(duration_s=3, audio_codec=audio_codec), output_path)

    with av.open(output_path) as container:
        audio = container.streams.audio[0]
        assert audio.name == "aac"
        assert audio.duration / audio.cctx.sample_rate == pytest.approx(3, abs=0.05)


def test_three_minute_video_is_accepted(output_path):
    assert remux_content(build_video(duration_s=180), output_path).duration_s == 180


def test_longer_video_is_refused(output_path):
    with pytest.raises(VideoTooLongError):
        remux_content(build_video(duration_s=181), output_path)


@pytest.mark.parametrize("fast_start", [False, True])
def test_truncated_video_is_refused(fast_start, output_path):
    content = build_video(duration_s=60, fast_start=fast_start)
    truncated_content = content[: content.index(b"mdat") + 1200]

    with pytest.raises(DamagedMediaError):
        remux_content(truncated_content, output_path)


def test_video_without_a_sample_table_is_refused(output_path):
    with pytest.raises(DamagedMediaError):
        remux_content(build_video().replace(b"stsz", b"free"), output_path)


def test_file_without_a_video_stream_is_refused(output_path):
    with pytest.raises(UnsupportedMediaError):
        remux_content(build_audio_only_file(), output_path)


def test_codec_that_phones_cannot_play_is_refused(output_path):
    with pytest.raises(UnsupportedMediaError):
        remux_content(build_video(video_codec="mpeg2video"), output_path)
