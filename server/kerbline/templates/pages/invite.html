{% extends "pages/layout.html" %}
{% block heading %}You’re invited{% endblock %}
{% block content %}
<p>Finish setting up your account in the Kerbline app.</p>
<a class="button" href="kerbline://invite?code={{ code }}">Open Kerbline</a>
<p class="hint">If the app does not open, paste this invite code in it:</p>
<code>{{ code }}</code>
{% endblock %}
