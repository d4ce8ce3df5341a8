export const SITE_LIMITS = [
  { name: "maxVisitorsAshore", label: "Visitors ashore at once" },
  { name: "maxShipPassengers", label: "Passengers on the ship" },
  { name: "maxShipsPerDay", label: "Ships per day" },
] as const;
