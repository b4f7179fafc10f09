const DEFAULT_EMERGENCY_NUMBER = '112';

/** `hours` is set only where a source states them. `emergencyNumber` defaults to 112. */
const CRISIS_CONTACTS_BY_COUNTRY = {
  AU: { lines: [{ number: '13 11 14', hours: 'allDay' }], emergencyNumber: '000' },
  AT: { lines: [{ number: '142', hours: 'allDay' }] },
  BE: { lines: [{ number: '0800 32 123' }] },
  CA: { lines: [{ number: '988', hours: 'allDay' }], emergencyNumber: '911' },
  DK: { lines: [{ number: '70 201 201', hours: 'limitedHours' }] },
  FR: { lines: [{ number: '3114', hours: 'allDay' }] },
  DE: {
    lines: [
      { number: '0800 111 0 111', hours: 'allDay' },
      { number: '0800 111 0 222', hours: 'allDay' },
    ],
  },
  GR: { lines: [{ number: '1018' }] },
  IE: { lines: [{ number: '116 123' }, { number: '1800 247 247', hours: 'allDay' }] },
  IT: { lines: [{ number: '02 2327 2327', hours: 'limitedHours' }] },
  LU: { lines: [{ number: '45 45 45', hours: 'limitedHours' }] },
  MT: { lines: [{ number: '1579', hours: 'allDay' }] },
  NL: { lines: [{ number: '113' }] },
  NO: { lines: [{ number: '116 123', hours: 'allDay' }], emergencyNumber: '113' },
  PL: { lines: [{ number: '800 70 2222', hours: 'allDay' }] },
  PT: { lines: [{ number: '1411', hours: 'allDay' }] },
  ES: { lines: [{ number: '024', hours: 'allDay' }] },
  SE: { lines: [{ number: '90101', hours: 'allDay' }] },
  CH: { lines: [{ number: '143', hours: 'allDay' }] },
  GB: { lines: [{ number: '116 123' }], emergencyNumber: '999' },
  US: { lines: [{ number: '988', hours: 'allDay' }], emergencyNumber: '911' },
};

export const CRISIS_COUNTRIES = Object.keys(CRISIS_CONTACTS_BY_COUNTRY);

/** The ISO 3166 code for an unspecified region. */
export const OTHER_COUNTRY = 'ZZ';

/** Returns the `{ lines, emergencyNumber }` of `country`. An unlisted country has no lines. */
export function getCrisisContacts(country) {
  return {
    lines: [],
    emergencyNumber: DEFAULT_EMERGENCY_NUMBER,
    ...CRISIS_CONTACTS_BY_COUNTRY[country],
  };
}
