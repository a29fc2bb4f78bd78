"""Japanese date phrases such as 去年の夏 or 3月から5月まで, resolved to date ranges."""

from hitokoma.text_analysis.dates.phrases import DatePhrase, find_date_phrase
from hitokoma.text_analysis.dates.ranges import DateRange

__all__ = ["DatePhrase", "DateRange", "find_date_phrase"]
