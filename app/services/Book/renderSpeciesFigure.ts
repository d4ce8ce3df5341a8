import { getSightingName } from "../../content/speciesCatalog";
import { html, type Html } from "../../utils/html";
import type { BookImages } from "./bookContent";

/** A species' illustration over its name and `details`. */
export function renderSpeciesFigure({ speciesUris }: BookImages, speciesId: string, details: Html): Html {
  const uri = speciesUris.get(speciesId);
  return html`<figure>
    <div class="picture">${uri && html`<img src="${uri}" alt="" />`}</div>
    <figcaption><strong>${getSightingName({ speciesId })}</strong> ${details}</figcaption>
  </figure>`;
}
