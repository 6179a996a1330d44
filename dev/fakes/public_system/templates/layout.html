<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>{{ town.name }} Street Reports</title>
		<style>{% include "style.css" %}</style>
	</head>
	<body>
		<header>
			<a href="{{ root }}/">{{ town.name }} Street Reports</a>
			<span>Development stand-in for FixMyStreet</span>
		</header>
		<main>{% block content %}{% endblock %}</main>
	</body>
</html>
