{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p class="muted">This removes your profile, workouts, maps, routes and invite code for good. To keep a copy, export your data from Settings in the app first.</p>
<form class="card" method="post" action="/delete-account">
  <label for="email">The email address you sign in with</label>
  <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}"
    {% if error.is_some() %}aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if let Some(error) = error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="button">Email me a code</button>
</form>
<p class="note">Nothing is deleted until you enter the code.</p>
{% endblock %}
