import { resolve } from 'node:path';

import { fileLibrariesIn } from '../../testing/bundles';
import { connectFile, icsFile, linkCalendar, pickFile, setOnline } from '../../testing/fakes/calendarFiles';
import { previewSuite } from '../../testing/previewSuite';

const visit = previewSuite();

test('the marks that the phone bundles are searched for are all in the preview’s', () => {
  expect(fileLibrariesIn(resolve(__dirname, '../../../../dist'), 'web')).toEqual([
    'ical.js',
    'rrule-temporal',
    'windows-iana',
  ]);
});

test('a faulty event refuses the file only if a link matches it, and the alarm then stays', async () => {
  // 05:30 in Berlin is 04:30 in London, so the stay covers Tuesday's 04:00.
  const zone = 'TZID=W. Europe Standard Time';
  const kids = [
    'SUMMARY:Kids',
    `DTSTART;${zone}:20270104T180000`,
    `DTEND;${zone}:20270105T053000`,
    'RRULE:FREQ=WEEKLY',
  ];
  const gym = ['SUMMARY:Gym', 'DTSTART;TZID=Gym time:20270104T180000', 'RRULE:FREQ=SOMETIMES'];
  const user = await visit('2027-02-08T14:00:00Z');
  await setOnline(user, true);
  await user.setUpPlaces();
  await connectFile(user, icsFile([gym, kids]));
  await linkCalendar(user, 'B', { keyword: 'kids' });
  await user.sees('Marks 53 mornings', 'calendar-source');
  expect(await user.systemAlarm()).toBe('2027-02-09T06:15Z');
  await pickFile(user, icsFile([[...kids, 'EXDATE:soon']]));
  await user.sees('cannot be read', 'calendar-source');
  expect(await user.systemAlarm()).toBe('2027-02-09T06:15Z');
});
