import { parseArgs } from 'node:util';

import { isSectionId, SECTION_IDS } from '@/content/prayers/catalog';
import { isSupportedDate, MAX_YEAR, MIN_YEAR, toLocalIsoDate } from '@/lib/calendar/dates';
import { formatSection } from '@/lib/prayers/formatSection';
import { buildAppointedSection } from '@/lib/prayers/sections';

const { section, date } = parseArgs({
  options: {
    section: { type: 'string', default: '' },
    date: { type: 'string', default: toLocalIsoDate(new Date()) },
  },
}).values;

if (!isSectionId(section)) {
  console.error(`--section must be one of ${SECTION_IDS.join(', ')}; received "${section}".`);
  process.exitCode = 2;
} else if (!isSupportedDate(date)) {
  console.error(`--date must be YYYY-MM-DD, from ${MIN_YEAR} to ${MAX_YEAR}; received "${date}".`);
  process.exitCode = 2;
} else {
  console.log(formatSection(buildAppointedSection(section, date)));
}
