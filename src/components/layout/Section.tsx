import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { radius, space, target, type Tone } from '../../utils/theme/theme';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Fill, Row, Stack } from './boxes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const Group = styled.View`
  padding: 0 ${space.m}px;
  border-radius: ${radius}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colours.line};
`;

const Line = styled(Touchable)`
  min-height: ${target.home}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
`;

const ACTION = { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '45%' } as const;

/** Rows in one card, with a line between them. Each child must draw something. */
export function Rows({ children, testID }: { children: ReactNode; testID?: string }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Group testID={testID}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Group>
  );
}

interface SectionProps {
  title: string;
  /** A button at the end of the heading. */
  action?: TouchableProps & { label: string; icon?: IconName };
  children: ReactNode;
}

function Action({ label, icon, ...rest }: NonNullable<SectionProps['action']>) {
  return (
    <Touchable style={ACTION} {...rest}>
      {icon && <Icon name={icon} tone="soft" size={18} />}
      <Text preset="label" tone="soft">
        {label}
      </Text>
    </Touchable>
  );
}

/** A heading over its rows. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack $gap={action ? 'xs' : 's'}>
      <Row style={{ justifyContent: 'space-between' }}>
        <Text preset="strong" role="heading">
          {title}
        </Text>
        {action && <Action {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  /** Shown at the far end, as for a count. */
  value?: string;
  tone?: Tone;
  leadingIcon?: IconName;
  icon?: IconName | null;
  /** More lines under the detail. */
  children?: ReactNode;
}

/** A row of `Rows` that opens something. */
export function SectionRow(props: RowProps) {
  const { title, detail, value, tone, leadingIcon, icon = 'next', children, ...rest } = props;
  return (
    <Line {...rest}>
      {leadingIcon && <Icon name={leadingIcon} tone="soft" />}
      <Fill style={{ gap: 2 }}>
        <Text tone={tone}>{title}</Text>
        {Boolean(detail) && (
          <Text preset="caption" tone="soft">
            {detail}
          </Text>
        )}
        {children}
      </Fill>
      {Boolean(value) && (
        <Text tone="soft" style={{ maxWidth: '45%' }}>
          {value}
        </Text>
      )}
      {icon && <Icon name={icon} tone="soft" size={18} />}
    </Line>
  );
}
