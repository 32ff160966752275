import type { ReactNode } from 'react';
import { LANGUAGE_SETTINGS } from '../../domain/settings';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { ChoiceRow } from './ChoiceRow';
import { ClearCacheRow } from './ClearCacheRow';

export function AppSettings(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const language = useSetting('language');
  const isHelpEnabled = useSetting('showHelp');
  return (
    <Section title={t('settings.application')}>
      <RowGroup>
        <ChoiceRow
          icon="language-outline"
          iconColor="zoning"
          title={t('settings.language')}
          subtitle={t('settings.languageHint')}
        >
          <SegmentedControl
            segments={LANGUAGE_SETTINGS.map((value) => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            value={language}
            onChange={(value) => updateSettings({ language: value })}
          />
        </ChoiceRow>
        <SwitchRow
          icon="bulb-outline"
          iconColor="warning"
          title={t('settings.helpMessages')}
          subtitle={t('settings.helpMessagesHint')}
          value={isHelpEnabled}
          onValueChange={(value) => updateSettings({ showHelp: value, shownHelpTopics: [] })}
        />
        <ClearCacheRow />
        <ListRow
          icon="information-circle-outline"
          iconColor="textSecondary"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
