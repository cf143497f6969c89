import * as z from 'zod';

/** Every answer of the API names the version of its server's rules in this header. */
export const ZONE_RULES_HEADER = 'zone-rules';

const zoneSchema = z.object({
  names: z.array(z.string()).describe('The zones that keep this time'),
  changes: z.array(z.int()).describe('When their clocks change, in Unix seconds and in order'),
  offsets: z
    .array(z.string().regex(/^[+-]\d\d:\d\d$/))
    .describe('From UTC: until each of the changes, and then after the last'),
});
export type Zone = z.infer<typeof zoneSchema>;

export const zoneRulesSchema = z.object({
  version: z.string().describe('Of the IANA time zone database'),
  zones: z.array(zoneSchema),
});
export type ZoneRules = z.infer<typeof zoneRulesSchema>;

/** What Intl calls a zone. It knows some names that are not IANA's, such as PST. */
export function intlZoneName(name: string): string {
  try {
    // eslint-disable-next-line no-restricted-syntax -- Only the name is read.
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return name;
  }
}

export function findZone({ zones }: ZoneRules, name: string): Zone | undefined {
  const named = (wanted: string) =>
    zones.find(({ names }) => names.some((known) => known.toLowerCase() === wanted));
  return named(name.toLowerCase()) ?? named(intlZoneName(name).toLowerCase());
}

/** Whether two versions of the rules ever give a zone different times. */
export function zoneDiffers(name: string, ...versions: [ZoneRules, ZoneRules]): boolean {
  const [one, other] = versions.map((rules) =>
    JSON.stringify(findZone(rules, name), ['changes', 'offsets']),
  );
  return one !== other;
}
