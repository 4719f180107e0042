import { GUEST_OWNER_ID } from '../../domain/account';
import { computeTransferEdits, countRecords } from '../../domain/guest/guestRecords';
import type { Match } from '../../domain/records/match';
import {
  readTransferDecision,
  writeTransferDecision,
  type TransferDecision,
} from '../../storage/storedTransferDecision';
import { loadRoundDrafts, storeRoundDrafts } from '../matches/draftThunks';
import { selectAllRecords } from '../records/recordSelectors';
import { recordsEdited } from '../records/recordsReducer';
import { createEditContext } from '../records/recordThunks';
import { selectOpenAccountId } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import { guestTransferChanged, type GuestTransferState } from './guestTransferSlice';

function reportTransfer(accountId: string, transfer: GuestTransferState): AppThunk {
  return (dispatch, getState) => {
    if (selectOpenAccountId(getState()) === accountId) dispatch(guestTransferChanged(transfer));
  };
}

/** Keeps the scores that are typed into a running match and not saved yet. */
function copyRoundDrafts(matches: readonly Match[], accountId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const match of matches.filter(({ status, deleted }) => status === 'active' && !deleted)) {
      const drafts = await dispatch(loadRoundDrafts(match));
      if (Object.keys(drafts).length > 0)
        dispatch(storeRoundDrafts({ id: match.id, ownerId: accountId }, drafts));
    }
  };
}

/** Every prefix of these writes can be repeated: the guest's copy goes once the account's is stored. */
function moveGuestRecords(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, persistence }) => {
    const isAccountOpen = (): boolean => selectOpenAccountId(getState()) === accountId;
    const { records, hasUnloadedShard } = await persistence.readRecords(GUEST_OWNER_ID);
    await dispatch(copyRoundDrafts(records.matches, accountId));
    await persistence.waitUntilHistoryLoaded();
    if (!isAccountOpen()) return;

    const context = dispatch(createEditContext());
    dispatch(recordsEdited(computeTransferEdits(records, selectAllRecords(getState()), context)));
    await persistence.flush();
    if (!isAccountOpen()) return;

    // What could not be read stays with the guest, and Settings offers another attempt.
    if (!hasUnloadedShard) await persistence.clear(GUEST_OWNER_ID);
    await writeTransferDecision(
      services,
      hasUnloadedShard ? { accountId, answer: 'declined' } : null,
    );
    dispatch(reportTransfer(accountId, { status: hasUnloadedShard ? 'declined' : 'none' }));
  };
}

function requestDecision(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const recordCounts = countRecords((await persistence.readRecords(GUEST_OWNER_ID)).records);
    if (Object.values(recordCounts).some((count) => count > 0))
      dispatch(reportTransfer(accountId, { status: 'undecided', recordCounts }));
  };
}

function advanceTransfer(accountId: string, isPulled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, syncScheduler }) => {
    const decision = await readTransferDecision(services);
    if (decision?.accountId !== accountId) return dispatch(requestDecision(accountId));

    const status = decision.answer === 'declined' ? 'declined' : 'accepted';
    dispatch(reportTransfer(accountId, { status }));
    if (status === 'declined') return;
    // Names can only be matched against an account that has been pulled.
    if (isPulled || decision.answer === 'signedUp') await dispatch(moveGuestRecords(accountId));
    else void syncScheduler.syncNow();
  };
}

/**
 * Asks about the guest's records, or moves them if that was accepted for the open account. Never
 * rejects: the next sync repeats a failed move.
 */
export function resumeGuestTransfer({ isPulled = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, sessionQueue }) => {
    const accountId = selectOpenAccountId(getState());
    if (accountId === null) return;
    await sessionQueue
      .enqueue(() => dispatch(advanceTransfer(accountId, isPulled)))
      .catch((error: unknown) => services.logger.error('The guest transfer failed', error));
  };
}

/** Stores the open account's answer, and acts on it. `null` asks again. */
export function decideGuestTransfer(
  answer: TransferDecision['answer'] | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const accountId = selectOpenAccountId(getState());
    if (accountId === null) return;
    await writeTransferDecision(services, answer && { accountId, answer });
    await dispatch(resumeGuestTransfer());
  };
}
