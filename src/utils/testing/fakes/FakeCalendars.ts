import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { CalendarPorts } from '../../calendars';
import type { Step } from './step';

export class FakeCalendars {
  constructor(readonly system: FakeSystem) {}

  ports = (_step: Step): CalendarPorts => ({});
}
