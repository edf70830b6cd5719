import { rrulestr } from 'rrule';

import { icsEvent, icsFile } from '../../testing/fakes/calendarFiles';
import { readCalendarFile } from './file';

/** The phone is an hour east of UTC. */
const PERIOD = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01'), offsetAt: () => 60 };

const written = (at, allDay) => new Date(at).toISOString().slice(5, allDay ? 10 : 16);
const eventsOf = async (file, signal = new AbortController().signal) =>
  readCalendarFile(file).events(PERIOD, signal);
const lineOf = ({ start, end, allDay, title, problem }) =>
  `${Number.isNaN(start) ? problem : `${written(start, allDay)} ${written(end, allDay)}`} ${title}`.trim();
const linesOf = async (file) => (await eventsOf(file)).map(lineOf).sort();
const read = (...events) => linesOf(icsFile(events));
const firstWords = (lines) => lines.map((line) => line.split(' ')[0]);
const starts = async (...events) => firstWords(await read(...events));
const copies = (count, event) => Array(count).fill(event);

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
    ['30 February', ['DTSTART:20270230T180000Z'], 'malformed'],
    ['a word', ['DTSTART:20270115T180000Z', 'DTEND:soon'], 'malformed'],
    ['an offset after the time', ['DTSTART:20270115T180000+0900'], 'malformed'],
    ['lower case', ['dtstart:20270115t180000z'], '01-15T18:00 01-15T18:00'],
    ['no start', ['SEQUENCE:0'], 'malformed'],
  ])('%s', async (_, lines, expected) => expect(await read(lines)).toEqual([expected]));

  test.each([
    ['America/Vancouver', '07-16T01:00'],
    ['/example.org/2027_1/Europe/Paris', '07-15T16:00'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '07-15T22:00'],
    ['"(GMT+01:00) Amsterdam, Berlin, Bern"', '07-15T16:00'],
    ['Pacific Standard Time', '07-16T01:00'],
    ['W. Europe Standard Time', '07-15T16:00'],
    ['GMT Standard Time', '07-15T17:00'],
    ['"(GMT) Greenwich Mean Time : Dublin, Edinburgh, Lisbon, London"', '07-15T17:00'],
    ['"(GMT +10:00)"', '07-15T08:00'],
    ['GMT-0330', '07-15T21:30'],
    ['UTC', '07-15T18:00'],
    ['"(UTC-07:00) La Paz"', '07-16T01:00'],
    ['"(UTC+05:45) Somewhere"', '07-15T12:15'],
  ])('the undefined zone %s', async (zone, expected) => {
    expect(await starts([`DTSTART;TZID=${zone}:20270715T180000`])).toEqual([expected]);
  });

  test.each(['Home time', 'BST'])('the zone %s is not guessed', async (zone) => {
    expect(await read([`DTSTART;TZID=${zone}:20270715T180000`])).toEqual(['unknownZone']);
  });

  test('before the first change that a zone defines, it has the offset that the change is from', async () => {
    const zone = [
      ...['BEGIN:VTIMEZONE', 'TZID:Home\\, east', 'BEGIN:DAYLIGHT', 'DTSTART:20270314T020000'],
      ...['TZOFFSETFROM:-0500', 'TZOFFSETTO:-0400', 'END:DAYLIGHT', 'END:VTIMEZONE'],
    ];
    const stays = ['0115', '0715'].map((day) => [`DTSTART;TZID="Home, east":2027${day}T180000`]);
    expect(firstWords(await linesOf(icsFile(stays, zone)))).toEqual(['01-15T23:00', '07-15T22:00']);
  });

  test('a zone whose rule never matches does not hang', async () => {
    const zone = WINDOWS_BERLIN.map((line) =>
      line.replace('YEARLY;BYDAY=-1SU;BYMONTH=3', 'DAILY;BYMONTH=2;BYMONTHDAY=30'),
    );
    const stay = ['DTSTART;TZID=W. Europe Standard Time:20270115T180000'];
    expect(firstWords(await linesOf(icsFile([stay], zone)))).toEqual(['01-15T17:00']);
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

  test('keep their wall time across a clock change, in a zone that the file defines', async () => {
    const event = [
      'DTSTART;TZID=W. Europe Standard Time:20270320T180000',
      'RRULE:FREQ=WEEKLY;UNTIL=20270403T160000Z',
    ];
    expect(firstWords(await linesOf(icsFile([event], WINDOWS_BERLIN)))).toEqual([
      '03-20T17:00',
      '03-27T17:00',
      '04-03T16:00',
    ]);
  });

  test('with dates left out and added', async () => {
    const more = [
      'EXDATE:20270108T180000Z,20270115T180000Z',
      'EXDATE;VALUE=DATE:20270122',
      'RDATE:20270301T090000Z',
    ];
    expect(await starts([...weekly, ...more])).toEqual(['01-01T18:00', '03-01T09:00']);
  });

  test('a change applies to its own series alone, wherever it stands in the file', async () => {
    const moved = change(':20270108T180000Z', 'SUMMARY:Moved', 'DTSTART:20270109T100000Z');
    const cancelled = change(';TZID=Europe/Paris:20270115T190000', 'STATUS:CANCELLED');
    const other = ['UID:b', 'SUMMARY:Gym', 'DTSTART:20270108T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=1'];
    expect(await read(moved, other, weekly, cancelled)).toEqual([
      '01-01T18:00 01-01T19:00 Kids',
      '01-08T18:00 01-08T18:00 Gym',
      '01-09T10:00 01-09T11:00 Moved',
      '01-22T18:00 01-22T19:00 Kids',
    ]);
  });

  test('a change to this and all later ones', async () => {
    const later = change(';RANGE=THISANDFUTURE:20270115T180000Z', 'DTSTART:20270116T180000Z');
    expect(await starts(weekly, later)).toEqual(['01-01T18:00', '01-08T18:00', '01-16T18:00', '01-23T18:00']);
  });

  test('an all-day series is moved by a local midnight', async () => {
    const days = ['UID:a', 'DTSTART;VALUE=DATE:20270701', 'RRULE:FREQ=WEEKLY;COUNT=2'];
    const moved = [
      'UID:a',
      'RECURRENCE-ID;TZID=W. Europe Standard Time:20270708T000000',
      'DTSTART;VALUE=DATE:20270709',
    ];
    expect(await linesOf(icsFile([days, moved], WINDOWS_BERLIN))).toEqual(['07-01 07-02', '07-09 07-10']);
  });

  test.each([
    '20270703',
    '20270702T220000Z',
    '20270703T070000Z',
    '20270703T235959Z',
    '20270704T065959Z',
    '20270703T235959',
  ])('an all-day series until %s ends on 3 July', async (until) =>
    expect((await starts(['DTSTART;VALUE=DATE:20270701', `RRULE:FREQ=DAILY;UNTIL=${until}`])).at(-1)).toBe(
      '07-03',
    ),
  );

  test('one from long ago gives the period’s, with the stay that runs into it', async () => {
    const all = await read(['DTSTART;VALUE=DATE:19991225', 'DTEND;VALUE=DATE:20000105', 'RRULE:FREQ=YEARLY']);
    expect(all).toEqual(['12-25 01-05', '12-25 01-05']);
  });

  test('a change to all later ones brings in those that it moves from outside the period', async () => {
    const old = ['UID:a', 'DTSTART:20261201T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=3'];
    const later = change(';RANGE=THISANDFUTURE:20261208T180000Z', 'DTSTART:20270105T180000Z');
    expect(await starts(old, later)).toEqual(['01-05T18:00', '01-12T18:00']);
  });

  test('a cancelled series takes its changes with it', async () => {
    expect(
      await read([...weekly, 'STATUS:CANCELLED'], change(':20270108T180000Z', 'DTSTART:20270109T100000Z')),
    ).toEqual([]);
  });

  test('of two revisions of a series or a change, the higher SEQUENCE counts, in either order', async () => {
    const revisions = [
      ['UID:a', 'SEQUENCE:1', 'DTSTART:20270301T180000Z'],
      [...weekly, 'SEQUENCE:2'],
      change(':20270108T180000Z', 'SEQUENCE:10', 'DTSTART:20270110T180000Z'),
      change(':20270108T180000Z', 'SEQUENCE:9', 'DTSTART:20270109T180000Z'),
    ];
    const expected = ['01-01T18:00', '01-10T18:00', '01-15T18:00', '01-22T18:00'];
    expect([await starts(...revisions), await starts(...revisions.reverse())]).toEqual([expected, expected]);
  });

  test('events that share a UID and a SEQUENCE all count', async () => {
    const events = ['0301', '0401'].map((day) => ['UID:a', `DTSTART:2027${day}`]);
    expect(await starts(...events)).toEqual(['03-01', '04-01']);
  });

  test.each(['20270306T090000Z', 'P5D'])(
    'an added period that ends with %s has its own five days',
    async (end) => {
      expect(await read([...weekly, `RDATE;VALUE=PERIOD:20270301T090000Z/${end}`])).toContain(
        '03-01T09:00 03-06T09:00 Kids',
      );
    },
  );

  test('dates left out by a rule, or on a line that was wrapped by hand, stay out', async () => {
    const leftOut = ['EXRULE:FREQ=MONTHLY', 'EXDATE:20270108T180000Z,', '20270115T180000Z'];
    expect(await starts([...weekly, ...leftOut])).toEqual(['01-22T18:00']);
  });
});

