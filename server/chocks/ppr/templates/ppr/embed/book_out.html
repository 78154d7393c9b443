{% extends "ppr/embed/base.html" %}
{% block heading %}Book out{% endblock %}
{% block introduction %}
  <p class="banner"><strong>This is not a flight plan</strong> Nobody will raise the alarm if you don’t arrive.</p>
{% endblock %}
{% block outcome %}
  <p class="banner success" role="status"><strong>You’re booked out</strong> This is not a flight plan.</p>
{% endblock %}
