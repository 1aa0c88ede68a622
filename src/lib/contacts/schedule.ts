export type ScheduleLine =
  { kind: 'service'; name: string; days: string; time: string } | { kind: 'text'; text: string };

function parseLine(line: string): ScheduleLine {
  const [name, days, time, ...extraCells] = line.split('|').map((cell) => cell.trim());
  return name && days !== undefined && time && extraCells.length === 0
    ? { kind: 'service', name, days, time }
    : { kind: 'text', text: line };
}

/** A line of the form "name | days | time" becomes columns; any other stays text. */
export function parseSchedule(schedule: string): ScheduleLine[] {
  return schedule
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseLine);
}
