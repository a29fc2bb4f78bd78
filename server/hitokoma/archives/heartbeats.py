"""Keeps a response open for work that outlasts a phone's idle timeout of 60 seconds."""

from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor, wait

from flask import Response, copy_current_request_context, current_app, make_response

HEARTBEAT_INTERVAL_SECONDS = 15
# JSON allows leading whitespace.
HEARTBEAT = b"\n"


def respond_with_heartbeats(build_body: Callable[[], object]) -> Response:
    """Run build_body on a thread that continues if the client disconnects.

    The first heartbeat fixes the status at 200, so a later error appears only in the JSON body.
    """
    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(copy_current_request_context(_build_response), build_body)
    executor.shutdown(wait=False)
    if _wait_for_interval(future):
        return future.result()
    return Response(_stream_body(future), mimetype="application/json")


def _build_response(build_body: Callable[[], object]) -> Response:
    """Apply the error handlers as Flask does for a view: the registered ones, then the 500."""
    try:
        try:
            return make_response(build_body())
        except Exception as error:
            return make_response(current_app.handle_user_exception(error))
    except Exception as error:
        return current_app.handle_exception(error)


def _stream_body(future: Future[Response]) -> Iterator[bytes]:
    yield HEARTBEAT
    while not _wait_for_interval(future):
        yield HEARTBEAT
    yield future.result().get_data()


def _wait_for_interval(future: Future[Response]) -> bool:
    """Return whether future completed within one heartbeat interval."""
    return bool(wait([future], HEARTBEAT_INTERVAL_SECONDS).done)
