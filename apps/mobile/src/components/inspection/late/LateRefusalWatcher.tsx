import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { signalRefusal } from '../../../device/haptics';
import { useQueue } from '../../../stores';
import { interrupt } from '../../common/overlays';
import { LateRefusal } from './LateRefusal';

/** Interrupts the app for each truck that was cleared here and then refused by the server, oldest first. */
export function LateRefusalWatcher() {
  const label = useTranslation().t('result.fail');
  const lateVerdicts = useQueue((queue) => queue.lateVerdicts);
  const [first, ...others] = lateVerdicts.filter(({ result }) => result === 'fail');
  const [id, more] = [first?.id, others.length];

  useEffect(() => {
    if (id) signalRefusal();
  }, [id]);
  useEffect(() => {
    if (first)
      return interrupt({ label, content: <LateRefusal key={first.id} inspection={first} more={more} /> });
  }, [first, more, label]);
  return null;
}
