import {
  awaitsValue,
  FORMULA_LENGTH,
  type FormulaOperator,
  type FormulaPiece,
  openBrackets,
  operatorText,
  pieceText,
  withoutValue,
  writePieces,
} from '@loadgate/shared';
import { useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { makeStyles, radius, space, target } from '../../../theme';
import { Button, Chip, Icon, IconButton, OptionSheet, Row, Text, toast, Touchable } from '../../common';
import { asLabel, type FormulaNames } from './useFormulaNames';
import { ValueMenu } from './ValueMenu';

const OPERATORS = ['+', '-', '*', '/'] as const;
const ICONS = { '+': 'plus', '-': 'minus', '*': 'close', '/': 'division' } as const;

interface FormulaMenusProps {
  pieces: FormulaPiece[];
  names: FormulaNames;
  /** Opens the first menu at once. */
  eager: boolean;
  onChange: (text: string) => void;
}

/** A formula as a row of pieces that can each be changed, and under it whatever may come next. */
export function FormulaMenus({ pieces, names, eager, onChange }: FormulaMenusProps) {
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  /** The place of the piece being chosen. Just past the last one, it is a new value. */
  const [place, setPlace] = useState(eager && pieces.length === 0 ? 0 : undefined);
  const chosen = place === undefined ? undefined : pieces[place];
  const close = () => setPlace(undefined);

  function change(next: FormulaPiece[], asksValue = false) {
    const text = writePieces(next);
    const fits = text.length <= FORMULA_LENGTH;
    if (fits) onChange(text);
    else toast(t('templates.problem.formulaTooBig'));
    setPlace(fits && asksValue ? next.length : undefined);
  }
  const put = (piece: FormulaPiece, at = pieces.length) =>
    change(
      [...pieces.slice(0, at), piece, ...pieces.slice(at + 1)],
      at >= pieces.length && awaitsValue([piece]),
    );

  const operatorKey = (operator: FormulaOperator) => (
    <Touchable
      key={operator}
      once
      role="button"
      aria-label={operatorText(operator, reader)}
      onPress={() => put({ kind: 'operator', operator })}
      style={[styles.sign, styles.key]}
      testID={`formula-${operator}`}
    >
      <Icon name={ICONS[operator]} color="primary" size={20} />
    </Touchable>
  );

  function shown(piece: FormulaPiece, index: number) {
    const words = pieceText(piece, names, reader);
    const edit = () => setPlace(index);
    if (piece.kind === 'value') return <Chip label={asLabel(words)} onPress={edit} testID="formula-value" />;
    if (piece.kind !== 'operator') return <Text variant="cardTitle">{asLabel(words)}</Text>;
    // A word, since × beside a chip looks like a button that removes it.
    return (
      <Touchable once role="button" onPress={edit} style={styles.sign} testID="formula-operator">
        <Text variant="label" color="primary">
          {words}
        </Text>
      </Touchable>
    );
  }

  const complete = !awaitsValue(pieces);
  const inBracket = openBrackets(pieces) > 0;
  const endsInSum = pieces.some(
    (piece, at) =>
      piece.kind === 'operator' && '+-'.includes(piece.operator) && openBrackets(pieces.slice(0, at)) === 0,
  );
  return (
    <>
      {pieces.length > 0 && (
        <Row wrap gap="xs">
          {pieces.map((piece, index) => (
            <Row key={index} style={styles.piece}>
              {shown(piece, index)}
            </Row>
          ))}
        </Row>
      )}
      <Row wrap gap="none">
        {complete ? (
          OPERATORS.map(operatorKey)
        ) : (
          <Button
            variant="tint"
            size="min"
            icon="plus"
            label={t('formula.builder.choose')}
            onPress={() => setPlace(pieces.length)}
            testID="formula-choose"
          />
        )}
        {complete && inBracket && (
          <Button
            variant="tint"
            size="min"
            label={t('formula.builder.close')}
            onPress={() => put({ kind: 'close' })}
            testID="formula-close"
          />
        )}
        {complete && !inBracket && endsInSum && (
          <IconButton
            icon="code-parentheses"
            color="primary"
            label={t('formula.builder.wrap')}
            onPress={() => change([{ kind: 'open' }, ...pieces, { kind: 'close' }])}
            testID="formula-wrap"
          />
        )}
        {pieces.length > 0 && (
          <IconButton
            repeatable
            icon="backspace-outline"
            label={t('formula.builder.removeLast')}
            onPress={() => change(pieces.slice(0, -1))}
            testID="formula-remove-last"
          />
        )}
      </Row>
      {place !== undefined &&
        (chosen?.kind === 'operator' ? (
          <OptionSheet
            title={t('formula.builder.operation')}
            options={OPERATORS.map((value) => ({
              value,
              label: asLabel(operatorText(value, reader)),
              icon: ICONS[value],
            }))}
            selected={[chosen.operator]}
            onPick={({ value }) => put({ kind: 'operator', operator: value }, place)}
            onClose={close}
          />
        ) : (
          <ValueMenu
            key={place}
            before={pieces.slice(0, place)}
            current={chosen?.kind === 'value' ? chosen.value : undefined}
            names={names}
            onPick={(piece) => put(piece, place)}
            onRemove={() => change(withoutValue(pieces, place))}
            onClose={close}
          />
        ))}
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  piece: { maxWidth: '100%' },
  sign: {
    minWidth: target.min,
    minHeight: target.min,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  key: { marginEnd: 2, backgroundColor: tones.primary.tint },
}));
