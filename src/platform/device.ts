import type { LatLon } from '../domain/geo';
import type { FileSystem } from './fileSystem';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type PrintJob = { html: string; orientation: 'portrait' | 'landscape' };

export type PdfRenderer = {
  /** Prints on A4 (595 × 842 points) without margins. Calls must not overlap, and can hang. */
  renderPdf(job: PrintJob): Promise<Uint8Array>;
};

export type SharedFile = { uri: string; mimeType: 'application/pdf' | 'text/csv' };

export type Sharing = {
  /** Opens the system share sheet. Also resolves when the user cancels. Calls must not overlap. */
  shareFile(file: SharedFile): Promise<void>;
  /** Copies the file to a directory that the user picks. Never replaces a file there. */
  saveFile(file: SharedFile): Promise<'saved' | 'cancelled' | 'duplicateName'>;
};

export type LocationFailure = 'denied' | 'servicesOff' | 'timeout';

export type LocationResult = { status: 'located'; point: LatLon } | { status: LocationFailure };

export type LocationProvider = {
  /** Asks for the foreground permission when needed. */
  getCurrentLocation(): Promise<LocationResult>;
};

export type Network = {
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
};

export type HapticEffect = 'selection' | 'success' | 'warning';

/** The capabilities of the phone that have no view. Services see only these. */
export type Device = {
  /** Permanent files: documents and exports. */
  documentFiles: FileSystem;
  /** Files that the operating system can purge at any time. */
  cacheFiles: FileSystem;
  keyValueStorage: KeyValueStorage;
  pdfRenderer: PdfRenderer;
  sharing: Sharing;
  location: LocationProvider;
  network: Network;
  /** The ISO 639 code of the device's first language. */
  languageCode: string;
  appVersion: string;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  /** Opens an HTTPS URL in the browser. */
  openUrl(url: string): Promise<void>;
  /** iOS only lets an app open its own page, whatever `page` is. */
  openSystemSettings(page: 'app' | 'location'): Promise<void>;
  hideSplashScreen(): void;
};
