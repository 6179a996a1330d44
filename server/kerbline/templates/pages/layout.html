<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ self.heading() }} · Kerbline</title>
  <style>{% include "pages/style.css" %}</style>
</head>
<body>
  <main>
    <p class="brand">Kerbline</p>
    <section>
      <h1>{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </section>
    <p class="hint">No app on this phone yet? Ask your administrator how to install Kerbline.</p>
  </main>
</body>
</html>
