"""Routes that give the Playwright tests the demo's logins, sample files and sent codes."""

from datetime import datetime

from fastapi import APIRouter, Request, Response

from dev.demo.logins import DEMO_LOGINS, DemoLogin
from dev.demo.media_files import encode_photo, encode_video, load_scene_image
from dev.illustrations import SCENE_NAMES

SAMPLE_VIDEO_EDGE_PX = 240

router = APIRouter(prefix="/dev")


@router.get("/logins")
def list_logins() -> tuple[DemoLogin, ...]:
    return DEMO_LOGINS


@router.get("/messages")
def list_message_texts(recipient: str, request: Request) -> list[str]:
    messages = request.app.state.mailer.messages + request.app.state.sms_sender.messages
    return [message.text for message in messages if message.to == recipient]


@router.get("/samples/photo.jpg")
def get_sample_photo(scene_index: int = 5, captured_at: datetime | None = None) -> Response:
    image = load_scene_image(SCENE_NAMES[scene_index % len(SCENE_NAMES)])
    return Response(encode_photo(image, captured_at=captured_at), media_type="image/jpeg")


@router.get("/samples/video.mp4")
def get_sample_video(duration_s: int = 3) -> Response:
    image = load_scene_image("balloons")
    content = encode_video(image, duration_s=duration_s, edge_px=SAMPLE_VIDEO_EDGE_PX, frame_rate=1)
    return Response(content, media_type="video/mp4")
