import { planMorning, strength } from '../planning/planMorning';
import { withRule, withRuleMoved } from '../planning/ruleOrder';
import { formatTime } from '../planning/time';
import type { Context, Decision, DecisionSource, Rule } from '../planning/types';
import {
  canDeleteContext,
  cleanName,
  cleanRule,
  type FieldErrors,
  hasErrors,
  isTimeOfDay,
  TOO_FEW_CONTEXTS,
  validateContext,
  validateRule,
} from '../planning/validation';
import type { Database } from '../storage/database';
import * as inputs from '../storage/inputs';
import { saveSettings, type Settings, type Stored } from '../storage/stored';
import { isOver } from './progress';
import { isSounding, type Reading } from './reading';

/** Every command can be repeated, so a double tap changes nothing the second time. */
export type Command =
  | { type: 'saveContext'; context: Context }
  | { type: 'deleteContext'; id: string }
  | { type: 'saveRule'; rule: Rule }
  | { type: 'deleteRule'; id: string }
  | { type: 'moveRule'; id: string; index: number }
  | { type: 'decide'; decision: Decision }
  | { type: 'undo'; date: string; source: DecisionSource }
  | { type: 'changeSettings'; change: Partial<Settings> };

type Write = (db: Database) => Promise<unknown>;
type Verdict = { errors: FieldErrors } | { write: Write };

const unless = (errors: FieldErrors, write: Write): Verdict => (hasErrors(errors) ? { errors } : { write });

/** Whether a morning can still take these decisions. */
function decisionErrors(date: string, decisions: Decision[], stored: Stored, phone: Reading): FieldErrors {
  if (!stored.progress || date < stored.progress.open.date) return { form: 'That morning is already over.' };
  if (isSounding(phone, date)) return { form: 'This alarm has already rung. Stop it first.' };
  const plan = planMorning(date, { ...stored, decisions });
  if (plan.kind === 'off' || !isOver(plan, stored, phone)) return {};
  return plan.kind === 'alarm'
    ? { time: `${formatTime(plan.wakeMinutes, phone.hour12)} has already passed this morning.` }
    : { form: 'The usual wake times have already passed this morning.' };
}

function judgeDecision(decision: Decision, stored: Stored, phone: Reading): Verdict {
  const { date, source, contextId, wakeMinutes } = decision;
  if (wakeMinutes !== null && !isTimeOfDay(wakeMinutes)) return { errors: { time: 'Enter a wake time.' } };
  if (source === 'override' && contextId === null && wakeMinutes === null) {
    return { errors: { time: 'Choose a place or enter a time.' } };
  }
  const stronger = stored.decisions.filter((old) => old.date === date && strength(old) > strength(decision));
  return unless(decisionErrors(date, [decision], stored, phone), async (db) => {
    for (const old of stronger) await inputs.deleteDecision(db, date, old.source);
    await inputs.saveDecision(db, decision);
  });
}

function judgeDeleteContext(id: string, { contexts, rules }: Stored): Verdict {
  const unassigned = rules
    .filter(({ contextIds }) => contextIds.includes(id))
    .map((rule) => ({ ...rule, contextIds: rule.contextIds.map((old) => (old === id ? null : old)) }));
  const blocked = !canDeleteContext(contexts) && contexts.some((context) => context.id === id);
  return unless(blocked ? { form: TOO_FEW_CONTEXTS } : {}, async (db) => {
    await inputs.deleteContext(db, id);
    await inputs.saveRules(db, unassigned);
  });
}

/** Refuses a command with its reasons, or gives the write that carries it out. */
export function judge(command: Command, stored: Stored, phone: Reading): Verdict {
  switch (command.type) {
    case 'saveContext':
      return unless(validateContext(command.context, stored.contexts), (db) =>
        inputs.saveContext(db, { ...command.context, name: cleanName(command.context.name) }),
      );
    case 'deleteContext':
      return judgeDeleteContext(command.id, stored);
    case 'saveRule':
      return unless(validateRule(command.rule, stored), (db) =>
        inputs.saveRules(db, withRule(stored.rules, cleanRule(command.rule))),
      );
    case 'deleteRule':
      return { write: (db) => inputs.deleteRule(db, command.id) };
    case 'moveRule':
      return { write: (db) => inputs.saveRules(db, withRuleMoved(stored.rules, command.id, command.index)) };
    case 'decide':
      return judgeDecision(command.decision, stored, phone);
    case 'undo': {
      const { date, source } = command;
      const beneath = stored.decisions.filter((decision) => decision.source !== source);
      return unless(decisionErrors(date, beneath, stored, phone), (db) =>
        inputs.deleteDecision(db, date, source),
      );
    }
    case 'changeSettings':
      return { write: (db) => saveSettings(db, { ...stored.settings, ...command.change }) };
  }
}
