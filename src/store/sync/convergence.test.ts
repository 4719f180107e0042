import fc from 'fast-check';
import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { OWNER_ID } from '../../../tests/support/syncDevice';
import { commandSequences, expectConvergence } from '../../../tests/support/syncSimulation';

test('three devices and the server converge on every saved edit', async () => {
  await fc.assert(
    fc.asyncProperty(commandSequences, (commands) => {
      const database = new MemoryDatabase();
      const createRollback = () => database.createRollback(OWNER_ID);
      return expectConvergence(commands, database.connect(OWNER_ID), OWNER_ID, createRollback);
    }),
    { seed: 1, numRuns: 250 },
  );
});
