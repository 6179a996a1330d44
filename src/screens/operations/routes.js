export const OPERATION_ROUTES = {};
