import type { ReactNode } from 'react';
import type { PlanningFile, PlanningFileCategory } from '../../domain/planningDocument';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

const CATEGORY_ICONS: Record<PlanningFileCategory, Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  regulation: { icon: 'book-outline', iconColor: 'zoning' },
  zoningPlan: { icon: 'map-outline', iconColor: 'accent' },
  annex: { icon: 'attach-outline', iconColor: 'information' },
  other: { icon: 'document-text-outline', iconColor: 'textSecondary' },
};

type Props = { file: PlanningFile; onOpen: (file: PlanningFile) => void };

export function PlanningFileRow({ file, onOpen }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const fileType = t(`planningDocuments.fileTypes.${file.category}`);
  const isWebLink = file.link.kind === 'web';
  return (
    <ListRow
      {...CATEGORY_ICONS[file.category]}
      role={isWebLink ? 'link' : 'button'}
      title={file.title}
      subtitle={joinDetails([fileType, file.date && formatDate(file.date)])}
      trailing={isWebLink ? <Icon name="open-outline" size={16} color="textMuted" /> : undefined}
      onPress={() => onOpen(file)}
    />
  );
}
