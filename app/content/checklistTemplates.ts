import { HEADCOUNT_ITEM_ID, type ChecklistItem, type ChecklistTemplate } from "../types/checklist";
import type { LandingSite } from "../types/landingSite";

const AVIAN_INFLUENZA_ITEMS: ChecklistItem[] = [
  { id: "influenza-watch", text: "Bird flu: site watched for 30 minutes", required: true },
  { id: "influenza-result", text: "Bird flu: fewer than three suspect animals", required: true },
];

const BOOTS_ITEM: ChecklistItem = { id: "boots", text: "Boots cleaned, then disinfected", required: true };

const VISIT_ITEMS: ChecklistItem[] = [
  { id: "distance", text: "Distance from wildlife briefed (minimum 5 m)", required: true },
  { id: "ground-contact", text: "No sitting, kneeling or gear on the ground briefed", required: true },
  { id: "guide-ratio", text: "One guide for every 20 passengers", required: true },
  { id: "visitor-limit", text: "Visitor number limit respected", required: true },
  { id: HEADCOUNT_ITEM_ID, text: "Headcount out and in", required: true },
  { id: "decontamination", text: "Full decontamination before the next region", required: false },
];

const ANTARCTIC_TEMPLATE: ChecklistTemplate = {
  id: "445db6db-2e15-433e-bc09-50bc797e99bf",
  name: "Antarctic",
  items: [
    { id: "ship", text: "Only ship at the site, with at most 500 passengers", required: true },
    { id: "site-guideline", text: "Current site guideline checked", required: true },
    ...AVIAN_INFLUENZA_ITEMS,
    BOOTS_ITEM,
    ...VISIT_ITEMS,
  ],
};

const SOUTH_GEORGIA_TEMPLATE: ChecklistTemplate = {
  id: "e0834bb7-df5b-48cf-9c41-45035d3e6d5b",
  name: "South Georgia",
  items: [
    { id: "permit", text: "South Georgia permit covers this landing", required: true },
    ...AVIAN_INFLUENZA_ITEMS,
    { id: "clothing", text: "Pockets, seams, Velcro, bags and soles checked", required: true },
    BOOTS_ITEM,
    { id: "exclusion-zones", text: "200 m whaling station exclusion zones briefed", required: true },
    ...VISIT_ITEMS,
    { id: "visit-report", text: "Noted for the visit report, due within 30 days", required: false },
  ],
};

export const CHECKLIST_TEMPLATES: readonly ChecklistTemplate[] = [ANTARCTIC_TEMPLATE, SOUTH_GEORGIA_TEMPLATE];

/** The Antarctic template is the default, also for a landing without a site. */
export function selectChecklistTemplate(site: Pick<LandingSite, "region"> | undefined): ChecklistTemplate {
  return site?.region === "South Georgia" ? SOUTH_GEORGIA_TEMPLATE : ANTARCTIC_TEMPLATE;
}
