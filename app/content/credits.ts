export const CONTENT_NOTICES = [
  "The species and landing site texts are model-written, and the illustrations are model-drawn. No naturalist has reviewed them yet.",
  "Sizes are approximate. Names, regions, most lengths and some conservation statuses were recalled by a model and not checked against a source.",
  "Site limits show the year of their source and may have been revised. Your expedition leader and the current guidelines come first.",
  "The map and site positions are not for navigation.",
];

export const PRIVACY_NOTICES = [
  "There is no account, no server and no cloud backup. Your records leave this phone only in files and codes that you choose to share.",
  "Export your journey to keep a copy in case you lose your phone.",
];

export const CREDITS = [
  {
    subject: "Coastline",
    source: "© OpenStreetMap contributors, 2017, through geo-maps. Open Database Licence (ODbL).",
  },
  {
    subject: "Landing sites and colonies",
    source:
      "MAPPPD: Che-Castaldo, Humphries and Lynch 2023, doi:10.3897/BDJ.11.e101476 (CC BY 4.0). SCAR Composite Gazetteer of Antarctica (CC BY).",
  },
  {
    subject: "Species identifiers",
    source: "World Register of Marine Species, through OBIS, ICES and SCAR data sets. eBird taxonomy 2026.",
  },
  {
    subject: "Status and weights",
    source: "IUCN Red List, AviList, BIRDBASE and the Mammal Diversity Database.",
  },
  {
    subject: "Visit rules",
    source:
      "Antarctic Treaty Measures and meeting papers, IAATO, and the Government of South Georgia & the South Sandwich Islands.",
  },
  { subject: "Typeface and icons", source: "Inter (SIL Open Font Licence) and Ionicons (MIT Licence)." },
];
