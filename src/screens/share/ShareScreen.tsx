import dayjs from 'dayjs';
import { type ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { HeaderIconButton } from '../../components/IconButton';
import { AppScreen } from '../../containers/AppScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectStatisticsSource, type StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { SharePreview } from './SharePreview';
import { usePictureContent } from './usePictureContent';

interface YearButtonsProps {
  year: number;
  source: StatisticsSource;
  onChange: (year: number) => void;
}

/** Steps through the years that have a match. */
function YearButtons({ year, source: { matches }, onChange }: YearButtonsProps): ReactElement {
  const start = new Date(year, 0).getTime();
  const end = new Date(year + 1, 0).getTime();
  // `matches` is sorted newest first.
  const earlierMatch = matches.find(({ startedAt }) => startedAt < start);
  const laterMatch = matches.filter(({ startedAt }) => startedAt >= end).at(-1);
  return (
    <>
      <HeaderIconButton
        icon="chevron-left"
        accessibilityLabel={translate('share.year.previous')}
        isDisabled={!earlierMatch}
        onPress={() => onChange(dayjs(earlierMatch?.startedAt).year())}
      />
      <HeaderIconButton
        icon="chevron-right"
        accessibilityLabel={translate('share.year.next')}
        isDisabled={!laterMatch}
        onPress={() => onChange(dayjs(laterMatch?.startedAt).year())}
      />
    </>
  );
}

export function ShareScreen({
  route: { params },
  navigation,
}: StackScreenProps<'Share'>): ReactElement {
  const source = useAppSelector(selectStatisticsSource);
  const content = usePictureContent(params, source);
  const title = translate(`share.titles.${params.kind}`);
  if (source && content) {
    const actions = params.kind === 'year' && (
      <YearButtons
        year={params.year}
        source={source}
        onChange={(year) => navigation.setParams({ kind: 'year', year })}
      />
    );
    return <SharePreview title={title} content={content} actions={actions} />;
  }
  return (
    <AppScreen title={title}>
      {source ? (
        <EmptyState
          icon="image-off-outline"
          title={translate('share.missingTitle')}
          message={translate('share.missingMessage')}
        />
      ) : (
        <LoadingState />
      )}
    </AppScreen>
  );
}
