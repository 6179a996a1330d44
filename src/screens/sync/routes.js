import { ConflictScreen } from "./ConflictScreen";
import { SyncScreen } from "./SyncScreen";

export const SYNC_ROUTES = { Sync: SyncScreen, Conflict: ConflictScreen };
