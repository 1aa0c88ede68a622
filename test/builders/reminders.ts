import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

/** A fixed feast. In a revised Julian feed `month` and `day` are its civil date. */
export function buildFixedFeast(id, month, day, overrides = {}) {
  return { id, title: id, rule: 'fixed', month, day, offsetDays: null, remind: true, ...overrides };
}

export function buildScheduleSources({
  feasts = [],
  calendarStyle = 'revised_julian',
  choices = {},
  memorials = [],
  ...preferences
} = {}) {
  return {
    preferences: { ...DEFAULT_SETTINGS, ...preferences },
    feed: { feasts, calendarStyle },
    feastChoices: new Map(Object.entries(choices)),
    memorials,
  };
}
