/** Raise it together with a migration of the stored records. */
const FORMAT_VERSION = 1;
const ROOT_PREFIX = `kerbline/v${FORMAT_VERSION}/`;

export const CACHED_USER_KEY = `${ROOT_PREFIX}session/user`;
export const APPEARANCE_KEY = `${ROOT_PREFIX}preferences/appearance`;

export function getCollectionPrefix(userId, collectionName) {
	return `${ROOT_PREFIX}users/${userId}/${collectionName}/`;
}
