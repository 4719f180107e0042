import * as z from 'zod';
import { readJsonValue, writeJsonValue, type StorageServices } from './jsonValues';
import { getStorageKey } from './storageKeys';

const DECISION_KEY = getStorageKey('guestTransfer');

const decisionSchema = z.object({
  accountId: z.string(),
  /** `signedUp` accepts too, for an account that has nothing to pull first. */
  answer: z.enum(['signedUp', 'accepted', 'declined']),
});

/** Whether the guest's records may move to one account. */
export type TransferDecision = z.infer<typeof decisionSchema>;

export function readTransferDecision(services: StorageServices): Promise<TransferDecision | null> {
  return readJsonValue(services, DECISION_KEY, decisionSchema);
}

export function writeTransferDecision(
  services: StorageServices,
  decision: TransferDecision | null,
): Promise<void> {
  return writeJsonValue(services, DECISION_KEY, decision);
}
