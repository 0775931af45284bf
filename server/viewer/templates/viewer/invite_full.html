{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="This map is full" %}
{% endblock %}

{% block icon %}users{% endblock %}

{% block content %}
  <h1>This map is full</h1>
  <p class="lead">It has as many people as a shared map can hold. You can join if someone leaves.</p>
{% endblock %}

{% block action %}<a class="button" href="{{ app_url }}">Open in app</a>{% endblock %}
