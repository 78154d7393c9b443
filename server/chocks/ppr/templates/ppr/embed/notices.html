{% load tz %}
{% timezone "Europe/London" %}
  {% for notice in airfield.notices.all %}
    <p class="banner warning">
      <strong>{{ notice.text|linebreaksbr }}</strong>
      From {{ notice.valid_from|date:"j M H:i" }} until {{ notice.valid_until|date:"j M H:i"|default:"further notice" }}
    </p>
  {% endfor %}
{% endtimezone %}
