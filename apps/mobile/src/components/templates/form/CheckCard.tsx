import { type AnyPoint, FAULT_SUBJECTS, localize, rulesOf } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { useApi } from '../../../stores';
import { type Option, SelectField } from '../../common';
import { useCheckLinks } from '../review/useCheckLinks';
import { FormCard } from './FormCard';
import { useItemField, useItemId } from './ItemForm';

function AboutInput() {
  const { t } = useReader();
  const [about, change] = useItemField('about');
  const [type = 'okNokNa'] = useItemField('type');
  const { usuallyAbout } = rulesOf({ type });
  return (
    <SelectField
      label={t('templates.field.about')}
      hint={t('templates.hint.about')}
      options={(usuallyAbout ? FAULT_SUBJECTS : (['unsaid', ...FAULT_SUBJECTS] as const)).map((value) => ({
        value,
        label: t(`templates.about.${value}`),
      }))}
      value={about ?? usuallyAbout ?? 'unsaid'}
      onChange={(value) => change(value === 'unsaid' ? undefined : value)}
      testID="point-about-field"
    />
  );
}

const OWN = 'own';

function SameAsInput() {
  const { t, language, languages } = useReader();
  const api = useApi();
  const pointId = useItemId();
  const [sameAs, change] = useItemField('sameAs');
  const link = useCheckLinks().data?.items.find((item) => item.pointId === pointId && item.same);
  const own = t('templates.checks.own');

  async function search(typed: string): Promise<Option[]> {
    const { items } = await api.templateLibrary.checks({ query: { search: typed.slice(0, 100) } });
    const known = items.map(({ checkId, label }) => ({ value: checkId, label: localize(label, languages) }));
    return typed ? known : [{ value: OWN, label: own }, ...known];
  }
  const choiceOf = ({ value, label }: Option): AnyPoint['sameAs'] =>
    value === OWN ? { checkId: null } : { checkId: value, label: { [language]: label } };

  return (
    <SelectField
      label={t('templates.field.sameAs')}
      hint={t('templates.hint.sameAs')}
      placeholder={t('templates.checks.alike')}
      emptyTitle={t('templates.checks.none')}
      search={search}
      value={sameAs && (sameAs.checkId ?? OWN)}
      valueLabel={sameAs?.checkId === null ? own : localize((sameAs ?? link)?.label, languages)}
      onChange={(_value, option) => change(choiceOf(option))}
      onClear={sameAs && (() => change(undefined))}
      testID="point-same-as-field"
    />
  );
}

/** Whom a point's NOK stays with, and which check it is across templates. */
export function CheckCard() {
  const { t } = useReader();
  return (
    <FormCard title={t('templates.checks.card')}>
      <AboutInput />
      <SameAsInput />
    </FormCard>
  );
}
