import { qrDrawing } from '@loadgate/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../theme';
import { mediaColors } from '../../theme/media-colors';

/** Dark on white in either theme, which is what readers expect. As wide as its place, up to a size that fits a phone. */
export const QrCode = memo(function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = qrDrawing(text);
  return (
    <View accessible role="img" aria-label={label} style={styles.paper} testID="qr-code">
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={mediaColors.ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 300,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.control,
    backgroundColor: mediaColors.paper,
  },
});