describe('rules', () => {
  const daysOf = (rule, start = '20270101') => starts([`DTSTART;VALUE=DATE:${start}`, `RRULE:${rule}`]);

  test.each([
    ['FREQ=WEEKLY;COUNT=-1;UNTIL=20270115', ['01-01', '01-08', '01-15']],
    ['FREQ=WEEKLY;COUNT=9;UNTIL=20270108', ['01-01', '01-08']],
    ['freq=weekly; byday=fr, sa; count=2; X-MINE=1;', ['01-01', '01-02']],
    ['', ['01-01']],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
    ['FREQ=HOURLY;INTERVAL=2;BYHOUR=1', []],
  ])('the rule "%s" gives %j', async (rule, days) => expect(await daysOf(rule)).toEqual(days));

  test.each([
    'FREQ=YEARLY;BYWEEKNO=2,4,6;BYDAY=FR',
    'FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=-1',
    'FREQ=MONTHLY;BYMONTH=1,6,9;COUNT=5',
    'FREQ=MONTHLY;BYDAY=1FR,3FR,5FR',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR,SA,SU;WKST=SU',
  ])('%s gives the days that the rrule library gives', async (rule) => {
    // The app differs from rrule in three corners: a weekly BYSETPOS counts from the start of the first week, a
    // numbered week stays whole across New Year, and BYWEEKNO without BYDAY means the weekday of DTSTART.
    const days = rrulestr(`DTSTART:20260109T000000Z\nRRULE:${rule}`).between(
      new Date(PERIOD.start),
      new Date(PERIOD.end),
      true,
    );
    expect(days.length).toBeGreaterThan(1);
    expect(await daysOf(rule, '20260109')).toEqual(days.map((day) => written(day, true)));
  });
});

