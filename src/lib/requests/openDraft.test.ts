import { buildDraft } from '@test/builders/requests';
import { createTestDatabase } from '@test/fakes/database';

import { openDraft } from './openDraft';
import { deleteRequest, submitDraft } from './repository';

test('never reuses the id of a deleted request, which the server would ignore', async () => {
  const database = await createTestDatabase();
  const request = buildDraft();
  await submitDraft(database, request);
  await deleteRequest(database, request.id);

  const draft = await openDraft(database, { draftId: request.id });

  expect(draft.id).not.toBe(request.id);
});
