import {
  isRightToLeft,
  localize,
  type LocalizedText,
  TEMPLATE_TEXT_LENGTH,
  withTranslation,
} from '@loadgate/shared';
import type { ComponentProps } from 'react';
import { useReader } from '../../../hooks/useReader';
import { TextField } from '../../common';
import { useEditorState } from '../editor/editor-context';

interface WordingInputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  value: LocalizedText | undefined;
  onChange: (value: LocalizedText, language: string) => void;
  /** The editor's language, unless given. */
  language?: string;
}

/** One language of a text. While it is empty, it shows in grey what inspectors would get instead. */
export function WordingInput({ value, onChange, language: given, placeholder, ...field }: WordingInputProps) {
  const { languages } = useReader();
  const language = useEditorState((state) => given ?? state.language);
  return (
    <TextField
      {...field}
      maxLength={TEMPLATE_TEXT_LENGTH}
      direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
      placeholder={localize(value, [...languages.slice(1), ...languages]) || placeholder}
      value={value?.[language] ?? ''}
      onChangeText={(wording) => onChange(withTranslation(value, language, wording), language)}
    />
  );
}
