import { createAppearanceService } from "./appearance";
import { createLocationService } from "./location";
import { createSession } from "./session/session";

export function createServices(adapters) {
	const appearance = createAppearanceService(adapters.storage);
	const location = createLocationService(adapters.location);
	const session = createSession({ adapters, location });

	return {
		adapters,
		appearance,
		location,
		session,

		start: () => Promise.all([appearance.load(), location.setActive(true), session.restore()]),
		stop: () => Promise.all([location.setActive(false), session.stop()]),

		setInForeground(isInForeground) {
			location.setActive(isInForeground);
			const { user, workspace } = session.state.get();
			if (!user?.areaId) return;
			workspace.sync.setInForeground(isInForeground);
			if (isInForeground) workspace.sender.retryNow();
		},
	};
}
