import type { ReactNode } from 'react';
import { Screen } from '../components/layout/Screen';
import { ScreenScrollView } from '../components/layout/ScreenScrollView';
import { BrandMark } from '../components/ui/BrandMark';
import { RowGroup } from '../components/ui/Card';
import { Icon } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { DATA_CREDITS } from '../config/dataCredits';
import { useLocalization } from '../hooks/useLocalization';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { usePlatform } from '../hooks/usePlatform';

const PRIVACY_TOPICS = [
  { id: 'onDevice', icon: 'lock-closed-outline' },
  { id: 'sent', icon: 'cloud-upload-outline' },
  { id: 'location', icon: 'navigate-outline' },
  { id: 'mapEngine', icon: 'map-outline' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocalization();
  const { appVersion } = usePlatform();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('about.title')} subtitle={t('about.subtitle')}>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={<BrandMark size={48} />}
            title={t('about.version', { version: appVersion })}
            subtitle={t('common.tagline')}
          />
        </RowGroup>
        <Section title={t('about.privacyTitle')}>
          <RowGroup>
            {PRIVACY_TOPICS.map(({ id, icon }) => (
              <ListRow
                key={id}
                icon={icon}
                title={t(`about.privacy.${id}.title`)}
                subtitle={t(`about.privacy.${id}.message`)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('about.sourcesTitle')}>
          <RowGroup>
            {DATA_CREDITS.map(({ id, url }) => (
              <ListRow
                key={id}
                role="link"
                title={t(`about.sources.${id}.title`)}
                subtitle={t(`about.sources.${id}.credit`)}
                trailing={<Icon name="open-outline" size={18} color="accent" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
        <Notice message={t('about.disclaimer')} />
      </ScreenScrollView>
    </Screen>
  );
}
