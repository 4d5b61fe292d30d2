const RealDate = Date;

/** Moves the phone's clock, which goes on running from there. Timers stay real. */
export function setPhoneClock(date) {
  const shift = date.getTime() - RealDate.now();
  globalThis.Date = class extends RealDate {
    constructor(...given) {
      super(...(given.length ? given : [RealDate.now() + shift]));
    }
    static now = () => RealDate.now() + shift;
  };
}

export function resetPhoneClock() {
  globalThis.Date = RealDate;
}
