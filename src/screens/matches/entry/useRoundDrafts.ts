import { useEffect, useRef } from 'react';
import type { RoundDraft, RoundDrafts } from '../../../domain/match/roundDraft';
import type { Match } from '../../../domain/records/match';
import { useAppDispatch } from '../../../store/hooks';
import { loadRoundDrafts, storeRoundDrafts } from '../../../store/matches/draftThunks';

export interface DraftStore {
  getDraft: (draftId: string) => RoundDraft | undefined;
  /** `undefined` removes the draft. */
  setDraft: (draftId: string, draft: RoundDraft | undefined) => void;
}

/** What was typed and not saved, kept on the device until the match ends. It causes no render. */
export function useRoundDrafts({ id, ownerId, status }: Match): DraftStore {
  const dispatch = useAppDispatch();
  const drafts = useRef<RoundDrafts>({});

  useEffect(() => {
    if (status !== 'active') {
      dispatch(storeRoundDrafts({ id, ownerId }, {}));
      return;
    }
    void dispatch(loadRoundDrafts({ id, ownerId })).then((storedDrafts) => {
      drafts.current = { ...storedDrafts, ...drafts.current };
    });
  }, [dispatch, id, ownerId, status]);

  return {
    getDraft: (draftId) => drafts.current[draftId],
    setDraft(draftId, draft) {
      const { [draftId]: previousDraft, ...otherDrafts } = drafts.current;
      drafts.current = draft ? { ...otherDrafts, [draftId]: draft } : otherDrafts;
      if (draft ?? previousDraft) dispatch(storeRoundDrafts({ id, ownerId }, drafts.current));
    },
  };
}
