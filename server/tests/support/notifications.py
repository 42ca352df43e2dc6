from courlis.core.realtime import get_user_room, socketio


def list_notifications(socket, user):
    """Return every notification emitted so far. Events arrive in order, so a marker ends them."""
    socketio.emit("marker", {}, to=get_user_room(user.id))
    socket.wait_for_event("marker")
    return socket.list_payloads("notification")
