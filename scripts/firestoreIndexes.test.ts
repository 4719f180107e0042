import { fieldOverrides } from '../firestore.indexes.json';
import { RECORD_SCHEMAS } from '../src/domain/records/collections';

// The emulator ignores the file, so a misspelt field would show only in production.
test.each(fieldOverrides.filter(({ collectionGroup }) => collectionGroup !== 'chunks'))(
  'the index exemption $collectionGroup/$fieldPath names a field of the schema',
  ({ collectionGroup, fieldPath }) => {
    expect(Object.keys(RECORD_SCHEMAS[collectionGroup].shape)).toContain(fieldPath);
  },
);
