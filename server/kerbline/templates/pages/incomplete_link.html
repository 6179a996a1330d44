{% extends "pages/layout.html" %}
{% block heading %}This link is incomplete{% endblock %}
{% block content %}
<p>Open it again from the email, or copy the code in the email and paste it in the Kerbline app.</p>
{% endblock %}
