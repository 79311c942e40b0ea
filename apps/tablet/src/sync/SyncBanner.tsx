import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/Icon';
import { Key } from '../kit/Key';
import { tintOf } from '../kit/palette';
import { Status } from '../kit/Status';
import { Text } from '../kit/Text';
import { sizes, usePalette } from '../kit/theme';
import { useDevice, useDeviceState } from '../shell/device-context';
import { connectionLook, describeLastSync } from './sync-looks';

/** Always there and always the same height, so that a change of state moves nothing. */
export function SyncBanner(): ReactNode {
  const { clock } = useDevice();
  const state = useDeviceState();
  const palette = usePalette();
  const look = connectionLook(state);
  const lastSync = describeLastSync(state.sync.lastSyncAt, clock);
  const needsPassword = state.session?.needsPassword === true;
  const backgroundColor = look.tone === 'green' ? palette.panel : tintOf(palette, look.tone);
  return (
    <Key
      look="flat"
      name={`${needsPassword ? 'Enter password' : 'Sync Status'}: ${look.words}. ${lastSync}`}
      onPress={() => router.navigate(needsPassword ? '/password' : '/sync')}
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.words}>
        <Status {...look} />
        <Text tone="softInk">{needsPassword ? 'Tap to resume uploads' : lastSync}</Text>
      </View>
      <Icon name="next" tone="softInk" />
    </Key>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: sizes.margin },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: sizes.margin },
});
