{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="There’s nothing at this link" %}
{% endblock %}

{% block icon %}search{% endblock %}

{% block content %}
  <h1>There’s nothing at this link</h1>
  <p class="lead">Check that you have the whole link, or look up the address you were given.</p>
{% endblock %}
