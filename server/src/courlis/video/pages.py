from http import HTTPStatus

from flask import Blueprint, Response

from courlis.core.page_rendering import render_page
from courlis.core.rate_limits import limiter
from courlis.video.models import ROOM_PATH
from courlis.video.rooms import find_open_room

blueprint = Blueprint(
    "video_pages",
    __name__,
    template_folder="templates",
    static_folder="static",
    static_url_path=f"{ROOM_PATH}static",
)


@blueprint.get(f"{ROOM_PATH}<token>")
@limiter.limit("60 per minute")
def show_room(token: str) -> Response:
    room = find_open_room(token)
    if room is None:
        return render_page("video/ended.html", HTTPStatus.NOT_FOUND)
    return render_page("video/room.html", token=token, host_name=room.user.name)
