import { withCompartmentFilled, withoutSupplied } from '@loadgate/offline';
import { instanceText } from '@loadgate/shared';
import { useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { Button, Columns, SelectField, type Option } from '../../common';
import type { DetailsProps } from './resolve-details';

const EMPTY = 'empty';

/** A product for each compartment. It stays folded away for a load of one product. */
export function CompartmentProducts({
  fields,
  details,
  options,
  onChange,
}: DetailsProps & { options: Option<string>[] }) {
  const reader = useReader();
  const { t } = reader;
  const [opened, setOpened] = useState(false);
  const { product, load } = details;
  const { compartments, compartmentProducts = {}, compartmentProductIds } = load;
  if (!product || (compartments.length < 2 && !compartmentProductIds)) return null;
  if (!opened && !compartmentProductIds)
    return (
      <Button
        variant="tint"
        size="min"
        icon="view-column-outline"
        label={t('loads.byCompartment')}
        onPress={() => setOpened(true)}
        testID="products-by-compartment"
      />
    );

  const keys = compartments.map(({ key }) => key);
  const heldIn = (key: string) => (key in compartmentProducts ? compartmentProducts[key] : product);
  const filled = keys.filter(heldIn);

  function fill(key: string, id: string | null) {
    setOpened(true);
    const changed = withCompartmentFilled(
      { productId: fields.productId, compartmentProductIds },
      keys,
      key,
      id,
    );
    const sameMain = changed.productId === fields.productId;
    onChange({
      ...changed,
      supplied: sameMain ? fields.supplied : withoutSupplied(fields.supplied, 'product'),
    });
  }

  return (
    <Columns min={240}>
      {compartments.map((compartment) => {
        const { key } = compartment;
        const held = heldIn(key);
        const mayBeEmpty = filled.some((other) => other !== key);
        return (
          <SelectField
            key={key}
            size="glove"
            label={instanceText(compartment, reader)}
            value={held?.id ?? EMPTY}
            valueLabel={held?.name ?? t('loads.empty')}
            options={mayBeEmpty ? [{ value: EMPTY, label: t('loads.empty') }, ...options] : options}
            onChange={(id) => fill(key, id === EMPTY ? null : id)}
            testID={`field-product-${key}`}
          />
        );
      })}
    </Columns>
  );
}
