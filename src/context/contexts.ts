import { createContext } from 'react';
import type { HelpTopic } from '../domain/settings';
import type { Localization } from '../i18n/localization';
import type { Platform } from '../platform/platform';
import type { Services } from '../services/createServices';

export type ToastTone = 'success' | 'information' | 'error';
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ServicesContext = createContext<Services | null>(null);
export const PlatformContext = createContext<Platform | null>(null);
export const LocalizationContext = createContext<Localization | null>(null);
export const ToastContext = createContext<ShowToast | null>(null);
export const HelpContext = createContext<((topic: HelpTopic) => void) | null>(null);
