{% extends "base.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<h1>Check your email</h1>
<p class="muted">We sent a code to <strong>{{ email }}</strong>. Enter it to delete your account. This can’t be undone.</p>
<form class="card" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
    {% if error.is_some() %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if let Some(error) = error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="button danger">Delete my account</button>
</form>
<form method="post" action="/delete-account">
  <input type="hidden" name="email" value="{{ email }}">
  <button class="button secondary">Send a new code</button>
</form>
{% endblock %}
