{% if is_earlier_cancelled %}
  <p class="banner" role="status"><strong>Earlier flight cancelled</strong> The airfield no longer expects it.</p>
{% endif %}
{% for earlier_id, description in earlier_movements %}
  <form method="post" class="card">
    <input type="hidden" name="nonce" value="{{ nonce }}">
    <p><strong>Does this replace your earlier flight?</strong><br>The airfield also has {{ description }}.</p>
    <button class="button danger" name="earlier_id" value="{{ earlier_id }}">Cancel that flight</button>
  </form>
{% endfor %}
