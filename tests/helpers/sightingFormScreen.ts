import { pressControls, renderAppWithVoyage } from "./renderApp";

export const openGentooForm = () =>
  pressControls("My Sightings", "Log sighting", "Species", "Gentoo Penguin");

export async function renderGentooForm() {
  const device = await renderAppWithVoyage();
  await openGentooForm();
  return device;
}
