import { phone } from './phone';

/** The phone's zone. As under Hermes, `Date` does not follow it, and a formatter keeps the one that it was made in. */
export const clock = phone.state(() => ({ zone: 'Asia/Kathmandu' }));

const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = function (locale, options) {
  return new DateTimeFormat(locale, { ...options, timeZone: options?.timeZone ?? clock.zone });
};
