import { isolateLeftToRight, STAFF, type Report } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../stores';
import { ListRow, RowGroup } from '../common';
import { SlipButtons } from './SlipButtons';

/** On a report: the way to its pass, or the slip of a refusal. */
export function ReportPass({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = STAFF.includes(useUser().role);
  const inThisBranch = useSession((session) => session.activeBranch?.id === report.branchId);
  if (!isStaff || report.voided) return null;
  if (report.result === 'fail') return <SlipButtons report={report} />;
  if (!report.pass || !inThisBranch) return null;
  return (
    <RowGroup>
      <ListRow
        icon="qrcode"
        title={t('pass.open')}
        subtitle={isolateLeftToRight(report.pass.number)}
        onPress={() => navigation.navigate('Pass', { id: report.id }, { pop: true })}
        testID="open-pass"
      />
    </RowGroup>
  );
}
