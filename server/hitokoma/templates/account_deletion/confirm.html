{% extends "layout.html" %}
{% from "macros.html" import render_deletion_warning, render_error_attributes, render_field_error %}

{% block title %}アカウントを削除{% endblock %}

{% block content %}
  <header class="compact">
    <h1>アカウントを削除</h1>
    <p><strong>{{ email or "Appleでサインインしたアカウント" }}</strong></p>
  </header>

  {{ render_deletion_warning() }}

  <form method="post" action="{{ url_for('account_deletion.confirm_deletion') }}">
    <input type="hidden" name="deletion_token" value="{{ deletion_token }}">
    <label for="confirmation">確認のため「{{ confirmation_word }}」と入力してください</label>
    <input class="field" id="confirmation" name="confirmation" type="text" autocomplete="off" required
           {{ render_error_attributes(error) }}>
    {{ render_field_error(error) }}
    <button class="button destructive-button">アカウントを完全に削除</button>
  </form>
{% endblock %}
