from graphlib import CycleError

import pytest

from hitokoma.text_analysis.hierarchy import HierarchyError, read_hierarchy


def read_nodes(directory, content):
    (directory / "food.txt").write_text(content, encoding="utf-8")
    return {node.name: node for node in read_hierarchy(directory, ["cues"])}


def test_line_is_split_into_name_variants_and_attributes(tmp_path):
    nodes = read_nodes(tmp_path, "# Comment\n\nラーメン | 拉麺 | 🍜; cues: 替え玉 | 味玉")

    assert list(nodes) == ["ラーメン"]
    assert nodes["ラーメン"].variants == ("拉麺", "🍜")
    assert nodes["ラーメン"].attributes == {"cues": ("替え玉", "味玉")}


def test_parent_by_indentation_precedes_listed_parents(tmp_path):
    nodes = read_nodes(tmp_path, "麺類\n  うどん\n    釜玉\n  パスタ; parents: 洋食\n洋食")

    assert nodes["パスタ"].parent_names == ("麺類", "洋食")


def test_parent_is_returned_before_a_child_that_is_defined_earlier(tmp_path):
    assert list(read_nodes(tmp_path, "パスタ; parents: 洋食\n洋食")) == ["洋食", "パスタ"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("麺類\n うどん", "food.txt:2: invalid indentation"),
        ("麺類\n    うどん", "food.txt:2: invalid indentation"),
        ("麺類; colour: 白", "food.txt:1: unknown attributes"),
        ("麺類\n麺類", "'麺類' is defined twice"),
        ("うどん; parents: 麺類", "麺類.* not defined"),
    ],
)
def test_malformed_file_is_rejected(tmp_path, content, expected_message):
    with pytest.raises(HierarchyError, match=expected_message):
        read_nodes(tmp_path, content)


def test_cycle_is_rejected(tmp_path):
    with pytest.raises(CycleError):
        read_nodes(tmp_path, "麺類; parents: うどん\n  うどん")
