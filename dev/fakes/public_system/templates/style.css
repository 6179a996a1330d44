:root {
	--brand: #14493c;
	--accent: #ffd24a;
	--text: #17211e;
	--secondary-text: #55635e;
	--outline: #d9e0dc;
}
* {
	box-sizing: border-box;
}
body {
	margin: 0;
	background: #f4f6f3;
	color: var(--text);
	font:
		16px/1.5 system-ui,
		sans-serif;
}
header {
	display: flex;
	flex-wrap: wrap;
	align-items: baseline;
	justify-content: space-between;
	gap: 0 16px;
	padding: 16px max(16px, 50% - 484px);
	border-bottom: 4px solid var(--accent);
	background: var(--brand);
	color: #cfe3dc;
	font-size: 13px;
}
header a {
	color: white;
	font-size: 20px;
	font-weight: 800;
	text-decoration: none;
}
main {
	max-width: 1000px;
	margin: auto;
	padding: 8px 16px 48px;
}
h1 {
	font-size: 28px;
	line-height: 1.2;
}
h2 {
	margin: 32px 0 8px;
	font-size: 19px;
}
p,
time {
	margin: 0 0 12px;
	color: var(--secondary-text);
}
.columns {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
	align-items: start;
	gap: 20px;
}
.card,
#map {
	border: 1px solid var(--outline);
	border-radius: 12px;
}
.card {
	margin: 0;
	padding: 20px;
	background: white;
}
.card h2 {
	margin-top: 0;
}
#map {
	width: 100%;
	background: #dfe3dc;
	cursor: crosshair;
}
.area {
	fill: #ece8dc;
	stroke: var(--brand);
	stroke-width: 12;
	stroke-dasharray: 40 24;
}
.park {
	fill: #bfdcae;
}
.water {
	fill: #a9d0e8;
}
.street {
	fill: none;
	stroke: white;
	stroke-linecap: round;
}
#pin {
	fill: var(--accent);
	stroke: var(--brand);
	stroke-width: 16;
}
.coordinates {
	display: flex;
	gap: 12px;
}
label {
	display: block;
	margin-bottom: 12px;
	font-weight: 600;
}
input,
textarea,
button {
	width: 100%;
	min-height: 44px;
	margin-top: 4px;
	padding: 10px 12px;
	border: 1px solid #7d8a85;
	border-radius: 8px;
	font: inherit;
	font-weight: 400;
}
button {
	border: 0;
	background: var(--brand);
	color: white;
	font-weight: 700;
	cursor: pointer;
}
#error {
	color: #b3261e;
}
.reports {
	padding-block: 4px;
}
.reports li {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 4px 16px;
	padding: 12px 0;
}
.reports li + li {
	border-top: 1px solid var(--outline);
}
.reports a {
	flex: 1 1 280px;
	color: var(--brand);
	text-decoration: none;
}
time {
	display: block;
	margin: 0;
	font-size: 13px;
}
.status {
	padding: 4px 10px;
	border-radius: 6px;
	background: #fff1c2;
	font-size: 13px;
	font-weight: 700;
}
.status.in_progress,
.status.action_scheduled {
	background: #d9eafa;
}
.status.fixed {
	background: #cdeed8;
}
.status.no_further_action {
	background: #e5e8e6;
}
.timeline {
	margin: 20px 0 0 6px;
	padding: 0;
	list-style: none;
}
.timeline li {
	position: relative;
	padding: 0 0 4px 22px;
	border-left: 2px solid var(--outline);
	overflow-wrap: anywhere;
}
.timeline li:last-child {
	border-color: transparent;
}
.timeline li::before {
	content: "";
	position: absolute;
	top: 5px;
	left: -8px;
	width: 14px;
	height: 14px;
	border-radius: 50%;
	background: var(--brand);
}
