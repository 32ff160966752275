import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { toFailure } from '../../domain/failure';
import type { Municipality } from '../../domain/municipality';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getMunicipalityPlanningQuery } from '../../services/planning/planningQueries';
import { addRecentMunicipality } from '../../services/planning/recentMunicipalities';
import { FailureState } from '../common/FailureState';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { EmptyState } from '../ui/EmptyState';
import { PlanningSkeleton } from './PlanningSkeleton';
import { PlanSelector } from './PlanSelector';
import { useOpenPlanningFile } from './useOpenPlanningFile';

type Props = { municipality: Municipality; onChangeMunicipality: () => void };

export function MunicipalityPlans({ municipality, onChangeMunicipality }: Props): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const { name } = municipality;
  const openFile = useOpenPlanningFile(name);
  const query = useQuery(getMunicipalityPlanningQuery(services, municipality));
  const { data: planning } = query;
  const isPublished = planning?.status === 'published';

  useEffect(() => {
    if (isPublished) void addRecentMunicipality(services, municipality);
  }, [isPublished, services, municipality]);

  if (isPublished) return <PlanSelector plans={planning.documents} onOpenFile={openFile} />;

  let content = <PlanningSkeleton />;
  if (planning) {
    content = (
      <EmptyState
        icon={planning.status === 'nationalRules' ? 'library-outline' : 'folder-open-outline'}
        title={t(`planningDocuments.${planning.status}.title`)}
        message={t(`planningDocuments.${planning.status}.message`, { name })}
        action={{ label: t('planningDocuments.changeMunicipality'), onPress: onChangeMunicipality }}
      />
    );
  } else if (query.isError) {
    content = (
      <FailureState failure={toFailure(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return <ScreenScrollView>{content}</ScreenScrollView>;
}
