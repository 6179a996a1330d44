<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Kerbline</title>
		<link rel="icon" href="data:," />
		<script>
			const hasSystemBars = new URLSearchParams(location.search).has("systemBars");
			document.documentElement.classList.toggle("system-bars", hasSystemBars);
		</script>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
				overflow: hidden;
				scrollbar-width: none;
			}
			#root {
				display: flex;
			}
			#root * {
				scrollbar-width: none;
			}
			body :is(input, textarea) {
				outline: none;
			}

			/* A desktop browser resolves env(safe-area-inset-*) to 0; these are an iPhone's values. */
			.system-bars body > [style*="safe-area-inset-top"] {
				padding: 47px 0 34px !important;
			}
			.system-bar {
				display: none;
				position: fixed;
				z-index: 100000;
				/* Black over a light screen, white over a dark one. */
				backdrop-filter: grayscale(1) contrast(100) invert(1);
				pointer-events: none;
			}
			.system-bars .system-bar {
				display: block;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
		<svg width="0" height="0" style="position: absolute" aria-hidden="true">
			<clipPath id="clock">
				<text y="14" font-family="system-ui, sans-serif" font-size="15" font-weight="700">
					9:41
				</text>
			</clipPath>
			<clipPath id="indicators">
				<path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50.5 4H52v4h-1.5z" />
				<rect x="26" width="23" height="12" rx="3.5" />
			</clipPath>
		</svg>
		<div
			class="system-bar"
			style="top: 16px; left: 32px; width: 40px; height: 18px; clip-path: url(#clock)"
		></div>
		<div
			class="system-bar"
			style="top: 19px; right: 26px; width: 52px; height: 12px; clip-path: url(#indicators)"
		></div>
		<div
			class="system-bar"
			style="bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px; border-radius: 3px"
		></div>
		<script src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes"></script>
	</body>
</html>
