{% extends "viewer/base.html" %}

{% block layout %}message-layout{% endblock %}

{% block body %}
  <main>
    <div class="illustration" aria-hidden="true">
      <svg class="illustration-grid">
        <pattern id="cell" width="24" height="24" patternUnits="userSpaceOnUse"><rect width="20" height="20" rx="5"/></pattern>
        <rect width="100%" height="100%" fill="url(#cell)"/>
      </svg>
      <span class="tile"><svg class="icon"><use href="#icon-{% block icon %}{% endblock %}"/></svg></span>
    </div>
    {% block content %}{% endblock %}
    {% block action %}<a class="button" href="/">Find a square address</a>{% endblock %}
  </main>
{% endblock %}
