import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters";
import { deleteTemporaryFiles } from "./src/adapters/files";
import { App } from "./src/App";

preventAutoHideAsync();
deleteTemporaryFiles();

const adapters = createDeviceAdapters();

registerRootComponent(() => <App adapters={adapters} />);
