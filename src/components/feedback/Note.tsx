import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Tone } from '../../utils/theme/theme';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../layout/Icon';
import { Card, Row } from '../layout/boxes';
import { Text } from '../layout/Text';

interface RemarkProps {
  icon: IconName;
  tone: Tone;
  role?: 'alert';
  children: string;
}

/** An icon and a short line, as for a status: never colour alone. */
export function Remark({ icon, tone, role, children }: RemarkProps) {
  return (
    <Row role={role}>
      <Icon name={icon} tone={tone} size={18} />
      <Text preset="caption" tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

export function ErrorText({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Remark role="alert" icon="warning" tone="failed">
      {message}
    </Remark>
  );
}

/** A caution that is no failure, with the way to put it right if there is one. */
export function Note({
  children,
  action,
}: {
  children: string;
  action?: { label: string; onPress: () => void };
}) {
  return (
    <Card $gap="s">
      <Remark icon="warning" tone="answer">
        {children}
      </Remark>
      {action && <Button kind="outlined" tone="answer" {...action} />}
    </Card>
  );
}
