import { terminateClients } from "../syncClient";

afterEach(terminateClients);
