import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../device/LightStatusBar';
import { ModalLayer } from '../../device/ModalLayer';
import { BarText, space } from '../../theme';
import { mediaColors } from '../../theme/media-colors';
import { IconButton, OverlayHost, Row, Text } from '../common';

interface StageModalProps {
  title: string;
  onClose: () => void;
  /** At the end of the title bar. */
  actions?: ReactNode;
  children: ReactNode;
  testID: string;
}

/** The black, full-screen frame of the camera, the annotator and the viewers. */
export function StageModal({ title, onClose, actions, children, testID }: StageModalProps) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <LightStatusBar />
      <View style={styles.stage}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            testID={testID}
            style={[
              styles.fill,
              { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
            ]}
          >
            <BarText>
              <Row style={styles.bar}>
                <IconButton
                  icon="close"
                  size="glove"
                  color="onSolid"
                  label={t('ui.close')}
                  onPress={onClose}
                  testID={`${testID}-close`}
                />
                <Text
                  variant="cardTitle"
                  color="onSolid"
                  role="heading"
                  aria-level={2}
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </Text>
                {actions}
              </Row>
            </BarText>
            {children}
          </View>
        </KeyboardAvoidingView>
        <OverlayHost />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: mediaColors.backdrop },
  fill: { flex: 1 },
  bar: { padding: space.xs, paddingEnd: space.md },
});
