import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStorageAtRisk } from '../../storage/browser-durability';
import { device, usePendingCount, useUser } from '../../stores';
import { Callout } from '../common';
import { installGuideFor } from './install-guides';
import { InstallSheet } from './InstallSheet';

const guide = installGuideFor(navigator);

/** Shown for as long as the browser may erase unsent work. It never stands in the way of an inspection. */
export const InstallNotice = memo(function InstallNotice() {
  const { t } = useTranslation();
  const { role } = useUser();
  const atRisk = useStorageAtRisk();
  const pending = usePendingCount();
  const hasDrafts = useStore(device().drafts.stored.store, ({ items }) => Object.keys(items).length > 0);
  const [showsSteps, setShowsSteps] = useState(false);
  const workWaits = pending > 0 || hasDrafts;

  // Most managers sit at a desk, with nothing to lose.
  if (!atRisk || (role !== 'inspector' && !workWaits)) return null;
  const invitation = t(guide.byPermission ? 'install.allowTitle' : 'install.title');
  return (
    <>
      <Callout
        testID="install-notice"
        tone="warning"
        icon={workWaits ? undefined : 'download-box-outline'}
        title={workWaits ? t('install.waitingTitle') : invitation}
        message={t(workWaits ? 'install.waitingMessage' : 'install.message')}
        action={{ label: t('install.how'), onPress: () => setShowsSteps(true), testID: 'install-how' }}
      />
      {showsSteps && (
        <InstallSheet guide={guide} workWaits={workWaits} onClose={() => setShowsSteps(false)} />
      )}
    </>
  );
});
