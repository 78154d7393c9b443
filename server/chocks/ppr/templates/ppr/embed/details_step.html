{# This action is the page's URL without the fragment that an error link adds. #}
<form method="post" action="?">
  {% for title, field_rows in form.list_sections %}
    <h2>{{ title }}</h2>
    <div class="card">
      {% for fields in field_rows %}
        <div class="row">
          {% for field in fields %}
            <div class="field">
              <label for="{{ field.id_for_label }}">{{ field.label }}</label>
              {{ field }}
              {{ field.errors }}
              {% if field.help_text %}<small id="{{ field.auto_id }}_helptext">{{ field.help_text }}</small>{% endif %}
            </div>
          {% endfor %}
        </div>
      {% endfor %}
    </div>
  {% endfor %}
  <button class="button" name="step" value="send_code">Continue</button>
  <small class="centred">We’ll email you a code to confirm it’s you. No account needed.</small>
</form>
