import type { ReactNode } from 'react';
import { toggleItem } from '../../domain/collections';
import { DOCUMENT_TYPES, type DocumentType } from '../../domain/documentRecord';
import { useLocalization } from '../../hooks/useLocalization';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SelectionMark } from '../ui/SelectionMark';
import { DOCUMENT_ICONS } from './documentIcons';

type Props = { selectedTypes: DocumentType[]; onChange: (types: DocumentType[]) => void };

export function DocumentTypePicker({ selectedTypes, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const action =
    selectedTypes.length === DOCUMENT_TYPES.length
      ? { label: t('documents.generate.deselectAll'), onPress: () => onChange([]) }
      : { label: t('documents.generate.selectAll'), onPress: () => onChange([...DOCUMENT_TYPES]) };

  return (
    <Section title={t('documents.generate.documents')} action={action}>
      <RowGroup>
        {DOCUMENT_TYPES.map((type) => (
          <ListRow
            key={type}
            role="checkbox"
            aria-checked={selectedTypes.includes(type)}
            icon={DOCUMENT_ICONS[type].icon}
            iconColor={DOCUMENT_ICONS[type].color}
            title={t(`documents.types.${type}.title`)}
            subtitle={t(`documents.types.${type}.subtitle`)}
            trailing={<SelectionMark isSelected={selectedTypes.includes(type)} />}
            onPress={() => onChange(toggleItem(selectedTypes, type))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
