/** Fields for account.createEntry, dated on or before the day of setSampleClock. */
const SAMPLE_ENTRIES = {
  birthday: {
    occurredAt: "2026-09-26T19:30:00+09:00",
    note: "母の誕生日に、乾杯！",
    placeName: "芝公園",
    tags: ["誕生日", "家族", "ケーキ"],
    scenes: ["birthday-cake", "city-night-view", "cafe-latte", "cat-on-windowsill"],
    isFavorite: true
  },
  cat: {
    occurredAt: "2026-09-25T15:05:00+09:00",
    note: "むぎは、今日も窓辺でひなたぼっこ。",
    tags: ["猫"],
    scenes: ["cat-on-windowsill"]
  },
  osmanthus: {
    occurredAt: "2026-09-24T18:40:00+09:00",
    note: "今年はじめての金木犀。\nすこし遠回りして帰った。",
    tags: ["秋", "散歩"]
  },
  fuji: {
    occurredAt: "2026-09-23T05:34:00+09:00",
    note: "4時起きのごほうび。逆さ富士！",
    placeName: "河口湖",
    tags: ["旅行", "富士山", "朝焼け"],
    scenes: ["mount-fuji-at-dawn"]
  },
  ramen: {
    occurredAt: "2026-09-22T12:20:00+09:00",
    note: "ならんだかいがあった、しょうゆラーメン。",
    placeName: "荻窪",
    tags: ["ラーメン"],
    scenes: ["ramen", "cafe-latte"]
  },
  enoshima: {
    occurredAt: "2026-09-12T17:32:00+09:00",
    note: "夏の終わりの江の島。夕日に間に合った。",
    placeName: "江の島",
    tags: ["海", "夕日"],
    scenes: ["beach-sunset"]
  },
  latte: {
    occurredAt: "2026-09-06T10:15:00+09:00",
    note: "飲むのがもったいないラテ。",
    placeName: "清澄白河",
    tags: ["カフェ", "休日"],
    scenes: ["cafe-latte"]
  },
  lateSummer: {
    occurredAt: "2026-08-29T18:05:00+09:00",
    note: "波の音だけ聞いていた。",
    placeName: "葉山",
    tags: ["海"],
    scenes: ["beach-sunset"]
  },
  fireworks: {
    occurredAt: "2026-08-22T20:10:00+09:00",
    note: "最後の大玉に、息をのんだ。",
    placeName: "多摩川",
    tags: ["花火", "夏"],
    scenes: ["fireworks", "city-night-view"],
    isFavorite: true
  },
  shavedIce: {
    occurredAt: "2026-08-15T14:00:00+09:00",
    note: "海でかき氷。いちご練乳。",
    placeName: "逗子海岸",
    tags: ["海", "夏"],
    scenes: ["shaved-ice-by-the-sea"]
  },
  hydrangea: {
    occurredAt: "2026-06-14T11:00:00+09:00",
    note: "雨の鎌倉で、あじさい。",
    scenes: ["hydrangea-in-rain"]
  },
  cherryBlossoms: {
    occurredAt: "2026-04-02T12:30:00+09:00",
    note: "お昼休みにお花見。",
    scenes: ["cherry-blossoms"]
  },
  newYear: {
    occurredAt: "2026-01-01T09:00:00+09:00",
    note: "初詣。おみくじは中吉。",
    scenes: ["new-year-shrine-torii"]
  },
  temple: {
    occurredAt: "2025-11-23T16:10:00+09:00",
    note: "五重塔と、燃えるような紅葉。\n夕方の光に、しばらく見とれた。",
    placeName: "京都",
    tags: ["秋", "紅葉", "旅行"],
    scenes: ["autumn-leaves-at-temple", "cafe-latte", "new-year-shrine-torii", "ramen"],
    isFavorite: true
  },
  yearAgo: {
    occurredAt: "2025-09-26T17:40:00+09:00",
    note: "帰りたくなくて、\n日が沈むまで海にいた。",
    placeName: "七里ヶ浜",
    tags: ["秋", "海"],
    scenes: ["beach-sunset"]
  }
};

/** Saves the named samples, or all of them, and returns the saved entries in that order. */
function createSampleEntries(account, names = Object.keys(SAMPLE_ENTRIES)) {
  return Promise.all(names.map((name) => account.createEntry(SAMPLE_ENTRIES[name])));
}

module.exports = { createSampleEntries };
