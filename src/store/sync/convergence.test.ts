import fc from 'fast-check';
import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { OWNER_ID } from '../../../tests/support/syncDevice';
import { commandSequences, expectConvergence } from '../../../tests/support/syncSimulation';

test('three devices and the server end equal, and no saved round or edit is lost', async () => {
  await fc.assert(
    fc.asyncProperty(commandSequences, (commands) =>
      expectConvergence(commands, new MemoryDatabase().connect(OWNER_ID), OWNER_ID),
    ),
    { seed: 1, numRuns: 250 },
  );
});
