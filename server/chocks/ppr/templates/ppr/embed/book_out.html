{% extends "ppr/embed/base.html" %}
{% block heading %}Book out{% endblock %}
{% block introduction %}
  <p class="banner"><strong>This is not a flight plan</strong> Nobody will raise the alarm if you don’t arrive.</p>
{% endblock %}
{% block outcome %}
  {% if movement.is_cancelled %}
    <p class="banner" role="status"><strong>Book-out cancelled</strong> The airfield no longer expects this flight.</p>
  {% else %}
    <p class="banner success" role="status"><strong>You’re booked out</strong> This is not a flight plan. If you don’t go, tell the airfield.</p>
  {% endif %}
{% endblock %}
