{% macro render_field_error(message) %}
  {% if message %}
    <p class="field-error" id="field-error" role="alert">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>
      </svg>
      <span>{{ message }}</span>
    </p>
  {% endif %}
{% endmacro %}

{% macro render_error_attributes(message) -%}
  {% if message %}aria-invalid="true" aria-describedby="field-error"{% endif %}
{%- endmacro %}

{% macro render_deletion_warning() %}
  <section class="warning">
    <h2>
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="m21.73 18-8-14a2 2 0 0 0-3.48 0l-8 14A2 2 0 0 0 4 21h16a2 2 0 0 0 1.73-3M12 9v4M12 17h.01"/>
      </svg>
      この操作は取り消せません
    </h2>
    <p>ひとこま、写真、質問の履歴はすぐに見られなくなり、バックアップも含めて30日以内にすべて削除します。のこしたい記録は、先にアプリの設定から書き出してください。</p>
    <p>サブスクリプションは自動では解約されません。ストアの設定から解約してください。</p>
  </section>
{% endmacro %}
