import type { ComponentType, ReactNode } from 'react';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Maps a missing key to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
}

export interface FileEntry {
  path: string;
  byteCount: number;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): Promise<void>;
}

/** Files under one root directory. Paths are relative to it; writes create parent directories. */
export interface FileStorage {
  readFile(path: string): Promise<Uint8Array>;
  /** Not atomic: a failure can leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates or truncates the file for sequential writes. */
  openWriter(path: string): Promise<FileWriter>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Returns no entries for a missing directory. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  /** Returns the absolute URI, which is valid only until the app exits. */
  resolveUri(path: string): string;
  /** Returns an estimate of the free space, or null when unknown. */
  getAvailableBytes(): number | null;
}

export type ImagePickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  pickFromCamera(): Promise<ImagePickResult>;
  /** `maxCount` is at least 1. */
  pickFromLibrary(maxCount: number): Promise<ImagePickResult>;
  /** Returns, once, the URIs of a pick during which Android destroyed the activity. */
  takePendingUris(): Promise<string[]>;
  /** Deletes the picker's temporary copy, which still holds any GPS metadata. Never rejects. */
  releaseImage(uri: string): Promise<void>;
}

export interface JpegImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageResizer {
  /** Re-encodes as JPEG at `quality` (0 to 1), shrunk to at most `maxDimension` pixels a side. */
  resizeToJpeg(uri: string, maxDimension: number, quality: number): Promise<JpegImage>;
}

export interface PickedDocument {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Resolves the same way whether the user saved the file or cancelled. */
  shareFile(file: ExportedFile): Promise<void>;
  shareMessage(message: string): Promise<void>;
  /** Copies the file to a directory that the user picks. */
  saveToDirectory(file: ExportedFile): Promise<'saved' | 'cancelled'>;
}

export type PaperSize = 'A4' | 'Letter';

export interface PdfRenderer {
  renderPdf(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}

export type BillingResult =
  | { status: 'ok' }
  | { status: 'cancelled'; reason?: 'pending' | 'notPurchased' }
  | { status: 'unavailable' };

export type BillingPriceResult =
  { status: 'ok'; price: string } | { status: 'cancelled' | 'unavailable' };

/** The one-time unlock. No method rejects. */
export interface Billing {
  getPrice(): Promise<BillingPriceResult>;
  buy(): Promise<BillingResult>;
  /** Can show the store's sign-in prompt. */
  restore(): Promise<BillingResult>;
  /** Checks for an owned unlock without a prompt, and acknowledges it. */
  checkOwnership(): Promise<BillingResult>;
}

export type HapticEffect = 'success' | 'warning' | 'error' | 'selection';

export interface DatePickerProps {
  /** The accessibility label. */
  label: string;
  /** A date key. */
  value: string;
  /** The latest selectable date key. */
  maxValue: string;
  onChange: (dateKey: string) => void;
  /** Renders the field that shows the date and calls `openPicker` when pressed. */
  renderField: (openPicker: () => void) => ReactNode;
}

export interface DeviceLocale {
  /** BCP 47. */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
}

/** Everything that the app needs from the device. Each entry point builds its own. */
export interface PlatformAdapters {
  storage: KeyValueStorage;
  /** Permanent files: photos. */
  documentFiles: FileStorage;
  /** Temporary files: exports. */
  cacheFiles: FileStorage;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  pdfRenderer: PdfRenderer;
  billing: Billing;
  DatePicker: ComponentType<DatePickerProps>;
  locale: DeviceLocale;
  appVersion: string;
  playHaptic(effect: HapticEffect): void;
  openSystemSettings(): Promise<void>;
  getCurrentTime(): Date;
  generateId(): string;
}
