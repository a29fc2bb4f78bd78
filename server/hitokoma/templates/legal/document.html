{% extends "layout.html" %}

{% block main_class %}document{% endblock %}

{% block content %}
  <h1>{{ self.title() }}</h1>
  {% block document %}{% endblock %}
{% endblock %}

{% block footer_links %}
  <a href="{{ url_for('legal.show_commerce_notice') }}">特定商取引法に基づく表記</a>
  <a href="{{ url_for('sign_in.start_deletion') }}">アカウントの削除</a>
{% endblock %}
