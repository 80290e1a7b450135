{#- Mail scanners follow links but submit no forms, so only a person uses the token up. -#}
{% extends "action_card.html" %}
{% block action %}
  {% if action %}
    <form method="post">
      <button style="font:inherit;width:100%;border:0;cursor:pointer;{{ action_style }}">{{ action }}</button>
    </form>
  {% endif %}
{% endblock %}
