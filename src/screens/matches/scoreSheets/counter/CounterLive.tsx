import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../../components/Button';
import { MAX_ENTRY_COUNT } from '../../../../domain/limits';
import { getPlayedRounds } from '../../../../domain/records/match';
import { joinDetails } from '../../../../formatters/format';
import { summarizeRules } from '../../../../formatters/ruleText';
import { Sheet } from '../../../../modals/Sheet';
import { translate } from '../../../../translations/translate';
import { useOpenRound } from '../../entry/useOpenRound';
import { EntryLimitNotice } from '../../live/EntryLimitNotice';
import { LiveFrame } from '../../live/LiveFrame';
import { useScoreActions } from '../../live/useScoreActions';
import { getDealerMark } from '../../scoring/dealerMark';
import type { ScoreSheetLiveProps } from '../types';
import { CounterEditor } from './CounterEditor';
import { CounterGrid } from './CounterGrid';
import { CounterLog } from './CounterLog';
import { LatestEntryBar } from './LatestEntryBar';
import { useCounterTaps } from './useCounterTaps';

const LogArea = styled.View`
  flex-shrink: 1;
  padding: 0 16px;
`;

export function CounterLive({ view }: ScoreSheetLiveProps): ReactElement {
  const { match } = view;
  const actions = useScoreActions(view);
  const addPoints = useCounterTaps(view, actions);
  const { target, openRound, closeRound } = useOpenRound();
  const [isLogOpen, setIsLogOpen] = useState(false);
  const entries = getPlayedRounds(match);
  const canScore = entries.length < MAX_ENTRY_COUNT;
  // Between teams one entry is one hand. Between individuals, entries do not track the deal.
  const dealer = match.mode === 'teams' ? getDealerMark(view, entries.length) : undefined;
  const closeLog = (): void => setIsLogOpen(false);

  return (
    <LiveFrame
      view={view}
      actions={actions}
      subtitle={joinDetails(summarizeRules(match.ruleSnapshot), dealer?.sentence)}
      isEntering={target !== null || isLogOpen}
      footer={
        <>
          {!canScore && <EntryLimitNotice />}
          <LatestEntryBar view={view} entries={entries} onPress={() => setIsLogOpen(true)} />
        </>
      }
    >
      <CounterGrid
        view={view}
        latestEntry={entries.at(-1)}
        dealer={dealer}
        canScore={canScore}
        onPressStep={addPoints}
        onPressKeypad={(seat) => openRound(null, seat)}
      />
      {isLogOpen && (
        <Sheet
          title={translate('matches.counter.logTitle')}
          titleAction={
            <Button
              variant="link"
              label={translate('matches.counter.closeLog')}
              onPress={closeLog}
            />
          }
          isScrollable={false}
          onClose={closeLog}
        >
          <LogArea>
            <CounterLog
              view={view}
              onPressEntry={(roundId, seat) => {
                closeLog();
                openRound(roundId, seat);
              }}
            />
          </LogArea>
        </Sheet>
      )}
      {target && (
        <CounterEditor view={view} target={target} actions={actions} onClose={closeRound} />
      )}
    </LiveFrame>
  );
}
