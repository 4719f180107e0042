import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../../navigation/routes';
import { MatchLoader } from '../MatchLoader';
import { getScoreSheetView } from '../scoreSheets';

export function LiveMatchScreen({ route }: StackScreenProps<'LiveMatch'>): ReactElement {
  return (
    <MatchLoader matchId={route.params.matchId}>
      {(view) => {
        const { Live } = getScoreSheetView(view.match);
        return <Live view={view} />;
      }}
    </MatchLoader>
  );
}
