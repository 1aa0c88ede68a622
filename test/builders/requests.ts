import { createDraft } from '@/lib/requests/draft';

export function buildDraft(overrides = {}) {
  return { ...createDraft(), names: ['Anna', 'John'], serviceType: 'Single prayer', ...overrides };
}

/** "Name 1" to "Name <count>". */
export function buildNames(count) {
  return Array.from({ length: count }, (_, index) => `Name ${index + 1}`);
}
