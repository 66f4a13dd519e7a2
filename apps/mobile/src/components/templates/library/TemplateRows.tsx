import { hazardClassText, type TemplateSummary } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../stores';
import { Badge, DataList, EmptyState, Menu, Row, Stack, Text } from '../../common';
import type { TemplateCommands } from './useTemplateCommands';

interface TemplateRowsProps {
  items: readonly TemplateSummary[];
  unsentIds: readonly string[];
  commands: TemplateCommands;
  onDuplicate: (template: TemplateSummary) => void;
}

export function TemplateRows({ items, unsentIds, commands, onDuplicate }: TemplateRowsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const branches = useSession((session) => session.branches);
  const list = (names: string[]) => [...new Set(names)].join(t('answer.separator'));

  const state = ({ id, archived, published, publishedVersion, version }: TemplateSummary) => (
    <Row wrap gap="xs">
      {archived && <Badge icon="archive-outline" label={t('templates.retired')} />}
      {!archived && publishedVersion !== null && (
        <Badge tone="ok" icon="check" label={t('templates.publishedAs', { version: publishedVersion })} />
      )}
      {!published && (
        <Badge tone="primary" icon="pencil-outline" label={t('templates.draftOf', { version })} />
      )}
      {unsentIds.includes(id) && (
        <Badge tone="warning" icon="cloud-off-outline" label={t('templates.status.offline')} />
      )}
    </Row>
  );
  const size = ({ pointCount, criticalCount }: TemplateSummary) =>
    `${t('templates.pointCount', { count: pointCount })} · ${t('templates.criticalCount', { count: criticalCount })}`;
  const reach = ({ vehicleTypes, branchIds, hazardClasses = [], productIds = [] }: TemplateSummary) =>
    [
      list(vehicleTypes.map((type) => t(`vehicleType.${type}`))) || t('templates.allTypes'),
      list(
        branchIds.map(
          (id) => branches.find((branch) => branch.id === id)?.name ?? t('templates.otherBranch'),
        ),
      ) || t('templates.allBranches'),
      list(hazardClasses.map((hazardClass) => hazardClassText(hazardClass, { t }))),
      productIds.length > 0 && t('templates.productCount', { number: productIds.length }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <DataList
      testID="templates"
      items={[...items.filter(({ archived }) => !archived), ...items.filter(({ archived }) => archived)]}
      keyOf={({ id }) => id}
      onPress={commands.open}
      empty={<EmptyState icon="magnify" title={t('templates.noMatch')} />}
      columns={[
        {
          key: 'name',
          title: t('templates.field.name'),
          flex: 3,
          render: ({ name }) => <Text variant="cardTitle">{name}</Text>,
        },
        { key: 'state', title: t('templates.state'), flex: 2, render: state },
        { key: 'size', title: t('templates.tab.points'), flex: 2, render: size },
        { key: 'reach', title: t('templates.offeredFor'), flex: 2.5, render: reach },
        {
          key: 'updated',
          title: t('templates.updated'),
          flex: 1.8,
          render: ({ updatedAt }) => format.dateTime(updatedAt),
        },
      ]}
      renderCard={(template) => (
        <Stack gap="sm">
          <Text variant="cardTitle">{template.name}</Text>
          {state(template)}
          <Text variant="meta" color="muted">{`${size(template)}\n${reach(template)}`}</Text>
        </Stack>
      )}
      renderAction={(template) => (
        <Menu
          label={t('templates.actionsFor', { name: template.name })}
          testID="template-menu"
          items={[
            {
              label: t('templates.duplicate'),
              icon: 'content-copy',
              onPress: () => onDuplicate(template),
              testID: 'duplicate-template',
            },
            (template.archived || template.publishedVersion !== null) && {
              label: t(template.archived ? 'templates.reinstate' : 'templates.retire.action'),
              icon: template.archived ? 'archive-arrow-up-outline' : 'archive-outline',
              onPress: () => commands.toggleRetired(template),
              testID: 'retire-template',
            },
            {
              label: t('ui.delete'),
              icon: 'trash-can-outline',
              destructive: true,
              onPress: () => commands.remove(template),
              testID: 'delete-template',
            },
          ]}
        />
      )}
    />
  );
}