describe('a faulty event', () => {
  const GOOD = icsEvent('Kids', '2027-01-15', '2027-01-16');

  test.each([
    'EXDATE:soon',
    'EXDATE;TZID="Home:20270108T180000',
    'RDATE:20270230T180000Z',
    'DURATION:2 days',
    'RRULE:FREQ=FORTNIGHTLY',
    'RRULE:FREQ=WEEKLY;INTERVAL=0',
    'RRULE:FREQ=WEEKLY;INTERVALL=2',
    'RRULE:FREQ=WEEKLY;UNTIL=June',
    'RRULE:FREQ=WEEKLY;UNTIL=',
    'RRULE:FREQ=MONTHLY;BYMONTH=13',
    'RRULE:FREQ=SECONDLY',
    'RRULE:FREQ=MINUTELY;INTERVAL=2;BYMINUTE=1',
  ])('with %s keeps its title and has no times, and the rest of the file is read', async (line) => {
    expect(await read(['SUMMARY:Gym', 'DTSTART:20270101T180000Z', line], GOOD)).toEqual([
      '01-15 01-16 Kids',
      'malformed Gym',
    ]);
  });

  test('that changes an unreadable date makes its series unreadable too', async () => {
    const series = ['UID:a', 'SUMMARY:Kids', 'DTSTART:20270101', 'RRULE:FREQ=WEEKLY'];
    expect(await read(series, ['UID:a', 'RECURRENCE-ID:soon', 'STATUS:CANCELLED'])).toEqual([
      'malformed Kids',
    ]);
  });

  test('is read all the same if the fault is in a line that is not needed', async () => {
    const faults = ['DESCRIPTION:Bring', 'the boots', 'X-PLACE;NAME="open:1', 'ATTENDEE;CN'];
    expect(await read([...GOOD, ...faults])).toEqual(['01-15 01-16 Kids']);
  });
});

