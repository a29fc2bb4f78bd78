{% extends "layout.html" %}

{% block title %}アカウントを削除しました{% endblock %}

{% block content %}
  <header>
    <h1>アカウントを削除しました</h1>
    <p>これまでのご利用、ありがとうございました。</p>
  </header>
  <div class="card">
    <p>バックアップも含めて、30日以内にすべてのデータを削除します。端末にのこっている記録は、アプリを削除すると消えます。</p>
    <p>ひとこま プラスをご利用の方は、App Store または Google Play の設定から解約してください。</p>
  </div>
{% endblock %}
