"""Access to the groups and attributes of an ODIM file."""

import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING, Any

import numpy as np

from couplet.errors import DecodeError, SizeLimitError
from couplet.upstream.http import MEBIBYTE

if TYPE_CHECKING:
    from h5py import File, Group

MAX_FILE_BYTE_COUNT = 96 * MEBIBYTE
MAX_GROUP_COUNT = 64


@contextmanager
def open_odim(content: bytes) -> Iterator["File"]:
    """Also turns the errors of a corrupt file within the `with` block into DecodeError."""
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise SizeLimitError(f"the ODIM file is larger than {MAX_FILE_BYTE_COUNT} bytes")

    import h5py

    try:
        with h5py.File(io.BytesIO(content)) as file:
            yield file
    except (
        OSError,
        RuntimeError,
        LookupError,
        ValueError,
        TypeError,
        AttributeError,
        OverflowError,
    ) as error:
        raise DecodeError(f"the file is not valid ODIM polar data: {error}") from error


def list_numbered_groups(parent: "Group", prefix: str) -> list["Group"]:
    """Return `{prefix}1`, `{prefix}2` and so on, in numeric order."""
    names = [name for name in parent if re.fullmatch(rf"{prefix}\d+", name)]
    if len(names) > MAX_GROUP_COUNT:
        raise SizeLimitError(f"{parent.name} has more than {MAX_GROUP_COUNT} {prefix} groups")
    return [parent[name] for name in sorted(names, key=lambda name: int(name.removeprefix(prefix)))]


def find_attribute(group: "Group", section: str, name: str) -> Any:
    """Return a scalar of the `what`, `where` or `how` section, inherited from the parents, or None."""
    while section not in group or name not in group[section].attrs:
        if group.name == "/":
            return None
        group = group.parent
    return convert_scalar(group[section].attrs[name])


def get_attribute(group: "Group", section: str, name: str) -> Any:
    if (value := find_attribute(group, section, name)) is None:
        raise DecodeError(f"the ODIM group {group.name} has no {section}/{name}")
    return value


def convert_scalar(attribute: Any) -> Any:
    value = np.asarray(attribute).item()
    return value.decode(errors="replace") if isinstance(value, bytes) else value
