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
    name: 'Standard',
    about: Platform.select({
      ios: 'The iPhone’s own alarm sound. Only a test ring can play it.',
      default: 'A bright, quick tune.',
    }),
  },
  dawn: { name: 'Dawn', about: 'Soft and slow, for when others are asleep.' },
  chimes: { name: 'Chimes', about: 'Clear bells, as from a clock tower.' },
  pulse: { name: 'Pulse', about: 'A bedside clock’s insistent beeps.' },
  siren: { name: 'Siren', about: 'Harsh, for the heaviest sleeper.' },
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
    <Field label="Sound">
      <Chips label="Sound">
        {[undefined, ...PLACE_SOUNDS].map((each) => (
          <Chip
            key={each ?? 'standard'}
            label={SOUNDS[each ?? 'standard'].name}
            selected={each === sound}
            onPress={() => (choose({ sound: each }), preview(each))}
            // The four stand in one row, from soft to harsh.
            style={each ? { flexGrow: 1 } : { width: '100%' }}
            testID={`context-sound-${each ?? 'standard'}`}
          />
        ))}
      </Chips>
      <Text preset="caption" tone="soft">
        {SOUNDS[sound ?? 'standard'].about}
      </Text>
      {sound && playsOnlyStandard() && (
        <Note>This iPhone rings with its standard sound until you update it to iOS 26.1 or later.</Note>
      )}
      {Platform.OS === 'android' && (
        <Card $gap="xs">
          <Toggle
            label="Vibrate first"
            on={vibratesFirst}
            onChange={(on) => choose({ vibratesFirst: on })}
            testID="context-vibrate"
          />
          <Text preset="caption" tone="soft">
            It only vibrates for a minute, and then the sound starts. A test ring vibrates for ten seconds.
          </Text>
        </Card>
      )}
      {hasChosen && (
        <TestRingButton
          label="Try it in a test ring"
          kind="quiet"
          height={target.least}
          ringStyle={{ sound, vibratesFirst }}
          testID="context-test-ring"
        />
      )}
    </Field>
  );
}
