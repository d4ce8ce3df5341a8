import { generateTripReport } from "../../app/stores/Report/reportActions";

export function generateReport({ services, stores }) {
  return generateTripReport(services, stores);
}
