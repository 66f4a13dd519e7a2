import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { Stack } from '../common';
import { radius, useTheme } from '../../theme';
import { PositionCard, type PositionProps } from './PositionCard';

// About a kilometre across.
const SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

// Google's map crashes the app when it is mounted without a key.
const canShowMap = () => Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

/** A view-only map with one pin, above the same position in words. */
export function PositionMap(props: PositionProps) {
  const { dark } = useTheme();
  const coordinate = { latitude: props.position.lat, longitude: props.position.lng };
  return (
    <Stack>
      {canShowMap() && (
        <View aria-hidden style={styles.frame}>
          <MapView
            testID="map"
            liteMode
            toolbarEnabled={false}
            userInterfaceStyle={dark ? 'dark' : 'light'}
            region={{ ...coordinate, ...SPAN }}
            style={StyleSheet.absoluteFill}
          >
            <Marker coordinate={coordinate} />
          </MapView>
        </View>
      )}
      <PositionCard {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radius.control, overflow: 'hidden', pointerEvents: 'none' },
});
