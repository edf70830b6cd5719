import { msg, t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  Button,
  Chip,
  Chips,
  ColourPicker,
  ConfirmDiscard,
  ErrorText,
  Field,
  Form,
  Input,
  Page,
  WakeDial,
} from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useSnapshot } from '../../hooks/useSnapshot';
import { type Context, CONTEXT_COLOURS } from '../../utils/planning/types';
import { canDeleteContext } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';
import { ConfirmEdit } from '../rules/ConfirmEdit';
import { AsAnotherPlace } from './AsAnotherPlace';
import { SingleDays } from './SingleDays';
import { SoundField } from './SoundField';
import type { TimesProps } from './timesProps';
import { WeekendField } from './WeekendField';

const suggestedNames = () => [
  t({ message: 'With the kids', comment: 'A suggested name for a place. At most 24 letters' }),
  t({ message: 'On my own', comment: 'A suggested name for a place. At most 24 letters' }),
  t({
    message: 'Partner’s',
    comment: 'A suggested name for a place: the partner’s home. At most 24 letters',
  }),
];

/** Spelled out in a draft, so that choosing a sound and then the standard one again is no edit. */
const USUAL_RING = { sound: undefined, vibratesFirst: false };

const newContext = (others: Context[]): Context => ({
  id: randomUUID(),
  name: '',
  defaultWake: 7 * 60,
  weekdayWake: {},
  colour: CONTEXT_COLOURS.find((colour) => others.every((other) => other.colour !== colour)) ?? 'amber',
  createdAt: new Date().toISOString(),
});

const AFTER_DELETING = msg`Where a rule points to it, the app will ask. Breaks and times that you set still apply. History keeps its name.`;

export function ContextEditorScreen({ navigation, route }: ScreenProps<'ContextEditor'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const saved = contexts.find(({ id }) => id === route.params.id);
  const { draft, change, errors, finish, discarding } = useDraft<Context>(() => ({
    ...USUAL_RING,
    ...(saved ?? newContext(contexts)),
  }));
  const [isDeleting, setIsDeleting] = useState(false);
  const remove = () => finish({ type: 'deleteContext', id: draft.id });
  const others = contexts.filter(({ id }) => id !== draft.id);
  const week: TimesProps = {
    times: draft,
    errors,
    hour12,
    onChange(times, weekdays) {
      change(times, ...weekdays.map((weekday) => `weekday${weekday}`));
    },
  };
  const copying = others.length > 0 && <AsAnotherPlace others={others} {...week} />;

  return (
    <Page
      title={route.params.id ? t`Edit place` : t`New place`}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          <Button
            label={t`Save`}
            onPress={() => finish({ type: 'saveContext', context: draft })}
            testID="context-save"
          />
        </>
      }
    >
      <Form>
        <Field label={t`Name`} error={errors.name}>
          <Input
            aria-label={t`Name`}
            placeholder={t`Home, Kids, Studio…`}
            value={draft.name}
            invalid={Boolean(errors.name)}
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(name) => change({ name })}
            testID="context-name"
          />
          {draft.name === '' && (
            <Chips label={t`Suggested names`} role="group" scrolls>
              {suggestedNames()
                .filter((name) => contexts.every((other) => other.name !== name))
                .map((name, index) => (
                  <Chip key={index} label={name} onPress={() => change({ name })} />
                ))}
            </Chips>
          )}
        </Field>
        {/* A new place is quickest made from another. A saved one shows its own times first. */}
        {!route.params.id && copying}
        <Field label={t`Usual wake time`} error={errors.defaultWake}>
          <WakeDial
            label={t`Usual wake time`}
            minutes={draft.defaultWake}
            hour12={hour12}
            invalid={Boolean(errors.defaultWake)}
            onChange={(defaultWake) => change({ defaultWake })}
            testID="context-wake"
          />
        </Field>
        <WeekendField {...week} />
        <SingleDays {...week} />
        {route.params.id !== undefined && copying}
        <SoundField style={draft} onChange={change} />
        <Field label={t`Colour`}>
          <ColourPicker chosen={draft.colour} onChange={(colour) => change({ colour })} />
        </Field>
        {saved && (
          <Button
            label={t`Delete this place`}
            kind="plain"
            tone="failed"
            // With too few places there is nothing to confirm: the engine's refusal is the message.
            onPress={canDeleteContext(contexts) ? () => setIsDeleting(true) : remove}
            testID="context-delete"
          />
        )}
      </Form>
      {saved && isDeleting && (
        <ConfirmEdit
          title={t`Delete ${{ name: saved.name }}?`}
          edit={{ contexts: others }}
          note={t(AFTER_DELETING)}
          confirmLabel={t`Delete`}
          onConfirm={remove}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
