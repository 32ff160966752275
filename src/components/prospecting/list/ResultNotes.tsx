import type { ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import type { ProspectingCriteria } from '../../../domain/prospecting/criteria';
import { countActiveFilters } from '../../../domain/prospecting/filters';
import type { ReadyResult } from '../../../domain/prospecting/result';
import { isExtentTooLarge } from '../../../domain/prospecting/searchExtent';
import { useCriteriaActions } from '../../../hooks/useCriteriaActions';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeFilters } from '../../../i18n/describeProspectingQuery';
import { describeOmissions } from '../../../i18n/describeProspectingRows';
import { Notice } from '../../ui/Notice';
import { NoteLine } from '../NoteLine';
import { useViewExtent } from '../useViewExtent';

type Props = { criteria: ProspectingCriteria; result: ReadyResult | null };

/** States what the list covers and what it leaves out. */
export function ResultNotes({ criteria, result }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { setExtent } = useCriteriaActions();
  const viewExtent = useViewExtent();
  const { dataset, extent } = criteria;
  const { filters } = criteria[dataset];
  const omissions = result ? describeOmissions(result, localization) : [];
  // A view extent is a snapshot, so that the results survive a visit to the home map.
  const hasMapMoved = extent?.kind === 'view' && !shallow(extent.bounds, viewExtent.bounds);
  return (
    <>
      {countActiveFilters(filters) > 0 && (
        <NoteLine
          icon="options-outline"
          color="text"
          text={describeFilters(filters, localization)}
        />
      )}
      {result && result.rows.length > 0 && (
        <NoteLine
          icon="information-circle-outline"
          text={t(`prospecting.sourceLines.${dataset}`)}
        />
      )}
      {omissions.map((omission) => (
        <NoteLine key={omission} icon="warning-outline" color="warning" text={omission} />
      ))}
      {result && hasMapMoved && !isExtentTooLarge(viewExtent) && (
        <Notice
          message={t('prospecting.extent.mapMoved')}
          action={{ label: t('prospecting.extent.update'), onPress: () => setExtent(viewExtent) }}
        />
      )}
    </>
  );
}
