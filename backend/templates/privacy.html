{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p class="muted">Your runs are yours. Hopmile has no adverts and no analytics, and we never sell your data.</p>
<section class="card">
  <h2>What we store</h2>
  <ul>
    <li>Your email address, to sign you in.</li>
    <li>Your weight, height, year of birth and sex, to count calories, along with your settings, favourite beer and a name if you give one.</li>
    <li>Your saved workouts, with their GPS tracks, heart rate and notes, and your routes, so that they follow you to a new phone.</li>
    <li>Your invite code, and who accepted it.</li>
    <li>Your IP address, for about an hour after you ask for a code or enter one, to prevent abuse.</li>
  </ul>
</section>
<section class="card">
  <h2>Location</h2>
  <p>The app uses your location to record a run, also with the screen locked if you allow it, and to find beers nearby. For that search it sends us your position rounded to about 100 metres.</p>
</section>
<section class="card">
  <h2>Health data</h2>
  <p>With your permission, the app reads heart rate, workouts and calories from Apple Health or Health Connect, and saves your workouts there. Only the figures that become part of a Hopmile workout reach our server. We never share them or use them for advertising.</p>
</section>
<section class="card">
  <h2>Who else sees anything</h2>
  <ul>
    <li>Mapbox draws the maps, so it sees your IP address and the area on screen.</li>
    <li>Untappd gets the rough area or the beer name that you search for, from our server and without your name or address.</li>
    <li>Our email provider delivers your codes.</li>
    <li>Anyone with your invite link sees the name in your profile. No other user can see your workouts unless you share them.</li>
  </ul>
</section>
<section class="card">
  <h2>Your choices</h2>
  <p>We keep your data until you delete it. In Settings you can correct your details, export everything, or delete your account. You can also <a href="/delete-account">delete your account here</a>. Deleting removes your records from our database at once, and from backups as they expire.</p>
  <p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</section>
{% endblock %}
