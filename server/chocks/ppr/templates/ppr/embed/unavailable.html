{% extends "ppr/embed/base.html" %}
{% block heading %}Form unavailable{% endblock %}
{% block content %}
  <p class="card">This airfield isn’t taking requests here at the moment. Please contact them directly.</p>
{% endblock %}
