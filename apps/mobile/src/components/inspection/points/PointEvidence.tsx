import { LIMITS, localize, problemText } from '@loadgate/shared';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Columns, confirm, Row, Stack, Text, TextField } from '../../common';
import { ThumbnailStrip } from '../../media/ThumbnailStrip';
import type { AnswerInputProps } from '../../points/point-view';
import { useChecklistTools, useInspectionMedia } from '../checklist/checklist-context';
import { shownSource } from '../inspection-media';
import { hasPhrase, togglePhrase } from './comment-phrases';
import { BeginRepairButton, RepairPanel } from './RepairOnTheSpot';

type EvidenceProps = Omit<AnswerInputProps, 'title'>;

/** A point's photos and comment. The comment comes last, so that the keyboard never covers it. */
export function PointEvidence({ check, given }: EvidenceProps) {
  const { reader, change, begin } = useChecklistTools();
  const { t } = reader;
  const media = useInspectionMedia();
  const { point, problems } = check;
  const isRepair = given.beforeRepair !== undefined;
  const isNok = check.verdict === 'nok' || isRepair;
  const closesDefect = !isRepair && problems.includes('repairPhotoRequired');
  const photoProblem = closesDefect
    ? 'repairPhotoRequired'
    : problems.find((one) => one === 'photoRequired' || one === 'photoNeeded');
  const offersCamera = isNok || photoProblem !== undefined;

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

  const photoPart = (offersCamera || photos.length > 0) && (
    <Row wrap align="flex-start">
      {photos.length > 0 && (
        <View style={styles.photos}>
          <ThumbnailStrip
            items={photos}
            onRemove={removePhoto}
            onAnnotate={(photoId) => begin({ kind: 'annotate', check, photoId })}
          />
        </View>
      )}
      {offersCamera && (
        <Stack gap="xs" style={styles.camera}>
          <Button
            size="glove"
            icon="camera-plus-outline"
            variant={photoProblem || (isRepair && photos.length === 0) ? 'solid' : 'tint'}
            label={t(
              photos.length > 0
                ? 'checklist.anotherPhoto'
                : isRepair || closesDefect
                  ? 'repair.takePhoto'
                  : 'checklist.takePhoto',
            )}
            onPress={() => begin({ kind: 'photo', check })}
            testID="take-photo"
          />
          {photoProblem && (
            <Text variant="meta" color="nok">
              {problemText(photoProblem, point, reader)}
            </Text>
          )}
        </Stack>
      )}
    </Row>
  );
  return (
    <>
      {isRepair && <RepairPanel check={check} given={given} />}
      <Columns min={300}>
        {photoPart}
        {(isNok || !!check.defects || given.comment !== '') && <PointComment check={check} given={given} />}
      </Columns>
      {isNok && !isRepair && !check.recheck && <BeginRepairButton check={check} given={given} />}
    </>
  );
}

function PointComment({ check, given: { comment, beforeRepair } }: EvidenceProps) {
  const { reader, change, typeIn } = useChecklistTools();
  const { t, languages } = reader;
  const { point, verdict, problems } = check;
  const phrases = new Set(point.nokComments?.map((phrase) => localize(phrase, languages)).filter(Boolean));
  return (
    <Stack gap="sm">
      {verdict === 'nok' && !beforeRepair && phrases.size > 0 && (
        <Row wrap role="group" aria-label={t('checklist.readyComments')}>
          {[...phrases].map((phrase, index) => (
            <Chip
              key={phrase}
              label={phrase}
              tone="nok"
              selected={hasPhrase(comment, phrase)}
              onPress={() =>
                change(check, { comment: togglePhrase(comment, phrase).slice(0, LIMITS.longText) })
              }
              testID={`ready-comment-${index}`}
            />
          ))}
        </Row>
      )}
      <TextField
        multiline
        lines={2}
        optional={!!beforeRepair}
        label={t(beforeRepair ? 'repair.comment' : 'checklist.comment')}
        hint={
          problems.includes('commentRequired') ? problemText('commentRequired', point, reader) : undefined
        }
        value={comment}
        maxLength={LIMITS.longText}
        onFocus={() => typeIn(check)}
        onChangeText={(typed) => change(check, { comment: typed })}
        testID="nok-comment"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  photos: { maxWidth: '100%' },
  camera: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
