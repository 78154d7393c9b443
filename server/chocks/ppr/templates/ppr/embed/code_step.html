<form method="post">
  {% for field in form %}{{ field.as_hidden }}{% endfor %}
  <input type="hidden" name="nonce" value="{{ nonce }}">
  <div class="card">
    <p><strong>Check your email.</strong> We’ve sent a code to {{ form.cleaned_data.email }}. The airfield gets your details once you enter it.</p>
    <div class="field">
      <label for="code">Six-digit code</label>
      <input id="code" class="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
    </div>
  </div>
  <button class="button" name="step" value="submit">Send to the airfield</button>
  <div class="row">
    <button class="button secondary" name="step" value="edit" formnovalidate>Edit details</button>
    <button class="button secondary" name="step" value="send_code" formnovalidate>New code</button>
  </div>
</form>
