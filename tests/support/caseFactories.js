const { readFile } = require("node:fs/promises");
const path = require("node:path");

const PHOTO_PATH = path.join(__dirname, "../../dev/fakes/photos/vehicle-1.jpg");
const SHEET_FIELDS = {
	plate: "KX09-RTV",
	make: "Ford",
	model: "Fiesta",
	colour: "Red",
	condition: "damaged",
	valueBand: "low",
};
const LIFECYCLE_STATUSES = ["new", "inspected", "submitted", "approved", "scheduled"];
const OUTCOME_STATUSES = ["collected", "not_found"];

/** Factories that build reports and operations through the API, as the app does. */
function createCaseFactories({ center, timezone, agent, approver, operator }) {
	const getReport = (report) => agent.get(`/reports/${report.id}`);

	async function uploadPhoto(report, fields = {}) {
		const body = new FormData();
		Object.entries({ reportId: report.id, kind: "photo", ...fields }).forEach(([name, value]) =>
			body.append(name, value),
		);
		body.append(
			"file",
			new Blob([await readFile(PHOTO_PATH)], { type: "image/jpeg" }),
			"photo.jpg",
		);
		return agent.post("/media", body);
	}

	async function inspectReport(report, { sheet, offence, photoCount = 1 }) {
		await agent.put(`/reports/${report.id}/sheet`, { ...SHEET_FIELDS, ...sheet, version: 0 });
		if (offence !== null) {
			await agent.post(`/reports/${report.id}/offences`, {
				type: "abandoned",
				motive: "Flat tyres and a broken window",
				lat: report.lat,
				lng: report.lng,
				observedAt: new Date().toISOString(),
				...offence,
			});
		}
		for (let index = 0; index < photoCount; index += 1) {
			await uploadPhoto(report);
		}
	}

	async function approveReport(report) {
		const { version } = await getReport(report);
		await approver.post(`/reports/${report.id}/decision`, { decision: "approved", version });
	}

	async function createOperation({ reports, status = "planned", ...fields } = {}) {
		const stops = reports ?? [await createReport({ status: "approved" })];
		const operation = await operator.post("/operations", {
			date: new Date().toLocaleDateString("en-CA", { timeZone: timezone }),
			windowStart: "08:00",
			windowEnd: "12:00",
			truckLabel: "Flatbed 2",
			crewNote: "",
			reportIds: stops.map((report) => report.id),
			...fields,
		});
		return status === "in_progress"
			? operator.post(`/operations/${operation.id}/start`, {})
			: operation;
	}

	async function advanceReport(report, status, inspection) {
		const reportPath = `/reports/${report.id}`;
		if (status === "closed_invalid") {
			await agent.post(`${reportPath}/close`, { reasonCode: "vehicle_absent" });
		} else if (OUTCOME_STATUSES.includes(status)) {
			await advanceReport(report, "approved", inspection);
			const operation = await createOperation({ reports: [report], status: "in_progress" });
			await operator.post(`${reportPath}/outcome`, { operationId: operation.id, outcome: status });
		} else if (LIFECYCLE_STATUSES.includes(status)) {
			const steps = [
				() => inspectReport(report, inspection),
				() => agent.post(`${reportPath}/submit`, {}),
				() => approveReport(report),
				() => createOperation({ reports: [report] }),
			];
			for (const runStep of steps.slice(0, LIFECYCLE_STATUSES.indexOf(status))) {
				await runStep();
			}
		} else {
			throw new Error(`status "${status}" is not a report status`);
		}
	}

	async function createReport({ status = "new", sheet, offence, photoCount, ...fields } = {}) {
		const report = await agent.post("/reports", {
			...center,
			address: "14 Foundry Lane",
			...fields,
		});
		await advanceReport(report, status, { sheet, offence, photoCount });
		return getReport(report);
	}

	return { createReport, advanceReport, createOperation, uploadPhoto, getReport };
}

module.exports = { createCaseFactories };
