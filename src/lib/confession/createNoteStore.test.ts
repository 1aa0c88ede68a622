import { buildNote, NOTE_TEXT } from '@test/builders/confessionNote';
import { createFakeConfessionStore } from '@test/fakes/confessionStore';

async function readFileText(store) {
  await store.close();
  return Buffer.from(store.file.bytes).toString('utf8');
}

test('lists the newest note first', async () => {
  const store = await createFakeConfessionStore();
  await store.saveNote(buildNote({ id: 'older', createdAt: '2027-01-01T10:00:00.000Z' }));
  await store.saveNote(buildNote({ id: 'newer', createdAt: '2027-01-02T10:00:00.000Z' }));

  expect((await store.listNotes()).map(({ id }) => id)).toEqual(['newer', 'older']);
});

test('stores quotes, line breaks and Cyrillic unchanged', async () => {
  const store = await createFakeConfessionStore();
  const note = buildNote({ text: 'Прости меня; I\'m "sorry"\n\n🙏' });

  await store.saveNote(note);

  expect(await store.listNotes()).toEqual([{ ...note, isSaved: true }]);
});

test('writes the last of several overlapping saves before closing', async () => {
  const store = await createFakeConfessionStore();

  ['I', 'I was', 'I was idle'].forEach((text) => store.saveNote(buildNote({ text })));

  expect(await readFileText(store)).toContain('I was idle');
});

test('keeps a note that is typed again straight after its deletion', async () => {
  const store = await createFakeConfessionStore();

  await Promise.all([
    store.saveNote(buildNote()),
    store.deleteNote('note-1'),
    store.saveNote(buildNote({ text: 'Again' })),
  ]);

  expect(await store.listNotes()).toMatchObject([{ text: 'Again', isSaved: true }]);
});

test('leaves no deleted text in the file', async () => {
  const store = await createFakeConfessionStore();
  await store.saveNote(buildNote({ text: NOTE_TEXT.repeat(500) }));
  expect(await readFileText(store)).toContain(NOTE_TEXT);

  await store.deleteNote('note-1');

  expect(await readFileText(store)).not.toContain(NOTE_TEXT);
});

describe('after a failed write', () => {
  async function createStoreWithUnsavedNote() {
    const store = await createFakeConfessionStore();
    store.file.writeError = new Error('database or disk is full');
    await expect(store.saveNote(buildNote())).rejects.toThrow('disk is full');
    return store;
  }

  test('retries the write on close', async () => {
    const store = await createStoreWithUnsavedNote();

    store.file.writeError = null;

    expect(await readFileText(store)).toContain(NOTE_TEXT);
  });

  test('closes the connection and keeps the note when the retry fails too', async () => {
    const store = await createStoreWithUnsavedNote();

    await expect(store.close()).rejects.toThrow('disk is full');

    expect(store.file.isOpen).toBe(false);
    expect(await store.listNotes()).toMatchObject([{ text: NOTE_TEXT, isSaved: false }]);
  });

  test('erases the unsaved note with the rest', async () => {
    const store = await createStoreWithUnsavedNote();

    await store.eraseAll();

    expect(await store.listNotes()).toEqual([]);
  });
});
