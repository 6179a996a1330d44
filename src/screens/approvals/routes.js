export const APPROVAL_ROUTES = {};
