import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Card } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import type { Stats } from './useStats';

/** Opens the year of the latest match under the filters. */
export function YearInReviewRow({ stats }: { stats: Stats }): ReactElement {
  const navigation = useAppNavigation();
  const year = dayjs(stats.countedMatches[0]?.startedAt ?? stats.now).year();
  return (
    <Card>
      <ListRow
        title={translate('stats.yearInReview', { year })}
        subtitle={translate('stats.yearInReviewHint')}
        leading={<IconTile name="calendar-star" />}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Share', { kind: 'year', year })}
      />
    </Card>
  );
}
