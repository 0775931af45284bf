{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title=guide.map.title description="This map has no public places." %}
{% endblock %}

{% block icon %}lock{% endblock %}

{% block content %}
  <h1 dir="auto">{{ guide.map.title }}</h1>
  <p class="lead">This map has no public places. A link shows only the places that its owner has published.</p>
{% endblock %}

{% block action %}
  <a class="button primary" href="{{ app_url }}">Open in app</a>
  {{ block.super }}
{% endblock %}
