import { createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, type View } from 'react-native';

import { space } from '../../utils/theme/theme';
import { Stack } from '../layout/boxes';
import { ErrorText } from '../feedback/Note';
import { pageContent } from '../layout/Page';
import { Text } from '../layout/Text';

const Reveal = createContext<(field: View) => void>(() => {});

/** A scrolling form that brings its first wrong field into view. */
export function Form({ children, compact }: { children: ReactNode; compact?: boolean }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);
  const reveal = useCallback((field: View) => {
    if (revealing.current || !content.current) return;
    revealing.current = true;
    setTimeout(() => (revealing.current = false));
    field.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - space.m }));
  }, []);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
    >
      <Stack ref={content} $gap={compact ? 'm' : 'l'} collapsable={false}>
        <Reveal value={reveal}>{children}</Reveal>
      </Stack>
    </ScrollView>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps) {
  const reveal = use(Reveal);
  const field = useRef<View>(null);
  useEffect(() => {
    if (error && field.current) reveal(field.current);
  }, [error, reveal]);
  return (
    <Stack ref={field} $gap="s" collapsable={false}>
      {label && <Text preset="strong">{label}</Text>}
      {hint && (
        <Text preset="caption" tone="soft">
          {hint}
        </Text>
      )}
      {children}
      <ErrorText message={error} />
    </Stack>
  );
}
