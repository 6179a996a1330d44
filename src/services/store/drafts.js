import { createMutex } from "../../utils/concurrency";
import { createCollection } from "./collection";

/**
 * Unsaved form values, by record key. A draft keeps `base`, the server copy on which the edit
 * began, so a delta that arrives while a form is open cannot advance the version that it sends.
 */
export function createDrafts({ storage, userId }) {
	const collection = createCollection({ storage, userId, name: "drafts" });
	const formBases = new Map();
	const runExclusive = createMutex();

	return {
		subscribe: collection.subscribe,
		load: collection.loadRecords,
		listDrafts: collection.listRecords,
		getDraft: collection.getRecord,
		getBase: (key) => formBases.get(key) ?? null,

		/** Call it when a form opens. An existing draft keeps its own base. */
		openForm(key, base) {
			const draft = collection.getRecord(key);
			formBases.set(key, draft ? draft.base : base);
		},

		saveDraft: (key, values) =>
			runExclusive(() =>
				collection.putRecords([{ id: key, values, base: formBases.get(key) ?? null }]),
			),

		discardDraft: (key) => runExclusive(() => collection.removeRecords([key])),

		/** Moves the edits that began on `previousBase` onto the user's own acknowledged write. */
		rebase: (key, previousBase, base) =>
			runExclusive(async () => {
				const isDerived = (candidate) => candidate?.version === previousBase?.version;
				if (formBases.has(key) && isDerived(formBases.get(key))) {
					formBases.set(key, base);
				}
				const draft = collection.getRecord(key);
				if (draft && isDerived(draft.base)) await collection.putRecords([{ ...draft, base }]);
			}),

		clear: () => runExclusive(collection.clearRecords),
	};
}
