import { Fill, Icon, type IconName, Row, Text } from '../../components';
import type { Tone } from '../../utils/theme/theme';

const LOOKS = {
  fine: ['tick', 'armed'],
  caution: ['warning', 'answer'],
  failed: ['close', 'failed'],
  unseen: ['info', 'soft'],
} satisfies Record<string, [IconName, Tone]>;

export interface FindingProps {
  verdict: keyof typeof LOOKS;
  title: string;
  detail?: string;
  /** For a row that opens something. */
  opens?: boolean;
}

/** A row of `Rows`: one thing that was checked, and how it stands. */
export function Finding({ verdict, title, detail, opens }: FindingProps) {
  const [icon, tone] = LOOKS[verdict];
  return (
    <Row style={{ gap: 12, paddingVertical: 12 }}>
      <Icon name={icon} tone={tone} />
      <Fill style={{ gap: 2 }}>
        <Text>{title}</Text>
        {detail && (
          <Text preset="caption" tone={verdict === 'caution' ? tone : 'soft'}>
            {detail}
          </Text>
        )}
      </Fill>
      {opens && <Icon name="next" tone="soft" size={18} />}
    </Row>
  );
}
