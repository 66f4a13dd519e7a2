import { useTranslation } from 'react-i18next';
import { makeStyles, radius, space, target } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import type { MediaSource } from '../media/media-source';
import { MediaImage } from '../media/MediaImage';

interface SignatureBoxProps {
  label: string;
  source: MediaSource | undefined;
  /** Keeps the height that it has once signed. */
  tall?: boolean;
  onPress: () => void;
  testID: string;
}

/** Asks for a signature, and then shows it. */
export function SignatureBox({ label, source, tall, onPress, testID }: SignatureBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const action = t(source ? 'checklist.signAgain' : 'checklist.sign');
  return (
    <Touchable
      feedback="fade"
      aria-label={`${label}: ${action}`}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.box, (tall || source) && styles.tall, source && styles.signed]}
    >
      {source ? (
        <MediaImage
          source={source}
          label={label}
          resizeMode="contain"
          style={styles.image}
          testID={`${testID}-image`}
        />
      ) : (
        <>
          <Icon name="draw-pen" color="primary" />
          <Text variant="cardTitle" color="primary" style={styles.label}>
            {action}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: target.glove,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.primary.text,
    backgroundColor: tones.primary.tint,
  },
  tall: { minHeight: 98 },
  signed: { borderStyle: 'solid', borderColor: colors.outline, backgroundColor: colors.paper },
  image: { flex: 1, height: 88 },
  label: { flexShrink: 1 },
}));
