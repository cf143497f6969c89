/** Every stated limit. Text limits count characters after trimming. */
export const LIMITS = {
  activeRepairs: 10,
  bookingDays: 14,
  slotMinutes: 30,
  spansPerDay: 4,
  closures: 60,
  turnaroundDays: 60,
  amountMinor: 2_000_000_000,
  jsonBodyBytes: 64 * 1024,
  pageSize: 100,
  feedWaitSeconds: 25,
  feedThreadLength: 50,
  emailChars: 254,
  nameChars: 80,
  addressChars: 200,
  phoneChars: 40,
  deviceFieldChars: 80,
  issueMinChars: 10,
  issueChars: 1000,
  noteChars: 500,
  messageChars: 2000,
  searchChars: 100,
} as const;

export const SIGN_IN = {
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  resendSeconds: 30,
  idleSessionDays: 30,
} as const;
