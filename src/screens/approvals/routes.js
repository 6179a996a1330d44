import { DecisionScreen } from "./DecisionScreen";

export const APPROVAL_ROUTES = { Decision: DecisionScreen };
