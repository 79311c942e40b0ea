import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useDeviceState } from '../shell/device-context';
import { Key } from './Key';
import { Notice } from './Status';
import { sizes } from './theme';
import { dismissToast, toast } from './toast';

/** The latest message with its Undo, and a failed write for as long as it lasts. */
export function Alerts(): ReactNode {
  const { content } = useSnapshot(toast);
  const { storageProblem } = useDeviceState();
  const undo = (): void => {
    dismissToast();
    content?.undo?.();
  };
  return (
    <View style={styles.alerts} pointerEvents="box-none">
      {content && (
        <Notice tone={content.isFailure ? 'red' : 'cyan'} message={content.message}>
          {content.undo ? (
            <Key label="Undo" icon="undo" onPress={undo} />
          ) : (
            <Key label="OK" onPress={dismissToast} />
          )}
        </Notice>
      )}
      {storageProblem !== undefined && <Notice tone="red" message={storageProblem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: {
    position: 'absolute',
    left: sizes.gap,
    right: sizes.gap,
    bottom: sizes.gap,
    maxWidth: 640,
    gap: sizes.gap,
  },
});
