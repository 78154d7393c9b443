{% extends "ppr/email/base.html" %}
{% block message %}
  {% if ppr.operator_message %}
    <p style="margin:0 0 16px;padding:12px 16px;border-radius:12px;background:#F3F5F8;word-break:break-word">“{{ ppr.operator_message|linebreaksbr }}”</p>
  {% endif %}
{% endblock %}
{% block footer %}
  {% if ppr.status == "confirmed" and airfield.briefing %}
    <p style="margin:0 0 16px"><strong>Briefing</strong><br>{{ airfield.briefing|linebreaksbr }}</p>
  {% endif %}
  <p style="margin:0;color:#566477">{% include "ppr/email/pilot_advice.txt" %}</p>
{% endblock %}
