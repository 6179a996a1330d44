import { extractCode, parseAccountLink } from "./account";

const CODE = "0123456789abcdef0123456789abcdef";

test.each([
	["a code", CODE],
	["a code in upper case", CODE.toUpperCase()],
	["a code with whitespace", ` ${CODE.slice(0, 16)}\n${CODE.slice(16)} `],
	["the mailed link", `https://kerbline.example/invite?code=${CODE}`],
	["a sentence with the link", `Open https://kerbline.example/invite?code=${CODE}. Thanks`],
	["a wrapped link", `https://scan.example/?url=https%3A%2F%2Fk%2Finvite%3Fcode%3D${CODE}&id=1`],
])("extractCode returns the code of %s", (_, text) => {
	expect(extractCode(text)).toBe(CODE);
});

test.each(["invite", "reset-password"])("parseAccountLink parses a %s link", (kind) => {
	expect(parseAccountLink(`kerbline://${kind}?code=${CODE}`)).toEqual({ kind, code: CODE });
});

test("parseAccountLink returns an empty code for a truncated link", () => {
	expect(parseAccountLink("kerbline://invite?code=0123")).toEqual({ kind: "invite", code: "" });
});

test.each([null, "kerbline://", "kerbline://invites", `other://invite?code=${CODE}`])(
	"parseAccountLink returns null for %s",
	(url) => {
		expect(parseAccountLink(url)).toBeNull();
	},
);
