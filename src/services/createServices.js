import { createAccountLinks } from "./accountLinks";
import { createAppearanceService } from "./appearance";
import { createLocationService } from "./location";
import { createSession } from "./session/session";

export function createServices(adapters) {
	const accountLinks = createAccountLinks(adapters.linking);
	const appearance = createAppearanceService(adapters.storage);
	const location = createLocationService(adapters.location);
	const session = createSession({ adapters, location });

	return {
		adapters,
		accountLinks,
		appearance,
		location,
		session,

		start: () =>
			Promise.all([
				accountLinks.start(),
				appearance.load(),
				location.setActive(true),
				session.restore(),
			]),
		stop: () => Promise.all([accountLinks.stop(), location.setActive(false), session.stop()]),

		setInForeground(isInForeground) {
			location.setActive(isInForeground);
			const { user, workspace } = session.state.get();
			if (!user?.areaId) return;
			workspace.sync.setInForeground(isInForeground);
			if (isInForeground) workspace.sender.retryNow();
		},
	};
}
