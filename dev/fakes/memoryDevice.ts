import { createStore } from 'zustand/vanilla';
import type {
  Device,
  HapticEffect,
  LocationResult,
  PrintJob,
  SharedFile,
} from '../../src/platform/device';
import { createMemoryFileSystem, type FetchBytes, type MemoryFileSystem } from './memoryFileSystem';

/** Only the signature of a PDF: this device has no print engine. */
const PDF_BYTES = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

/** What the app asked of the device, in order. */
type DeviceLog = {
  printJobs: PrintJob[];
  sharedFiles: SharedFile[];
  savedFiles: SharedFile[];
  copiedTexts: string[];
  openedUrls: string[];
  haptics: HapticEffect[];
  systemSettingsOpenCount: number;
  isSplashScreenHidden: boolean;
};

export type MemoryDevice = Device & {
  documentFiles: MemoryFileSystem;
  cacheFiles: MemoryFileSystem;
  storedValues: Map<string, string>;
  log: DeviceLog;
  setOnline(isOnline: boolean): void;
};

export type MemoryDeviceOptions = {
  languageCode?: string;
  locationResult?: LocationResult;
  fetchBytes?: FetchBytes;
};

export function createMemoryDevice({
  languageCode = 'en',
  locationResult = { status: 'denied' },
  fetchBytes = async () => PDF_BYTES,
}: MemoryDeviceOptions = {}): MemoryDevice {
  const storedValues = new Map<string, string>();
  const onlineStore = createStore<boolean>(() => true);
  const log: DeviceLog = {
    printJobs: [],
    sharedFiles: [],
    savedFiles: [],
    copiedTexts: [],
    openedUrls: [],
    haptics: [],
    systemSettingsOpenCount: 0,
    isSplashScreenHidden: false,
  };

  return {
    storedValues,
    log,
    setOnline: (isOnline) => onlineStore.setState(isOnline, true),
    languageCode,
    appVersion: '1.0.0',
    documentFiles: createMemoryFileSystem('documents', fetchBytes),
    cacheFiles: createMemoryFileSystem('cache', fetchBytes),
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    pdfRenderer: {
      async renderPdf(job) {
        log.printJobs.push(job);
        return PDF_BYTES;
      },
    },
    sharing: {
      shareFile: async (file) => void log.sharedFiles.push(file),
      async saveFile(file) {
        log.savedFiles.push(file);
        return 'saved';
      },
    },
    location: { getCurrentLocation: async () => locationResult },
    network: { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe },
    createUuid: () => crypto.randomUUID(),
    copyText: async (text) => void log.copiedTexts.push(text),
    playHaptic: (effect) => void log.haptics.push(effect),
    openUrl: async (url) => void log.openedUrls.push(url),
    async openSystemSettings() {
      log.systemSettingsOpenCount++;
    },
    hideSplashScreen() {
      log.isSplashScreenHidden = true;
    },
  };
}
