import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitokoma.ai.builtin import BuiltinProvider
from tests.support.diary import build_diary, build_prompt_entry


@pytest.fixture(scope="module")
def diary():
    return build_diary(
        build_prompt_entry("味噌ラーメン、950円", "2025-11-03", "札幌市 すすきの"),
        build_prompt_entry("運河を散歩", "2025-11-04", "小樽市"),
        build_prompt_entry("中村さんと塩ラーメン", "2026-03-07"),
        build_prompt_entry("中村さんと水族館へ", "2026-05-02", "品川区"),
        build_prompt_entry("母と醤油ラーメン", "2026-08-20"),
        build_prompt_entry("ラーメン食べたい", "2026-10-01"),
    )


@pytest.mark.parametrize(
    ("question", "expected_sentence"),
    [
        ("最後にラーメン食べたのいつ？", "最後にラーメンを食べたのは、8月20日（木）です。"),
        ("初めてラーメン食べたのは？", "初めてラーメンを食べたのは、2025年11月3日（月）です。"),
        ("ラーメンは何回食べましたか", "ラーメンを食べたのは、3回です。"),
        ("北海道に何回行った？", "北海道に行ったのは、1回です。"),
        ("北海道いつ行った", "北海道に行ったのは、2025年11月3日から11月4日にかけてです。"),
        ("味噌ラーメンどこで食べた？", "味噌ラーメンを食べたのは、札幌市のすすきのです。"),
        ("北海道で何食べた？", "北海道で食べたのは、味噌ラーメンです。"),
        ("水族館は誰と行った？", "水族館に一緒に行ったのは、中村さんです。"),
        ("味噌ラーメンはいくらだった？", "味噌ラーメンは、950円です。"),
        ("一番よく会ったのは誰？", "いちばんよく会ったのは、中村さんで、2回です。"),
        ("水族館に行ったことある？", "はい、5月2日（土）に品川区で「中村さんと水族館へ」"),
        ("今年はどんな一年でしたか", "今年の記録は4件あり、"),
        ("今年は何してた？", "今年の記録は4件あり、品川区に出かけています。"),
    ],
)
def test_answer_leads_with_the_fact_asked_for(diary, question, expected_sentence):
    assert diary.answer_question(question).startswith(expected_sentence)


def test_last_occurrence_cites_only_that_entry(diary):
    assert diary.find_notes("最後にラーメン食べたのいつ？") == {"母と醤油ラーメン"}


def test_unconfirmed_verb_is_not_asserted(diary):
    answer = diary.answer_question("水族館ではしゃいだのはいつ？")

    assert answer.startswith("関係がありそうな記録があるのは、5月2日（土）です。")


def test_unconfirmed_event_is_not_answered_with_yes(diary):
    assert not diary.answer_question("水族館ではしゃいだことある？").startswith("はい")


def test_summary_names_the_topics_of_the_notes_that_it_does_not_quote():
    diary = build_diary(
        build_prompt_entry("カレーを作った", "2026-09-01"),
        build_prompt_entry("やっと衣替え", "2026-09-10"),
        build_prompt_entry("ギターを弾いた", "2026-09-20"),
        build_prompt_entry("ヨガをした", "2026-09-25"),
    )

    assert diary.answer_question("先月は何をした？").endswith("カレーやヨガなどの記録もあります。")


def test_summary_quotes_the_favorite():
    diary = build_diary(*["散歩した"] * 9, favorites=["餃子を包んだ"])

    assert "「餃子を包んだ」" in diary.answer_question("6月は何してた？")


def test_entry_without_a_note_is_dated_beside_a_quotation():
    diary = build_diary("散歩した", build_prompt_entry("", "2026-06-12", "小樽市"))

    assert diary.answer_question("6月は何してた？").endswith(
        "と書いています。6月12日（金）に小樽市で写真も残しています。"
    )


def test_dates_of_photos_are_joined_as_a_list():
    diary = build_diary(build_prompt_entry("", "2026-06-02"), build_prompt_entry("", "2026-06-09"))

    assert diary.answer_question("6月は何してた？").endswith("6月2日と6月9日に写真を残しています。")


