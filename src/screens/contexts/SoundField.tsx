import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Card, Chip, Chips, Field, Note, Text, Toggle } from '../../components';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import type { PlaceStyle } from '../../hooks/useTestRing';
import { PLACE_SOUNDS } from '../../utils/planning/types';
import { target } from '../../utils/theme/theme';
import { TestRingButton } from '../help/TestRingButton';

const SOUNDS = {
  standard: {
    name: msg({ message: 'Standard', context: 'alarm sound' }),
    about: Platform.select({
      ios: msg`The iPhone’s own alarm sound. Only a test ring can play it.`,
      default: msg`A bright, quick tune.`,
    }),
  },
  dawn: {
    name: msg({ message: 'Dawn', context: 'alarm sound' }),
    about: msg`Soft and slow, for when others are asleep.`,
  },
  chimes: {
    name: msg({ message: 'Chimes', context: 'alarm sound' }),
    about: msg`Clear bells, as from a clock tower.`,
  },
  pulse: {
    name: msg({ message: 'Pulse', context: 'alarm sound' }),
    about: msg`A bedside clock’s insistent beeps.`,
  },
  siren: {
    name: msg({ message: 'Siren', context: 'alarm sound' }),
    about: msg`Harsh, for the heaviest sleeper.`,
  },
};

/** iOS 26.0 plays an error tone for an app's own sound, so the alarm module keeps to the standard one there. */
const playsOnlyStandard = () => Platform.OS === 'ios' && parseFloat(Platform.Version) < 26.1;

/** A place's sound, heard as it is chosen. A choice brings up the offer of a test ring. */
export function SoundField({
  style,
  onChange,
}: {
  style: PlaceStyle;
  onChange: (style: PlaceStyle) => void;
}) {
  const { sound, vibratesFirst = false } = style;
  const preview = useSoundPreview();
  const [hasChosen, setHasChosen] = useState(false);
  function choose(change: PlaceStyle) {
    setHasChosen(true);
    onChange(change);
  }
  return (
    <Field label={t`Sound`}>
      <Chips label={t`Sound`}>
        {[undefined, ...PLACE_SOUNDS].map((each) => (
          <Chip
            key={each ?? 'standard'}
            label={t(SOUNDS[each ?? 'standard'].name)}
            selected={each === sound}
            onPress={() => (choose({ sound: each }), preview(each))}
            // The four stand in one row, from soft to harsh.
            style={each ? { flexGrow: 1 } : { width: '100%' }}
            testID={`context-sound-${each ?? 'standard'}`}
          />
        ))}
      </Chips>
      <Text preset="caption" tone="soft">
        {t(SOUNDS[sound ?? 'standard'].about)}
      </Text>
      {sound && playsOnlyStandard() && (
        <Note>{t`This iPhone rings with its standard sound until you update it to iOS 26.1 or later.`}</Note>
      )}
      {Platform.OS === 'android' && (
        <Card $gap="xs">
          <Toggle
            label={t`Vibrate first`}
            on={vibratesFirst}
            onChange={(on) => choose({ vibratesFirst: on })}
            testID="context-vibrate"
          />
          <Text
            preset="caption"
            tone="soft"
          >{t`It vibrates for a minute before it sounds, or ten seconds in a test ring.`}</Text>
        </Card>
      )}
      {hasChosen && (
        <TestRingButton
          label={t`Try it in a test ring`}
          kind="quiet"
          height={target.least}
          ringStyle={{ sound, vibratesFirst }}
          testID="context-test-ring"
        />
      )}
    </Field>
  );
}
