<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Kerbline development inbox</title>
		<style>
			body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; background: #efebe4; color: #1b1916; font: 16px/1.5 system-ui, sans-serif; }
			article { margin: 1rem 0; padding: 0.25rem 1.25rem 1rem; border-radius: 16px; background: #fff; }
			pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
		</style>
	</head>
	<body>
		<h1>Development inbox</h1>
		<p>Mail sent since the server started, newest first. Nothing leaves this computer.</p>
		{% for message in messages | reverse %}
		<article>
			<h2>{{ message.subject }}</h2>
			<p>To: {{ message.to }}</p>
			<pre>{{ message.text }}</pre>
			{% if message.link %}<a href="{{ message.link }}">Open the link</a>{% endif %}
		</article>
		{% else %}
		<p>No mail yet. Invite someone from the administrator's login.</p>
		{% endfor %}
	</body>
</html>