def test_place_is_not_repeated_before_a_note_that_begins_with_it():
    diary = build_diary(build_prompt_entry("広瀬川で芋煮会", place_name="広瀬川"))

    assert diary.answer_question("芋煮会").count("広瀬川") == 1


def test_note_without_a_place_does_not_follow_the_place_of_another():
    diary = build_diary(
        build_prompt_entry("ラテ", "2026-06-10T09:00", "渋谷区"), build_prompt_entry("昼寝した")
    )

    assert "「昼寝した」、渋谷区で「ラテ」" in diary.answer_question("6月10日は何した？")


def test_district_is_stated_as_the_location_of_a_shop():
    diary = build_diary(build_prompt_entry("カフェでラテ", place_name="渋谷区"))

    assert diary.answer_question("行ったカフェは？").startswith(
        "行ったカフェの場所は、渋谷区です。"
    )


def test_role_before_a_name_is_not_a_second_person():
    prompt = build_diary("同期のあやちゃんとランチ").build_prompt("誰とランチした？")

    assert prompt.facts.evidence[0].values == ("あやちゃん",)


def test_entry_after_midnight_continues_the_occasion():
    diary = build_diary(
        build_prompt_entry("カラオケへ", "2026-06-10T22:00"),
        build_prompt_entry("まだカラオケ", "2026-06-11T01:00"),
    )

    assert diary.build_prompt("カラオケ何回行った？").facts.occasion_count == 1


def test_varieties_of_a_dish_are_ranked_together():
    diary = build_diary("塩ラーメン", "味噌ラーメン", "プリン")

    assert "ラーメンで、2回です。" in diary.answer_question("好きな食べ物は？")


def test_most_frequent_place_of_a_dish_is_no_dish():
    diary = build_diary(*(build_prompt_entry("塩ラーメン", place_name="小樽市") for _ in range(2)))

    assert "小樽市で、2回" in diary.answer_question("ラーメンを一番よく食べた場所は？")


def test_most_frequent_weekday_is_named():
    assert "水曜日で、2回" in build_diary("散歩した", "散歩した").answer_question(
        "何曜日に一番よく散歩した？"
    )


def test_single_occurrences_are_not_called_frequent():
    answer = build_diary("母とランチ", "姉と映画").answer_question("一番よく会ったのは誰？")

    assert answer.endswith("が1回ずつです。")


def test_occasion_is_restated_as_the_setting_of_a_meal():
    diary = build_diary("誕生日に焼肉を食べた")

    assert diary.answer_question("誕生日は何を食べた？").startswith(
        "誕生日に食べたのは、焼肉です。"
    )


def test_town_is_not_listed_beside_a_spot_within_it():
    diary = build_diary(
        build_prompt_entry("到着", place_name="小樽市"),
        build_prompt_entry("散歩", place_name="小樽市 運河"),
    )

    assert diary.answer_question("6月はどこに行った？").startswith(
        "6月に行ったのは、小樽市の運河です。"
    )


def test_places_of_a_season_have_months_and_no_prefectures():
    diary = build_diary(
        build_prompt_entry("散歩", "2025-06-10", "神奈川県 鎌倉市"),
        build_prompt_entry("花火", "2025-07-26", "東京都 墨田区"),
    )

    assert diary.answer_question("去年の夏、どこに行った？").startswith(
        "去年の夏に行ったのは、鎌倉市（6月）と墨田区（7月）です。"
    )


def test_value_of_every_entry_is_stated_without_a_date():
    diary = build_diary("猫のむぎが来た", "猫のむぎと昼寝")

    assert diary.answer_question("猫の名前は？").startswith("猫の名前は、むぎです。")


def test_repeated_value_is_listed_once():
    diary = build_diary(*["プリンを食べた"] * 3, "羊羹を食べた")

    assert diary.answer_question("どんな甘いものを食べた？").count("プリン") == 1


