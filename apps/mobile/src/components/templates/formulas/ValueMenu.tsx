import {
  type Formula,
  type FormulaPiece,
  formulaTreeText,
  offeredValues,
  placeName,
  referencesIn,
  sectionOfPoint,
  writeFormula,
} from '@loadgate/shared';
import { useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { type IconName, type Option, OptionSheet } from '../../common';
import { useEditor } from '../editor/editor-context';
import { useItemId } from '../form/ItemForm';
import { ConstantSheet } from './ConstantSheet';
import { asLabel, type FormulaNames } from './useFormulaNames';

const ICONS = {
  point: 'numeric',
  vehicle: 'truck-outline',
  unit: 'truck-outline',
  trailer: 'truck-trailer',
  compartment: 'tanker-truck',
  driver: 'account-outline',
  carrier: 'domain',
  product: 'water-outline',
} satisfies Record<string, IconName>;

interface ValueMenuProps {
  /** The pieces ahead of the place that is being filled. */
  before: readonly FormulaPiece[];
  /** The value that is there now. */
  current: Formula | undefined;
  names: FormulaNames;
  onPick: (piece: FormulaPiece) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** What may stand at one place of a formula. Mount it to open it. */
export function ValueMenu({ before, current, names, onPick, onRemove, onClose }: ValueMenuProps) {
  const reader = useReader();
  const { t } = reader;
  const { sections } = useEditor().store.getState().content;
  const pointId = useItemId();
  const [typing, setTyping] = useState(false);
  const pickValue = (value: Formula) => onPick({ kind: 'value', value });
  const digits = current?.kind === 'number' ? current.digits : undefined;
  if (typing) return <ConstantSheet digits={digits} onPick={pickValue} onClose={onClose} />;

  type Entry = Option & { pick: () => void };
  function entryOf(value: Formula): Entry {
    const [source] = referencesIn(value);
    const section = source?.kind === 'point' ? sectionOfPoint(sections, source.pointId) : undefined;
    return {
      value: writeFormula(value),
      label: asLabel(formulaTreeText(value, names, reader)),
      detail: section && placeName({ section }, reader),
      icon: value.kind === 'call' ? 'sigma' : ICONS[source?.kind === 'field' ? source.subject : 'point'],
      pick: () => pickValue(value),
    };
  }
  const command = (name: 'constant' | 'open' | 'openSum', icon: IconName, pick: () => void): Entry => ({
    value: name,
    label: t(`formula.builder.${name}`),
    detail: t(`formula.builder.${name}Detail`),
    icon,
    pick,
  });
  const removal: Entry = {
    value: 'remove',
    label: t('formula.builder.remove'),
    icon: 'close',
    tone: 'nok',
    pick: onRemove,
  };
  const brackets = [
    command('open', 'code-parentheses', () => onPick({ kind: 'open' })),
    command('openSum', 'sigma', () => onPick({ kind: 'openSum' })),
  ];
  const entries = [
    ...(current ? [removal] : []),
    command('constant', 'pencil-outline', () => setTyping(true)),
    ...offeredValues(before, pointId, sections, names.ownFields).map(entryOf),
    ...(current ? [] : brackets),
  ];

  return (
    <OptionSheet
      title={t('formula.builder.choose')}
      options={entries}
      selected={current ? [digits ? 'constant' : writeFormula(current)] : []}
      onPick={(option) => entries.find(({ value }) => value === option.value)?.pick()}
      onClose={onClose}
    />
  );
}
