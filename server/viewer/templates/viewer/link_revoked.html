{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="This link no longer works" %}
{% endblock %}

{% block icon %}unlink{% endblock %}

{% block content %}
  <h1>This link no longer works</h1>
  <p class="lead">Its owner may have reset it or stopped sharing the map. Ask them for a new link.</p>
{% endblock %}
