"""The words of date phrases and their values."""

from collections.abc import Iterable, Mapping
from typing import TypeVar

from hitokoma.text_analysis.dates.ranges import CalendarUnit

Value = TypeVar("Value")


def _expand_spellings(values: Mapping[str, Value]) -> dict[str, Value]:
    return {word: value for spellings, value in values.items() for word in spellings.split()}


def build_alternation(words: Iterable[str]) -> str:
    """Return a regular expression that matches the longest of words."""
    return "|".join(sorted(words, key=len, reverse=True))


YEAR_OFFSETS = _expand_spellings(
    {
        "一昨々年 一昨昨年 さきおととし": -3,
        "一昨年 おととし おとどし": -2,
        "去年 昨年 きょねん 前年": -1,
        "今年 ことし 本年": 0,
        "来年 らいねん": 1,
    }
)
FISCAL_YEAR_OFFSETS = _expand_spellings({"一昨年度": -2, "昨年度 前年度": -1, "今年度 本年度": 0})

_OFFSETS_BY_UNIT = {
    CalendarUnit.YEAR: YEAR_OFFSETS,
    CalendarUnit.MONTH: {
        "先々月 先先月 せんせんげつ": -2,
        "先月 せんげつ 前月": -1,
        "今月 こんげつ 当月": 0,
        "来月 らいげつ": 1,
    },
    CalendarUnit.WEEK: {
        "先々週 先先週 せんせんしゅう": -2,
        "先週 せんしゅう 前週": -1,
        "今週 こんしゅう": 0,
        "来週 らいしゅう": 1,
    },
    CalendarUnit.DAY: {
        "一昨々日 一昨昨日 さきおととい": -3,
        "一昨日 おととい おとつい 一昨晩 一昨夜": -2,
        "昨日 きのう 昨夜 昨晩 ゆうべ": -1,
        "今日 きょう 本日 今朝 けさ 今夜 今晩": 0,
        "明日 あした": 1,
        "明後日 あさって": 2,
    },
}
RELATIVE_PERIODS = {
    word: (unit, offset)
    for unit, offsets in _OFFSETS_BY_UNIT.items()
    for word, offset in _expand_spellings(offsets).items()
}

ERA_FIRST_YEARS = {"明治": 1868, "大正": 1912, "昭和": 1926, "平成": 1989, "令和": 2019}

# Indexed like date.weekday().
WEEKDAYS = "月火水木金土日"

# (month, day) of the first and last day. Day 31 stands for the last day of any month.
ANNUAL_PERIODS = _expand_spellings(
    {
        "春 はる": ((3, 1), (5, 31)),
        "夏 なつ 夏場": ((6, 1), (8, 31)),
        "秋 あき": ((9, 1), (11, 31)),
        "冬 ふゆ 冬場": ((12, 1), (2, 31)),
        "春先": ((3, 1), (3, 31)),
        "初夏": ((5, 1), (6, 31)),
        "梅雨 梅雨時": ((6, 1), (7, 20)),
        "真夏": ((7, 1), (8, 31)),
        "秋口 初秋": ((9, 1), (9, 31)),
        "晩秋": ((11, 1), (11, 31)),
        "春休み": ((3, 20), (4, 7)),
        "夏休み": ((7, 20), (8, 31)),
        "冬休み": ((12, 24), (1, 7)),
        "gw ゴールデンウィーク ゴールデンウイーク 大型連休": ((4, 29), (5, 6)),
        "シルバーウィーク シルバーウイーク": ((9, 13), (9, 25)),
        "お盆 おぼん お盆休み 盆休み": ((8, 13), (8, 16)),
        "クリスマス くりすます xmas": ((12, 24), (12, 25)),
        "クリスマスイブ クリスマスイヴ": ((12, 24), (12, 24)),
        "年末 年の瀬": ((12, 21), (12, 31)),
        "大晦日 大みそか おおみそか": ((12, 31), (12, 31)),
        "年末年始": ((12, 29), (1, 3)),
        "元日 元旦": ((1, 1), (1, 1)),
        "正月 お正月 おしょうがつ 正月休み お正月休み 三が日 三ヶ日": ((1, 1), (1, 3)),
        "年始 年明け 年初": ((1, 1), (1, 10)),
        "上半期": ((1, 1), (6, 31)),
        "下半期": ((7, 1), (12, 31)),
    }
)

# (index, count): the period is divided into count parts.
PERIOD_PARTS = _expand_spellings(
    {
        "前半": (0, 2),
        "後半": (1, 2),
        "上旬 初旬 初め 始め はじめ 初頭 頭": (0, 3),
        "中旬 半ば なかば 中頃 中ごろ": (1, 3),
        "下旬 末 終わり おわり 暮れ": (2, 3),
    }
)
MONTH_THIRDS = _expand_spellings({"上旬 月初 月初め": 0, "中旬": 1, "下旬 月末": 2})
