import { commemorationSchema } from './001-commemoration';
import { confessionSchema } from './001-confession';
import { listenSchema } from './001-listen';
import { prayersSchema } from './001-prayers';
import { puzzleSchema } from './001-puzzle';
import { remindersSchema } from './001-reminders';
import { requestsSchema } from './001-requests';
import { settingsSchema } from './001-settings';

/** Entry N upgrades main.db to `user_version` N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  [
    settingsSchema,
    prayersSchema,
    remindersSchema,
    requestsSchema,
    commemorationSchema,
    confessionSchema,
    listenSchema,
    puzzleSchema,
  ].join('\n'),
];
