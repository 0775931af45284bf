{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="This invite was withdrawn" %}
{% endblock %}

{% block icon %}unlink{% endblock %}

{% block content %}
  <h1>This invite was withdrawn</h1>
  <p class="lead">Ask the person who sent it for a new one.</p>
{% endblock %}
