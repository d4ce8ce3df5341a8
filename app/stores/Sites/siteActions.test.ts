import { randomUUID } from "node:crypto";
import { getBundledSite } from "../../../tests/helpers/landingRecords";
import { restartDevice, startDevice } from "../../../tests/helpers/testDevice";
import { BUNDLED_SITES } from "../../content/bundledSites";
import { applySiteEdits } from "../../domain/Sites/applySiteEdits";
import { siteFormSchema, toSiteContent, toSiteFormInput } from "../../domain/Sites/siteForm";
import { removeSiteEdit, saveSite } from "./siteActions";

const bundledSite = getBundledSite("Penguin Island");

function submitForm({ stores }, site, changes) {
  const values = siteFormSchema.parse({ ...toSiteFormInput(site), ...changes });
  return saveSite(stores, site?.id ?? randomUUID(), toSiteContent(values, site, 2027));
}

function findSite({ stores }, name, bundledSites = BUNDLED_SITES) {
  return applySiteEdits(bundledSites, stores.siteEdits.getState().records).find((site) => site.name === name);
}

async function startDeviceWithEdit(changes) {
  const device = await startDevice();
  await submitForm(device, bundledSite, changes);
  return device;
}

it("adds a site with unknown limits", async () => {
  const device = await startDevice();

  await submitForm(device, undefined, { name: " Hidden Cove ", lat: "64 30 S", lon: "62 15 W" });

  expect(findSite(device, "Hidden Cove")).toMatchObject({
    lat: -64.5,
    lon: -62.25,
    bundled: false,
    maxVisitorsAshore: undefined,
  });
});

it("changes only the edited field of a bundled site", async () => {
  const device = await startDeviceWithEdit({ notes: "Closed" });

  expect(findSite(device, bundledSite.name)).toMatchObject({ ...bundledSite, notes: "Closed", edited: true });
});

it("keeps an edit when an app update changes the bundled site", async () => {
  const device = await restartDevice(await startDeviceWithEdit({ notes: "Closed" }));

  expect(findSite(device, bundledSite.name, [{ ...bundledSite, notes: "Updated" }]).notes).toBe("Closed");
});

it("dates a changed limit with the current year", async () => {
  const device = await startDeviceWithEdit({ maxShipPassengers: "150" });

  expect(findSite(device, bundledSite.name).maxShipPassengers).toEqual({ value: 150, year: 2027 });
});

it("restores the bundled site", async () => {
  const device = await startDeviceWithEdit({ notes: "Closed" });

  await removeSiteEdit(device.stores, bundledSite.id);

  expect(findSite(device, bundledSite.name)).toEqual(bundledSite);
});

it("edits a site again after a restore", async () => {
  const device = await startDeviceWithEdit({ notes: "Closed" });
  await removeSiteEdit(device.stores, bundledSite.id);

  await submitForm(device, bundledSite, { notes: "Open" });

  expect(findSite(device, bundledSite.name).notes).toBe("Open");
});

it.each(["0", "12.5", "many", "10000"])("rejects the limit %s", (maxVisitorsAshore) => {
  const { error } = siteFormSchema.safeParse({ ...toSiteFormInput(bundledSite), maxVisitorsAshore });

  expect(error.issues[0].message).toBe("Limit must be 1–9999, or empty if unknown");
});
