from hitokoma.search.index_cache import open_diary_index
from hitokoma.text_analysis.index_keys import FAVORITE_KEY
from tests.support.factories import create_entry


def test_index_has_the_favorite_flag(user):
    favorite = create_entry(user, is_favorite=True)
    create_entry(user)

    with open_diary_index(user) as index:
        assert [item.entry.id for item in index.find_entries([FAVORITE_KEY])] == [favorite.id]
