import { generateTripReport } from "../../app/stores/reportActions";

export function generateReport({ services, stores }) {
  return generateTripReport(services, stores);
}
