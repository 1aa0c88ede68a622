export function buildArticle(overrides = {}) {
  return {
    id: 'history',
    section: 'history',
    title: 'The first cell',
    body: 'An opening paragraph.\n\nA second paragraph.',
    images: [],
    updatedAt: '2026-05-01T10:00:00Z',
    ...overrides,
  };
}
