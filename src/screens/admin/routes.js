export const ADMIN_ROUTES = {};

export const AREA_SETUP_ROUTES = {};
