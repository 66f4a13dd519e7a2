import { validSignatures, type Signer } from '@loadgate/offline';
import type { InspectionResult } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import type { FileContent } from '../../../device/file-content';
import { device, useUser } from '../../../stores';
import { Field, Text } from '../../common';
import { SignatureModal } from '../../media/SignatureModal';
import { SignatureBox } from '../SignatureBox';
import { useDraftMedia } from '../steps/useDraftMedia';
import type { DetailedDraft } from '../steps/useStepDraft';

interface SignaturesProps {
  draft: DetailedDraft;
  /** What the screen shows, and so what is signed. */
  statement: string;
  /** Null while a point could still change it. */
  result: InspectionResult | null;
  inspectorOnly?: boolean;
  /** Whose pad is open. */
  signing: Signer | undefined;
  onSigning: (signer: Signer | undefined) => void;
}

export function Signatures({ draft, statement, result, inspectorOnly, signing, onSigning }: SignaturesProps) {
  const { t } = useTranslation();
  const media = useDraftMedia(draft);
  const names = {
    inspectorSig: `${t('reportText.inspector')} · ${useUser().displayName}`,
    driverSig: `${t('holder.driver')} · ${draft.facts.driver.fullName}`,
  };

  const driverSigns = t(`inspection.conclusion.driverSigns.${result ?? 'unfinished'}`);

  const keep = async (signer: Signer, png: FileContent) => {
    const replaced = draft[signer];
    device().drafts.update(draft.id, {
      [signer]: await media.add('signature', png),
      signedFor: { [signer]: statement },
    });
    if (replaced) media.discard(replaced);
    onSigning(undefined);
  };

  const box = (signer: Signer, testID: string) => (
    <Field label={names[signer]}>
      {signer === 'driverSig' && (
        <Text variant="meta" testID="driver-signs">
          {driverSigns}
        </Text>
      )}
      <SignatureBox
        tall
        label={names[signer]}
        source={media.files[validSignatures(draft, statement)[signer] ?? '']?.original}
        onPress={() => onSigning(signer)}
        testID={testID}
      />
    </Field>
  );
  return (
    <>
      {box('inspectorSig', 'sign-inspector')}
      {!inspectorOnly && box('driverSig', 'sign-driver')}
      {signing && (
        <SignatureModal
          title={names[signing]}
          onSave={(png) => keep(signing, png)}
          onClose={() => onSigning(undefined)}
        >
          {signing === 'driverSig' && <Text>{driverSigns}</Text>}
        </SignatureModal>
      )}
    </>
  );
}
