import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeText } from '../../domain/text';
import type { Sector, Zone } from '../../domain/zone';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenRegulation } from '../../hooks/useOpenRegulation';
import { colors, radius, spacing, zoneColors } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ColorSwatch } from './ColorSwatch';

type Props = { zone: Zone | Sector | null };

export function ZoneDetails({ zone }: Props): ReactNode {
  const { t } = useLocalization();
  const openRegulation = useOpenRegulation();
  if (!zone) {
    return <Notice title={t('overlays.zone.noneTitle')} message={t('overlays.zone.noneMessage')} />;
  }

  const { kind, code, label, regulationLink } = zone;
  const type = zone.type ?? 'unknown';
  const typeName = t(`zoning.types.${type}`);
  // Many plans repeat the code or the type as the label.
  const isLabelRedundant = ['', code, typeName]
    .map(normalizeText)
    .includes(normalizeText(label ?? ''));

  return (
    <>
      <View style={styles.description}>
        <View style={styles.typeRow}>
          <ColorSwatch color={zoneColors[type]} />
          <AppText variant="rowTitle" style={styles.typeName}>
            {typeName}
          </AppText>
        </View>
        {!isLabelRedundant && (
          <AppText selectable variant="secondary" color="textSecondary">
            {label}
          </AppText>
        )}
      </View>
      {kind === 'sector' && <Notice message={t('overlays.zone.nationalRules')} />}
      {kind === 'zone' && !regulationLink && <Notice message={t('overlays.zone.noRegulation')} />}
      {regulationLink && (
        <Button
          icon={regulationLink.kind === 'pdf' ? 'book-outline' : 'open-outline'}
          label={t(kind === 'zone' ? 'zoning.openRegulation' : 'zoning.openDocument')}
          onPress={() => openRegulation(regulationLink, t(`zoning.${kind}`, { code }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  typeName: { flex: 1 },
});
