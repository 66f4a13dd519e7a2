import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space } from '../../theme';
import { Icon, Stack, Text, Touchable } from '../common';

export const StartCard = memo(function StartCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="fade"
      onPress={() => navigation.navigate('InspectionDetails')}
      testID="new-inspection"
      style={styles.card}
    >
      <View style={styles.disc}>
        <Icon name="truck-check-outline" size={32} color="onSolid" />
      </View>
      <Stack grow gap="none">
        <Text variant="title" color="onSolid">
          {t('home.start')}
        </Text>
        <Text color="onSolid">{t('home.startHint')}</Text>
      </Stack>
      <Icon name="chevron-right" size={28} color="onSolid" />
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 104,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: tones.primary.solid,
    boxShadow: shadow.card,
  },
  disc: { padding: space.md, borderRadius: 28, backgroundColor: colors.onSolidWash },
}));
