import { PDF_PAGE } from "../../constants/pdfPage";
import { STANDARD_THEME } from "../../constants/theme";
import { COASTLINE_LEVELS } from "../../content/coastline";
import { renderRouteSvg, type RouteSvgOptions } from "../../domain/Map/renderRouteSvg";
import type { Statistic } from "../../types/statistic";
import { html, type Html, type HtmlContent } from "../../utils/html";

const { colors, map: mapColors } = STANDARD_THEME;

// WebKit and Chromium fit different numbers of pixels on a page, so widths are relative.
// WebKit ignores the margin box with the page number.
const BASE_STYLES = `
  @page {
    size: A4;
    margin: ${PDF_PAGE.margin}pt;
    @bottom-right { content: counter(page) " of " counter(pages); font: 9px sans-serif; color: ${colors.placeholder}; }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    font: 11px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  svg, img { display: block; width: 100%; height: auto; }
  svg { border-radius: 10px; font-family: inherit; }
  .unbroken { break-inside: avoid; }
  .columns { display: flex; gap: 10px; }
  .columns > * { flex: 1; min-width: 0; }
  .overline { font-size: 10px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; color: ${colors.primaryText}; }
  .secondary { color: ${colors.textSecondary}; }
  .italic { font-style: italic; }
`;

/** Returns a self-contained A4 document. `styles` is trusted CSS and must hold no user text. */
export function renderDocument(title: string, styles: string, body: HtmlContent): string {
  const styleElement: Html = { markup: `<style>${BASE_STYLES}${styles}</style>` };
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function renderMap(options: Omit<RouteSvgOptions, "coastlineLevels" | "colors">): Html {
  return { markup: renderRouteSvg({ ...options, coastlineLevels: COASTLINE_LEVELS, colors: mapColors }) };
}

/** A row of large numbers over captions, which each document styles as `.figure`. */
export function renderFigures(figures: readonly Statistic[]): Html {
  const cells = figures.map(
    ({ value, label }) => html`<div class="figure"><strong>${value}</strong> ${label}</div>`,
  );
  return html`<div class="figures columns unbroken">${cells}</div>`;
}
