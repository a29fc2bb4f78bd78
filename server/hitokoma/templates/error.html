{% extends "layout.html" %}

{% block title %}ページを開けません{% endblock %}

{% block content %}
  <header>
    <div class="mascot">
      <img src="{{ url_for('static', filename='images/mascot-sleeping.svg') }}" alt="">
    </div>
    <h1>ページを開けません</h1>
    {% if is_server_error %}
      <p>サーバーで問題が起きています。<br>少し待ってから、もう一度お試しください。</p>
    {% else %}
      <p>有効期限が切れたか、リンクが正しくありません。<br>この画面を閉じて、はじめからお試しください。</p>
    {% endif %}
  </header>
{% endblock %}
