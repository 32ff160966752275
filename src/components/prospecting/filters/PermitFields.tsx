import type { ReactNode } from 'react';
import {
  PERMIT_KINDS,
  PERMIT_STATUSES,
  PROJECT_TYPES,
  type ProjectType,
} from '../../../domain/permit';
import { useLocalization } from '../../../hooks/useLocalization';
import { PickerField } from '../../common/PickerField';
import { NoteLine } from '../NoteLine';
import { ChoiceChips } from './ChoiceChips';
import type { FieldProps } from './fieldProps';
import { NumberInput } from './NumberFields';

export function PermitKindFields({ draft, onChange }: FieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ChoiceChips
      options={PERMIT_KINDS}
      selection={draft.permitKinds}
      getLabel={(kind) => t(`prospecting.filters.permitKinds.${kind}`)}
      onChange={(permitKinds) => onChange({ permitKinds })}
    />
  );
}

export function PermitStatusFields({ draft, onChange }: FieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <ChoiceChips
        options={PERMIT_STATUSES}
        selection={draft.permitStatuses}
        getLabel={(status) => t(`prospectingData.permitStatuses.${status}`)}
        onChange={(permitStatuses) => onChange({ permitStatuses })}
      />
      <NoteLine icon="information-circle-outline" text={t('prospecting.filters.statusHint')} />
    </>
  );
}

export function ProjectFields(form: FieldProps): ReactNode {
  const { t } = useLocalization();
  const options = PROJECT_TYPES.map((value) => ({
    value,
    label: t(`prospectingData.projectTypes.${value}`),
  }));
  return (
    <>
      <PickerField<ProjectType | 'any'>
        label={t('prospecting.filters.sections.project')}
        options={[{ value: 'any', label: t('prospecting.filters.anyProject') }, ...options]}
        value={form.draft.projectType ?? 'any'}
        onChange={(value) => form.onChange({ projectType: value === 'any' ? undefined : value })}
      />
      <NumberInput form={form} field="minDwellingCount" inputMode="numeric" />
    </>
  );
}
