import { printToFileAsync } from "expo-print";

import { PDF_PAGE } from "../constants/pdfPage";
import type { PdfRenderer } from "../types/deviceServices";

export const expoPdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const { width, height, margin } = PDF_PAGE;
    // `margins` applies on iOS; Android reads the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android's WebView applies the system's text size to the page.
    return (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri;
  },
};
