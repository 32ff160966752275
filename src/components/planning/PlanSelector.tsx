import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanningDocument, PlanningFile } from '../../domain/planningDocument';
import { joinDetails } from '../../domain/text';
import { useLocalization } from '../../hooks/useLocalization';
import { spacing } from '../../theme';
import { Chip, ChipRow } from '../ui/Chip';
import { PlanBrowser } from './PlanBrowser';

type Props = { plans: PlanningDocument[]; onOpenFile: (file: PlanningFile) => void };

/** A historic centre, or a merged municipality, is covered by several plans at once. */
export function PlanSelector({ plans, onOpenFile }: Props): ReactNode {
  const { t, formatDate } = useLocalization();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  return (
    <>
      {plans.length > 1 && (
        <View style={styles.chips}>
          <ChipRow overflow="scroll">
            {plans.map(({ id, type, approvalDate }) => (
              <Chip
                key={id}
                label={joinDetails([
                  type ?? t('planningDocuments.types.unknown'),
                  approvalDate && formatDate(approvalDate),
                ])}
                isSelected={id === selectedPlan?.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {selectedPlan && (
        <PlanBrowser key={selectedPlan.id} plan={selectedPlan} onOpenFile={onOpenFile} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
