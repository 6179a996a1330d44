{% extends "mail/layout.html" %}
{% block heading %}{{ "Join " ~ area_name if area_name else "Set up your area" }}{% endblock %}
{% block introduction %}You have been invited to Kerbline as {{ role_phrase }}.{% endblock %}
{% block action %}Accept invite{% endblock %}
{% block footer %}
The invite works once and expires in {{ valid_days }} days.
If you were not expecting it, you can ignore this email.
{% endblock %}
