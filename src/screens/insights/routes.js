import { ExportReportsScreen } from "./ExportReportsScreen";
import { ReportListScreen } from "./ReportListScreen";

export const INSIGHT_ROUTES = { ReportList: ReportListScreen, ExportReports: ExportReportsScreen };
