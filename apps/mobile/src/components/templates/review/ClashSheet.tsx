import { languageName, type MergeClash, type MergeSide, mergeTemplates, placePath } from '@loadgate/shared';
import { useMemo, useState } from 'react';
import { useReader } from '../../../hooks/useReader';
import { makeStyles, radius, space } from '../../../theme';
import { Button, Columns, Icon, PageSheet, Row, Stack, Text, Touchable } from '../../common';
import { useEditorSession, useEditorState, useSaverState } from '../editor/editor-context';
import { LongList } from '../../common/LongList';
import { useFieldText } from './useFieldText';

const SIDES = ['mine', 'theirs'] as const;

/** Asks about each field that two managers changed differently. Everything else is joined without a question. */
export function ClashSheet({ onClose }: { onClose: () => void }) {
  const reader = useReader();
  const { t } = reader;
  const styles = useStyles();
  const { saver } = useEditorSession();
  const mine = useEditorState((state) => state.content);
  const base = useSaverState((state) => state.base);
  const theirs = useSaverState((state) => state.theirs) ?? base;
  const clashes = useMemo(() => mergeTemplates(base, mine, theirs).clashes, [base, mine, theirs]);
  const { compare } = useFieldText(mine.sections, theirs.sections);
  const [choices, setChoices] = useState<Record<string, MergeSide>>({});

  const render = ({ key, field, section, point, ...sides }: MergeClash) => {
    const { first, second, language } = compare(sides.mine, sides.theirs, field);
    const name = t(`templates.field.${field}`) + (language ? ` (${languageName(language)})` : '');
    return (
      <Stack gap="sm" role="radiogroup" aria-label={name} testID="clash">
        <Text variant="label">{section ? `${placePath({ section, point }, reader)} · ${name}` : name}</Text>
        <Columns min={200} gap="sm">
          {SIDES.map((side) => {
            const chosen = choices[key] === side;
            return (
              <Touchable
                key={side}
                role="radio"
                aria-checked={chosen}
                onPress={() => setChoices({ ...choices, [key]: side })}
                style={[styles.side, chosen && styles.chosen]}
                testID={`keep-${side}`}
              >
                <Icon
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  color={chosen ? 'primary' : 'muted'}
                />
                <Stack grow gap="none">
                  <Text variant="meta" color="muted">
                    {t(`templates.clash.${side}`)}
                  </Text>
                  <Text>{side === 'mine' ? first : second}</Text>
                </Stack>
              </Touchable>
            );
          })}
        </Columns>
      </Stack>
    );
  };

  return (
    <PageSheet
      visible
      title={t('templates.clash.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('templates.clash.apply')}
          disabled={clashes.some(({ key }) => !choices[key])}
          onPress={() => {
            onClose();
            saver.settleClashes(choices);
          }}
          testID="settle-clashes"
        />
      }
    >
      <Text color="muted">{t('templates.clash.message')}</Text>
      {clashes.length > 3 && (
        <Row wrap>
          {SIDES.map((side) => (
            <Button
              key={side}
              variant="outline"
              size="min"
              label={t(`templates.clash.all.${side}`)}
              onPress={() => setChoices(Object.fromEntries(clashes.map(({ key }) => [key, side])))}
            />
          ))}
        </Row>
      )}
      <LongList items={clashes} render={render} />
    </PageSheet>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  side: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: tones.primary.tint, borderColor: tones.primary.text },
}));
