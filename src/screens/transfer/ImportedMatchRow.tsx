import type { ReactElement } from 'react';
import { GameCoverTile } from '../../components/covers/GameCover';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ImportedMatch } from '../../domain/import/types';
import { describeImportedMatch } from './importText';

interface ImportedMatchRowProps {
  match: ImportedMatch;
  isDateKnown: boolean;
}

export function ImportedMatchRow({ match, isDateKnown }: ImportedMatchRowProps): ReactElement {
  return (
    <ListRow
      {...describeImportedMatch(match, isDateKnown)}
      leading={match.game ? <GameCoverTile game={match.game} /> : <IconTile name="help" />}
    />
  );
}
