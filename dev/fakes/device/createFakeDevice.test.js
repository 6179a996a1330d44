import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { createTestDevice, terminateDevices } from "../../../tests/support/testDevice";

let server, url, device, adapters, receivedBodies;

async function handleRequest(request, response) {
	receivedBodies.push(await text(request));
	if (request.url === "/events") {
		response.writeHead(200, { "Content-Type": "text/event-stream" }).flushHeaders();
	} else {
		response.writeHead(request.url === "/missing" ? 404 : 200).end("content");
	}
}

beforeAll(async () => {
	server = createServer(handleRequest).listen(0, "127.0.0.1");
	await once(server, "listening");
	url = `http://127.0.0.1:${server.address().port}`;
});

beforeEach(() => {
	receivedBodies = [];
	device = createTestDevice({ apiUrl: url });
	adapters = device.createAdapters();
});

afterEach(terminateDevices);

afterAll(() => {
	server.closeAllConnections();
	server.close();
});

test("fetch rejects while the device is offline", async () => {
	await device.setConnected(false);

	await expect(adapters.fetch(url)).rejects.toThrow("Network request failed");
});

test("going offline breaks an open stream", async () => {
	const response = await adapters.fetch(`${url}/events`);
	const chunk = response.body.getReader().read();

	device.setConnected(false);

	await expect(chunk).rejects.toThrow("Network request failed");
});

test("a dropped request does not reach the server", async () => {
	device.dropRequests({ path: "/reports" });

	await expect(adapters.fetch(`${url}/reports`)).rejects.toThrow("Network request failed");
	expect(receivedBodies).toHaveLength(0);
});

test("a request with a dropped response reaches the server", async () => {
	device.dropResponses({ method: "POST" });

	await expect(adapters.fetch(url, { method: "POST", body: "edit" })).rejects.toThrow("Network");
	expect(receivedBodies).toEqual(["edit"]);
});

test("a delayed request is sent after release", async () => {
	const delay = device.delayRequests({ method: "POST" });
	const delayedResponse = adapters.fetch(url, { method: "POST", body: "first" });
	await adapters.fetch(url, { method: "PUT", body: "second" });

	delay.release();
	await delayedResponse;

	expect(receivedBodies).toEqual(["second", "first"]);
});

test("uploadFile sends the fields and the imported file as multipart", async () => {
	await adapters.files.importFile("data:text/plain,pixels", "media/photo.jpg");
	const uri = adapters.files.getUri("media/photo.jpg");

	await adapters.files.uploadFile({ url, uri, mimeType: "image/jpeg", fields: { kind: "photo" } });

	expect(receivedBodies[0]).toMatch(/name="kind"\s+photo.*name="file".*pixels/s);
});

test("downloadFile leaves no file after a 404", async () => {
	const result = await adapters.files.downloadFile({ url: `${url}/missing`, path: "cache/a.jpg" });

	expect(result).toEqual({ status: 404 });
	expect(await adapters.files.listFiles("cache")).toEqual([]);
});

test("storage survives a restart and ignores the terminated launch", async () => {
	await adapters.storage.setItem("draft", "saved");

	const nextAdapters = device.createAdapters();
	adapters.storage.setItem("draft", "written after termination");

	expect(await nextAdapters.storage.getItem("draft")).toBe("saved");
});

test("a storage failure rejects only the matching keys", async () => {
	await device.setStorageFailure(/outbox/);

	await expect(adapters.storage.setItem("outbox/1", "{}")).rejects.toThrow("disk is full");
	await expect(adapters.storage.setItem("report/1", "{}")).resolves.toBeUndefined();
});

test("getCurrentPosition resolves when the GPS gets a fix", async () => {
	await device.setPosition(null);
	const position = adapters.location.getCurrentPosition();

	await device.setPosition({ lat: 52, lng: -1 });

	expect(await position).toMatchObject({ lat: 52, lng: -1 });
});
