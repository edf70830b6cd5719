import { msg, t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { Card, Field, Form, Page, Remark, Text } from '../../components';
import { useWatch } from '../../hooks/useWatch';
import { ago } from '../../utils/format/dates';
import type { ScreenProps } from '../routes';
import { WatchDrawing } from './WatchDrawing';

const PAIRINGS = {
  paired: msg`A watch is paired.`,
  noApp: msg`A watch is paired, but Wake Time Planner is not installed on it.`,
  unpaired: msg`No watch is paired with this phone.`,
  unsupported: msg`No watch can be paired here. This is what one would show.`,
  leftOut: msg`This build has no watch app.`,
};

const APPLE_WATCH = msg`On Apple Watch, hold the face, tap Edit, swipe to Complications and choose Wake Time Planner.`;
const WEAR_OS = msg`On Wear OS, hold the face, tap Edit, tap a field and choose Wake time.`;
const HOW_TO_ADD = Platform.select({
  ios: [APPLE_WATCH],
  android: [WEAR_OS],
  default: [APPLE_WATCH, WEAR_OS],
});

function lastSent(timeAgo: string, isSent: boolean) {
  const sent = t`Last sent ${timeAgo}.`;
  return isSent ? sent : `${sent} ${t`A newer plan is waiting to be sent.`}`;
}

export function WatchScreen({ navigation }: ScreenProps<'Watch'>) {
  const watch = useWatch();
  const isPaired = watch?.pairing === 'paired';
  return (
    <Page title={t`Watch`} onBack={navigation.goBack}>
      <Form>
        {watch && <WatchDrawing face={watch.face} />}
        <Card $gap="s" testID="watch-status">
          <Remark icon={isPaired ? 'tick' : 'info'} tone={isPaired ? 'armed' : 'soft'}>
            {watch?.pairing ? t(PAIRINGS[watch.pairing]) : t`Looking for a watch…`}
          </Remark>
          {watch && (isPaired || watch.sentAt !== null) && (
            <Remark icon="clock" tone="soft">
              {watch.sentAt === null
                ? t`Nothing has been sent to it yet.`
                : lastSent(ago(watch.sentAt, watch.now), watch.isSent)}
            </Remark>
          )}
        </Card>
        <Field label={t`On the watch face`}>
          <Text tone="soft">{HOW_TO_ADD.map((each) => t(each)).join(' ')}</Text>
        </Field>
        <Field label={t`On your phone`}>
          <Text tone="soft">{t`A widget shows the same, and is free. Hold your home screen to add it.`}</Text>
        </Field>
      </Form>
    </Page>
  );
}
