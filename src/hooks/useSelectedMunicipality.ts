import { useQuery } from '@tanstack/react-query';
import type { Municipality } from '../domain/municipality';
import { getMunicipalitiesQuery } from '../services/search/searchQueries';
import { useSelectedParcel } from './useSelectedParcel';
import { useServices } from './useServices';

/** Returns the municipality of the selected parcel, once it has loaded. */
export function useSelectedMunicipality(): Municipality | null {
  const inseeCode = useSelectedParcel()?.inseeCode ?? '';
  const { data: municipalities } = useQuery({
    ...getMunicipalitiesQuery(useServices(), inseeCode),
    enabled: inseeCode !== '',
  });
  return municipalities?.find((municipality) => municipality.inseeCode === inseeCode) ?? null;
}
