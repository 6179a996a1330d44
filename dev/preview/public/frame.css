:root {
	color-scheme: light dark;
	background: light-dark(#d9d5cc, #1b2233);
	font:
		14px/1.4 system-ui,
		sans-serif;
}

body {
	display: flex;
	align-items: center;
	justify-content: center;
	gap: 40px;
	height: 100vh;
	margin: 0;
}

iframe {
	flex: none;
	width: 390px;
	height: min(844px, 100vh - 48px);
	border: 10px solid #111;
	border-radius: 52px;
	background: Canvas;
	box-shadow: 0 20px 50px #0004;
}

form {
	width: 310px;
	max-height: 100vh;
	overflow-y: auto;
}

h1 {
	margin: 16px 0 0;
	font-size: 20px;
}

fieldset {
	display: grid;
	gap: 8px;
	min-width: 0;
	margin: 12px 0;
	padding: 12px 14px;
	border: 0;
	border-radius: 14px;
	background: light-dark(#fff, #0d1424);
}

legend {
	float: left;
	grid-column: 1 / -1;
	padding: 0;
	font-weight: 700;
}

#logins {
	grid-template-columns: 1fr 1fr;
}

label {
	display: flex;
	align-items: center;
	justify-content: space-between;
}

button,
select,
input[name="link"] {
	padding: 5px 8px;
	border: 1px solid #8888;
	border-radius: 8px;
	font: inherit;
}

select,
input[name="link"] {
	box-sizing: border-box;
	width: 160px;
}

output {
	overflow-wrap: anywhere;
}

output:empty {
	display: none;
}
