{% extends "layout.html" %}
{# One unit is about a metre; 0.61 is the cosine of the town's latitude. #}
{% macro format_points(points) -%}
	{% for lat, lng in points %}{{ ((lng - town.center[1]) * 111000 * 0.61) | round }},{{ ((town.center[0] - lat) * 111000) | round }} {% endfor %}
{%- endmacro %}
{% block content %}
<h1>Report an abandoned vehicle</h1>
{% if area_id %}
<form id="report-form" class="columns">
	<svg id="map" viewBox="-1500 -1400 3000 2800" role="img" aria-label="Map of {{ town.name }}">
		<polygon class="area" points="{{ format_points(town.polygon) }}" />
		{% for park in town.parks %}<polygon class="park" points="{{ format_points(park) }}" />{% endfor %}
		{% for water in town.water %}<polygon class="water" points="{{ format_points(water) }}" />{% endfor %}
		{% for street in town.streets %}
		<polyline class="street" stroke-width="{{ 24 if street.isMajor else 12 }}" points="{{ format_points(street.points) }}"><title>{{ street.name }}</title></polyline>
		{% endfor %}
		<path id="pin" d="M0 0 -62 -110a72 72 0 1 1 124 0Z" />
	</svg>
	<div class="card">
		<h2>Where is it?</h2>
		<p>Select the spot on the map, inside the dashed boundary.</p>
		<div class="coordinates">
			<label>Latitude <input name="lat" type="number" step="any" value="{{ town.center[0] }}" required /></label>
			<label>Longitude <input name="lng" type="number" step="any" value="{{ town.center[1] }}" required /></label>
		</div>
		<label>What did you see?
			<textarea name="description" rows="5" required placeholder="A silver hatchback with two flat tyres, here since November."></textarea>
		</label>
		<p id="error" role="alert"></p>
		<button>Send report</button>
	</div>
</form>
<script>
	const form = document.getElementById("report-form");
	const map = document.getElementById("map");
	const [centerLat, centerLng] = {{ town.center | tojson }};
	const UNITS_PER_LAT = 111000;
	const UNITS_PER_LNG = UNITS_PER_LAT * 0.61;

	function movePin() {
		const x = (form.lng.value - centerLng) * UNITS_PER_LNG;
		const y = (centerLat - form.lat.value) * UNITS_PER_LAT;
		document.getElementById("pin").setAttribute("transform", `translate(${x} ${y})`);
	}

	map.addEventListener("click", (event) => {
		const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(map.getScreenCTM().inverse());
		form.lat.value = (centerLat - point.y / UNITS_PER_LAT).toFixed(5);
		form.lng.value = (centerLng + point.x / UNITS_PER_LNG).toFixed(5);
		movePin();
	});
	form.addEventListener("input", movePin);
	form.addEventListener("submit", async (event) => {
		event.preventDefault();
		const response = await fetch("{{ root }}/areas/{{ area_id }}/reports", {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify(Object.fromEntries(new FormData(form))),
		});
		const body = await response.json();
		if (response.ok) {
			location.assign(`{{ root }}/reports/${body.id}`);
		} else {
			document.getElementById("error").textContent = `The council refused the report: ${body.detail}.`;
		}
	});
</script>
{% else %}
<p class="card">No area is connected. Start the server with its demo data.</p>
{% endif %}
{% if reports %}
<h2>Recent reports</h2>
<ul class="card reports">
	{% for report in reports %}
	<li>
		<a href="{{ root }}/reports/{{ report.id }}">{{ report.description | truncate(90) or "Abandoned vehicle" }}</a>
		<time>{{ report.created_at.astimezone().strftime("%d %b") }}</time>
		<span class="status {{ report.status }}">{{ status_labels[report.status] }}</span>
	</li>
	{% endfor %}
</ul>
{% endif %}
{% endblock %}
