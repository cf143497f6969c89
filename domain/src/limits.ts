/** Every stated limit. Text limits count characters after trimming. */
export const LIMITS = {
  activeRepairs: 10,
  bookingsPerDay: 30,
  savedDevices: 50,
  serialChanges: 20,
  addedRepairs: 30,
  shares: 10,
  shareDays: 30,
  serialTries: 10,
  serialTriesPerLink: 50,
  bookingDays: 14,
  slotMinutes: 30,
  spansPerDay: 4,
  closures: 60,
  turnaroundDays: 60,
  prices: 2000,
  priceMinutes: 60 * 24 * 60,
  priceListBytes: 2 * 1024 * 1024,
  priceFileBytes: 1024 * 1024,
  priceFileLines: 5000,
  priceFaultsNamed: 50,
  shopPhotos: 6,
  aboutChars: 600,
  websiteChars: 200,
  measuredRepairsMin: 5,
  measuredRepairs: 50,
  replacedPriceDays: 7,
  replacedPriceLists: 100,
  nearbyKm: 50,
  nearbyCount: 100,
  searchKm: 200,
  sitemapShops: 10_000,
  lines: 30,
  warrantyDays: 3650,
  warrantyReminderDays: 7,
  warrantyMonths: 120,
  payments: 20,
  taxDecimals: 4,
  messagesPerSide: 500,
  eventsPerSide: 100,
  addendaPerSide: 20,
  staffNotes: 50,
  savedReplies: 30,
  replyTitleChars: 30,
  unclaimedDays: 30,
  reportYears: 10,
  photos: 4,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 50_000_000,
  photoSide: 1600,
  thumbnailSide: 480,
  uploadsAtOnce: 8,
  uploadsPerDay: 1000,
  loosePhotos: 40,
  loosePhotoHours: 24,
  dataDownloadsPerHour: 5,
  downloadsAtOnce: 2,
  pdfsAtOnce: 8,
  pdfThreadChars: 2_000_000,
  pdfLines: 8000,
  newTilesAtOnce: 200,
  streamsPerConnection: 100,
  /** Waiting in one process, for a connection or for the event loop. */
  backlogCalls: 100,
  heldCallsPerSession: 20,
  readyByDays: 365,
  amountMinor: 10_000_000_000_000,
  jsonBodyBytes: 64 * 1024,
  pageSize: 100,
  feedWaitSeconds: 25,
  feedThreadLength: 50,
  readMarks: 500,
  emailChars: 254,
  nameChars: 80,
  addressChars: 200,
  phoneChars: 40,
  deviceFieldChars: 80,
  issueMinChars: 10,
  issueChars: 1000,
  lineChars: 120,
  summaryChars: 300,
  taxLabelChars: 30,
  taxNumberChars: 40,
  termsChars: 2000,
  noteChars: 500,
  messageChars: 2000,
  searchChars: 100,
} as const;

/** An account's calls of each kind. They are counted apart, so that too many of one stop no other. */
export const RATES = {
  reads: { burst: 500, perSecond: 50 },
  writes: { burst: 100, perSecond: 5 },
  moves: { burst: 100, perSecond: 5 },
  exports: { burst: 30, perSecond: 1 },
  tiles: { burst: 500, perSecond: 50 },
  appFiles: { burst: 500, perSecond: 50 },
} as const;

/** Many people can be signed out behind one address, so a network has this many times as much. */
export const NETWORK_RATE_FACTOR = 2;

export const REVIEWS = {
  chars: 1000,
  /** After collection: how long one can be written, and how long the app asks for it. */
  days: 90,
  requestDays: 14,
} as const;

export const TEAM = {
  /** Members and invites together. */
  size: 50,
  inviteDays: 7,
  /** How long an expired invite is kept, to be sent again. */
  expiredInviteDays: 30,
  mailsPerDay: 50,
  mailsPerDayUnapproved: 10,
  mailsPerAddress: 3,
} as const;

export const WALK_IN = {
  /** A shop's entries in a day. */
  perDay: 500,
  /** A shop's update e-mails to one typed address in a day. Its links have the limits of invites. */
  updatesPerAddress: 10,
  /** Past customers in one answer, and the devices of each. */
  matches: 5,
  devices: 12,
  offers: 20,
} as const;

/** Days from a deletion to its erasure: usually, and while a device is still at a shop. */
export const ERASURE = { days: 7, latestDays: 28 } as const;

export const SIGN_IN = {
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  resendSeconds: 30,
  repeatMinutes: 5,
  endedSessionDays: 90,
  idleSessionDays: 30,
  borrowedIdleMinutes: 30,
  borrowedHours: 4,
  sessions: 50,
} as const;
