import { parseArgs } from 'node:util';

import { listCalendarDays } from '@/lib/calendar/calendarDay';
import { isSupportedDate, MAX_YEAR, MIN_YEAR } from '@/lib/calendar/dates';

function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(2);
}

function parseDateOption(name: string, value: string | undefined): string {
  if (value !== undefined && isSupportedDate(value)) return value;
  exitWithError(
    `--${name} must be a YYYY-MM-DD date from ${MIN_YEAR} to ${MAX_YEAR}, got "${value ?? ''}"`,
  );
}

const { values: options } = parseArgs({
  options: {
    style: { type: 'string', default: 'julian' },
    from: { type: 'string' },
    to: { type: 'string' },
  },
});

const { style } = options;
if (style !== 'julian' && style !== 'revised_julian') {
  exitWithError(`--style must be julian or revised_julian, got "${style}"`);
}
const fromDate = parseDateOption('from', options.from);
const toDate = parseDateOption('to', options.to);
if (fromDate > toDate) exitWithError(`--from ${fromDate} is after --to ${toDate}`);

const lines = listCalendarDays(fromDate, toDate, style).map((day) => JSON.stringify(day));
console.log(lines.join('\n'));
