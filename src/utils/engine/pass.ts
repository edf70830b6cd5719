import type { Faults } from '../planning/faults';
import type { AlarmErrorCode } from '../../../plugins/system-alarm';
import { type Database, StorageError } from '../storage/database';
import { createStoredReader, type Stored } from '../storage/stored';
import { afterChange, followTravel } from './calendars';
import { takeInJournal } from './takeInJournal';
import { type Command, judge } from './commands';
import { earlyEventsOf } from './earlyEvents';
import { lastDateToArm } from './manualArming';
import { changedTurn, hasClosed, plannedMorning } from './mornings';
import { errorCode, type PhoneStatus, readPhone } from './phoneStatus';
import { calendarInputs, planInputs } from './planInputs';
import type { EngineDevice } from './ports';
import { phoneReport, type Snapshot, statusOf } from './snapshot';
import { subscriptionStatus } from './subscriptionStatus';
import { unlocked } from './unlocked';
import { createYearPlanner, type Year } from './year';

export interface PassResult {
  snapshot: Snapshot;
  /** Why the command was refused. */
  errors: Faults | null;
}

/** While the date has another alarm, such as a nap, there is no morning for Undo to bring back. */
const upEarlyDate = (stored: Stored, phone: PhoneStatus) =>
  phone.finished.find(
    (each) =>
      each.how === 'upEarly' &&
      each.turn >= changedTurn(each.date, stored) &&
      !hasClosed(plannedMorning(each, stored, phone), phone),
  )?.date ?? null;

/** The one path for a tap, a launch, an alarm event and the background task. Any step can be repeated. */
export function createPass(device: EngineDevice, hasAskedForAlarms: () => boolean) {
  const readStored = createStoredReader();
  const planYear = createYearPlanner();
  let canSave = true;
  let lastRead: { db: Database; today: string; stored: Stored } | null = null;

  const load = (db: Database, phone: PhoneStatus) => readStored(db, phone.now.date);

  /**
   * Past mornings are finished before the input is judged, so that an edit cannot rewrite them. If
   * nothing can be written, the pass goes on from memory, and the journal waits for the next.
   */
  async function commit(
    db: Database,
    phone: PhoneStatus,
    command?: Command,
  ): Promise<{ stored: Stored; errors: Faults | null }> {
    const today = phone.now.date;
    // Nobody else writes, so a tap starts from what the last pass left. A refresh reads the disk.
    const known = command && lastRead?.db === db && lastRead.today === today ? lastRead.stored : null;
    lastRead = null;
    const caughtUp = takeInJournal(known ?? (await load(db, phone)), phone);
    const verdict = command && judge(command, caughtUp.stored, phone);
    const input = verdict && 'write' in verdict ? verdict : null;
    const changes = [followTravel(caughtUp.stored, phone), input].filter((change) => change !== null);
    const errors = verdict && 'errors' in verdict ? verdict.errors : null;
    let { stored } = caughtUp;
    try {
      if (caughtUp.write || changes.length > 0) {
        await db.withTransactionAsync(async () => {
          await caughtUp.write?.(db);
          for (const { write, cause } of changes) {
            await write(db);
            const changed = await afterChange(db, {
              before: stored,
              cause,
              phone,
              load: () => load(db, phone),
            });
            const edited = takeInJournal(changed, phone, { isEdited: true });
            await edited.write?.(db);
            stored = edited.stored;
          }
        });
        canSave = true;
      }
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      canSave = false;
      return { stored: caughtUp.stored, errors: input ? { form: 'notSaved' } : errors };
    }
    lastRead = { db, today, stored };
    const newest = phone.journal.at(-1);
    // If this fails, the journal mark keeps the entries from being copied twice.
    if (newest) await device.alarm.acknowledge(newest.id).catch(() => {});
    return { stored, errors };
  }

  /** Gives the module the list, or takes its list away, unless it already has the right one. */
  async function reconcile(year: Year | null, armThrough: string | null, phone: PhoneStatus) {
    const isRight = year
      ? phone.list?.key === year.fingerprint && phone.list.armThrough === armThrough
      : !phone.list && !phone.alarm;
    if (isRight) return { phone, refusal: null };
    const call = year
      ? device.alarm.schedule({ ...year.list, key: year.fingerprint, armThrough })
      : device.alarm.cancel();
    const refusal = await call.then(() => null, errorCode);
    return { phone: await readPhone(device), refusal };
  }

  return async function runPass(db: Database, command?: Command): Promise<PassResult> {
    const before = await readPhone(device, { withJournal: true });
    const { stored, errors } = await commit(db, before, command);
    const { contexts, dayKinds, rules, settings, calendarSources, phoneState } = stored;
    const { progress, onboardingDone, announced, entitlement } = phoneState;
    const features = unlocked(
      { hasStore: device.hasStore, earlyUser: settings.earlyUser, entitlement },
      before.now.epochMs,
    );
    const year = progress && planYear(stored, progress, before);
    const armThrough =
      year && !features.backgroundArming
        ? lastDateToArm(year, progress, before, device.isInUse(), entitlement)
        : null;
    const allowing = device.alarm.permissionStatus().catch(() => null);
    // A restore on the first screen gives a plan before onboarding asks for the permission. Given the list
    // then, the module would notify "Alarm not armed".
    const isYetToAsk = !onboardingDone && !before.list && !hasAskedForAlarms();
    const withholdsList = isYetToAsk && ((await allowing) ?? 'granted') !== 'granted';
    const { phone, refusal } = await reconcile(withholdsList ? null : year, armThrough, before);
    const permission = (await allowing) ?? 'undetermined';
    const wantsAlarm = year?.plans.some(({ wakeMinutes }) => wakeMinutes !== null);
    const unarmed: AlarmErrorCode | null = wantsAlarm && !phone.alarm ? 'ERR_ALARM_REFUSED' : null;
    const snapshot: Snapshot = {
      ...phoneReport(phone),
      ...{ contexts, dayKinds, rules, settings, onboardingDone, announced, entitlement, permission, canSave },
      calendarSources,
      disconnectedCalendars: phoneState.disconnectedCalendars,
      calendars: calendarInputs(stored),
      subscription: subscriptionStatus(entitlement, features, phone.now),
      unlocked: features,
      morning: progress && { ...progress.open, status: statusOf(progress.open, phone.alarm) },
      plans: year?.plans ?? [],
      inputs: year?.inputs ?? planInputs(stored, [], phone),
      changes: year?.changes ?? {},
      earlyEvents: earlyEventsOf(year?.plans ?? [], stored, phone),
      earlyNotices: phoneState.earlyNotices,
      upEarly: progress && upEarlyDate(stored, phone),
      missed: phone.missed,
      armThrough: phone.list?.armThrough ?? null,
      alarmError: refusal ?? phone.error ?? unarmed,
      hindrances: phone.hindrances,
    };
    return { snapshot, errors };
  };
}
