"""Reader for the indented hierarchy files that data/README.md describes."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from graphlib import TopologicalSorter
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"
INDENT_WIDTH = 2


class HierarchyError(ValueError):
    """A hierarchy file is malformed or inconsistent."""


@dataclass(frozen=True, slots=True)
class HierarchyNode:
    """One line of a hierarchy file."""

    name: str
    variants: tuple[str, ...]
    parent_names: tuple[str, ...]
    # The line is indented under `parent_names[0]`.
    is_nested: bool
    attributes: Mapping[str, tuple[str, ...]]


def read_hierarchy(directory: Path, attribute_names: Collection[str]) -> list[HierarchyNode]:
    """Return the nodes of every `*.txt` file in `directory`, each after all of its parents."""
    nodes: dict[str, HierarchyNode] = {}
    for path in sorted(directory.glob("*.txt")):
        for node in _parse_file(path, attribute_names):
            if node.name in nodes:
                raise HierarchyError(f"{path.name}: name {node.name!r} is defined twice")
            nodes[node.name] = node
    parent_graph = {name: node.parent_names for name, node in nodes.items()}
    sorted_names = list(TopologicalSorter(parent_graph).static_order())
    if undefined_names := [name for name in sorted_names if name not in nodes]:
        raise HierarchyError(f"parents {undefined_names} are not defined in {directory.name}")
    return [nodes[name] for name in sorted_names]


def read_excluded_phrases() -> list[str]:
    """Return the idioms and compounds in which a term of a hierarchy has another meaning."""
    lines = (DATA_DIRECTORY / "excluded_phrases.txt").read_text(encoding="utf-8").splitlines()
    return [phrase for line in lines if not line.startswith("#") for phrase in _split_values(line)]


def merge_ancestor_names(
    parent_names: Sequence[str], ancestor_names_by_parent: Sequence[Sequence[str]]
) -> tuple[str, ...]:
    """Return each parent followed by its ancestors, without duplicates."""
    return tuple(
        dict.fromkeys(
            name
            for parent_name, names in zip(parent_names, ancestor_names_by_parent, strict=True)
            for name in (parent_name, *names)
        )
    )


def _parse_file(path: Path, attribute_names: Collection[str]) -> Iterator[HierarchyNode]:
    enclosing_names: list[str] = []
    for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), start=1):
        content = line.lstrip(" ")
        if not content or content.startswith("#"):
            continue
        depth, remainder = divmod(len(line) - len(content), INDENT_WIDTH)
        if remainder or depth > len(enclosing_names):
            raise HierarchyError(f"{path.name}:{line_number}: invalid indentation")
        terms, *fields = content.split(";")
        name, *variants = _split_values(terms)
        attributes = dict(map(_parse_attribute, fields))
        del enclosing_names[depth:]
        parent_names = (*enclosing_names[-1:], *attributes.pop("parents", ()))
        if unknown_names := [key for key in attributes if key not in attribute_names]:
            raise HierarchyError(f"{path.name}:{line_number}: unknown attributes {unknown_names}")
        enclosing_names.append(name)
        yield HierarchyNode(name, tuple(variants), parent_names, depth > 0, attributes)


def _parse_attribute(field: str) -> tuple[str, tuple[str, ...]]:
    key, _, values = field.partition(":")
    return key.strip(), _split_values(values)


def _split_values(text: str) -> tuple[str, ...]:
    return tuple(filter(None, map(str.strip, text.split("|"))))
