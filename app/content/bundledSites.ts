import type { LandingSite } from "../types/landingSite";
import landingSites from "./landingSites.json";

// landingSiteContent.test.ts checks the file against landingSiteSchema.
export const BUNDLED_SITES = landingSites as readonly LandingSite[];
