import type { Draft } from '@loadgate/offline';
import { isRepaired, type Check } from '@loadgate/shared';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { AnswerPhotos } from '../AnswerPhotos';
import { BeforeAndAfter } from '../BeforeAndAfter';
import { FindingList } from '../FindingList';
import { useDraftMedia } from '../steps/useDraftMedia';

type DraftFindingsProps = { draft: Draft } & Omit<ComponentProps<typeof FindingList>, 'timeZone'>;

/** The findings that are about to be signed for. A repair shows its photos, since they are what clears the truck. */
export function DraftFindings({ draft, ...list }: DraftFindingsProps) {
  const { files } = useDraftMedia(draft);
  const renderEvidence = (check: Check) =>
    isRepaired(check) && (
      <View style={styles.evidence}>
        <BeforeAndAfter
          check={check}
          renderPhotos={(shown) => <AnswerPhotos check={shown} files={files} />}
        />
      </View>
    );
  return <FindingList {...list} timeZone={draft.branch.timezone} renderEvidence={renderEvidence} />;
}

// Lines the photos up with the finding's text, past its icon.
const styles = StyleSheet.create({
  evidence: { paddingStart: 68, paddingEnd: space.lg, paddingBottom: space.md },
});
