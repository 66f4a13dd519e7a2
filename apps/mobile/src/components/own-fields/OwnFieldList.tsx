import { localize, ownFieldName, type OwnField } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { useApi } from '../../stores';
import { confirm, ListRow, Menu, RowGroup, Section, toast, type IconName } from '../common';
import { useRecordChanges } from '../master-data/useRecordChanges';

const ICONS: Record<OwnField['type'], IconName> = {
  text: 'format-text',
  number: 'numeric',
  choice: 'format-list-bulleted',
  yesNo: 'toggle-switch-outline',
  date: 'calendar-outline',
};

/** One kind's fields in their order, then those that are retired. */
export function OwnFieldList({ fields, onOpen }: { fields: OwnField[]; onOpen: (field: OwnField) => void }) {
  const reader = useReader();
  const { t, languages } = reader;
  const api = useApi();
  const { attempt } = useRecordChanges();
  const inUse = fields.filter(({ archived }) => !archived);
  const retired = fields.filter(({ archived }) => archived);

  // Each sets one thing and leaves the rest, so it needs no revision.
  const change = ({ id }: OwnField, body: Partial<Pick<OwnField, 'position' | 'archived'>>) =>
    attempt(() => api.ownFields.update({ params: { id }, body }));

  /** Half way between the next two fields, so that a move is one request. */
  function moveItem(field: OwnField, step: -1 | 1) {
    const index = inUse.indexOf(field);
    const passed = index < 0 ? undefined : inUse[index + step];
    if (!passed) return undefined;
    const beyond = inUse[index + 2 * step]?.position ?? passed.position + 2 * step;
    const position = (passed.position + beyond) / 2;
    return {
      label: t(step < 0 ? 'ownFields.moveUp' : 'ownFields.moveDown'),
      onPress: () => void change(field, { position }),
    };
  }

  async function retire(field: OwnField, name: string) {
    if (await change(field, { archived: true })) toast(t('ownFields.retiredNotice', { name }));
  }

  async function remove({ id }: OwnField, name: string) {
    const question = { title: t('ownFields.deleteQuestion', { name }), message: t('ownFields.deleteHint') };
    if (await confirm({ ...question, confirmLabel: t('ownFields.delete'), destructive: true }))
      await attempt(() => api.ownFields.remove({ params: { id } }));
  }

  function row(field: OwnField) {
    const name = ownFieldName(field, reader);
    const choices = field.choices.map(({ label }) => localize(label, languages)).join(t('answer.separator'));
    return (
      <ListRow
        key={field.id}
        icon={ICONS[field.type]}
        title={name}
        subtitle={[t(`ownFields.type.${field.type}`), field.unit, choices].filter(Boolean).join(' · ')}
        onPress={() => onOpen(field)}
        testID={`own-field-${field.key}`}
        action={
          <Menu
            label={t('ownFields.actions', { name })}
            testID={`own-field-menu-${field.key}`}
            items={[
              moveItem(field, -1),
              moveItem(field, 1),
              field.archived
                ? { label: t('ownFields.restore'), onPress: () => void change(field, { archived: false }) }
                : { label: t('ownFields.retire'), onPress: () => void retire(field, name) },
              { label: t('ownFields.delete'), destructive: true, onPress: () => void remove(field, name) },
            ]}
          />
        }
      />
    );
  }

  return (
    <>
      {inUse.length > 0 && <RowGroup>{inUse.map(row)}</RowGroup>}
      {retired.length > 0 && (
        <Section title={t('ownFields.retired')}>
          <RowGroup>{retired.map(row)}</RowGroup>
        </Section>
      )}
    </>
  );
}
