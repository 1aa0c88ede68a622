import { addNames } from '@/lib/commemoration/repository';

import { createFakeServices } from '../fakes/services';

export function buildNameDetails(overrides = {}) {
  return {
    list: 'living',
    name: 'Anna',
    rank: '',
    note: '',
    reposeDate: null,
    hasReminders: false,
    ...overrides,
  };
}

export function buildEntry(overrides = {}) {
  return {
    id: 'entry-1',
    position: 0,
    rankDate: '2027-01-01',
    createdAt: '2027-01-01T10:00:00.000Z',
    ...buildNameDetails(overrides),
  };
}

/** The services of an install whose list has one entry for each item of `overridesList`. */
export async function createServicesWithNames(overridesList) {
  const services = await createFakeServices();
  await addNames(services.database, overridesList.map(buildNameDetails));
  return services;
}
