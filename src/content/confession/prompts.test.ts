import { ALL_PROMPTS } from './prompts';

test('has at least 60 prompts', () => {
  expect(ALL_PROMPTS.length).toBeGreaterThanOrEqual(60);
});

test('repeats no prompt, because notes are matched to prompts by text', () => {
  expect(new Set(ALL_PROMPTS).size).toBe(ALL_PROMPTS.length);
});