def test_entry_without_a_place_is_only_quoted(diary):
    answer = diary.answer_question("塩ラーメンはどこで食べた？")

    assert answer == "3月7日（土）に「中村さんと塩ラーメン」と書いています。"


def test_count_does_not_list_more_dates_than_occasions():
    days = ("2026-05-01", "2026-05-02", "2026-08-01")
    diary = build_diary(*(build_prompt_entry("散歩", day, "小樽市") for day in days))

    assert diary.answer_question("小樽に何回行った？").endswith(
        "2回です。最後は8月1日（土）でした。"
    )


def test_count_includes_matches_beyond_the_entry_limit():
    diary = build_diary(*["カレーを食べた"] * 45)

    assert diary.answer_question("カレーを何回食べた？").startswith(
        "カレーの記録は、45件見つかりました。"
    )


def test_long_note_is_quoted_from_the_matching_sentence():
    diary = build_diary("朝から片付けに追われた。" * 10 + "夕方に虹が出た。")

    assert diary.answer_question("虹を見たのはいつ？").endswith("「夕方に虹が出た」とあります。")


FRAGMENTS = (
    *("ラーメン", "北海道", "はると", "ちゃんと", "母", "の", "と", "は", "を", "で", "以外", "や"),
    *("いつ", "どこ", "誰", "何", "何回", "最後に", "一番よく", "去年", "食べ", "行き", "ました"),
    *("たい", "中止", "ない", "「", "」", "。", " ", "？", "🍜", "3", "円", "iPad", "\n", "記録"),
)
fragment_texts = st.lists(st.sampled_from(FRAGMENTS), max_size=8).map("".join)


@settings(max_examples=200, derandomize=True, deadline=None)
@given(notes=st.lists(fragment_texts, min_size=1, max_size=3), question=fragment_texts)
def test_any_match_is_answered_in_polite_sentences(notes, question):
    diary = build_diary(*notes, question)

    if diary.find_notes(question):
        assert diary.answer_question(question).endswith(("です。", "ます。", "でした。"))


@pytest.mark.parametrize("laughter", ["w", "www", "ｗｗｗ", "笑", "（笑）", "。爆笑"])
def test_laughter_is_not_a_topic(laughter):
    prompt = build_diary(f"カレー{laughter}").build_prompt("6月は何してた？")

    assert prompt.facts.evidence[0].topics == ("カレー",)


def test_url_is_not_a_topic():
    prompt = build_diary("カレー https://example.com/recipe").build_prompt("6月は何してた？")

    assert prompt.facts.evidence[0].topics == ("カレー",)


@pytest.mark.parametrize(
    ("question", "note", "expected_values"),
    [
        ("何もらった？", "イルミ✨ ネックレスもらった", ("ネックレス",)),
        ("何食べた？", "還暦祝い🎂 ケーキを食べた", ("ケーキ",)),
    ],
)
def test_noun_before_an_emoji_is_not_the_object(question, note, expected_values):
    assert build_diary(note).build_prompt(question).facts.evidence[0].values == expected_values


def test_few_entries_are_cited_in_time_order():
    entries = [build_prompt_entry("散歩した", f"2026-06-0{day}") for day in (1, 2, 3)]

    result = BuiltinProvider().complete_prompt(build_diary(*entries).build_prompt("散歩"))

    assert result.cited_entry_ids == tuple(entry.id for entry in entries)


def test_time_of_day_is_restated_as_part_of_the_period():
    diary = build_diary(build_prompt_entry("昼はナポリタン", "2026-10-20T12:00"))

    assert diary.answer_question("今日の昼は何を食べた？").startswith("今日の昼に食べたのは、")


def test_list_of_places_has_no_trailing_topics():
    diary = build_diary(
        build_prompt_entry("あじさい", "2026-06-01", "鎌倉市"),
        build_prompt_entry("花火大会", "2026-06-11", "墨田区"),
        build_prompt_entry("海でかき氷", "2026-06-21", "藤沢市"),
    )

    assert (
        diary.answer_question("6月はどこに行った？")
        == "6月に行ったのは、鎌倉市、墨田区、藤沢市です。"
    )
