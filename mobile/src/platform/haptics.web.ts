// A browser offers only a coarse buzz, which reads as an alert rather than as feedback.
const still = (): void => undefined;

export const haptics = { select: still, commit: still, success: still, failure: still };
