/**
 * Moves the time that `Date` tells, which then runs on. Timers are left alone. The function is
 * also sent to browsers as text, so it uses nothing from outside itself.
 * @param {number} milliseconds
 */
export function shiftDate(milliseconds) {
  const Unshifted = globalThis.Date;
  const now = () => Unshifted.now() + milliseconds;

  // A subclass would not know the dates that the runtime makes as its own, and a proxy is slow.
  function Date(...given) {
    const date = given.length > 0 ? new Unshifted(...given) : new Unshifted(now());
    if (!new.target) return date.toString();
    return new.target === Date ? date : Object.setPrototypeOf(date, new.target.prototype);
  }

  Object.defineProperties(Date, Object.getOwnPropertyDescriptors(Unshifted));
  Date.now = now;
  globalThis.Date = Date.prototype.constructor = Date;
}
