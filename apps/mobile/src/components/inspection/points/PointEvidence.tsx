import { LIMITS, localize, problemText } from '@loadgate/shared';
import { Button, Chip, confirm, Row, Stack, Text, TextField } from '../../common';
import { ThumbnailStrip } from '../../media/ThumbnailStrip';
import { useChecklistTools, useInspectionMedia } from '../checklist/checklist-context';
import { shownSource } from '../inspection-media';
import type { AnswerInputProps } from './answer-input';
import { hasPhrase, togglePhrase } from './comment-phrases';

/** A point's photos and comment. The comment comes last, so that the keyboard never covers it. */
export function PointEvidence({ check, given }: Omit<AnswerInputProps, 'title'>) {
  const { reader, change, typeIn, begin } = useChecklistTools();
  const { t, languages } = reader;
  const media = useInspectionMedia();
  const { point, problems } = check;
  const isNok = check.verdict === 'nok';
  const needsPhoto = problems.includes('photoRequired');
  const phrases = (point.nokComments ?? []).map((phrase) => localize(phrase, languages)).filter(Boolean);

  const photos = given.photoIds.flatMap((id, index) => {
    const file = media.files[id];
    return file
      ? [{ id, source: shownSource(file), label: t('checklist.photoNumber', { number: index + 1 }) }]
      : [];
  });

  const removePhoto = async (photoId: string) => {
    if (
      !(await confirm({
        title: t('checklist.removePhoto'),
        confirmLabel: t('checklist.remove'),
        destructive: true,
      }))
    )
      return;
    change(check, { photoIds: given.photoIds.filter((id) => id !== photoId) });
    media.discard(photoId);
  };

  return (
    <Stack>
      <ThumbnailStrip
        items={photos}
        onRemove={removePhoto}
        onAnnotate={(photoId) => begin({ kind: 'annotate', check, photoId })}
      />
      {isNok && (
        <Stack gap="xs">
          <Button
            size="glove"
            icon="camera-plus-outline"
            variant={needsPhoto ? 'solid' : 'tint'}
            label={t(photos.length > 0 ? 'checklist.anotherPhoto' : 'checklist.takePhoto')}
            onPress={() => begin({ kind: 'photo', check })}
            testID="take-photo"
          />
          {needsPhoto && (
            <Text variant="meta" color="nok">
              {problemText('photoRequired', point, reader)}
            </Text>
          )}
        </Stack>
      )}
      {isNok && phrases.length > 0 && (
        <Row wrap role="group" aria-label={t('checklist.readyComments')}>
          {[...new Set(phrases)].map((phrase, index) => (
            <Chip
              key={phrase}
              label={phrase}
              tone="nok"
              selected={hasPhrase(given.comment, phrase)}
              onPress={() =>
                change(check, { comment: togglePhrase(given.comment, phrase).slice(0, LIMITS.longText) })
              }
              testID={`ready-comment-${index}`}
            />
          ))}
        </Row>
      )}
      {(isNok || given.comment !== '') && (
        <TextField
          multiline
          lines={2}
          label={t('checklist.comment')}
          hint={
            problems.includes('commentRequired') ? problemText('commentRequired', point, reader) : undefined
          }
          value={given.comment}
          maxLength={LIMITS.longText}
          onFocus={() => typeIn(check)}
          onChangeText={(comment) => change(check, { comment })}
          testID="nok-comment"
        />
      )}
    </Stack>
  );
}
