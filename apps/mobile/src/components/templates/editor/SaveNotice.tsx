import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Callout, useUnsavedGuard } from '../../common';
import { useEditorSession, useSaverState } from './editor-context';
import { TemplateGone } from './TemplateGone';

function Reason() {
  const { t } = useTranslation();
  const { saver } = useEditorSession();
  const status = useSaverState((state) => state.status);
  const error = useSaverState((state) => state.error);
  const gone = useSaverState((state) => state.gone);
  const unkept = useSaverState((state) => state.unkept);

  if (gone) return <TemplateGone gone={gone} />;
  if (status === 'clashing') {
    const action = { label: t('templates.clash.review'), onPress: () => void saver.save({ askAgain: true }) };
    return (
      <Callout tone="warning" message={t('templates.clash.notice')} action={action} testID="save-notice" />
    );
  }
  const reason =
    error && status === 'refused' ? (Object.values(error.fields)[0] ?? error.message) : undefined;
  return (
    <Callout
      tone={reason || unkept ? 'nok' : 'neutral'}
      icon={reason ? undefined : 'cloud-off-outline'}
      title={reason}
      message={t(unkept ? 'templates.notKept' : reason ? 'templates.keptRefused' : 'templates.keptOffline')}
      action={reason || unkept ? { label: t('ui.retry'), onPress: () => void saver.save() } : undefined}
      testID="save-notice"
    />
  );
}

/** Says why edits are not on the server, and where they are. */
export function SaveNotice() {
  const stuck = useSaverState(({ status }) => status !== 'saved' && status !== 'saving');
  useUnsavedGuard(useSaverState(({ unkept, gone }) => unkept && gone?.reason !== 'deleted'));
  return (
    stuck && (
      <View style={styles.notice}>
        <Reason />
      </View>
    )
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingTop: space.sm } });
