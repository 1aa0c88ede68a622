const REMINDER_ROUTE_PATTERNS = [
  /^\/prayers\/(morning|evening)$/,
  /^\/calendar\/\d{4}-\d{2}-\d{2}$/,
  /^\/requests\/new\?departed=[\w-]+$/,
];

/** On Android another app can supply the launch notification, so its route is not trusted. */
export function isReminderRoute(route: string): boolean {
  return REMINDER_ROUTE_PATTERNS.some((pattern) => pattern.test(route));
}
