{% extends "layout.html" %}
{% from "macros.html" import render_deletion_warning, render_error_attributes, render_field_error %}

{% block title %}{{ "アカウントを削除" if flow.is_deletion else "サインイン" }}{% endblock %}

{% block content %}
  <header>
    <img class="app-icon" src="{{ url_for('static', filename='images/app-icon.svg') }}" alt="">
    {% if flow.is_deletion %}
      <h1>アカウントを削除</h1>
      <p>ひとこまのアカウントを削除します。<br>はじめに、ご本人の確認をします。</p>
    {% else %}
      <h1>ひとこまにサインイン</h1>
      <p>はじめての方も、こちらからどうぞ。</p>
    {% endif %}
  </header>

  <div class="card">
    {# type="email" would reject the full-width characters that the server accepts. #}
    <form method="post" action="{{ url_for('sign_in.submit_email', flow=flow_token) }}">
      <label for="email">メールアドレス</label>
      <input class="field" id="email" name="email" type="text" inputmode="email" value="{{ email }}"
             placeholder="name@example.com" autocomplete="email" autocapitalize="none"
             spellcheck="false" enterkeyhint="send" required {{ render_error_attributes(error) }}>
      {{ render_field_error(error) }}
      <button class="button">確認コードを送る</button>
      <p class="hint">パスワードはいりません</p>
    </form>

    {% if is_apple_available %}
      <p class="divider">または</p>
      <a class="button apple-button" href="{{ url_for('apple.start_authorization', flow=flow_token) }}">Appleでサインイン</a>
      {{ render_field_error(apple_error) }}
    {% endif %}
  </div>

  {% if flow.is_deletion %}{{ render_deletion_warning() }}{% endif %}
{% endblock %}
