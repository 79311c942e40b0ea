import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Key } from '../kit/Key';
import { Text } from '../kit/Text';

interface Props {
  label: string;
  /** Empty when not answered. */
  text: string;
  note?: string;
  isInvalid: boolean;
  onPress: () => void;
}

/** Shows an answer, and opens the keypad to change it. */
export function ValueKey({ label, text, note, isInvalid, onPress }: Props): ReactNode {
  return (
    <Key
      big
      name={`${label}: ${text || 'not recorded'}`}
      look={isInvalid ? 'invalid' : 'plain'}
      onPress={onPress}
      style={styles.key}
    >
      <Text variant={text ? 'reading' : 'body'} tone={text ? 'ink' : 'softInk'} numberOfLines={1}>
        {text || 'Enter'}
      </Text>
      {note !== undefined && <Text tone="softInk">{note}</Text>}
    </Key>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexShrink: 1, flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
});
