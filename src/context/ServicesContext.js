import { createContext, useContext, useEffect, useState } from "react";
import { AppState } from "react-native";

import { createServices } from "../services/createServices";

const ServicesContext = createContext(null);

export function ServicesProvider({ adapters, children }) {
	const [services] = useState(() => createServices(adapters));

	useEffect(() => {
		services.start();
		const subscription = AppState.addEventListener("change", (appState) => {
			// iOS is "inactive" behind a system prompt, which should not close the event stream.
			if (appState !== "inactive") services.setInForeground(appState === "active");
		});
		return () => {
			subscription.remove();
			services.stop();
		};
	}, [services]);

	return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
	return useContext(ServicesContext);
}

export function useAdapters() {
	return useServices().adapters;
}
