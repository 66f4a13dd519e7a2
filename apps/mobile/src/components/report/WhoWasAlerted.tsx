import {
  isolateLeftToRight,
  MAIL_STATES,
  type AlertReach,
  type Facts,
  type Translate,
} from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../stores';
import { Callout, Text } from '../common';

const NO_BREAK_SPACE = '\u00a0';
const WHILE_MAIL_WAITS_MS = 3000;
/** A mail that takes longer than this many looks may take days. */
const MOST_LOOKS = 40;

function linesOf({ managerNames, carrierUsers, mails }: AlertReach, t: Translate): string[] {
  const list = (items: string[]) => items.join(t('answer.separator'));
  const mailLines = MAIL_STATES.flatMap((state) => {
    const addresses = mails.filter((mail) => mail.state === state).map(({ address }) => address);
    return addresses.length > 0 ? [t(`alerts.reach.mail.${state}`, { addresses: list(addresses) })] : [];
  });
  return [
    managerNames.length > 0
      ? t('alerts.reach.managers', { names: list(managerNames) })
      : t('alerts.reach.noManager'),
    carrierUsers > 0
      ? t('alerts.reach.carrierUsers', { total: carrierUsers })
      : t('alerts.reach.noCarrierUser'),
    ...(mails.length > 0 ? mailLines : [t('alerts.reach.noAddress')]),
  ];
}

interface WhoWasAlertedProps {
  /** Of a report that the server has. */
  inspectionId: string;
  carrier: Facts['carrier'];
}

/** Who has a report's alert by the server's own account, and whom to phone otherwise. For staff only. */
export function WhoWasAlerted({ inspectionId, carrier: { name, phone } }: WhoWasAlertedProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { data: reach, isError } = useQuery({
    queryKey: ['alert-reach', inspectionId],
    queryFn: ({ signal }) => api.alerts.reach({ params: { id: inspectionId }, signal }),
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      !!data?.mails.some(({ state }) => state === 'unconfirmed') &&
      dataUpdateCount < MOST_LOOKS &&
      WHILE_MAIL_WAITS_MS,
  });
  const whomToPhone = (
    <Text bold>
      {phone
        ? t('alerts.reach.phone', {
            carrier: name,
            phone: isolateLeftToRight(phone.replaceAll(' ', NO_BREAK_SPACE)),
          })
        : t('alerts.reach.noPhone', { carrier: name })}
    </Text>
  );

  if (!reach) {
    return isError ? (
      <Callout
        tone="warning"
        icon="bell-alert-outline"
        message={t('alerts.reach.unknown')}
        testID="reach-unknown"
      >
        {whomToPhone}
      </Callout>
    ) : (
      <Callout tone="neutral" icon="bell-outline" message={t('alerts.reach.checking')} />
    );
  }
  const carrierHasIt = reach.carrierUsers > 0 || reach.mails.some(({ state }) => state === 'sent');
  const allHaveIt = carrierHasIt && reach.managerNames.length > 0;
  return (
    <Callout
      tone={allHaveIt ? 'primary' : 'warning'}
      icon={allHaveIt ? 'bell-check-outline' : 'bell-alert-outline'}
      title={t(carrierHasIt ? 'alerts.reach.title' : 'alerts.reach.carrierMissed')}
      testID="notified"
    >
      {linesOf(reach, t).map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      {!carrierHasIt && whomToPhone}
    </Callout>
  );
}
