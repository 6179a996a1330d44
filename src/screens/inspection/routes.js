export const INSPECTION_ROUTES = {};
