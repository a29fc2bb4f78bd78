from dataclasses import replace
from functools import reduce
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from hitokoma.entries.merging import ATTRIBUTES_BY_STAMP_NAME, EntryCopy, Stamp, merge_copies

PHOTO_IDS = st.sampled_from([UUID(int=index) for index in range(1, 7)])
# Every edit lists it, so that no merge is empty.
UNREMOVED_PHOTO_ID = UUID(int=0)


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
                photo_ids=(*draw(st.lists(PHOTO_IDS, max_size=3, unique=True)), UNREMOVED_PHOTO_ID),
                removed_photo_ids=draw(st.frozensets(PHOTO_IDS, max_size=1)),
                tags=(f"tag {index}",),
                is_favorite=draw(st.booleans()),
                stamps=dict.fromkeys(stamp_names, stamp),
            )
        )
    return edits


def merge_all(copies):
    return reduce(merge_copies, copies, EntryCopy())


def merge_and_sort_photos(copies):
    """The order of the photos that the latest list lacks depends on the order of copies."""
    merged = merge_all(copies)
    return replace(merged, photo_ids=sorted(merged.photo_ids))


@given(draw_edits(), st.data())
def test_result_is_independent_of_order_and_repetition(edits, data):
    shuffled_edits = data.draw(st.permutations(edits * 2))

    assert merge_and_sort_photos(shuffled_edits) == merge_and_sort_photos(edits)


@given(draw_edits(), st.integers(0, 6))
def test_result_is_independent_of_grouping(edits, split_index):
    partial_results = [merge_all(edits[:split_index]), merge_all(edits[split_index:])]

    assert merge_and_sort_photos(partial_results) == merge_and_sort_photos(edits)


@given(draw_edits())
def test_repetition_keeps_the_photo_order(edits):
    assert merge_all(edits * 2).photo_ids == merge_all(edits).photo_ids


@given(draw_edits())
def test_result_lists_each_unremoved_photo_once(edits):
    listed_ids = {photo_id for edit in edits for photo_id in edit.photo_ids}
    removed_ids = {photo_id for edit in edits for photo_id in edit.removed_photo_ids}

    assert sorted(merge_all(edits).photo_ids) == sorted(listed_ids - removed_ids)


@given(draw_edits())
def test_time_and_offset_come_from_the_same_edit(edits):
    merged = merge_all(edits)

    assert merged.occurred_at.day == merged.utc_offset_minutes + 1


def test_greater_mutation_id_wins_a_tie():
    greater = EntryCopy(note="greater", stamps={"note": Stamp(1, UUID(int=2))})
    lesser = EntryCopy(note="lesser", stamps={"note": Stamp(1, UUID(int=1))})

    assert merge_all([greater, lesser]).note == "greater"
