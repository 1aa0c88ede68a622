export const NOTE_TEXT = 'I hurried through evening prayers.';

export function buildNote(overrides = {}) {
  const createdAt = new Date('2027-01-31T20:00:00').toISOString();
  return {
    id: 'note-1',
    prompt: '',
    text: NOTE_TEXT,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
