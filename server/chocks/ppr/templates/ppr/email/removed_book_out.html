{% extends "ppr/email/base.html" %}
{% block footer %}
  <p style="margin:0;color:#566477">{% include "ppr/email/removed_book_out_advice.txt" %}</p>
{% endblock %}
