import { createPermission } from "./permissions";

const REFUSED_ONCE = { granted: false, canAskAgain: true };

function createConstantPermission(response) {
	const getResponse = async () => response;
	return createPermission(getResponse, getResponse);
}

test.each([
	[{ granted: true, canAskAgain: true }, "granted"],
	[{ granted: false, canAskAgain: true }, "undetermined"],
	[{ granted: false, canAskAgain: false }, "denied"],
])("getPermission maps %p to %s", async (response, expected) => {
	expect(await createConstantPermission(response).getPermission()).toBe(expected);
});

test("a permission refused during this launch stays denied", async () => {
	const permission = createConstantPermission(REFUSED_ONCE);

	await permission.requestPermission();

	expect(await permission.getPermission()).toBe("denied");
});
