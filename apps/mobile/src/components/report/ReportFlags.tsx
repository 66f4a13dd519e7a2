import {
  countFreshAnswers,
  formatNumber,
  metresFromDepot,
  secondsTaken,
  type InspectionFlag,
  type Report,
  type ReportSummary,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Badge, Callout, type IconName } from '../common';

const ICONS: Record<InspectionFlag, IconName> = { far: 'map-marker-distance', fast: 'timer-alert-outline' };

/** For a row of a list. Only staff are sent flags. */
export function FlagBadges({ flags = [] }: Pick<ReportSummary, 'flags'>) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <Badge
      key={flag}
      tone="warning"
      icon={ICONS[flag]}
      label={t(`flags.${flag}.title`)}
      testID={`flag-${flag}`}
    />
  ));
}

/** Each flag, with the figures behind it. */
export function ReportFlags({ report }: { report: Report }) {
  const { t, i18n } = useTranslation();
  const figures = {
    kilometres: formatNumber((metresFromDepot(report, report.facts.depot) ?? 0) / 1000, i18n.language, 1),
    depot: report.depotName,
    answers: countFreshAnswers(report.answers),
    seconds: Math.round(secondsTaken(report) ?? 0),
  };
  return report.flags?.map((flag) => (
    <Callout
      key={flag}
      tone="warning"
      icon={ICONS[flag]}
      title={t(`flags.${flag}.title`)}
      message={t(`flags.${flag}.message`, figures)}
      testID={`report-flag-${flag}`}
    />
  ));
}
