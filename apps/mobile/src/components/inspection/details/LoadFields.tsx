import { holdsCriticalNok, withoutSupplied } from '@loadgate/offline';
import { snapshotOf, hazardClassText, type Product } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { device } from '../../../stores';
import { Button, confirm, SelectField, Stack } from '../../common';
import { CompartmentProducts } from './CompartmentProducts';
import { RecordNotes } from './RecordNotes';
import type { DetailsProps } from './resolve-details';
import { hasAnswers } from './subject-changes';

export function ProductField(props: DetailsProps) {
  const { fields, details, master, onChange } = props;
  const { t } = useTranslation();
  const { product, gaps } = details;
  const describe = ({ unNumber, hazardClass }: Product) =>
    [unNumber, hazardClass && hazardClassText(hazardClass, { t })].filter(Boolean).join(' · ');
  const choose = (productId: string | null) =>
    onChange({
      productId,
      ...(!productId && { compartmentProductIds: undefined }),
      supplied: withoutSupplied(fields.supplied, 'product'),
    });
  const options = master.products.all
    .filter(({ archived }) => !archived)
    .map((item) => ({ value: item.id, label: item.name, detail: describe(item) }));
  const needed = gaps.includes('product');
  return (
    <Stack gap="sm">
      <SelectField
        size="glove"
        label={t('reportText.product')}
        optional={!needed}
        value={product?.id}
        valueLabel={product?.name ?? ''}
        options={options}
        hint={product ? describe(product) : needed ? t('inspection.gaps.product') : undefined}
        emptyTitle={t('inspection.details.noProducts')}
        onChange={choose}
        onClear={() => choose(null)}
        testID="field-product"
      />
      <CompartmentProducts {...props} options={options} />
      <RecordNotes about="product" fields={fields} details={details} master={master} />
    </Stack>
  );
}

export function DepotField({ details: { depot, depots, nearest }, checked, onChange }: DetailsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const distance =
    nearest &&
    t('inspection.details.kilometres', { distance: format.number(Math.round(nearest.metres / 100) / 10) });
  return (
    <Stack gap="sm">
      <SelectField
        size="glove"
        label={t('reportText.depot')}
        value={depot?.id}
        options={depots.map(({ id, name }) => ({
          value: id,
          label: name,
          detail: id === nearest?.depot.id ? distance : undefined,
        }))}
        emptyTitle={t('inspection.details.noDepots')}
        error={
          depots.length === 0
            ? t('inspection.details.noDepots')
            : checked && !depot
              ? t('field.required')
              : undefined
        }
        onChange={(depotId) => onChange({ depotId })}
        testID="field-depot"
      />
      {nearest && nearest.depot !== depot && (
        <Button
          variant="tint"
          size="min"
          icon="map-marker-radius-outline"
          label={t('inspection.details.useNearest', { depot: nearest.depot.name, distance })}
          onPress={() => onChange({ depotId: nearest.depot.id })}
          testID="use-nearest-depot"
        />
      )}
    </Stack>
  );
}

export function TemplateField({
  fields,
  details: { template, templates, suited, suitsLoad, needsNewerApp },
  checked,
  onChange,
}: DetailsProps) {
  const { t } = useTranslation();
  const describe = (version: number) => t('inspection.details.version', { version });

  const choose = async (id: string) => {
    const chosen = templates.find((offered) => offered.id === id);
    if (!chosen || id === template?.id) return;
    if (holdsCriticalNok(fields, device().today())) {
      const notice = {
        title: t('turnAway.cannotDiscard.title'),
        message: t('turnAway.cannotDiscard.message'),
      };
      return void confirm({ ...notice, confirmLabel: t('ui.done'), cancelLabel: null });
    }
    const question = {
      title: t('inspection.details.changeTemplate'),
      message: t('inspection.details.answersLost'),
    };
    if (
      hasAnswers(fields) &&
      !(await confirm({ ...question, confirmLabel: t('inspection.details.change'), destructive: true }))
    )
      return;
    onChange({ template: snapshotOf(chosen), answers: [], wrongEntries: [] });
  };

  const noneOffered = t(needsNewerApp ? 'errors.appOutdated' : 'inspection.details.noTemplates');
  const newest = templates.find(({ id }) => id === template?.id);
  const hint = !template
    ? undefined
    : !newest
      ? t('inspection.details.templateNotOffered')
      : newest.version === template.version
        ? describe(template.version)
        : t('inspection.details.versionKept', { version: template.version });
  return (
    <SelectField
      size="glove"
      label={t('reportText.template')}
      value={template?.id}
      valueLabel={template?.name ?? ''}
      options={templates.map(({ id, name, version }) => ({
        value: id,
        label: name,
        detail: describe(version),
      }))}
      emptyTitle={noneOffered}
      hint={hint}
      error={
        template
          ? suited
            ? undefined
            : t(suitsLoad ? 'inspection.details.templateUnfit' : 'inspection.details.templateUnfitLoad')
          : templates.length === 0
            ? noneOffered
            : checked
              ? t('field.required')
              : undefined
      }
      onChange={choose}
      testID="field-template"
    />
  );
}
