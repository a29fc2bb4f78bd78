from functools import reduce
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from hitokoma.entries.merging import ATTRIBUTES_BY_STAMP_NAME, EntryCopy, Stamp, merge_copies


@st.composite
def draw_edits(draw):
    """Draw edits and deletions. The narrow range of times makes ties frequent."""
    edits = []
    for index in range(draw(st.integers(1, 6))):
        stamp = Stamp(draw(st.integers(0, 3)), UUID(int=index))
        stamp_names = draw(st.sets(st.sampled_from(list(ATTRIBUTES_BY_STAMP_NAME))))
        edits.append(
            EntryCopy(
                note=f"note {index}",
                occurred_at=EntryCopy.occurred_at.replace(day=index + 1),
                utc_offset_minutes=index,
                place_name=f"place {index}",
                photo_ids=(UUID(int=index),),
                tags=(f"tag {index}",),
                is_favorite=draw(st.booleans()),
                stamps=dict.fromkeys(stamp_names, stamp),
            )
        )
    return edits


def merge_all(copies):
    return reduce(merge_copies, copies, EntryCopy())


@given(draw_edits(), st.data())
def test_result_is_independent_of_order_and_repetition(edits, data):
    assert merge_all(data.draw(st.permutations(edits * 2))) == merge_all(edits)


@given(draw_edits(), st.integers(0, 6))
def test_result_is_independent_of_grouping(edits, split_index):
    partial_results = [merge_all(edits[:split_index]), merge_all(edits[split_index:])]

    assert merge_all(partial_results) == merge_all(edits)


@given(draw_edits())
def test_time_and_offset_come_from_the_same_edit(edits):
    merged = merge_all(edits)

    assert merged.occurred_at.day == merged.utc_offset_minutes + 1


def test_greater_mutation_id_wins_a_tie():
    greater = EntryCopy(note="greater", stamps={"note": Stamp(1, UUID(int=2))})
    lesser = EntryCopy(note="lesser", stamps={"note": Stamp(1, UUID(int=1))})

    assert merge_all([greater, lesser]).note == "greater"
