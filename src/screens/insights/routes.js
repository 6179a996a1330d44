export const INSIGHT_ROUTES = {};
