/** For rare messages in code that comes with the first screen, before each country's spacing has. */
export const quotedPhone = (e164: string): string => e164;
