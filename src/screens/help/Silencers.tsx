import { t } from '@lingui/core/macro';
import { Linking, Platform } from 'react-native';

import { Rows, Section, Text, Touchable } from '../../components';
import { useAlarmAccess } from '../../hooks/useAlarmAccess';
import { useSnapshot } from '../../hooks/useSnapshot';
import { Finding, type FindingProps } from './Finding';
import { checks, type Risk, risks } from './whatSilences';

type Item = FindingProps & { open?: () => void };

const PAGES = {
  app: () => void Linking.openSettings().catch(() => {}),
  sound: () => void Linking.sendIntent('android.settings.SOUND_SETTINGS').catch(PAGES.app),
};

const itemOf = ({ title, advice, page }: Risk): Item => ({
  verdict: 'unseen',
  title,
  detail: advice,
  open: page && PAGES[page],
});

function Items({ items, testID }: { items: Item[]; testID: string }) {
  return (
    <Rows testID={testID}>
      {items.map(({ open, ...finding }, index) =>
        open ? (
          <Touchable key={index} onPress={open} accessibilityHint={t`Opens settings`}>
            <Finding {...finding} opens />
          </Touchable>
        ) : (
          <Finding key={index} {...finding} />
        ),
      )}
    </Rows>
  );
}

function useChecks(): Item[] {
  const { permission, hindrances, openSettings, allowAlarms } = useAlarmAccess();
  return checks().map(({ topic, title, fine, wrong }) => {
    const isWrong = topic === 'alarms' ? permission !== 'granted' : hindrances.includes(topic);
    const open =
      topic === 'alarms' && permission === 'undetermined' ? allowAlarms : () => openSettings(topic);
    if (isWrong) return { verdict: 'caution', title, detail: wrong, open };
    // A browser has no page for what is already allowed.
    return { verdict: 'fine', title, detail: fine, open: Platform.OS === 'web' ? undefined : open };
  });
}

/** All that can silence this phone, with the way to each setting. */
export function Silencers() {
  return (
    <Section title={t`What can silence it`}>
      <Items items={useChecks()} testID="help-checks" />
      <Text
        preset="caption"
        tone="soft"
        style={{ marginTop: 4 }}
      >{t`The app cannot check these for you.`}</Text>
      <Items items={risks().map(itemOf)} testID="help-risks" />
    </Section>
  );
}

/** Only what stands in the way now. */
export function Hindrances() {
  const items = useChecks().filter(({ verdict }) => verdict !== 'fine');
  const isLimited = useSnapshot(({ unlocked }) => !unlocked.backgroundArming);
  const isRefused = useSnapshot(
    ({ alarmError, permission }) => alarmError !== null && permission === 'granted',
  );
  if (isRefused)
    items.unshift({
      verdict: 'failed',
      title: t`Alarm not armed`,
      detail: t`The phone did not accept your next alarm. Retry it on Home.`,
    });
  items.push(
    ...risks()
      .filter(({ isLikely }) => isLikely)
      .map(itemOf),
  );
  if (isLimited)
    items.push({
      verdict: 'unseen',
      title: t`Open the app each day`,
      detail: t`In limited mode, that arms your next alarm.`,
    });
  if (items.length === 0) items.push({ verdict: 'fine', title: t`The app sees nothing in the way` });
  return (
    <Section title={t`On a real morning`}>
      <Items items={items} testID="test-ring-hindrances" />
    </Section>
  );
}
