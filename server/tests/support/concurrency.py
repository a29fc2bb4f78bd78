import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, arguments):
    """Call function once per argument, each on its own thread at the same time."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))


def wait_until(get_result, timeout_seconds=20):
    """Poll get_result until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"No truthy result within timeout_seconds={timeout_seconds}")
        time.sleep(0.01)
    return result
