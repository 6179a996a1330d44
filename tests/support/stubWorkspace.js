import { openWorkspace } from "../../src/services/session/workspace";
import { createObservable } from "../../src/utils/observable";
import { createTestDevice } from "./testDevice";

export const USER_ID = "user-1";

const controllers = [];

export function createReportRecord(id, fields) {
	const content = { sheet: null, drawing: null, offences: [], media: [] };
	return { id, version: 1, status: "new", lat: 52, lng: -1, ...content, ...fields };
}

export function createDelta(fields) {
	const changes = { reports: [], removedIds: [], operations: [] };
	return { ...changes, areaVersion: 1, cursor: "cursor-1", hasMore: false, ...fields };
}

/** A server that accepts every write, has no changes and refuses the event stream. */
function createStubApi() {
	const saveRecord = async (reportId, record) => ({
		...record,
		version: record.version + 1,
		reportVersion: 2,
	});
	return {
		area: { getArea: async () => ({ version: 1 }) },
		inspections: { saveSheet: jest.fn(saveRecord) },
		media: {
			uploadMedia: jest.fn(async ({ id }) => ({ id })),
			downloadMedia: jest.fn(async () => {}),
		},
		reports: {
			getDelta: jest.fn(async () => createDelta()),
			getHistory: jest.fn(async () => []),
			openEventStream: jest.fn(() => Promise.reject(new Error("stream is unavailable"))),
		},
	};
}

/** A workspace on a fake device and a stub API, for unit tests. It has not been started. */
export async function openStubWorkspace({ device = createTestDevice(), reports = [] } = {}) {
	const controller = new AbortController();
	controllers.push(controller);
	const adapters = device.createAdapters();
	const location = { state: createObservable({ position: null }) };
	const workspace = await openWorkspace({
		adapters,
		api: createStubApi(),
		location,
		userId: USER_ID,
		signal: controller.signal,
		refreshUser: async () => {},
	});
	if (reports.length > 0) await workspace.store.applyDelta(createDelta({ reports }));
	return { ...workspace, device, adapters, location };
}

function closeStubWorkspaces() {
	controllers.splice(0).forEach((controller) => controller.abort());
}

/** Registers the hooks that give each test fake timers and close its workspaces. */
export function setUpFakeTimers() {
	beforeEach(() =>
		jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] }),
	);
	afterEach(() => {
		closeStubWorkspaces();
		jest.useRealTimers();
	});
}
