{% load static %}<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'self'; form-action 'self'">
    <title>{{ airfield.name|default:"Chocks" }}</title>
    <link rel="stylesheet" href="{% static 'ppr/embed.css' %}">
  </head>
  <body>
    <main>
      <header>
        {% if airfield %}
          <p>{{ airfield.name }}{% if airfield.icao %} <span class="icao">{{ airfield.icao }}</span>{% endif %}</p>
        {% endif %}
        <h1>{% block heading %}{% endblock %}</h1>
      </header>
      {% if error %}<p class="banner danger" role="alert">{{ error }}</p>{% endif %}
      {% block content %}
        {% if movement %}
          {% block outcome %}{% endblock %}
          {% include "ppr/embed/earlier_movements.html" %}
          <dl class="card">
            {% for label, value in rows %}
              <div><dt>{{ label }}</dt><dd>{{ value|linebreaksbr }}</dd></div>
            {% endfor %}
          </dl>
          <a class="button secondary" href="">Start another</a>
        {% elif nonce %}
          {% include "ppr/embed/code_step.html" %}
        {% else %}
          {% if form.errors %}
            <p class="banner danger" role="alert">
              <strong>Not sent yet. Please check:</strong>
              {% for field in form %}{% if field.errors %}<a href="#{{ field.auto_id }}">{{ field.label }}</a>{% endif %}{% endfor %}
            </p>
          {% endif %}
          {% include "ppr/embed/notices.html" %}
          {% block introduction %}{% endblock %}
          {% include "ppr/embed/details_step.html" %}
        {% endif %}
      {% endblock %}
      <footer>
        {% if airfield.phone %}Airfield phone {{ airfield.phone }}<br>{% endif %}
        Powered by Chocks
      </footer>
    </main>
  </body>
</html>
