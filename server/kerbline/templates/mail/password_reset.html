{% extends "mail/layout.html" %}
{% block heading %}Reset your password{% endblock %}
{% block introduction %}Someone asked to reset the password of your Kerbline account.{% endblock %}
{% block action %}Choose a new password{% endblock %}
{% block footer %}
The code works once and expires in one hour.
If you did not ask for it, ignore this email: your password stays the same.
{% endblock %}
