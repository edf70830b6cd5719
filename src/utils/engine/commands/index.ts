import type { EarlyEvent } from '../../planning/earlyEvents';
import { renumbered, withRuleMoved, withRuleSwitched } from '../../planning/ruleOrder';
import type { Context, RuleDraft } from '../../planning/types';
import type { FoundLink } from '../../storage/calendars';
import type { Entitlement, Settings } from '../../storage/schema';
import { savePhoneState, type Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import {
  type CalendarReading,
  type Connecting,
  judgeConnect,
  judgeDisconnect,
  judgeReadings,
} from './calendars';
import { type ChangeRequest, judgeChange, judgeKinds, judgeWayBack, type WayBack } from './changes';
import { type DayKindRequest, judgeDayKindAndRule, judgeDeleteDayKind } from './dayKinds';
import { judgeKeep, judgeWatch } from './earlyEvents';
import { judgePattern, judgePatternEdit } from './patterns';
import { type HolidaysRequest, judgePublicHolidays } from './publicHolidays';
import { havingRules, judgeContext, judgeDeleteContext, judgeRule, judgeSettings } from './records';
import type { Verdict } from './verdict';

/** Every command can be repeated, so a double tap changes nothing the second time. */
export type Command =
  | { type: 'saveContext'; context: Context }
  | { type: 'deleteContext'; id: string }
  | ({ type: 'saveDayKind' } & DayKindRequest)
  | { type: 'deleteDayKind'; id: string }
  | ({ type: 'savePublicHolidays' } & HolidaysRequest)
  /** With what its link has `found`, a new link never passes through being unread. */
  | { type: 'saveRule'; rule: RuleDraft; found?: FoundLink[] }
  | { type: 'switchRule'; id: string; enabled: boolean }
  | { type: 'deleteRule'; id: string }
  | { type: 'moveRule'; id: string; index: number }
  /** These rules take the place of the repeating ones, from this morning on. */
  | { type: 'choosePattern'; rules: RuleDraft[]; from: string; found?: FoundLink[] }
  /** These rules take the place of a saved pattern's. With none, it is deleted. */
  | { type: 'editPattern'; oldIds: string[]; rules: RuleDraft[]; found?: FoundLink[] }
  | ({ type: 'change' } & ChangeRequest)
  /** The kind part of several mornings' changes, by date. */
  | { type: 'changeKinds'; dayKindIds: Record<string, string | null> }
  | { type: WayBack; date: string }
  | { type: 'changeSettings'; change: Partial<Settings> }
  | { type: 'noteEntitlement'; entitlement: Omit<Entitlement, 'heardAt'> }
  | ({ type: 'connectCalendar' } & Connecting)
  /** `askedAt` is when the user asked for the sync, and null if nobody did. */
  | { type: 'noteCalendars'; readings: CalendarReading[]; askedAt: number | null }
  | { type: 'disconnectCalendar'; id: string }
  | { type: 'watchCalendar'; id: string; isWatched: boolean }
  /** The alarm stays as it is, and this event is no longer warned of. */
  | { type: 'keepDespite'; event: EarlyEvent }
  | { type: 'finishOnboarding' };

/** Refuses a command with its reasons, or gives the write that carries it out. */
export function judge(command: Command, stored: Stored, phone: PhoneStatus): Verdict {
  const { rules } = stored;
  switch (command.type) {
    case 'saveContext':
      return judgeContext(command.context, stored);
    case 'deleteContext':
      return judgeDeleteContext(command.id, stored);
    case 'saveDayKind':
      return judgeDayKindAndRule(command, stored, phone);
    case 'deleteDayKind':
      return judgeDeleteDayKind(command.id, stored);
    case 'savePublicHolidays':
      return judgePublicHolidays(command, stored);
    case 'saveRule':
      return judgeRule(command.rule, command.found ?? [], stored, phone);
    case 'switchRule':
      return havingRules(withRuleSwitched(rules, command.id, command.enabled));
    case 'deleteRule':
      return havingRules(renumbered(rules.filter(({ id }) => id !== command.id)));
    case 'moveRule':
      return havingRules(withRuleMoved(rules, command.id, command.index));
    case 'choosePattern':
      return judgePattern(command, stored, phone);
    case 'editPattern':
      return judgePatternEdit(command, stored);
    case 'change':
      return judgeChange(command, stored, phone);
    case 'changeKinds':
      return judgeKinds(command.dayKindIds, stored, phone);
    case 'undo':
    case 'putBack':
    case 'putBothBack':
      return judgeWayBack(command.type, command.date, stored, phone);
    case 'changeSettings':
      return judgeSettings(command.change);
    case 'noteEntitlement': {
      const entitlement = { ...command.entitlement, heardAt: phone.now.epochMs };
      return { write: (db) => savePhoneState(db, { entitlement }), cause: 'automatic' };
    }
    case 'connectCalendar':
      return judgeConnect(command, stored, phone);
    case 'noteCalendars':
      return judgeReadings(command.readings, command.askedAt, stored, phone);
    case 'disconnectCalendar':
      return judgeDisconnect(command.id);
    case 'watchCalendar':
      return judgeWatch(command.id, command.isWatched, stored);
    case 'keepDespite':
      return judgeKeep(command.event, stored, phone);
    case 'finishOnboarding':
      return { write: (db) => savePhoneState(db, { onboardingDone: true }) };
  }
}
