import { findEmbeddedRecord, getRecordKey } from "../../src/domain/records";
import { groupRecords } from "../../src/utils/objects";
import {
	createRandom,
	createSimulatedAgent,
	injectNetworkFaults,
	listStrokeValues,
} from "../support/simulatedAgent";
import { createSignedInClient } from "../support/syncClient";
import { createTestArea } from "../support/testArea";

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const ACTION_COUNT = 60;

// Both agents edit `notes`. Every other field has one author, whose last value must survive.
const FIELDS_BY_USER = {
	agent: { sheet: ["make", "colour", "notes"], offence: ["motive"] },
	secondAgent: { sheet: ["model", "notes"], offence: ["lat"] },
};

const EVENT_TYPES = {
	sheet: ["sheet_saved"],
	offence: ["offence_added", "offence_updated"],
	drawing: ["drawing_saved"],
};

async function runSimulation(seed) {
	const area = await createTestArea();
	const reports = [await area.createReport(), await area.createReport()];
	const log = { edits: [], photos: [], conflicts: [], rejectedStrokes: [] };
	const random = createRandom(seed);

	async function runAgent([userName, fields]) {
		const [actionRandom, faultRandom] = [1, 2].map(() =>
			createRandom(random.getInteger(2 ** 30) + 1),
		);
		const client = await createSignedInClient(area[userName]);
		const userId = area[userName].id;
		const agent = createSimulatedAgent({
			client,
			userId,
			fields,
			reports,
			random: actionRandom,
			log,
		});
		const endFaults = injectNetworkFaults(client.device, faultRandom);
		for (let index = 0; index < ACTION_COUNT; index += 1) await agent.performAction();
		endFaults();
		await agent.finishWork();
		return client;
	}

	const clients = await Promise.all(Object.entries(FIELDS_BY_USER).map(runAgent));
	await Promise.all(clients.map(({ workspace }) => workspace.sync.requestSync()));
	const histories = await Promise.all(
		reports.map(({ id }) => area.agent.get(`/reports/${id}/history`)),
	);
	return {
		...log,
		clients,
		reports: await Promise.all(reports.map(area.getReport)),
		events: histories.flat(),
	};
}

describe.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
	"seed %i",
	(seed) => {
		let result;

		beforeAll(async () => {
			result = await runSimulation(seed);
		});

		/** The event at index n wrote version n + 1 of the record. */
		function listRecordEvents({ type, reportId, recordId }) {
			return result.events.filter(
				(event) =>
					event.reportId === reportId &&
					EVENT_TYPES[type].includes(event.type) &&
					event.details.offenceId === recordId,
			);
		}

		function findServerRecord(reference) {
			return findEmbeddedRecord(
				result.reports.find(({ id }) => id === reference.reportId),
				reference,
			);
		}

		function listEditsByField() {
			const fieldEdits = result.edits.filter(({ field }) => field);
			return [
				...groupRecords(fieldEdits, (edit) => `${getRecordKey(edit)}:${edit.field}`).values(),
			];
		}

		const listMediaIds = (eventType) =>
			result.events
				.filter(({ type }) => type === eventType)
				.map(({ details }) => details.mediaId)
				.sort();

		test("both phones hold the server's reports and an empty outbox", () => {
			for (const client of result.clients) {
				expect(client.listItems()).toEqual([]);
				expect(result.reports.map(client.getReport)).toEqual(result.reports);
			}
		});

		test("each field ends with the last value of one of its authors", () => {
			for (const edits of listEditsByField()) {
				const lastValues = [...groupRecords(edits, ({ userId }) => userId).values()].map(
					(userEdits) => userEdits.at(-1).value,
				);
				expect(lastValues).toContain(findServerRecord(edits[0])[edits[0].field]);
			}
		});

		test("each value is written at most once, by its author, in the author's order", () => {
			for (const edits of listEditsByField()) {
				const [{ field }] = edits;
				const events = listRecordEvents(edits[0]).filter(
					({ type, diff }) => type !== "offence_added" && diff[field],
				);
				for (const [userId, userEvents] of groupRecords(events, ({ actorId }) => actorId)) {
					const writtenValues = userEvents.map(({ diff }) => diff[field].to);
					const expectedValues = edits
						.filter((edit) => edit.userId === userId && writtenValues.includes(edit.value))
						.map(({ value }) => value);
					expect(writtenValues).toEqual(expectedValues);
				}
			}
		});

		test("each stroke is in the drawing unless a user chose the other version", () => {
			const strokeEdits = result.edits.filter(({ type }) => type === "drawing");
			for (const edit of strokeEdits) {
				expect([...listStrokeValues(findServerRecord(edit)), ...result.rejectedStrokes]).toContain(
					edit.value,
				);
			}
		});

		test("each photo is added once and remains unless it was removed", () => {
			const listIds = (items) => items.map(({ id }) => id).sort();
			const serverPhotos = result.reports.flatMap(({ media }) =>
				media.filter(({ kind }) => kind === "photo"),
			);
			expect(listMediaIds("media_added")).toEqual(listIds(result.photos));
			expect(listIds(serverPhotos)).toEqual(
				listIds(result.photos.filter((photo) => !photo.isRemoved)),
			);
		});

		test("no conflict is with the user's own write", () => {
			for (const item of result.conflicts) {
				const events = listRecordEvents(item).slice(
					item.base?.version ?? 0,
					item.lastError.currentRecord.version,
				);
				expect(events.map(({ actorId }) => actorId)).not.toContain(item.userId);
			}
		});
	},
);
