import { styled } from 'styled-components/native';

import { Button } from '../controls/Button';
import { Icon } from '../layout/Icon';
import { Card, Row } from '../layout/boxes';
import { FadeIn } from '../layout/FadeIn';
import { Text } from '../layout/Text';

const Red = styled(Card)`
  background-color: ${({ theme }) => theme.colours.banner};
`;

interface Props {
  title: string;
  detail: string;
  action: { label: string; onPress: () => void };
  titleTestID?: string;
}

/** A failure that would cost the user a morning. */
export function Banner({ title, detail, action, titleTestID }: Props) {
  return (
    <FadeIn>
      <Red $gap="s" role="alert">
        <Row testID={titleTestID} style={{ justifyContent: 'center' }}>
          <Icon name="warning" tone="onBanner" />
          <Text preset="strong" tone="onBanner">
            {title}
          </Text>
        </Row>
        <Text preset="caption" tone="onBanner" centred>
          {detail}
        </Text>
        <Button tone="onBanner" {...action} />
      </Red>
    </FadeIn>
  );
}
