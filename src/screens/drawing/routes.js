import { DrawingScreen } from "./DrawingScreen";

export const DRAWING_ROUTES = { Drawing: DrawingScreen };
