<!doctype html>
<html lang="ja">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>ひとこまの記録</title>
<style>{% include "archive/index.css" %}</style>
</head>
<body>
<header>
  <h1>ひとこまの記録</h1>
  <p>記録 {{ entry_count }}件・写真 {{ photo_count }}枚</p>
  <p>{{ export_date.year }}年{{ export_date.month }}月{{ export_date.day }}日に書き出しました</p>
</header>
<nav>
<details>
  <summary>月をえらぶ</summary>
  {%- for year, months in months_by_year.items() %}
  <div>
    <b>{{ year }}年</b>
    <ul class="chips">
      {%- for month in months | sort %}<li><a href="#month-{{ year }}-{{ month }}">{{ month }}月</a></li>{% endfor -%}
    </ul>
  </div>
  {%- endfor %}
</details>
</nav>
<main>
{%- for time, entry in timed_entries %}
{%- if loop.changed(time.year, time.month) %}
<h2 id="month-{{ time.year }}-{{ time.month }}">{{ time.year }}年{{ time.month }}月</h2>
{%- endif %}
<article>
  {%- if entry.photos %}
  <div class="photos">
    {%- for photo in entry.photos %}
    <a href="{{ photo.path }}"><img src="{{ photo.path }}" alt="{{ time.month }}月{{ time.day }}日の写真 {{ loop.index }}" loading="lazy"></a>
    {%- endfor %}
  </div>
  {%- endif %}
  <div class="text">
    <h3>
      <time datetime="{{ time.isoformat(timespec='minutes') }}">{{ time.month }}月{{ time.day }}日（{{ "月火水木金土日"[time.weekday()] }}）<small>{{ time.strftime("%H:%M") }}</small></time>
      {%- if entry.content.is_favorite %}<span class="favorite" role="img" aria-label="お気に入り">♥</span>{% endif %}
    </h3>
    {%- if entry.content.place_name %}
    <p class="place">{{ entry.content.place_name }}</p>
    {%- endif %}
    {%- if entry.content.note %}
    <p class="note">{{ entry.content.note }}</p>
    {%- endif %}
    {%- if entry.content.tags %}
    <ul class="chips">{% for tag in entry.content.tags %}<li><span>#{{ tag }}</span></li>{% endfor %}</ul>
    {%- endif %}
  </div>
</article>
{%- else %}
<p>まだ記録がありません。</p>
{%- endfor %}
</main>
</body>
</html>
