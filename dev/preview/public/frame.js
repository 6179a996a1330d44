const PERMISSION_NAMES = ["location", "camera", "microphone"];
const PERMISSION_VALUES = ["granted", "denied", "undetermined"];
const POLL_INTERVAL_MS = 300;

const phone = document.getElementById("phone");
const form = document.getElementById("controls");
const controls = form.elements;
let device = null;
let pendingLogin = null;

function restartApp() {
	device = null;
	form.inert = true;
	phone.contentWindow.location.reload();
}

function createPositionOptions(town) {
	const createOption = (name, point) =>
		new Option(name, JSON.stringify(point && { accuracy: 8, lat: point[0], lng: point[1] }));
	return [
		createOption("Town centre", town.center),
		createOption("No fix", null),
		createOption("Outside the area", [town.center[0] + 0.1, town.center[1]]),
		...town.streets.map(({ name, points }) =>
			createOption(name, points[Math.floor(points.length / 2)]),
		),
	];
}

function createLoginButton(user, password) {
	const button = document.createElement("button");
	button.type = "button";
	button.title = user.email;
	button.textContent = `${user.displayName.split(" ")[0]}, ${user.hasArea ? user.role : "no area"}`;
	button.onclick = async () => {
		const { secureStore } = device.tables;
		device.terminateApp();
		await secureStore.remove(secureStore.getKeys());
		pendingLogin = { Email: user.email, Password: password };
		restartApp();
	};
	return button;
}

/** Fills in and submits the app's sign-in form, once it is displayed. */
function submitPendingLogin() {
	const { document: appDocument, HTMLInputElement } = phone.contentWindow;
	const submitButton = [...appDocument.querySelectorAll("button")].find(
		(button) => (button.ariaLabel ?? button.textContent) === "Sign in",
	);
	if (!submitButton) {
		return;
	}
	for (const [label, value] of Object.entries(pendingLogin)) {
		const input = appDocument.querySelector(`input[aria-label="${label}"]`);
		// React ignores an input event after an assignment through the element's own setter.
		Reflect.set(HTMLInputElement.prototype, "value", value, input);
		input.dispatchEvent(new Event("input", { bubbles: true }));
	}
	pendingLogin = null;
	submitButton.click();
}

function showDeviceState() {
	controls.isConnected.checked = device.getSetting("isConnected");
	controls.storageFailure.checked = Boolean(device.getSetting("storageFailure"));
	for (const name of PERMISSION_NAMES) {
		if (document.activeElement !== controls[name]) {
			controls[name].value = device.getSetting("permissions")[name];
		}
	}
	const openedUrl = device.openedUrls.at(-1);
	controls.openedUrl.value = openedUrl ? `The app opened ${openedUrl}` : "";
}

window.addEventListener("previewready", ({ detail }) => {
	const { apiUrl, logins, town } = detail;
	device = detail.device;
	window.fakeDevice = device;
	document.getElementById("status").textContent = `API: ${apiUrl}`;
	document.getElementById("inbox").href = `${apiUrl}/dev/mail`;
	document.getElementById("public-system").href = `${apiUrl}/dev/public/`;
	if (controls.position.length === 0) {
		controls.logins.append(...logins.users.map((user) => createLoginButton(user, logins.password)));
		controls.position.append(...createPositionOptions(town));
		const position = device.getSetting("position");
		controls.position.value = JSON.stringify(position, ["accuracy", "lat", "lng"]);
	}
	showDeviceState();
	form.inert = false;
});

for (const name of PERMISSION_NAMES) {
	controls[name].append(...PERMISSION_VALUES.map((value) => new Option(value)));
	controls[name].onchange = ({ target }) => device.setPermission(name, target.value);
}
controls.isConnected.onchange = ({ target }) => device.setConnected(target.checked);
controls.storageFailure.onchange = ({ target }) => device.setStorageFailure(target.checked);
controls.position.onchange = ({ target }) => device.setPosition(JSON.parse(target.value));
controls.restart.onclick = restartApp;
controls.openLink.onclick = () => device.emitLink(controls.link.value);
form.onsubmit = (event) => event.preventDefault();

setInterval(() => {
	if (device) {
		showDeviceState();
		if (pendingLogin) {
			submitPendingLogin();
		}
	}
}, POLL_INTERVAL_MS);

const parameters = new URLSearchParams(location.search);
parameters.set("systemBars", "");
phone.src = `/phone.html?${parameters}`;
