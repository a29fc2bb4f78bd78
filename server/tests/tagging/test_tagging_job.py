from hitokoma.ai.provider import AiProviderError
from tests.support.entry_requests import delete_entry
from tests.support.factories import create_entry, create_entry_with_photos


def get_tagging_state(client, entry):
    body = client.get(f"/entries/{entry.id}").json
    return body["tags"], body["isTaggingPending"]


def test_saved_entry_gets_the_providers_tags(user, signed_in_client, provider, run_jobs):
    provider.tags = ("海", "夏")
    entry = create_entry(user)

    run_jobs()

    assert get_tagging_state(signed_in_client, entry) == (["海", "夏"], False)


def test_tags_are_normalized_and_limited_to_five(user, signed_in_client, provider, run_jobs):
    provider.tags = ("#BBQ", "ｂｂｑ", "", "あ" * 31, "ｶﾌｪ", "海", "山", "川", "空")
    entry = create_entry(user)

    run_jobs()

    assert get_tagging_state(signed_in_client, entry)[0] == ["bbq", "カフェ", "海", "山", "川"]


def test_prompt_lists_existing_tags_by_frequency(user, provider, run_jobs):
    create_entry(user, tags=("散歩", "むぎ"))
    create_entry(user, tags=("むぎ",))
    provider.tags = ()
    run_jobs()

    create_entry(user)
    run_jobs()

    assert provider.prompts[-1].existing_tags == ("むぎ", "散歩")


def test_failure_leaves_the_entry_untagged_and_not_pending(
    user, signed_in_client, provider, run_jobs
):
    provider.error = AiProviderError()
    entry = create_entry(user)

    run_jobs()

    assert get_tagging_state(signed_in_client, entry) == ([], False)


def test_failure_is_retried_later(user, signed_in_client, provider, clock, run_jobs):
    provider.error = AiProviderError()
    entry = create_entry(user)
    run_jobs()
    provider.error = None

    clock.advance_time(minutes=1)
    run_jobs()

    assert get_tagging_state(signed_in_client, entry) == (["日常"], False)


def test_entry_without_text_is_not_sent_to_the_provider(user, provider, run_jobs):
    create_entry_with_photos(user, note="")

    run_jobs()

    assert provider.prompts == []


def test_deleted_entry_is_not_sent_to_the_provider(user, signed_in_client, provider, run_jobs):
    delete_entry(signed_in_client, {"id": create_entry(user).id}, updated_at=2)

    run_jobs()

    assert provider.prompts == []
