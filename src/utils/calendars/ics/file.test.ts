import { icsEvent, icsFile } from '../../testing/fakes/calendarFiles';
import { readCalendarFile } from './file';

/** The phone is an hour east of UTC. */
const PERIOD = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01'), offsetAt: () => 60 };

const written = (at, allDay) =>
  Number.isNaN(at) ? 'NaN' : new Date(at).toISOString().slice(5, allDay ? 10 : 16);
const linesOf = (file) =>
  readCalendarFile(file)
    .events(PERIOD)
    .map(({ start, end, allDay, title }) =>
      `${written(start, allDay)} ${written(end, allDay)} ${title}`.trim(),
    )
    .sort();
const read = (...events) => linesOf(icsFile(events));
const starts = (...events) => read(...events).map((line) => line.split(' ')[0]);
const problemOf = (work) => {
  try {
    return work();
  } catch ({ problem }) {
    return problem;
  }
};

const WINDOWS_BERLIN = [
  ...['BEGIN:VTIMEZONE', 'TZID:W. Europe Standard Time'],
  ...['BEGIN:STANDARD', 'DTSTART:16010101T030000', 'TZOFFSETFROM:+0200', 'TZOFFSETTO:+0100'],
  ...['RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10', 'END:STANDARD'],
  ...['BEGIN:DAYLIGHT', 'DTSTART:16010101T020000', 'TZOFFSETFROM:+0100', 'TZOFFSETTO:+0200'],
  ...['RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3', 'END:DAYLIGHT', 'END:VTIMEZONE'],
];

