import { buildDraft, buildNames } from '@test/builders/requests';
import { createTestDatabase } from '@test/fakes/database';

import { listQueuedRequests, listRequests, saveDraft, submitDraft } from './repository';

test('queues one request when a draft is submitted twice', async () => {
  const database = await createTestDatabase();
  const draft = buildDraft();

  await Promise.all([submitDraft(database, draft), submitDraft(database, draft)]);

  expect(await listRequests(database)).toMatchObject([{ id: draft.id, status: 'queued' }]);
});

test('ignores a save that follows the submission', async () => {
  const database = await createTestDatabase();
  const draft = buildDraft({ names: ['Anna'] });
  await submitDraft(database, draft);

  await saveDraft(database, { ...draft, names: ['Olga'] });

  expect(await listRequests(database)).toMatchObject([{ names: ['Anna'], status: 'queued' }]);
});

test('deletes a draft that was emptied', async () => {
  const database = await createTestDatabase();
  const draft = buildDraft();
  await saveDraft(database, draft);

  await saveDraft(database, { ...draft, names: [] });

  expect(await listRequests(database)).toEqual([]);
});

test('queues 45 names as slips of 20, 20 and 5, in order', async () => {
  const database = await createTestDatabase();
  const names = buildNames(45);

  await submitDraft(database, buildDraft({ names }));

  expect((await listQueuedRequests(database)).map((request) => request.names)).toEqual([
    names.slice(0, 20),
    names.slice(20, 40),
    names.slice(40),
  ]);
});

test('keeps the replaced request when its replacement cannot be stored', async () => {
  const database = await createTestDatabase();
  const request = buildDraft();
  await submitDraft(database, request);
  const invalidDraft = buildDraft({ kind: 'unknown' });

  await expect(saveDraft(database, invalidDraft, request.id)).rejects.toThrow('CHECK');

  expect(await listRequests(database)).toMatchObject([{ id: request.id }]);
});
