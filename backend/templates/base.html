<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <title>{% block title %}{% endblock %} · Hopmile</title>
    <link rel="icon" href="/assets/glass.svg">
    <link rel="stylesheet" href="/assets/style.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header><img src="/assets/glass.svg" alt="" width="20" height="31">Hopmile</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete an account</a>
    </footer>
  </body>
</html>
