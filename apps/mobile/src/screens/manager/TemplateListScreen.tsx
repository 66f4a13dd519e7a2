import { foldText, type TemplateSummary } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, EmptyState, PageSheet, QueryState, Screen, SearchField } from '../../components/common';
import { UnlistedEdits } from '../../components/saving/UnlistedEdits';
import { NameSheet } from '../../components/templates/library/NameSheet';
import { StarterCards } from '../../components/templates/library/StarterCards';
import { StarterCorrections } from '../../components/templates/library/StarterCorrections';
import { TemplateRows } from '../../components/templates/library/TemplateRows';
import { useTemplateCommands } from '../../components/templates/library/useTemplateCommands';
import { TEMPLATES_KEY, useTemplateSummaries } from '../../components/templates/template-queries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useUser } from '../../stores';
import { unsentIds } from '../../stores/unsent-edits';
import { space } from '../../theme';

type Dialog = { kind: 'new' | 'blank' } | { kind: 'copy'; of: TemplateSummary };

const SEARCHABLE_FROM = 8;

export function TemplateListScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const summaries = useTemplateSummaries();
  const unsent = useQuery({
    queryKey: [...TEMPLATES_KEY, 'unsent'],
    queryFn: () => unsentIds('template', user.id),
  });
  useRefetchOnFocus('templates');
  const [dialog, setDialog] = useState<Dialog>();
  const [search, setSearch] = useState('');
  const close = () => setDialog(undefined);
  const commands = useTemplateCommands(close);
  const unlisted = unsent.data?.find((id) => summaries.data?.every((listed) => listed.id !== id));

  const ways = (
    <>
      <StarterCards installing={commands.installing} onInstall={commands.install} />
      <Button
        variant="outline"
        icon="file-outline"
        label={t('templates.blank')}
        onPress={() => setDialog({ kind: 'blank' })}
        testID="blank-template"
      />
    </>
  );

  return (
    <Screen
      testID="template-list"
      title={t('templates.title')}
      scroll={false}
      width="list"
      actions={[
        {
          label: t('templates.importJson'),
          icon: 'tray-arrow-up',
          onPress: commands.importFile,
          testID: 'import-json',
        },
        {
          label: t('templates.new'),
          icon: 'plus',
          onPress: () => setDialog({ kind: 'new' }),
          testID: 'new-template',
        },
      ]}
      toolbar={
        ((summaries.data?.length ?? 0) >= SEARCHABLE_FROM || !!search) && (
          <SearchField value={search} onChangeText={setSearch} />
        )
      }
    >
      <StarterCorrections templates={summaries.data ?? []} commands={commands} />
      {!!unlisted && (
        <View style={styles.notice}>
          <UnlistedEdits onOpen={() => commands.open({ id: unlisted })} />
        </View>
      )}
      <QueryState
        query={summaries}
        isEmpty={(items) => items.length === 0}
        empty={
          <ScrollView contentContainerStyle={styles.empty}>
            <EmptyState
              icon="clipboard-list-outline"
              title={t('templates.empty.title')}
              message={t('templates.empty.message')}
            />
            {ways}
          </ScrollView>
        }
      >
        {(items) => (
          <TemplateRows
            items={items.filter(({ name }) => foldText(name).includes(foldText(search).trim()))}
            unsentIds={unsent.data ?? []}
            commands={commands}
            onDuplicate={(of) => setDialog({ kind: 'copy', of })}
          />
        )}
      </QueryState>
      <PageSheet wide visible={dialog?.kind === 'new'} title={t('templates.new')} onClose={close}>
        {ways}
      </PageSheet>
      {dialog?.kind === 'blank' && (
        <NameSheet title={t('templates.new')} name="" onSave={commands.create} onClose={close} />
      )}
      {dialog?.kind === 'copy' && (
        <NameSheet
          title={t('templates.duplicate')}
          name={t('templates.copyOf', { name: dialog.of.name })}
          onSave={(name) => commands.duplicate(dialog.of.id, name)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingTop: space.md },
  empty: { gap: space.lg, padding: space.lg },
});
