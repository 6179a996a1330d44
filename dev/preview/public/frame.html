<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Kerbline preview</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="/frame.css" />
		<script type="module" src="/frame.js"></script>
	</head>
	<body>
		<iframe id="phone" title="Kerbline app"></iframe>
		<form id="controls" inert>
			<h1>Kerbline preview</h1>
			<p id="status" role="status">Bundling the app…</p>

			<fieldset id="logins">
				<legend>Sign in as</legend>
			</fieldset>

			<fieldset>
				<legend>Phone</legend>
				<label>Connected <input type="checkbox" name="isConnected" /></label>
				<label>Storage full <input type="checkbox" name="storageFailure" /></label>
				<label
					>GPS position
					<select name="position"></select
				></label>
				<button type="button" name="restart">Restart the app</button>
			</fieldset>

			<fieldset>
				<legend>Permissions</legend>
				<label
					>Location
					<select name="location"></select
				></label>
				<label
					>Camera
					<select name="camera"></select
				></label>
				<label
					>Microphone
					<select name="microphone"></select
				></label>
			</fieldset>

			<fieldset>
				<legend>Outside the app</legend>
				<label>Link <input name="link" placeholder="kerbline://…" /></label>
				<button type="button" name="openLink">Open the link</button>
				<a id="inbox" target="_blank">Mail inbox</a>
				<a id="public-system" target="_blank">Residents’ reporting site</a>
				<output name="openedUrl"></output>
			</fieldset>
		</form>
	</body>
</html>
