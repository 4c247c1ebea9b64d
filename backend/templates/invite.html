{% extends "base.html" %}
{% block title %}You’re invited{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<meta property="og:title" content="{{ inviter_name }} invited you to Hopmile">
<meta property="og:description" content="See what your run is worth.">
{% endblock %}
{% block content %}
<section class="card hero">
  <div class="glasses">
    {% for _ in 0..3 %}<img src="/assets/glass.svg" alt="" width="58" height="90">{% endfor %}
  </div>
  <h1><bdi>{{ inviter_name }}</bdi> invited you to Hopmile</h1>
  <p>See what your run is worth. Track runs and gym workouts, and watch the calories add up in beers.</p>
</section>
<a class="button" href="hopmile://invite/{{ code }}">Open in the app</a>
<section class="card">
  <h2>New to Hopmile?</h2>
  <p class="muted">Install the app, then enter this code as you set up your profile.</p>
  <p class="invite-code">{{ code }}</p>
  {% if let Some(url) = config.app_store_url %}
  <a class="button secondary" href="{{ url }}">Get it for iPhone</a>
  {% endif %}
  {% if let Some(url) = config.play_store_url %}
  <a class="button secondary" href="{{ url }}">Get it for Android</a>
  {% endif %}
</section>
<p class="note">For adults. Beers are a calorie equivalent, not advice to drink.</p>
{% endblock %}