describe('times', () => {
  test.each([
    ['UTC', ['DTSTART:20270115T180000Z', 'DTEND:20270117T180000Z'], '01-15T18:00 01-17T18:00'],
    ['no zone', ['DTSTART:20270115T180000', 'DURATION:PT14H'], '01-15T17:00 01-16T07:00'],
    ['no end', ['DTSTART:20270115T180000Z'], '01-15T18:00 01-15T18:00'],
    [
      'two zones',
      ['DTSTART;TZID=Asia/Tokyo:20270115T180000', 'DTEND;TZID=America/Lima:20270115T180000'],
      '01-15T09:00 01-15T23:00',
    ],
    ['days', ['DTSTART;VALUE=DATE:20270115', 'DTEND;VALUE=DATE:20270118'], '01-15 01-18'],
    ['a day without an end', ['DTSTART;VALUE=DATE:20270115'], '01-15 01-16'],
    [
      'a day that ends on itself',
      ['DTSTART;VALUE=DATE:20270115', 'DTEND;VALUE=DATE:20270115'],
      '01-15 01-16',
    ],
    ['days not marked as dates', ['DTSTART:20270115', 'DTEND:20270117'], '01-15 01-17'],
    [
      'Outlook’s days',
      ['DTSTART:20270714T220000Z', 'DTEND:20270716T220000Z', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
      '07-15 07-17',
    ],
    ['30 February', ['DTSTART:20270230T180000Z'], 'NaN NaN'],
    ['a word', ['DTSTART:20270115T180000Z', 'DTEND:soon'], 'NaN NaN'],
    ['no start', ['SEQUENCE:0'], 'NaN NaN'],
  ])('%s', (_, lines, expected) => expect(read(lines)).toEqual([expected]));

  test.each([
    ['America/Vancouver', '07-16T01:00'],
    ['/example.org/2027_1/Europe/Paris', '07-15T16:00'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '07-15T22:00'],
    ['"(GMT+01:00) Amsterdam, Berlin, Bern"', '07-15T16:00'],
    ['Pacific Standard Time', '07-16T01:00'],
    ['"(UTC+05:45) Somewhere"', '07-15T12:15'],
  ])('the undefined zone %s', (zone, expected) => {
    expect(starts([`DTSTART;TZID=${zone}:20270715T180000`])).toEqual([expected]);
  });

  test('a zone that nobody knows is refused, not guessed', () => {
    expect(problemOf(() => read(['DTSTART;TZID=Home time:20270715T180000']))).toBe('unknownZone');
  });
});

describe('series', () => {
  const weekly = [
    'UID:a',
    'SUMMARY:Kids',
    'DTSTART:20270101T180000Z',
    'DURATION:PT1H',
    'RRULE:FREQ=WEEKLY;COUNT=4',
  ];
  const change = (id, ...lines) => ['UID:a', `RECURRENCE-ID${id}`, 'DURATION:PT1H', ...lines];

  test('keep their wall time across a clock change, in a zone that the file defines', () => {
    const event = [
      'DTSTART;TZID=W. Europe Standard Time:20270320T180000',
      'RRULE:FREQ=WEEKLY;UNTIL=20270403T160000Z',
    ];
    expect(linesOf(icsFile([event], WINDOWS_BERLIN)).map((line) => line.slice(0, 11))).toEqual([
      '03-20T17:00',
      '03-27T17:00',
      '04-03T16:00',
    ]);
  });

  test('with dates left out and added', () => {
    const more = [
      'EXDATE:20270108T180000Z,20270115T180000Z',
      'EXDATE;VALUE=DATE:20270122',
      'RDATE:20270301T090000Z',
    ];
    expect(starts([...weekly, ...more])).toEqual(['01-01T18:00', '03-01T09:00']);
  });

  test('a change applies to its own series alone, wherever it stands in the file', () => {
    const moved = change(':20270108T180000Z', 'SUMMARY:Moved', 'DTSTART:20270109T100000Z');
    const cancelled = change(';TZID=Europe/Paris:20270115T190000', 'STATUS:CANCELLED');
    const other = ['UID:b', 'SUMMARY:Gym', 'DTSTART:20270108T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=1'];
    expect(read(moved, other, weekly, cancelled)).toEqual([
      '01-01T18:00 01-01T19:00 Kids',
      '01-08T18:00 01-08T18:00 Gym',
      '01-09T10:00 01-09T11:00 Moved',
      '01-22T18:00 01-22T19:00 Kids',
    ]);
  });

  test('a change to this and all later ones', () => {
    const later = change(';RANGE=THISANDFUTURE:20270115T180000Z', 'DTSTART:20270116T180000Z');
    expect(starts(weekly, later)).toEqual(['01-01T18:00', '01-08T18:00', '01-16T18:00', '01-23T18:00']);
  });

  test('an all-day series is moved by a local midnight', () => {
    const days = ['UID:a', 'DTSTART;VALUE=DATE:20270701', 'RRULE:FREQ=WEEKLY;COUNT=2'];
    const moved = [
      'UID:a',
      'RECURRENCE-ID;TZID=W. Europe Standard Time:20270708T000000',
      'DTSTART;VALUE=DATE:20270709',
    ];
    expect(linesOf(icsFile([days, moved], WINDOWS_BERLIN))).toEqual(['07-01 07-02', '07-09 07-10']);
  });

  test.each([
    '20270703',
    '20270702T220000Z',
    '20270703T070000Z',
    '20270703T235959Z',
    '20270704T065959Z',
    '20270703T235959',
  ])('an all-day series until %s ends on 3 July', (until) =>
    expect(starts(['DTSTART;VALUE=DATE:20270701', `RRULE:FREQ=DAILY;UNTIL=${until}`]).at(-1)).toBe('07-03'),
  );

  test('one from long ago gives the period’s, with the stay that runs into it', () => {
    const all = read(['DTSTART;VALUE=DATE:19991225', 'DTEND;VALUE=DATE:20000105', 'RRULE:FREQ=YEARLY']);
    expect(all).toEqual(['12-25 01-05', '12-25 01-05']);
  });

  test('one that never comes, or comes every second, does not hang', () => {
    expect(read(['DTSTART:20260101T180000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'])).toEqual([]);
    expect(problemOf(() => read(['DTSTART:20270101T180000Z', 'RRULE:FREQ=SECONDLY']))).toBe('tooMany');
  }, 30_000);
});

test('cancelled and declined events are left out', () => {
  const guest = (address, answer) => `ATTENDEE;PARTSTAT=${answer}:mailto:${address}`;
  const events = [
    ['Tentative', 'STATUS:TENTATIVE'],
    ['Cancelled', 'STATUS:cancelled'],
    ['I declined', guest('ME@example.com', 'DECLINED'), guest('sam@example.com', 'ACCEPTED')],
    ['Sam declined', guest('me@example.com', 'ACCEPTED'), guest('sam@example.com', 'DECLINED')],
    [
      'All declined',
      'ORGANIZER:mailto:sam@example.com',
      guest('sam@example.com', 'ACCEPTED'),
      guest('x@example.com', 'DECLINED'),
    ],
  ].map(([title, ...more]) => icsEvent(title, '2027-01-15', '2027-01-16', ...more));
  expect(linesOf(icsFile(events, ['X-WR-CALNAME:me@example.com']))).toEqual([
    '01-15 01-16 Sam declined',
    '01-15 01-16 Tentative',
  ]);
});

describe('the file', () => {
  const file = icsFile([icsEvent('Zoë\\, Sam', '2027-01-15', '2027-01-16')]);
  const edited = (edit) => Buffer.from(edit(file.toString()));
  const middleOfLetter = file.indexOf('ë') + 1;

  test.each([
    ['a byte order mark', edited((text) => `\ufeff${text}`)],
    ['line feeds', edited((text) => text.replaceAll('\r', ''))],
    ['carriage returns', edited((text) => text.replaceAll('\n', ''))],
    ['trailing spaces and empty lines', edited((text) => `\n${text.replaceAll('\r\n', ' \t\r\n\r\n')}`)],
    [
      'a fold inside a letter',
      Buffer.concat([file.subarray(0, middleOfLetter), Buffer.from('\r\n '), file.subarray(middleOfLetter)]),
    ],
    ['a second calendar after it', Buffer.concat([file, icsFile([])])],
  ])('reads the same with %s', (_, bytes) => {
    expect([readCalendarFile(bytes).title, linesOf(bytes)]).toEqual(['Family', ['01-15 01-16 Zoë, Sam']]);
  });

  test.each([
    ['empty', Buffer.alloc(0)],
    ['a picture', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['a contact', Buffer.from('BEGIN:VCARD\r\nVERSION:4.0\r\nEND:VCARD')],
    ['cut short', file.subarray(0, file.indexOf('END:VCALENDAR'))],
    ['not UTF-8', Buffer.from(file.toString(), 'latin1')],
  ])('is refused if it is %s', (_, bytes) =>
    expect(problemOf(() => readCalendarFile(bytes))).toBe('notCalendar'),
  );
});
