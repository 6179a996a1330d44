{% extends "pages/layout.html" %}
{% block heading %}Reset your password{% endblock %}
{% block content %}
<p>Choose your new password in the Kerbline app.</p>
<a class="button" href="kerbline://reset-password?code={{ code }}">Open Kerbline</a>
<p class="hint">If the app does not open, paste this reset code in it:</p>
<code>{{ code }}</code>
{% endblock %}