describe('limits', () => {
  const FINISHED = ['DTSTART:20170106T180000Z', 'RRULE:FREQ=WEEKLY;COUNT=20'];

  test('10,000 finished weekly series and 100 rules that never match are read', async () => {
    const never = ['DTSTART:20260101T180000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'];
    const file = icsFile([...copies(10_000, FINISHED), ...copies(100, never), ['DTSTART:20270115']]);
    expect(await linesOf(file)).toEqual(['01-15 01-16']);
  }, 60_000);

  test('rules that are each within their own limit of work are refused together', async () => {
    const costly = ['DTSTART:20000101T180000Z', 'RRULE:FREQ=DAILY;COUNT=4200'];
    expect(await read(costly)).toEqual([]);
    await expect(eventsOf(icsFile(copies(200, costly)))).rejects.toMatchObject({ problem: 'tooBig' });
  }, 60_000);

  test('over 20,000 occurrences are refused', async () => {
    const daily = ['DTSTART:20270101', 'RRULE:FREQ=DAILY'];
    await expect(eventsOf(icsFile(copies(55, daily)))).rejects.toMatchObject({ problem: 'tooMany' });
  });

  test('a long read lets other tasks run, and stops when one of them cancels it', async () => {
    const controller = new AbortController();
    const file = icsFile(copies(10_000, FINISHED));
    setTimeout(() => controller.abort());
    await expect(eventsOf(file, controller.signal)).rejects.toMatchObject({ problem: 'timedOut' });
  });
});

describe('cancelled and declined events', () => {
  const guest = (name, answer) => `ATTENDEE;PARTSTAT=${answer}:mailto:${name}@example.com`;
  const organiser = (name) => `ORGANIZER:mailto:${name}@example.com`;

  test.each([
    ['a tentative event counts', 'Family', ['STATUS:TENTATIVE'], 1],
    ['a cancelled event does not count', 'Family', ['STATUS:cancelled'], 0],
    [
      'an event that the owner declined does not count',
      'me@example.com',
      [guest('ME', 'DECLINED'), guest('sam', 'ACCEPTED')],
      0,
    ],
    [
      'an event that another guest declined counts',
      'me@example.com',
      [guest('me', 'ACCEPTED'), guest('sam', 'DECLINED')],
      1,
    ],
    [
      'the owner’s event counts when its one guest declines',
      'me@example.com',
      [organiser('me'), guest('sam', 'DECLINED')],
      1,
    ],
    [
      'with no owner known, an event counts when its one guest declines',
      'Family',
      [organiser('me'), guest('sam', 'DECLINED')],
      1,
    ],
    [
      'an event that everyone named has declined does not count',
      'Family',
      [organiser('me'), guest('me', 'DECLINED')],
      0,
    ],
  ])('%s', async (_, name, lines, count) => {
    const event = icsEvent('Kids', '2027-01-15', '2027-01-16', ...lines);
    expect(await eventsOf(icsFile([event], [`X-WR-CALNAME:${name}`]))).toHaveLength(count);
  });
});

test('a reminder’s title and duration are not taken for its event’s', async () => {
  const reminder = ['BEGIN:VALARM', 'SUMMARY:Reminder', 'DURATION:PT5M', 'END:VALARM'];
  expect(await read([...reminder, 'SUMMARY:Kids', 'DTSTART:20270115T180000Z'])).toEqual([
    '01-15T18:00 01-15T18:00 Kids',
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
  ])('reads the same with %s', async (_, bytes) => {
    expect([readCalendarFile(bytes).title, await linesOf(bytes)]).toEqual([
      'Family',
      ['01-15 01-16 Zoë, Sam'],
    ]);
  });

  test.each([
    ['empty', Buffer.alloc(0)],
    ['a picture', Buffer.from('89504e470d0a1a0a', 'hex')],
    ['a contact', Buffer.from('BEGIN:VCARD\r\nVERSION:4.0\r\nEND:VCARD')],
    ['cut short', file.subarray(0, file.indexOf('END:VCALENDAR'))],
    ['missing the end of an event', edited((text) => text.replace('END:VEVENT', ''))],
    ['not UTF-8', Buffer.from(file.toString(), 'latin1')],
  ])('is refused if it is %s', async (_, bytes) =>
    expect(eventsOf(bytes)).rejects.toMatchObject({ problem: 'notCalendar' }),
  );
});
