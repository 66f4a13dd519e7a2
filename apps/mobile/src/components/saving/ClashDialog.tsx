import type { Choices, Clash, Side } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, radius, space } from '../../theme';
import { Button, Columns, Icon, PageSheet, Row, Stack, Text, Touchable } from '../common';
import { LongList } from '../common/LongList';

const SIDES = ['mine', 'theirs'] as const;

/** A clash in the reader's words: what it is about, and each side's whole value. */
export interface WordedClash extends Record<Side, string> {
  label: string;
}

/** What a save waits for. It is answered without choices if the user closes the dialog. */
export interface ClashQuestion<Content> {
  clashes: Clash[];
  /** The whole result if one side won every clash. */
  ways: Record<Side, Content>;
  answer: (choices?: Choices) => void;
}

interface ClashDialogProps<Content> {
  question: ClashQuestion<Content>;
  describe: (clash: Clash, ways: Record<Side, Content>) => WordedClash;
}

/** Asks about each part that two people changed differently. */
export function ClashDialog<Content>({
  question: { clashes, ways, answer },
  describe,
}: ClashDialogProps<Content>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choices, setChoices] = useState<Choices>({});

  const renderClash = (key: string, { label, ...values }: WordedClash) => (
    <Stack gap="sm" role="radiogroup" aria-label={label} testID="clash">
      <Text variant="label">{label}</Text>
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
                  {t(`saving.clash.${side}`)}
                </Text>
                <Text>{values[side] || t('saving.clash.nothing')}</Text>
              </Stack>
            </Touchable>
          );
        })}
      </Columns>
    </Stack>
  );

  return (
    <PageSheet
      visible
      title={t('saving.clash.title')}
      onClose={() => answer()}
      footer={
        <Button
          grow
          label={t('saving.clash.apply')}
          disabled={clashes.some(({ key }) => !choices[key])}
          onPress={() => answer(choices)}
          testID="settle-clashes"
        />
      }
    >
      <Text color="muted">{t('saving.clash.message')}</Text>
      {clashes.length > 3 && (
        <Row wrap>
          {SIDES.map((side) => (
            <Button
              key={side}
              variant="outline"
              size="min"
              label={t(`saving.clash.all.${side}`)}
              onPress={() => setChoices(Object.fromEntries(clashes.map(({ key }) => [key, side])))}
            />
          ))}
        </Row>
      )}
      <LongList items={clashes} render={(clash) => renderClash(clash.key, describe(clash, ways))} />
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
