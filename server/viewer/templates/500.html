{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="Something went wrong" %}
{% endblock %}

{% block icon %}circle-alert{% endblock %}

{% block content %}
  <h1>Something went wrong</h1>
  <p class="lead">The problem is on our side, not with your link. Try again in a minute.</p>
{% endblock %}

{% block action %}<a class="button" href="">Try again</a>{% endblock %}
