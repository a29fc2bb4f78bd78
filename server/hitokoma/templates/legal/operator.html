{% set on_request = "ご請求があれば、遅滞なく電子メールでお知らせします。" %}
<dt>事業者</dt>
<dd>{{ operator.name }}</dd>
<dt>代表者・運営責任者</dt>
<dd>{{ operator.representative or on_request }}</dd>
<dt>所在地</dt>
<dd>{{ operator.address or on_request }}</dd>
<dt>電話番号</dt>
<dd>{{ operator.phone_number or on_request }}</dd>
<dt>お問い合わせ先</dt>
<dd><a href="mailto:{{ operator.email }}">{{ operator.email }}</a></dd>
