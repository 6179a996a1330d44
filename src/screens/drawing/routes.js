export const DRAWING_ROUTES = {};
