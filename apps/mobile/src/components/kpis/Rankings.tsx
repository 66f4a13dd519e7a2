import { localize, type Kpis } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useReader } from '../../hooks/useReader';
import type { RootParams } from '../../navigation/types';
import { Button, Columns, Section } from '../common';
import { BarChart } from './BarChart';

const CARRIERS_A_PAGE = 10;

/** Each bar opens the reports behind it, within `scope`. */
export function Rankings({ kpis, scope }: { kpis: Kpis; scope: RootParams['ReportSearch'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { languages } = useReader();
  const navigation = useNavigation();
  const [carriersShown, setCarriersShown] = useState(CARRIERS_A_PAGE);
  const most = kpis.topNonConformities[0]?.count ?? 1;

  const faults = kpis.topNonConformities.map(({ pointId, label, count }) => {
    const name = localize(label, languages);
    return {
      key: pointId,
      label: name,
      share: count / most,
      figure: format.number(count),
      onPress: () => navigation.navigate('ReportSearch', { ...scope, pointId, name }),
    };
  });
  const carriers = kpis.carriers
    .slice(0, carriersShown)
    .map(({ carrierId, name, submitted, passRate, conditionScore }, index) => ({
      key: carrierId,
      label: `${index + 1}. ${name}`,
      detail: t('kpis.carrierDetail', { count: submitted, passRate: format.percent(passRate ?? 0) }),
      share: (conditionScore ?? 0) / 100,
      figure: format.percent(conditionScore ?? 0),
      onPress: () => navigation.navigate('ReportSearch', { ...scope, carrierId, name }),
    }));

  return (
    <Columns min={380} gap="lg">
      <Section title={t('kpis.topTen')}>
        <BarChart bars={faults} tone="nok" empty={t('kpis.noFaults')} testID="top-ten" />
      </Section>
      <Section title={t('kpis.carriers')}>
        <BarChart bars={carriers} tone="primary" empty={t('kpis.noInspections')} testID="carrier-ranking" />
        {kpis.carriers.length > carriersShown && (
          <Button
            variant="text"
            label={t('kpis.moreCarriers')}
            onPress={() => setCarriersShown(carriersShown * 3)}
          />
        )}
      </Section>
    </Columns>
  );
}
