{% extends "ppr/embed/base.html" %}
{% block heading %}Request PPR{% endblock %}
{% block introduction %}
  {% if airfield.briefing or airfield.ppr_notes or airfield.fee_notes or airfield.landing_fee_gbp is not None %}
    <div class="card">
      {% if airfield.briefing %}<p>{{ airfield.briefing|linebreaksbr }}</p>{% endif %}
      {% if airfield.ppr_notes %}<p><strong>PPR</strong> {{ airfield.ppr_notes }}</p>{% endif %}
      {% if airfield.landing_fee_gbp is not None or airfield.fee_notes %}
        <p><strong>Landing fee{% if airfield.landing_fee_gbp is not None %} £{{ airfield.landing_fee_gbp|floatformat:"-2" }}{% endif %}</strong> {{ airfield.fee_notes|default:"" }}</p>
      {% endif %}
    </div>
  {% endif %}
{% endblock %}
{% block outcome %}
  {% if movement.status == "confirmed" %}
    <p class="banner success" role="status"><strong>PPR confirmed</strong> A copy is on its way to {{ movement.email }}.</p>
  {% elif movement.status == "pending" %}
    <p class="banner warning" role="status"><strong>Request sent, not yet confirmed</strong> We’ll email {{ movement.email }} when the airfield replies.</p>
  {% else %}
    <p class="banner danger" role="status"><strong>PPR {% if movement.is_withdrawn %}withdrawn{% else %}{{ movement.status }}{% endif %}</strong> You don’t have permission to land for this flight.</p>
  {% endif %}
  {% if movement.operator_message %}<p class="card">“{{ movement.operator_message|linebreaksbr }}”</p>{% endif %}
{% endblock %}
