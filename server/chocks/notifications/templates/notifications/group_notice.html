{% extends "core/email.html" %}
{% block content %}
  <h1 style="margin:0 0 12px;font-size:22px;line-height:28px;font-weight:600">{{ title }}</h1>
  <p style="margin:0">{{ body|linebreaksbr }}</p>
{% endblock %}
