{% extends "layout.html" %}
{% from "macros.html" import render_error_attributes, render_field_error %}

{% block title %}確認コードを入力{% endblock %}

{% block scripts %}
  <script type="module" src="{{ url_for('static', filename='code-field.js') }}"></script>
{% endblock %}

{% block content %}
  <header class="compact">
    <div class="mascot">
      <img src="{{ url_for('static', filename='images/mascot-default.svg') }}" alt="">
      <svg class="icon mascot-badge" viewBox="0 0 24 24" aria-hidden="true">
        <rect x="2" y="4" width="20" height="16" rx="2"/><path d="m22 7-9 5.7a2 2 0 0 1-2 0L2 7"/>
      </svg>
    </div>
    <h1>確認コードを入力</h1>
    <p>
      <strong>{{ email }}</strong> に<br>
      {{ "新しいコードを送りました。" if is_resent else code_length ~ "けたのコードを送りました。" }}
    </p>
  </header>

  <form id="code-form" method="post" action="{{ url_for('sign_in.submit_code', flow=flow_token) }}">
    <div class="code-field">
      <input class="field" id="code" name="code" type="text" inputmode="numeric" value="{{ code }}"
             aria-label="確認コード" autocomplete="one-time-code" autofocus required
             {{ render_error_attributes(code_error) }}>
      <div class="code-cells" aria-hidden="true" hidden>
        {% for _ in range(code_length) %}<span></span>{% endfor %}
      </div>
    </div>
    {{ render_field_error(code_error or resend_error) }}
    <button class="button submit-code">{{ "次へ" if flow.is_deletion else "サインイン" }}</button>
    <button class="button replace-code" form="resend-form">新しいコードを送る</button>
    <div class="text-buttons">
      <button class="text-button resend-code" form="resend-form">コードを再送</button>
      <a class="text-button" href="{{ url_for('sign_in.show_email_step', flow=flow_token) }}">アドレスを変更</a>
    </div>
  </form>
  <form id="resend-form" method="post" action="{{ url_for('sign_in.resend_code', flow=flow_token) }}"></form>

  <p class="hint">メールが届かないときは、迷惑メールのフォルダと<br>受信の設定をご確認ください。</p>
{% endblock %}
