{% extends "layout.html" %}
{% block content %}
<h1>Your report</h1>
<div class="columns">
	<section id="progress" class="card">
		<span class="status {{ report.status }}">{{ status_labels[report.status] }}</span>
		<ol class="timeline">
			<li>
				<strong>You reported a vehicle</strong>
				<time>{{ report.created_at.astimezone().strftime("%d %b, %H:%M") }}</time>
				<p>{{ report.description }}</p>
			</li>
			{% for update in report.updates %}
			<li>
				<strong>{{ status_labels[update.status] if update.status else "You added a comment" }}</strong>
				<time>{{ update.at.astimezone().strftime("%d %b, %H:%M") }}</time>
				<p>{{ update.description }}</p>
			</li>
			{% endfor %}
		</ol>
	</section>
	<form class="card" method="post" action="{{ root }}/reports/{{ report.id }}/comments">
		<h2>Has anything changed?</h2>
		<label>Your comment <textarea name="text" rows="4" required></textarea></label>
		<button>Send comment</button>
	</form>
</div>
<script>
	setInterval(async () => {
		const response = await fetch(location.href);
		const page = new DOMParser().parseFromString(await response.text(), "text/html");
		document.getElementById("progress").replaceWith(page.getElementById("progress"));
	}, 3000);
</script>
{% endblock %}
