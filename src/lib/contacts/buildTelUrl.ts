const CLOCK_TIME = /\b\d{1,2}:\d{2}\b/g;
// Parentheses that no digit follows hold a remark, such as "(9-17)", rather than an area code.
const REMARK = /\([^)]*\)(?![\s.\u2010-\u2015-]*\d)/g;
const NUMBER_RUN = /\+?\(?\d[\d\s()./\u2010-\u2015-]*/g;
const MIN_DIGIT_COUNT = 5;
// A slash after this many digits starts a second number; an earlier one ends an area code.
const COMPLETE_DIGIT_COUNT = 8;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/**
 * The tel: URL of the first number in `phone`, which may also hold a name, opening hours or an
 * extension. Returns null when there is no number.
 */
export function buildTelUrl(phone: string): string | null {
  const runs = phone.replace(CLOCK_TIME, ';').replace(REMARK, ';').match(NUMBER_RUN) ?? [];
  const run = runs.find((candidate) => countDigits(candidate) >= MIN_DIGIT_COUNT);
  if (!run) {
    return null;
  }
  const firstNumber = run
    .split('/')
    .reduce((number, part) =>
      countDigits(number) >= COMPLETE_DIGIT_COUNT ? number : number + part,
    );
  // In "+44 (0)20…" the trunk prefix is dialled only without the country code.
  const dialled = /^(\+|00)/.test(firstNumber) ? firstNumber.replace('(0)', '') : firstNumber;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
}
