import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DOCUMENT_TYPES, type DocumentType, type ScaleChoice } from '../../domain/documentRecord';
import type { Parcel } from '../../domain/parcel';
import { isShapePrintable } from '../../domain/shape';
import { joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { describeParcel } from '../../i18n/describeParcel';
import { useAppNavigation } from '../../navigation/routes';
import { FailureNotice } from '../common/FailureNotice';
import { Screen } from '../layout/Screen';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { Button } from '../ui/Button';
import { DocumentTypePicker } from './DocumentTypePicker';
import { IncludeShapesDialog } from './IncludeShapesDialog';
import { MapContentLine } from './MapContentLine';
import { ScalePicker } from './ScalePicker';

type Props = { parcel: Parcel };

/** A whole screen on which the user picks the documents of `parcel`. */
export function GenerateForm({ parcel }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { documents, stores } = useServices();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const shapes = useStore(stores.shapes).filter(isShapePrintable);
  const [selectedTypes, setSelectedTypes] = useState<DocumentType[]>(['cadastralPlan']);
  const [scale, setScale] = useState<ScaleChoice>('auto');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const generateAction = useAsyncAction(async (shapeIds: string[]) => {
    setIsDialogOpen(false);
    const types = DOCUMENT_TYPES.filter((type) => selectedTypes.includes(type));
    const documentIds = await documents.generateDocuments({ parcel, types, scale, shapeIds });
    navigation.replace('DocumentProgress', { documentIds });
  });

  function handleSubmit(): void {
    // Offline, `generateDocuments` rejects, so the dialog is skipped.
    if (shapes.length > 0 && isOnline) setIsDialogOpen(true);
    else generateAction.run([]);
  }

  const count = selectedTypes.length;
  return (
    <Screen
      title={t('documents.generate.title')}
      subtitle={joinDetails([describeParcel(parcel, localization), parcel.municipality])}
      footer={
        <Button
          icon="document-text-outline"
          label={
            count > 0
              ? t('documents.generate.submit', { count })
              : t('documents.generate.submitNone')
          }
          disabled={count === 0}
          isBusy={generateAction.isRunning}
          onPress={handleSubmit}
        />
      }
    >
      <ScreenScrollView>
        {!isOnline && <FailureNotice failure={{ kind: 'offline', source: 'cadastre' }} />}
        <DocumentTypePicker selectedTypes={selectedTypes} onChange={setSelectedTypes} />
        {selectedTypes.includes('cadastralPlan') && (
          <ScalePicker scale={scale} onChange={setScale} />
        )}
        <MapContentLine shapeCount={shapes.length} />
      </ScreenScrollView>
      {isDialogOpen && (
        <IncludeShapesDialog
          shapeCount={shapes.length}
          onInclude={() => generateAction.run(shapes.map(({ id }) => id))}
          onExclude={() => generateAction.run([])}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
