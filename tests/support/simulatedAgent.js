import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import {
	buildChoicePayload,
	extractChoiceValues,
	getDefaultChoice,
} from "../../src/domain/conflicts";
import { getRecordKey } from "../../src/domain/records";
import { addMedia, createStroke, openForm, removeMedia } from "./edits";

const FAULT_PROBABILITY = 0.15;
const MAX_DELAY_MS = 60;

/** The Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed) {
	let state = seed;
	function getFraction() {
		state = (state * 48271) % 2147483647;
		return state / 2147483647;
	}
	const getInteger = (limit) => Math.floor(getFraction() * limit);
	return { getFraction, getInteger, pickElement: (list) => list[getInteger(list.length)] };
}

/** Drops requests and responses at random, and returns the function that ends the faults. */
export function injectNetworkFaults(device, random) {
	return device.interceptRequests(async (request, send) => {
		const isRequestDropped = random.getFraction() < FAULT_PROBABILITY;
		const isResponseDropped = random.getFraction() < FAULT_PROBABILITY;
		const response = isRequestDropped ? null : await send();
		if (isRequestDropped || isResponseDropped) throw new TypeError("Network request failed");
		return response;
	});
}

/**
 * An agent who acts at random on `client` and appends what they did to the lists of `log`.
 * Every value is unique. `fields` names, per record type, the fields that this agent edits.
 */
export function createSimulatedAgent({ client, userId, fields, reports, random, log }) {
	let form = null;

	function pickReference() {
		const report = client.getReport(random.pickElement(reports));
		const type = random.pickElement(["sheet", "sheet", "offence", "drawing"]);
		if (type !== "offence") return { type, reportId: report.id };
		const { id } = random.pickElement([...report.offences, { id: randomUUID() }]);
		return { type, reportId: report.id, recordId: id };
	}

	function editRecord() {
		form ??= openForm(client.workspace, pickReference());
		const { reference } = form;
		const number = (log.edits.length + 1) / 1000;
		if (reference.type === "drawing") {
			log.edits.push({ ...reference, userId, value: number });
			return form.edit({ strokes: [...form.getValues().strokes, createStroke(number)] });
		}
		const field = random.pickElement(fields[reference.type]);
		const value = field === "lat" ? number : `value ${number}`;
		log.edits.push({ ...reference, userId, field, value });
		return form.edit({ [field]: value });
	}

	async function saveRecord() {
		await editRecord();
		await form.save();
		form = null;
	}

	async function addPhoto() {
		const { reportId, recordId } = await addMedia(client.workspace, random.pickElement(reports));
		log.photos.push({ id: recordId, reportId, userId, isRemoved: false });
	}

	async function removePhoto() {
		const photo = random.pickElement(log.photos.filter((item) => item.userId === userId));
		if (!photo) return;
		photo.isRemoved = true;
		await removeMedia(client.workspace, { id: photo.reportId }, photo.id);
	}

	function chooseFields({ type, base, payload, lastError }) {
		const [baseValues, mine, theirs] = [base, payload, lastError.currentRecord].map((record) =>
			extractChoiceValues(type, record),
		);
		const sides = { base: baseValues, mine, theirs };
		const entries = Object.keys(mine).map((name) => [
			name,
			sides[getDefaultChoice(name, sides)][name],
		]);
		return buildChoicePayload(Object.fromEntries(entries));
	}

	function chooseDrawing({ payload, lastError }) {
		const keepsMine = random.getFraction() < 0.5;
		const [kept, rejected] = (
			keepsMine ? [payload, lastError.currentRecord] : [lastError.currentRecord, payload]
		).map(listStrokeValues);
		log.rejectedStrokes.push(...rejected.filter((value) => !kept.includes(value)));
		return keepsMine ? payload : null;
	}

	async function resolveConflicts() {
		const { outbox, drafts } = client.workspace;
		for (const item of client.listItems().filter(({ state }) => state === "conflict")) {
			log.conflicts.push({ ...item, userId });
			// Saving the draft replaces the item, and the choice is made once, on the newer values.
			if (drafts.getDraft(getRecordKey(item))) continue;
			const payload = item.type === "drawing" ? chooseDrawing(item) : chooseFields(item);
			await (payload ? outbox.resolveConflict(item.id, payload) : outbox.discardItem(item.id));
		}
	}

	function toggleConnection() {
		return client.device.setConnected(
			!client.device.getSetting("isConnected") || random.getFraction() < 0.5,
		);
	}

	async function killApp() {
		client.terminateAfterWrites(random.getInteger(4));
		await setTimeout(random.getInteger(MAX_DELAY_MS));
		form = null;
		await client.restartApp();
	}

	const actions = [
		editRecord,
		saveRecord,
		saveRecord,
		saveRecord,
		addPhoto,
		removePhoto,
		resolveConflicts,
		toggleConnection,
		killApp,
	];

	return {
		async performAction() {
			await random.pickElement(actions)();
			client.workspace.sender.retryNow();
			await setTimeout(random.getInteger(MAX_DELAY_MS));
		},

		/** Saves every draft and resolves every conflict, until only failed items can remain. */
		async finishWork() {
			await client.device.setConnected(true);
			await form?.save();
			for (const { id } of client.workspace.drafts.listDrafts()) {
				const [type, reportId, recordId] = id.split(":");
				await openForm(client.workspace, { type, reportId, recordId }).save();
			}
			do {
				await resolveConflicts();
				await client.flushOutbox();
			} while (client.listItems().some(({ state }) => state === "conflict"));
		},
	};
}

export function listStrokeValues(drawing) {
	return drawing?.strokes.map(({ points }) => points[0][0]) ?? [];
}
