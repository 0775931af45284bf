{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title=invite.map_title description="You’re invited to join this shared map on Squarely." %}
{% endblock %}

{% block icon %}users{% endblock %}

{% block content %}
  <p class="lead"><bdi>{{ invite.inviter_name|default:"Someone" }}</bdi> invited you to</p>
  <h1 dir="auto">{{ invite.map_title }}</h1>
  <p class="detail">Shared map · {{ invite.member_count }} {{ invite.member_count|pluralize:"person,people" }}</p>
  <p class="notice"><svg class="icon" aria-hidden="true"><use href="#icon-lock"/></svg>The places you add stay yours. You choose which ones the crew sees.</p>
{% endblock %}

{% block action %}
  <a class="button primary" href="{{ app_url }}">Join in the app</a>
  <p class="detail">No Squarely yet? Install it on your phone, then open this link again.</p>
{% endblock %}
