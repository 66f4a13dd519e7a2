import {
  FORMULA_LENGTH,
  formulaProblemsOf,
  type FormulaSetting,
  formulaText,
  piecesOf,
  suitsOneProductOnly,
  UNBEGUN_FORMULA,
} from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { makeStyles, radius, space } from '../../../theme';
import { Button, Callout, Row, Stack, Text, TextField } from '../../common';
import { useEditorState } from '../editor/editor-context';
import { useItemField, useItemId } from '../form/ItemForm';
import { FormulaMenus } from './FormulaMenus';
import { asLabel, useFormulaNames } from './useFormulaNames';

/** A formula, built from menus where they can express it, and read back in words. Each step goes into the draft. */
export function FormulaInput({ field, eager = false }: { field: FormulaSetting; eager?: boolean }) {
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  const names = useFormulaNames();
  const pointId = useItemId();
  const sections = useEditorState(({ settled }) => settled.sections);
  const [stored = '', store] = useItemField(field);
  const text = stored === UNBEGUN_FORMULA ? '' : stored;
  const pieces = piecesOf(text);
  const [prefersText, setPrefersText] = useState(false);
  const asText = prefersText || !pieces;
  // An emptied limit must not pass for no limit.
  const change = (next: string) => store(next || (field === 'formula' ? undefined : UNBEGUN_FORMULA));
  const [problem] = useMemo(
    () => (text ? formulaProblemsOf(text, pointId, sections, names.ownFields) : []),
    [text, pointId, sections, names],
  );

  const label = t(`templates.field.${field}`);
  return (
    <Stack gap="sm" style={styles.box} role="group" aria-label={label} testID={`builder-${field}`}>
      {asText ? (
        <TextField
          hideLabel
          multiline
          label={label}
          hint={pieces ? undefined : t('formula.builder.textOnly')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={FORMULA_LENGTH}
          value={text}
          onChangeText={(typed) => {
            setPrefersText(true);
            change(typed);
          }}
          testID="formula-text"
        />
      ) : (
        <FormulaMenus pieces={pieces} names={names} eager={eager} onChange={change} />
      )}
      <Text color={text ? 'primary' : 'muted'} aria-live="polite" testID="formula-words">
        {asLabel(formulaText(text, names, reader)) || t('formula.builder.empty')}
      </Text>
      {problem && (
        <Callout tone="warning" message={t(`templates.problem.${problem}`)} testID="formula-problem" />
      )}
      {!problem && suitsOneProductOnly(text, pointId, sections) && (
        <Text variant="meta" color="muted">
          {t('formula.builder.oneProduct')}
        </Text>
      )}
      {pieces && (
        <Row justify="flex-end">
          <Button
            variant="text"
            size="min"
            label={t(asText ? 'formula.builder.withMenus' : 'formula.builder.asText')}
            onPress={() => setPrefersText(!asText)}
            testID="formula-mode"
          />
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { padding: space.sm, borderRadius: radius.control, borderWidth: 1, borderColor: colors.divider },
}));
