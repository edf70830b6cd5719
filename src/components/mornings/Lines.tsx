import type { ContextColour } from '../../utils/planning/types';
import type { Tone } from '../../utils/theme/theme';
import { Dot, Row } from '../layout/boxes';
import { Icon, type IconName } from '../layout/Icon';
import { Text } from '../layout/Text';

const FITTING = { maxWidth: '100%' } as const;

export function ContextName(props: {
  name: string;
  colour: ContextColour;
  large?: boolean;
  testID?: string;
}) {
  return (
    <Row style={FITTING} testID={props.testID}>
      <Dot $tone={props.colour} $size={props.large ? 12 : 8} />
      <Text preset={props.large ? 'context' : 'caption'} tone={props.large ? props.colour : 'text'}>
        {props.name}
      </Text>
    </Row>
  );
}

/** Always an icon and words, never colour alone. */
export function StatusLine(props: { icon: IconName; tone: Tone; children: string; testID?: string }) {
  return (
    <Row style={FITTING} testID={props.testID}>
      <Icon name={props.icon} tone={props.tone} size={20} />
      <Text preset="strong" tone={props.tone}>
        {props.children}
      </Text>
    </Row>
  );
}
