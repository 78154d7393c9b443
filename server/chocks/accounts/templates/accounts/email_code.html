{% extends "core/email.html" %}
{% block content %}
  <p style="margin:0">Your Chocks code is</p>
  <p style="margin:12px 0;font-size:40px;line-height:44px;font-weight:600;letter-spacing:6px">{{ code }}</p>
  <p style="margin:0;color:#566477">It works once, for 10 minutes. If you didn't ask for it, you can ignore this email.</p>
{% endblock %}
