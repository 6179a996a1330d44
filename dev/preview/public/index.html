<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Kerbline preview</title>
		<link rel="icon" href="data:," />
		<script>
			location.replace((innerWidth >= 760 ? "/frame.html" : "/phone.html") + location.search);
		</script>
		<!-- Expo appends the phone's entry point to this page; the policy keeps it from loading. -->
		<meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
	</head>
	<body></body>
</html>
