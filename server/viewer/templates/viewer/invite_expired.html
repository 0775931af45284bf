{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="This invite has expired" %}
{% endblock %}

{% block icon %}clock{% endblock %}

{% block content %}
  <h1>This invite has expired</h1>
  <p class="lead">An invite lasts 7 days. Ask the person who sent it for a new one.</p>
{% endblock %}
