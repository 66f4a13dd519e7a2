import { useEffect, useRef } from 'react';
import { stopPush } from '../../device/push';
import { useOnline, useSession } from '../../stores';

/**
 * Stops a person's alerts from reaching this device once they leave it, whether they sign out, hand it over or lose
 * their session. Android needs the network for that, so it is done again at each launch and connection.
 */
export function usePushHandOver() {
  const recipient = useSession(({ user }) => (user && user.role !== 'inspector' ? user.id : null));
  const online = useOnline();
  const previous = useRef(recipient);

  useEffect(() => {
    const replaced = previous.current !== null && previous.current !== recipient;
    previous.current = recipient;
    if (replaced || !recipient) void stopPush();
  }, [recipient, online]);
}
