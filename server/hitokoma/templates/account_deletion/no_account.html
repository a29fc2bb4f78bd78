{% extends "layout.html" %}

{% block title %}アカウントが見つかりません{% endblock %}

{% block content %}
  <header>
    <h1>アカウントが見つかりません</h1>
    <p>すでに削除されたか、<br>別の方法で登録されているようです。</p>
  </header>
  <a class="button" href="{{ url_for('sign_in.start_deletion') }}">別の方法で確認する</a>
{% endblock %}
