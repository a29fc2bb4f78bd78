from tests.support.entry_requests import edit_entry_body, generate_ids, put_entry, save_new_entry
from tests.support.search_requests import ask_question


def test_question_about_favorites_cites_only_favorites(signed_in_client):
    favorite = save_new_entry(signed_in_client, isFavorite=True)
    save_new_entry(signed_in_client)

    response = ask_question(signed_in_client, "お気に入りの日は？")

    assert response.json["citedEntryIds"] == [favorite["id"]]


def test_question_about_photos_cites_only_entries_with_one(signed_in_client):
    with_photo = save_new_entry(signed_in_client, photoIds=generate_ids(1))
    save_new_entry(signed_in_client)

    response = ask_question(signed_in_client, "写真のある日")

    assert response.json["citedEntryIds"] == [with_photo["id"]]


def test_cleared_flag_leaves_the_cached_index(signed_in_client):
    body = save_new_entry(signed_in_client, isFavorite=True)
    ask_question(signed_in_client, "お気に入り")

    put_entry(signed_in_client, edit_entry_body(body, updated_at=2, isFavorite=False))

    assert ask_question(signed_in_client, "お気に入り").json["citedEntryIds"] == []
