import type { ReactNode } from 'react';
import { getParcelArea, type Parcel } from '../../domain/parcel';
import {
  formatFullReference,
  stripLeadingZeros,
  type ParcelReference,
} from '../../domain/parcelReference';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { FailureNotice } from '../common/FailureNotice';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SEARCH_ICONS } from './searchIcons';
import type { ReferenceSearch } from './useReferenceSearch';
import { useReturnToMap } from './useReturnToMap';

function ParcelChooser({ parcels }: { parcels: Parcel[] }): ReactNode {
  const { t, formatLandArea } = useLocalization();
  const { search } = useServices();
  const returnToMap = useReturnToMap();
  return (
    <Section title={t('search.reference.matches', { matchCount: parcels.length })}>
      <RowGroup>
        {parcels.map((parcel) => (
          <ListRow
            key={parcel.id}
            {...SEARCH_ICONS.reference}
            title={formatFullReference(parcel)}
            subtitle={joinDetails([
              parcel.municipality,
              formatLandArea(getParcelArea(parcel).areaM2),
            ])}
            onPress={() => returnToMap(search.openParcel(parcel))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type Props = { search: ReferenceSearch; onAcceptSuggestion: (reference: ParcelReference) => void };

/** What a reference search shows when it does not open a parcel. */
export function ReferenceOutcome({ search, onAcceptSuggestion }: Props): ReactNode {
  const { t } = useLocalization();
  const { result, failure } = search;
  // The screen itself shows the offline notice.
  if (failure && failure.kind !== 'offline') {
    return <FailureNotice failure={failure} onRetry={search.retry} />;
  }
  if (result?.status === 'ambiguous') return <ParcelChooser parcels={result.parcels} />;
  if (result?.status !== 'notFound') return null;

  const { suggestion } = result;
  return (
    <>
      <Notice
        tone="warning"
        title={t('search.reference.notFound')}
        message={t('search.reference.notFoundHint')}
      />
      {suggestion && (
        <Button
          variant="secondary"
          icon="bulb-outline"
          label={t('search.reference.trySection', {
            section: stripLeadingZeros(suggestion.section),
          })}
          onPress={() => {
            onAcceptSuggestion(suggestion);
            search.run(suggestion);
          }}
        />
      )}
    </>
  );
}
