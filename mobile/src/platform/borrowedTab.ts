/** Only a browser can be borrowed. */
export const CAN_BORROW: boolean = false;

export const isBorrowed = (): boolean => false;

/** Where a borrowed tab keeps things, in place of the device's own storage. */
export const tabStorage = (): Storage | null => null;

export const setBorrowed: (borrowed: boolean) => void = () => undefined;

/** Starts the app anew, as a borrower's or as that of the computer's own user. */
export const restartTab: (borrowed: boolean) => void = () => undefined;

/** Has the browser ask before a borrowed tab closes with something unsent. Returns how to stop. */
export const guardUnsent: (hasUnsent: () => boolean) => () => void = () => () => undefined;
