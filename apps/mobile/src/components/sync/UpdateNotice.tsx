import { withheldTemplates } from '@loadgate/offline';
import { inOwnDirection, localize, type UnreadableRecord, type VehicleType } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { device, useSession } from '../../stores';
import { useTheme } from '../../theme';
import { Callout } from '../common';

const MOST_NAMES = 5;

interface UpdateNoticeProps {
  /** Narrows it to the templates that such a truck would be offered. */
  unitTypes?: readonly VehicleType[];
}

/** Names what the server has and this version of the app cannot read. Hidden when there is nothing. */
export function UpdateNotice({ unitTypes }: UpdateNoticeProps) {
  const { t, i18n } = useTranslation();
  const { rtl } = useTheme();
  const unreadable = useStore(device().master.store, (master) => master.unreadable);
  const branchId = useSession((session) => session.activeBranch?.id ?? '');
  const templates = withheldTemplates(unreadable, branchId, unitTypes);
  const records = unitTypes ? [] : unreadable.filter(({ entity }) => entity !== 'templates');
  if (templates.length + records.length === 0) return null;

  const namesOf = (named: UnreadableRecord[]) =>
    named
      .slice(0, MOST_NAMES)
      .map(({ name }) => inOwnDirection(localize(name, [i18n.language]), rtl))
      .concat(named.length > MOST_NAMES ? '…' : [])
      .join(' · ');
  const sentences = [
    templates.length > 0 && t('sync.update.templates', { names: namesOf(templates) }),
    records.length > 0 && t('sync.update.records', { names: namesOf(records) }),
  ];
  return (
    <Callout
      testID="update-notice"
      tone="warning"
      icon="update"
      title={t('sync.update.title')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
