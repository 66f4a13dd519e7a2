import type { Report } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, ResultBadge, RowGroup, Section } from '../common';

/** The refusal that this inspection answers, and those that answer it. */
export function ReportLinks({ report: { follows, followedBy } }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!follows && followedBy.length === 0) return null;
  const open = (id: string) => () => navigation.dispatch(StackActions.push('Report', { id }));
  return (
    <Section title={t('report.linked')} testID="report-links">
      <RowGroup>
        {follows && (
          <ListRow
            icon="link-variant"
            title={t(`inspection.followUp.linked.${follows.kind}`)}
            onPress={open(follows.inspectionId)}
            testID="report-follows"
          />
        )}
        {followedBy.map(({ id, kind, plate, result }) => (
          <ListRow
            key={id}
            icon={kind === 'repeat' ? 'refresh' : 'swap-horizontal'}
            title={t(`report.followedBy.${kind}`, { plate })}
            onPress={open(id)}
            testID="report-followed-by"
          >
            <ResultBadge result={result} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
