import {
  isRightToLeft,
  localize,
  type LocalizedText,
  TEMPLATE_TEXT_LENGTH,
  withTranslation,
} from '@loadgate/shared';
import { type ComponentProps, useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { TextField } from '../../common';
import { useEditorState } from '../editor/editor-context';

interface WordingInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  value: LocalizedText | undefined;
  onChange: (value: LocalizedText) => void;
  /** The editor's language, unless given. */
  language?: string;
}

const LINE_LENGTH = 42;

/** One language of a text. While it is empty, it shows in grey what inspectors would get instead. */
export function WordingInput({ value, onChange, language: given, placeholder, ...field }: WordingInputProps) {
  const { languages } = useReader();
  const language = useEditorState((state) => given ?? state.language);
  // Settled when the field appears: an input that changed kind would lose the cursor.
  const [lines] = useState(() => Math.min(4, Math.ceil(localize(value, [language]).length / LINE_LENGTH)));
  return (
    <TextField
      {...field}
      multiline={lines > 1}
      lines={lines}
      submitBehavior="blurAndSubmit"
      maxLength={TEMPLATE_TEXT_LENGTH}
      direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
      placeholder={localize(value, [...languages.slice(1), ...languages]) || placeholder}
      value={value?.[language] ?? ''}
      onChangeText={(wording) => onChange(withTranslation(value, language, wording.replaceAll('\n', ' ')))}
    />
  );
}
