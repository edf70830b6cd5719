import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Card, Confirm, ContextName, Remark, Row, Text } from '../../components';
import { type CalendarConnection, type CalendarSource, troubleOf } from '../../hooks/useCalendars';
import { useFirstMorning, usePlanInputs, useSnapshot } from '../../hooks/useSnapshot';
import { changedMornings } from '../../utils/format/changedMornings';
import { ago, counted } from '../../utils/format/dates';
import { readsSource } from '../../utils/planning/links';
import { planMornings } from '../../utils/planning/planMorning';
import { MORNINGS_AHEAD } from '../../utils/planning/types';
import { markedBy } from '../../utils/planning/votes';
import { space, target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

const REMEDIES = {
  connect: 'Connect',
  signIn: 'Sign in again',
  find: 'Find it again',
  settings: 'Open settings',
};
const LINK = { kind: 'plain', height: target.least, style: { paddingHorizontal: space.s } } as const;
const FIRST_STEP = { kind: 'filled', style: { flexGrow: 1, marginHorizontal: space.s } } as const;

const ACCESS = {
  google: 'With the last calendar, the app’s access to your Google account goes too.',
  device:
    Platform.OS === 'web'
      ? 'So is the app’s copy of the file.'
      : 'Calendar access can be switched off in the phone’s settings.',
};

function ConfirmDisconnect({
  source,
  ...answers
}: {
  source: CalendarSource;
  onConfirm(): void;
  onCancel(): void;
}) {
  const [inputs, from] = [usePlanInputs(), useFirstMorning()];
  const calendars = inputs.calendars && {
    ...inputs.calendars,
    sourceIds: inputs.calendars.sourceIds.filter((id) => id !== source.id),
    links: inputs.calendars.links.filter(({ sourceId }) => sourceId !== source.id),
  };
  const before = planMornings(from, MORNINGS_AHEAD, inputs);
  const after = planMornings(from, MORNINGS_AHEAD, { ...inputs, calendars, holds: [] });
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const changes = changedMornings(from, [before, after], inputs.contexts, hour12);
  return (
    <Confirm
      title="Disconnect this calendar?"
      detail={`${changes}\n\nWhat was read from it is deleted. ${ACCESS[source.kind]}`}
      confirmLabel="Disconnect"
      {...answers}
    />
  );
}

/** How many of the coming year's mornings the calendar marks for each place that is linked to it. */
function Marks({ source }: { source: CalendarSource }) {
  const [{ contexts, rules, calendars }, from] = [usePlanInputs(), useFirstMorning()];
  const links = calendars?.links.filter(({ sourceId }) => sourceId === source.id) ?? [];
  return contexts.map(({ id, name, colour }) => {
    const linked = rules.filter(
      (rule) => rule.enabled && rule.contextIds[0] === id && readsSource(rule, source.id),
    );
    const { size } = new Set(linked.flatMap((rule) => markedBy(rule, links, from)));
    const words = size > 0 ? counted(size, 'morning') : 'no event matches';
    return (
      linked.length > 0 &&
      links.length > 0 && <ContextName key={id} name={`${name}: ${words}`} colour={colour} />
    );
  });
}

export function CalendarCard({
  source,
  connection,
}: {
  source: CalendarSource;
  connection: CalendarConnection;
}) {
  const navigation = useNavigation<Navigation>();
  const { id, title, lastSyncAt } = source;
  const lastSync = useSnapshot(
    ({ now }) => lastSyncAt !== null && `Last synced ${ago(lastSyncAt, now.epochMs)}`,
  );
  const isLinked = useSnapshot(({ rules }) => rules.some((rule) => readsSource(rule, id)));
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const trouble = troubleOf(source);
  const remedy = trouble?.remedy;
  return (
    <Card $gap="s" style={{ paddingBottom: isLinked ? space.xs : space.m }} testID="calendar-source">
      <Text preset="strong">{title}</Text>
      {lastSync && (
        <Remark icon={trouble ? 'clock' : 'tick'} tone={trouble ? 'soft' : 'armed'}>
          {lastSync}
        </Remark>
      )}
      {trouble && (
        <Remark role="alert" icon="warning" tone="answer">
          {trouble.words}
        </Remark>
      )}
      {remedy && (
        <Button
          label={REMEDIES[remedy]}
          kind="outlined"
          tone="answer"
          onPress={remedy === 'settings' ? connection.openSettings : connection.connect}
          testID="calendar-remedy"
        />
      )}
      <Marks source={source} />
      {!isLinked && (
        <Remark icon="info" tone="soft">
          It changes no morning until it is linked to a place.
        </Remark>
      )}
      <Row $wrap style={{ gap: 0, justifyContent: 'space-between', marginHorizontal: -space.s }}>
        <Button
          {...LINK}
          {...(!isLinked && FIRST_STEP)}
          label="Link to a place"
          onPress={() => navigation.push('RuleEditor', { calendarSourceId: id })}
          testID="calendar-link"
        />
        <Button
          {...LINK}
          label="Disconnect"
          aria-label={`Disconnect ${title}`}
          tone="failed"
          onPress={() => setIsDisconnecting(true)}
          testID="calendar-disconnect"
        />
      </Row>
      {isDisconnecting && (
        <ConfirmDisconnect
          source={source}
          onConfirm={() => connection.disconnect(source)}
          onCancel={() => setIsDisconnecting(false)}
        />
      )}
    </Card>
  );
}
