import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingBanner, type BannerPosition } from '../components/ui/FloatingBanner';
import type { IconName } from '../components/ui/Icon';
import type { HelpTopic } from '../domain/settings';
import { useLocalization } from '../hooks/useLocalization';
import { useServices } from '../hooks/useServices';
import { useTransientState } from '../hooks/useTransientState';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { HelpContext } from './contexts';

const TOOLTIP_DURATION_MS = 6000;

/** Each position is clear of what its control opens. */
const TOOLTIPS: Record<HelpTopic, { icon: IconName; position: BannerPosition }> = {
  menu: { icon: 'menu', position: { bottom: '6%' } },
  search: { icon: 'search', position: { top: '42%' } },
  settings: { icon: 'settings-outline', position: { bottom: '6%' } },
  layers: { icon: 'layers-outline', position: { top: '16%' } },
  draw: { icon: 'pencil', position: { bottom: '27%' } },
  locate: { icon: 'locate-outline', position: { top: '18%' } },
};

type Props = { children: ReactNode };

/** Shows a control's tooltip on its first use. The next touch dismisses it, and still acts. */
export function HelpProvider({ children }: Props): ReactNode {
  const { t } = useLocalization();
  const { stores } = useServices();
  const updateSettings = useUpdateSettings();
  const [topic, setTopic] = useTransientState<HelpTopic>(TOOLTIP_DURATION_MS);

  const showHelpOnce = useCallback(
    (requestedTopic: HelpTopic) => {
      const { showHelp, shownHelpTopics } = stores.settings.getState();
      if (!showHelp || shownHelpTopics.includes(requestedTopic)) return;
      setTopic(requestedTopic);
      updateSettings({ shownHelpTopics: [...shownHelpTopics, requestedTopic] });
    },
    [stores, setTopic, updateSettings],
  );

  return (
    <HelpContext value={showHelpOnce}>
      <View style={styles.fill} onTouchStart={() => setTopic(null)}>
        {children}
      </View>
      {topic && (
        <FloatingBanner
          {...TOOLTIPS[topic]}
          title={t(`help.${topic}.title`)}
          message={t(`help.${topic}.message`)}
        />
      )}
    </HelpContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
