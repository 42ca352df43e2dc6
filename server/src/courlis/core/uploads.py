from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def limit_request_size(
    max_file_bytes: int,
) -> Callable[[Callable[ParametersT, ResultT]], Callable[ParametersT, ResultT]]:
    """Let a route accept an upload of `max_file_bytes`. Place it above `@blueprint.input`."""

    def decorate_view(view: Callable[ParametersT, ResultT]) -> Callable[ParametersT, ResultT]:
        @wraps(view)
        def call_view(*args: ParametersT.args, **kwargs: ParametersT.kwargs) -> ResultT:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return call_view

    return decorate_view
