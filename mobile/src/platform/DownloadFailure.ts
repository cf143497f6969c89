/** A browser could not fetch a part of the app, and may be able to later. */
export class DownloadFailure extends Error {}
