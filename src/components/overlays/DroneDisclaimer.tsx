import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const AERONAUTICAL_INFORMATION_URL = 'https://www.sia.aviation-civile.gouv.fr/';

/** The dataset omits temporary restrictions; this links to the service that publishes them. */
export function DroneDisclaimer(): ReactNode {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  return (
    <Pressable
      role="link"
      accessibilityHint={t('overlays.drone.openNotices')}
      onPress={() => openUrl(AERONAUTICAL_INFORMATION_URL)}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {t('overlays.drone.disclaimer')}
      </AppText>
      <AppText variant="secondaryStrong" color="accent">
        SIA
      </AppText>
      <Icon name="open-outline" size={16} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.surfacePressed,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
});
