import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { spacing, type ColorName } from '../../theme';
import { Drawer } from '../layout/Drawer';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { MenuHeader } from './MenuHeader';

const ENTRY_ICONS = {
  Search: { icon: 'search-outline', iconColor: 'information' },
  Documents: { icon: 'document-text-outline', iconColor: 'accent' },
  PlanningDocuments: { icon: 'business-outline', iconColor: 'zoning' },
  Prospecting: { icon: 'funnel-outline', iconColor: 'warning' },
  SavedExports: { icon: 'download-outline', iconColor: 'success' },
  Settings: { icon: 'settings-outline', iconColor: 'textSecondary' },
} satisfies Record<string, { icon: IconName; iconColor: ColorName }>;

type MenuRoute = keyof typeof ENTRY_ICONS;

type Props = { onClose: () => void };

export function MenuDrawer({ onClose }: Props): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const exportCount = useStore(useServices().stores.exports, (records) => records.length);

  function renderEntry(route: MenuRoute, subtitle?: string): ReactNode {
    return (
      <ListRow
        {...ENTRY_ICONS[route]}
        title={t(`menu.entries.${route}.title`)}
        subtitle={subtitle ?? t(`menu.entries.${route}.subtitle`)}
        onPress={() => {
          onClose();
          navigation.navigate(route);
        }}
      />
    );
  }

  const exportCountText =
    exportCount > 0 ? t('menu.exportCount', { count: exportCount }) : undefined;
  return (
    <Drawer onClose={onClose}>
      <MenuHeader />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <Section title={t('menu.consult')}>
          <RowGroup>
            {renderEntry('Search')}
            {renderEntry('Documents')}
            {renderEntry('PlanningDocuments')}
          </RowGroup>
        </Section>
        <Section title={t('menu.prospect')}>
          <RowGroup>
            {renderEntry('Prospecting')}
            {renderEntry('SavedExports', exportCountText)}
          </RowGroup>
        </Section>
        <RowGroup>{renderEntry('Settings')}</RowGroup>
        <View style={styles.privacyNote}>
          <Icon name="lock-closed-outline" size={14} color="textMuted" />
          <AppText variant="secondary" color="textMuted">
            {t('menu.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.md,
  },
});
