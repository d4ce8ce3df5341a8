import type { SpeciesNameChecker, SpeciesNameMatch } from "../../app/types/deviceServices";

const KNOWN_NAMES = new Map<string, SpeciesNameMatch>([
  ["orca", { aphiaId: 137102, scientificName: "Orcinus orca" }],
  ["humpback", { aphiaId: 137092, scientificName: "Megaptera novaeangliae" }],
  ["harbour porpoise", { aphiaId: 137117, scientificName: "Phocoena phocoena" }],
]);

export const fakeSpeciesNameChecker: SpeciesNameChecker = {
  checkName: async (name) => KNOWN_NAMES.get(name.trim().toLowerCase()) ?? null,
};
