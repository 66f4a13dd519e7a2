import { followUpsOf } from '@loadgate/offline';
import type { Report } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchInspections, useSession } from '../../stores';
import { ListRow, ResultBadge, RowGroup, Section } from '../common';

/** The refusal that this inspection answers, and those that answer it. */
export function ReportLinks({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useSession(({ user }) => user?.id);
  const inspections = useBranchInspections();
  const { follows } = report;
  const followedBy = followUpsOf(report, inspections);
  if (!follows && followedBy.length === 0) return null;

  function linkTo(id: string) {
    const unsent = inspections.find((inspection) => inspection.id === id && !inspection.received);
    // A colleague's report opens from the server only.
    const opens = !unsent || unsent.authorId === userId;
    return {
      subtitle: unsent && t('report.followedBy.unsent'),
      onPress: opens ? () => navigation.dispatch(StackActions.push('Report', { id })) : undefined,
    };
  }

  return (
    <Section title={t('report.linked')} testID="report-links">
      <RowGroup>
        {follows && (
          <ListRow
            icon="link-variant"
            title={t(`inspection.followUp.linked.${follows.kind}`)}
            {...linkTo(follows.inspectionId)}
            testID="report-follows"
          />
        )}
        {followedBy.map(({ id, kind, plate, result }) => (
          <ListRow
            key={id}
            icon={kind === 'repeat' ? 'refresh' : 'swap-horizontal'}
            title={t(`report.followedBy.${kind}`, { plate })}
            {...linkTo(id)}
            testID="report-followed-by"
          >
            <ResultBadge result={result} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
