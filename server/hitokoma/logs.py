"""Logs unexpected exceptions without their messages, in which a library may quote diary text."""

import traceback


def describe_exception(error: BaseException) -> str:
    """Return the type and stack frames of error and of its causes."""
    description = f"{type(error).__name__}\n{''.join(traceback.format_tb(error.__traceback__))}"
    if error.__cause__ is None:
        return description
    return f"{description}Caused by {describe_exception(error.__cause__)}"
