import jsQR from "jsqr";

import type { QrScannerProps } from "../../app/types/deviceComponents";

async function readQrCode(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Reads one QR code from each chosen image, in place of a camera. */
export function BrowserQrScanner({ renderPreview, onScan }: QrScannerProps) {
  async function scanFiles(input: HTMLInputElement) {
    const files = [...(input.files ?? [])];
    input.value = "";
    for (const file of files) {
      const text = await readQrCode(file);
      if (text !== undefined) onScan(text);
    }
  }

  return renderPreview(
    <label
      style={{
        position: "absolute",
        inset: 0,
        display: "grid",
        placeItems: "center",
        color: "white",
        font: "14px Inter-medium",
        cursor: "pointer",
      }}
    >
      Choose screenshots
      <input
        hidden
        multiple
        type="file"
        accept="image/*"
        data-testid="qr-images"
        onChange={(event) => scanFiles(event.target)}
      />
    </label>,
  );
}
