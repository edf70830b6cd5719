import { space } from '../../utils/theme/theme';
import { Stack } from './boxes';
import { Text } from './Text';
import { Title } from './Title';

/** A centred title and a few words, for onboarding and empty states. */
export function Intro({ title, children }: { title: string; children: string }) {
  return (
    <Stack style={{ paddingHorizontal: space.m }}>
      <Title beside={4 * space.m} centred>
        {title}
      </Title>
      <Text preset="reason" tone="soft" centred>
        {children}
      </Text>
    </Stack>
  );
}
