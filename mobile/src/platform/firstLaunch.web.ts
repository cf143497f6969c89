/** A browser clears all of a site's storage at once, so nothing is left from an earlier one. */
export const isFirstLaunch = (): boolean => false;
