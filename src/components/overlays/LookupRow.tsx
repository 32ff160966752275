import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toFailure } from '../../domain/failure';
import { useLocalization } from '../../hooks/useLocalization';
import { describeFailure } from '../../i18n/describeFailure';
import type { LookupText } from '../../i18n/describeOverlays';
import type { Localization } from '../../i18n/localization';
import type { Query } from '../../services/query';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SkeletonRow } from '../ui/Skeleton';
import { OVERLAY_ICONS } from './overlayIcons';

const TOPIC_ICONS = { crop: OVERLAY_ICONS.rpg, drone: OVERLAY_ICONS.drone };

type Props<Data> = {
  topic: keyof typeof TOPIC_ICONS;
  query: Query<Data>;
  describeData: (data: Data, localization: Localization) => LookupText;
};

/** A row of the popover, with its own loading, error and retry states. */
export function LookupRow<Data>({ topic, query, describeData }: Props<Data>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { data, error, refetch } = useQuery(query);

  if (data !== undefined) {
    return <ListRow isFlush {...TOPIC_ICONS[topic]} {...describeData(data, localization)} />;
  }
  if (error) {
    return (
      <ListRow
        isFlush
        {...TOPIC_ICONS[topic]}
        title={t(`overlays.${topic}.failed`)}
        subtitle={describeFailure(toFailure(error), t).summary}
        subtitleColor="error"
        actions={
          <IconButton
            icon="refresh"
            color="accent"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        }
      />
    );
  }
  return (
    <View accessible aria-busy aria-label={t(`overlays.${topic}.loading`)}>
      <SkeletonRow isFlush />
    </View>
  );
}
