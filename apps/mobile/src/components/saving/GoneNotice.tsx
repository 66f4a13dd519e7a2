import type { GoneError } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Row, type Action } from '../common';

interface GoneNoticeProps {
  gone: GoneError;
  /** Saves the user's work somewhere else, such as in a new record. */
  keep: Action;
  /** Another way out, such as opening the record that a merge left. */
  other?: Action;
}

/** Says that what is being edited was deleted, merged or discarded, and offers a way to keep the work. */
export function GoneNotice({ gone: { reason, into }, keep, other }: GoneNoticeProps) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="nok"
      title={t(`saving.gone.${reason}`, { name: into?.name ?? '' })}
      message={t('saving.gone.message')}
      testID="gone-notice"
    >
      <Row wrap>
        <Button size="min" testID="keep-work" {...keep} />
        {other && <Button size="min" variant="outline" {...other} />}
      </Row>
    </Callout>
  );
}
