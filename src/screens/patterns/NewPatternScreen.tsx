import { NO_PATTERN, PATTERNS } from '../../utils/patterns';
import type { ScreenProps } from '../routes';
import { afterPattern } from './afterPattern';
import { PatternForm } from './PatternForm';
import { usePatternEditor } from './usePatternEditor';

export function NewPatternScreen({ navigation, route: { params } }: ScreenProps<'NewPattern'>) {
  const editor = usePatternEditor({
    pattern: PATTERNS.find(({ id }) => id === params.patternId) ?? NO_PATTERN,
    from: params.from,
    onSaved: () => afterPattern(navigation, params.isSettingUp),
  });
  return <PatternForm editor={editor} onBack={navigation.goBack} />;
}
