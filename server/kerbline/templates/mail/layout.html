{# Mail clients drop style sheets, so the styles are inline. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ self.heading() }}</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #F0EDE7; color: #1B1916; font: 15px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif;">
  <div style="max-width: 480px; margin: 0 auto;">
    <p style="margin: 0 0 16px; color: #0056F4; font-size: 20px; font-weight: 800;">Kerbline</p>
    <div style="padding: 24px; background: #FFFFFF; border: 1px solid #E2DDD6; border-radius: 20px;">
      <h1 style="margin: 0 0 8px; font-size: 24px; line-height: 1.2; font-weight: 800;">{% block heading %}{% endblock %}</h1>
      <p style="margin: 0 0 24px;">{% block introduction %}{% endblock %} Open this email on the phone that has the Kerbline app.</p>
      <a href="{{ link }}" style="display: block; padding: 15px; background: #1A6BFF; border-radius: 16px; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;">{% block action %}{% endblock %}</a>
      <p style="margin: 24px 0 8px; color: #6D6359; font-size: 13px;">Or paste this code in the app:</p>
      <p style="margin: 0; padding: 12px 8px; background: #F7F4EF; border-radius: 14px; font: 13px Menlo, Consolas, monospace; text-align: center; word-break: break-all;">{{ code }}</p>
    </div>
    <p style="margin: 16px 8px 0; color: #6D6359; font-size: 13px;">{% block footer %}{% endblock %}</p>
  </div>
</body>
</html>
