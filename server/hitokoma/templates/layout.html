<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no, email=no">
    <title>{% block title %}{% endblock %} | ひとこま</title>
    <link rel="icon" href="{{ url_for('static', filename='images/app-icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='form.css') }}">
    <script type="module" src="{{ url_for('static', filename='single-submit.js') }}"></script>
    {% block scripts %}{% endblock %}
  </head>
  <body>
    <main class="{% block main_class %}panel{% endblock %}">
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="{{ url_for('legal.show_terms') }}">利用規約</a>
      <a href="{{ url_for('legal.show_privacy_policy') }}">プライバシーポリシー</a>
      {% block footer_links %}{% endblock %}
    </footer>
  </body>
</html>
