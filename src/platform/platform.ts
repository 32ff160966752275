import type { ComponentType } from 'react';
import type { Language } from '../domain/settings';
import type { Device } from './device';
import type { MapViewProps } from './mapView';

/** A zoomable viewer that fills its parent. Callbacks must be stable: new props reload the file. */
export type PdfViewProps = {
  /** A local file URI with an ASCII name. */
  uri: string;
  /** `pageNumber` starts at 1. Also called once the file has loaded. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
};

/** The system date picker, open while mounted: a dialog on Android, an inline calendar on iOS. */
export type DatePickerProps = {
  value: Date;
  maximumDate: Date;
  language: Language;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
};

/** Everything that an entry point passes to the app besides the data sources. */
export type Platform = Device & {
  /** Null in an Android build without a Google Maps key, where the map view would crash. */
  MapView: ComponentType<MapViewProps> | null;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
};
