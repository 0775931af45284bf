{% load static %}<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  {% if not is_indexable %}<meta name="robots" content="noindex">{% endif %}
  {% block metadata %}{% endblock %}
  <link rel="icon" href="{% static 'viewer/logo.svg' %}" type="image/svg+xml">
  <link rel="stylesheet" href="{% static 'viewer/styles.css' %}">
  {% block script %}{% endblock %}
</head>
<body class="{% block layout %}{% endblock %}"{% if colour %} data-colour="{{ colour }}"{% endif %}>
  {% include "viewer/parts/icons.html" %}
  <header class="site-header">
    <a class="brand" href="/"><img src="{% static 'viewer/logo.svg' %}" alt="" width="30" height="30">Squarely</a>
    {% block header_action %}{% endblock %}
  </header>
  {% block body %}{% endblock %}
  <footer class="site-footer">
    {% if app_store_url or play_store_url %}
      <p class="store-links">
        {% if app_store_url %}<a class="chip" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
        {% if play_store_url %}<a class="chip" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
      </p>
    {% endif %}
    <p>No ads, no cookies, no tracking.</p>
  </footer>
</body>
</html>
