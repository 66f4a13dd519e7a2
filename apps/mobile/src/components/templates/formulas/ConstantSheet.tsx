import { type Formula, readFormula } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, NumberField, PageSheet, type TypedNumber } from '../../common';

interface ConstantSheetProps {
  digits: string | undefined;
  onPick: (constant: Formula) => void;
  onClose: () => void;
}

export function ConstantSheet({ digits, onPick, onClose }: ConstantSheetProps) {
  const { t } = useTranslation();
  const before = digits === undefined ? null : Number(digits);
  const [typed, setTyped] = useState<TypedNumber>(before);
  const [tried, setTried] = useState(false);
  const tree = typeof typed === 'number' ? readFormula(String(typed)).tree : undefined;
  const constant = tree?.kind === 'number' ? tree : undefined;
  const done = () => (constant ? onPick(constant) : setTried(true));
  const title = t('formula.builder.constant');
  return (
    <PageSheet
      visible
      title={title}
      dirty={typed !== before}
      onClose={onClose}
      footer={<Button grow submits label={t('ui.done')} onPress={done} testID="constant-done" />}
    >
      <NumberField
        hideLabel
        autoFocus
        label={title}
        hint={t('formula.builder.constantDetail')}
        error={tried && !constant ? t('formula.builder.invalidConstant') : undefined}
        value={typed}
        onChange={setTyped}
        testID="constant-field"
      />
    </PageSheet>
  );
}
