{% extends "ppr/email/base.html" %}
{% block footer %}
  <p style="margin:0;color:#566477">{% include "ppr/email/operator_advice.txt" %}</p>
{% endblock %}
