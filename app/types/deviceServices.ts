import type { LocationStatus, PositionFix } from "./position";
import type { Instant } from "./time";

export type Unsubscribe = () => void;

/** Paths start with "documents/" or "cache/". Writes and moves create missing parent directories. */
export interface FileStorage {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes `destinationPath` first, so it is not atomic. A moved directory must keep its name. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file that another device service produced. */
  moveFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Returns the names of the entries of `directoryPath`; none if it is missing. */
  listNames(directoryPath: string): Promise<string[]>;
  /** Returns null if no file is at `path`. */
  getSize(path: string): Promise<number | null>;
  /** The URI can change when the app updates: never store it. */
  getUri(path: string): string;
}

export interface SecureStorage {
  /** Returns null for a missing value and, on Android, for one that cannot be decrypted. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface CryptoProvider {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

export interface Clock {
  getInstant(): Instant;
  /** The phone's offset, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
}

export interface PositionSource {
  getStatus(): Promise<LocationStatus>;
  /** Shows the prompt if the system allows it, which Android can while the status is "denied". */
  requestPermission(): Promise<void>;
  /** Delivers fixes in the foreground. No fix follows `onError`. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: () => void): Promise<Unsubscribe>;
  /** Delivers fixes to the background task. Rejects where that is unavailable. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

export type PhotoPickResult = { status: "denied" } | { status: "picked"; uris: string[] };

/** A cancelled picker returns no URIs. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the URIs from a picker that was open when Android destroyed the app. */
  getPendingPhotos(): Promise<string[]>;
  /** Deletes the picker's full-size copies, which keep their EXIF position. The photo library is unchanged. */
  removeCopies(uris: readonly string[]): Promise<void>;
}

export interface ImageResizer {
  /** Writes a JPEG of at most `maxEdgePx` on its long edge to the cache and returns its URI. */
  resizeToJpeg(sourceUri: string, maxEdgePx: number): Promise<string>;
}

export interface DeviceAuthenticator {
  getSecurityLevel(): Promise<"none" | "passcode" | "biometric">;
  authenticateUser(options: { prompt: string; allowPasscode: boolean }): Promise<boolean>;
}

export interface FileSharer {
  /** Also resolves when the user cancels. On Android the receiver can read `uri` after it resolves. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface DocumentPicker {
  /** Returns the URI of a copy in the cache, or null if the user cancels. */
  pickDocument(): Promise<string | null>;
}

export interface PdfRenderer {
  /** Writes an A4 PDF to the cache and returns its URI. Images in `html` must be data URIs. */
  renderPdf(html: string): Promise<string>;
}

export interface AssetReader {
  /** `asset` is the value of an image import. */
  readBase64(asset: number): Promise<string>;
}

export interface SpeciesNameMatch {
  aphiaId: number;
  scientificName: string;
}

export interface SpeciesNameChecker {
  /** Resolves to null if nothing matches, or if the service is slow, unreachable or refuses. */
  checkName(name: string): Promise<SpeciesNameMatch | null>;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface ScreenBrightness {
  setMaximum(): Promise<void>;
  restoreLevel(): Promise<void>;
}

export type HapticPattern = "light" | "medium" | "success" | "error";

export interface HapticFeedback {
  playPattern(pattern: HapticPattern): void;
}

export interface DeviceServices {
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  cryptoProvider: CryptoProvider;
  clock: Clock;
  positionSource: PositionSource;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  deviceAuthenticator: DeviceAuthenticator;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  pdfRenderer: PdfRenderer;
  assetReader: AssetReader;
  /** Null when no address is configured. */
  speciesNameChecker: SpeciesNameChecker | null;
  appLifecycle: AppLifecycle;
  screenBrightness: ScreenBrightness;
  hapticFeedback: HapticFeedback;
}
