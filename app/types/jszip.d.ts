import "jszip";

declare module "jszip" {
  interface JSZipObject {
    /** Documented as ZipObject#internalStream, but missing from the package's types. */
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}
