import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { toFailure, type Failure } from '../../domain/failure';
import type { ParcelReference } from '../../domain/parcelReference';
import { useServices } from '../../hooks/useServices';
import {
  searchByReference,
  type ReferenceSearchResult,
} from '../../services/search/referenceSearch';
import { useReturnToMap } from './useReturnToMap';

export type ReferenceSearch = {
  isRunning: boolean;
  result: ReferenceSearchResult | undefined;
  failure: Failure | null;
  /** Opens the parcel on the map when exactly one matches. */
  run(reference: ParcelReference): void;
  retry(): void;
  reset(): void;
};

export function useReferenceSearch(): ReferenceSearch {
  const services = useServices();
  const returnToMap = useReturnToMap();
  const mutation = useMutation({
    mutationFn: (reference: ParcelReference) => searchByReference(services, reference),
  });

  function run(reference: ParcelReference): void {
    Keyboard.dismiss();
    // This callback is dropped when the user has left the screen or changed the reference.
    mutation.mutate(reference, {
      onSuccess(result) {
        if (result.status === 'found') returnToMap(services.search.openParcel(result.parcel));
      },
    });
  }

  return {
    isRunning: mutation.isPending,
    result: mutation.data,
    failure: mutation.isError ? toFailure(mutation.error) : null,
    run,
    retry: () => mutation.variables && run(mutation.variables),
    reset: mutation.reset,
  };
}
