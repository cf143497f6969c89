import { WEEKDAYS, type Hours, type Span, type Weekday } from '@mendlane/domain';

/** Reads hours as a shop's door has them: `mon-fri 09:00-13:00 14:00-18:00; sat 10:00-14:00`. */
export function readHours(sign: string): Hours {
  const hours: Hours = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };
  for (const line of sign.split('; ')) {
    const [days = '', ...spans] = line.split(' ');
    const [first = 0, last = first] = days
      .split('-')
      .map((day) => WEEKDAYS.indexOf(day as Weekday));
    for (const day of WEEKDAYS.slice(first, last + 1)) {
      hours[day] = spans.map((span) => span.split('-') as Span);
    }
  }
  return hours;
}
