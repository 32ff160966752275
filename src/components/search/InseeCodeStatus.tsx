import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInseeCode } from '../../domain/inseeCode';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { getMunicipalitiesQuery } from '../../services/search/searchQueries';
import { spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';

type Props = { code: string; onSelectCode: (inseeCode: string) => void };

/** Shows the municipality of `code`. Users often type a postcode, so it lists those matches too. */
export function InseeCodeStatus({ code, onSelectCode }: Props): ReactNode {
  const { t } = useLocalization();
  const query = useQuery({
    ...getMunicipalitiesQuery(useServices(), code),
    enabled: isInseeCode(code),
  });
  if (!isInseeCode(code)) return null;
  if (query.isPending) return <Skeleton width="45%" height={typography.control.lineHeight} />;

  const municipality = query.data?.find(({ inseeCode }) => inseeCode === code);
  const postcodeMatches = query.data?.filter(({ inseeCode }) => inseeCode !== code) ?? [];
  const color = municipality ? 'accent' : 'warning';
  const warning = t(
    query.isError ? 'search.reference.codeNotVerified' : 'search.reference.unknownCode',
  );
  return (
    <View style={styles.status}>
      <View aria-live="polite" style={styles.nameRow}>
        <Icon name={municipality ? 'checkmark-circle' : 'alert-circle'} size={18} color={color} />
        <AppText variant="control" color={color} style={styles.name}>
          {municipality?.name ?? warning}
        </AppText>
      </View>
      {postcodeMatches.length > 0 && (
        <>
          <AppText variant="secondary" color="textMuted">
            {t('search.reference.postcodeOf', { code })}
          </AppText>
          <ChipRow overflow="scroll">
            {postcodeMatches.map(({ inseeCode, name }) => (
              <Chip
                key={inseeCode}
                label={name}
                isSelected={false}
                onPress={() => onSelectCode(inseeCode)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
