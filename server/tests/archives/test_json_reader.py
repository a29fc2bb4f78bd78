import json
from io import StringIO
from unittest.mock import patch

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hitokoma.archives import json_reader
from hitokoma.archives.json_reader import InvalidJsonError, JsonReader

# Each value fits in the buffer, and the document spans several buffers.
BUFFER_LENGTH = 24
DOCUMENT = json.dumps({"a": [12345, {"b": "海"}, None], "c": [], "d": [[1.5], "]"]}, indent=1)


@pytest.fixture(scope="module", autouse=True)
def small_buffer():
    with patch.object(json_reader, "MAX_VALUE_LENGTH", BUFFER_LENGTH):
        yield


def read_arrays(text):
    reader = JsonReader(StringIO(text))
    arrays = {key: list(reader.iterate_array_items()) for key in reader.iterate_object_keys()}
    reader.check_end_of_file()
    return arrays


def is_valid_json(text):
    try:
        json.loads(text)
    except ValueError:
        return False
    return True


def replace_character(index, replacement):
    return DOCUMENT[:index] + replacement + DOCUMENT[index + 1 :]


edited_documents = st.builds(
    replace_character, st.integers(0, len(DOCUMENT)), st.text('{}[],:"1', max_size=2)
)


@given(st.integers(0, 2 * BUFFER_LENGTH))
def test_values_do_not_depend_on_the_buffer_boundaries(padding_length):
    assert read_arrays(" " * padding_length + DOCUMENT) == json.loads(DOCUMENT)


@given(edited_documents.filter(lambda text: not is_valid_json(text)))
def test_invalid_json_is_refused(text):
    with pytest.raises(InvalidJsonError):
        read_arrays(text)


def test_error_names_the_line_in_the_whole_file():
    with pytest.raises(InvalidJsonError, match=r"line 101$"):
        read_arrays('{"a": [' + "1,\n" * 100 + "]}")


def test_oversized_value_is_refused_before_it_is_read_whole():
    file = StringIO(json.dumps("a" * 100 * BUFFER_LENGTH))

    with pytest.raises(InvalidJsonError):
        JsonReader(file).read_value()

    assert file.tell() <= 2 * BUFFER_LENGTH
