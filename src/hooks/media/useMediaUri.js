import { useEffect, useState } from "react";

import { useWorkspace } from "../../context/SessionContext";
import { useIsOnline } from "../sync/useSyncStatus";

/**
 * Returns a local URI for `media`, downloading it if needed. `variant` is "thumbnail" or "full".
 * Until a full photo is on the phone, its thumbnail is the fallback.
 */
export function useMediaUri(media, variant) {
	const { mediaFiles } = useWorkspace();
	const isOnline = useIsOnline();
	const [download, setDownload] = useState(null);
	const { id, kind } = media ?? {};
	const localUri = media && mediaFiles.findLocalUri(media, variant);

	useEffect(() => {
		if (!id || localUri) return undefined;
		let isCurrent = true;
		mediaFiles.fetchUri({ id, kind }, variant).then(
			(uri) => isCurrent && setDownload({ id, uri }),
			(error) => isCurrent && setDownload({ id, error }),
		);
		return () => {
			isCurrent = false;
		};
	}, [mediaFiles, id, kind, variant, localUri, isOnline]);

	const ownDownload = download?.id === id ? download : null;
	const uri = localUri ?? ownDownload?.uri ?? null;
	return {
		uri: uri ?? (media && kind !== "video" ? mediaFiles.findLocalUri(media, "thumbnail") : null),
		error: uri ? null : (ownDownload?.error ?? null),
	};
}
