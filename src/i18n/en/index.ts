import { about } from './about';
import { common } from './common';
import { cropNames } from './cropNames';
import { documents } from './documents';
import { drawing } from './drawing';
import { exports } from './exports';
import { failures } from './failures';
import { help } from './help';
import { map } from './map';
import { matrix } from './matrix';
import { menu } from './menu';
import { municipalities } from './municipalities';
import { overlays } from './overlays';
import { parcel } from './parcel';
import { pdf } from './pdf';
import { planningDocuments } from './planningDocuments';
import { prospecting } from './prospecting';
import { prospectingData } from './prospectingData';
import { risks } from './risks';
import { search } from './search';
import { settings } from './settings';
import { transactions } from './transactions';
import { urbanPlan } from './urbanPlan';
import { zoning } from './zoning';

export const en = {
  about,
  common,
  cropNames,
  documents,
  drawing,
  exports,
  failures,
  help,
  map,
  matrix,
  menu,
  municipalities,
  overlays,
  parcel,
  pdf,
  planningDocuments,
  prospecting,
  prospectingData,
  risks,
  search,
  settings,
  transactions,
  urbanPlan,
  zoning,
};

export type Translations = typeof en;
