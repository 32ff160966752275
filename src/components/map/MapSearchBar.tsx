import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

type Props = { onOpenMenu: () => void; onOpenSearch: () => void };

export function MapSearchBar({ onOpenMenu, onOpenSearch }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={styles.bar}>
      <IconButton icon="menu" label={t('menu.open')} onPress={onOpenMenu} />
      <Pressable
        role="button"
        onPress={onOpenSearch}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <AppText color="textMuted" numberOfLines={1} style={styles.placeholder}>
          {t('map.searchPlaceholder')}
        </AppText>
        <Icon name="search" size={22} color="accent" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: sizes.mapControl,
    flexDirection: 'row',
    paddingLeft: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: 14 },
  pressed: { opacity: 0.6 },
  placeholder: { flex: 1, fontSize: 14 },
});
