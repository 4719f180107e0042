import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { useIsShortWindow } from '../../../../components/useIsShortWindow';
import { hasTypedBonus } from '../../../../domain/scoreSheets/bidsFormulas';
import { getBidsSettings } from '../../../../domain/scoreSheets/bidsHandSizes';
import { Sheet } from '../../../../modals/Sheet';
import { translate } from '../../../../translations/translate';
import { TitleActions } from '../../entry/TitleActions';
import { KeySheetBody } from '../KeySheetBody';
import { getHandTerm } from './bidText';
import { HandKeys } from './HandKeys';
import { HandPlayerList } from './HandPlayerList';
import type { HandStep } from './handSelection';
import { useHandEntry, type HandEntryProps } from './useHandEntry';

/** Enters or corrects the bids and tricks of one hand. */
export function HandSheet(props: HandEntryProps): ReactElement {
  const { view, hand, onClose } = props;
  const entry = useHandEntry(props);
  const isShortWindow = useIsShortWindow();
  const { formula } = getBidsSettings(view.match.ruleSnapshot);
  const term = getHandTerm(view.match);
  const { step, unexpectedSum } = entry;
  const steps: HandStep[] = hasTypedBonus(formula)
    ? ['bids', 'tricks', 'bonus']
    : ['bids', 'tricks'];
  // These bids are saved already, so there is nothing to save or to cancel.
  const isBidding = step === 'bids' && !hand.isComplete;

  return (
    <Sheet
      title={translate(`bids.${term}.title`, { number: hand.index + 1 })}
      isScrollable={false}
      onClose={onClose}
      titleAction={
        <TitleActions
          deleteAction={
            hand.round && { label: translate(`bids.${term}.clear`), onPress: entry.removeHand }
          }
          closeLabel={isBidding ? translate('bids.done') : undefined}
          onClose={isBidding ? onClose : entry.discardDraft}
        />
      }
    >
      <KeySheetBody
        keys={
          <>
            <HandKeys entry={entry} formula={formula} handSize={hand.size} />
            {!isBidding && (
              <Button
                variant="action"
                icon="check"
                isCompact={isShortWindow}
                label={translate(
                  unexpectedSum === null ? `bids.${term}.save` : 'matches.entry.saveAnyway',
                )}
                onPress={entry.saveHand}
              />
            )}
          </>
        }
      >
        <SegmentedControl
          options={steps.map((value) => ({ value, label: translate(`bids.steps.${value}`) }))}
          value={step}
          onChange={entry.selectStep}
        />
        <HandPlayerList view={view} hand={hand} entry={entry} />
        {unexpectedSum !== null && (
          <Notice
            tone="warning"
            message={translate('bids.unexpectedSum', { sum: unexpectedSum, size: hand.size })}
          />
        )}
      </KeySheetBody>
    </Sheet>
  );
}
