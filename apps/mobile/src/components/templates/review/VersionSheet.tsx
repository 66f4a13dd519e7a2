import {
  editableContent,
  diffTemplates,
  type FieldHolder,
  placeName,
  POINT_FIELDS,
  sameField,
  SECTION_FIELDS,
  SETTING_FIELDS,
  type Template,
  type TemplateField,
  type TemplatePlace,
  templatePlaces,
} from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../hooks/useReader';
import { Button, ChipGroup, Icon, PageSheet, QueryState, Row, Stack, Text, toast } from '../../common';
import { viewOf } from '../../points/point-views';
import { useEditor } from '../editor/editor-context';
import { usePublishedVersion } from '../template-queries';
import { ChangeList } from './ChangeList';
import { LongList } from '../../common/LongList';
import { useFieldText } from './useFieldText';

function Contents({ template }: { template: Template }) {
  const reader = useReader();
  const { textOf } = useFieldText(template.sections);
  const settingsOf = (holder: FieldHolder, fields: readonly TemplateField[]) =>
    fields
      .filter((field) => !['label', 'title'].includes(field) && !sameField(holder, {}, field))
      .map((field) => (
        <Text key={field} variant="meta" color="muted">
          {reader.t('templates.change.field', { name: reader.t(`templates.field.${field}`) }) +
            textOf(holder, field)}
        </Text>
      ));
  const render = ({ section, point }: TemplatePlace) => (
    <Row align="flex-start" gap="md">
      {point && <Icon name={viewOf(point).icon} size={20} color={point.critical ? 'nok' : 'muted'} />}
      <Stack grow gap="none">
        <Text variant={point ? 'label' : 'section'}>{placeName({ section, point }, reader)}</Text>
        {point ? settingsOf(point, POINT_FIELDS) : settingsOf(section, SECTION_FIELDS)}
      </Stack>
    </Row>
  );
  return (
    <>
      <Stack gap="none">{settingsOf(template, SETTING_FIELDS)}</Stack>
      <LongList items={templatePlaces(template.sections)} render={render} testID="version-contents" />
    </>
  );
}

function Changes({ template }: { template: Template }) {
  const previous = usePublishedVersion(template.id, template.version - 1);
  return (
    <QueryState query={previous}>
      {(before) =>
        before && <ChangeList changes={diffTemplates(before, template)} before={before} after={template} />
      }
    </QueryState>
  );
}

/** A published version, read-only. It can become the draft of the next one. */
export function VersionSheet({ id, version, onClose }: { id: string; version: number; onClose: () => void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const query = usePublishedVersion(id, version);
  const [view, setView] = useState<'contents' | 'changes'>('contents');

  function restore() {
    if (query.data) editor.adopt(editableContent(query.data));
    editor.open(null);
    toast(t('templates.versions.restored', { version }));
  }

  return (
    <PageSheet
      visible
      tall
      title={t('templates.version', { version })}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="outline"
          icon="backup-restore"
          label={t('templates.versions.restore')}
          disabled={!query.data}
          onPress={restore}
          testID="restore-version"
        />
      }
    >
      {version > 1 && (
        <ChipGroup
          label={t('templates.tab.label')}
          options={[
            { value: 'contents', label: t('templates.tab.points') },
            { value: 'changes', label: t('templates.change.since', { version: version - 1 }) },
          ]}
          value={view}
          onChange={setView}
          testID="version-view"
        />
      )}
      <QueryState query={query}>
        {(template) =>
          template &&
          (view === 'contents' ? <Contents template={template} /> : <Changes template={template} />)
        }
      </QueryState>
    </PageSheet>
  );
}
