import type { Field } from '@ems/chart';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Key } from '../kit/Key';
import { useReveal } from '../kit/Pane';
import { Text } from '../kit/Text';
import { makeStyles, useScreenSize } from '../kit/theme';
import { useSteadyCallback } from '../kit/use-steady-callback';

interface Props {
  field: Field<'number'>;
  label: string;
  unit?: string;
  text: string;
  /** The keypad is writing here. */
  isActive: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

export function NumberTile(props: Props): ReactNode {
  return <SteadyTile {...props} onPress={useSteadyCallback(props.onPress)} />;
}

const SteadyTile = memo(function SteadyTile(props: Props): ReactNode {
  const { field, label, unit, text, isActive, isInvalid, onPress } = props;
  const styles = useStyles();
  const target = useReveal(isActive);
  const isPhone = useScreenSize() === 'phone';
  const isWord = /^[a-z]/i.test(text);
  const hint = unit ?? (field.decimals ? '' : `${field.accepted.min}–${field.accepted.max}`);
  return (
    <View ref={target} collapsable={false} style={styles.frame}>
      <Key
        big
        name={`${field.label}: ${text || 'not recorded'}`}
        look={isInvalid ? 'invalid' : 'plain'}
        isOn={isActive}
        onPress={onPress}
        style={[styles.tile, isPhone && styles.small]}
      >
        <Text variant="strong" tone={isActive ? 'cyan' : 'softInk'} numberOfLines={1}>
          {label}
        </Text>
        <View style={[styles.line, !isPhone && styles.tall]}>
          <Text variant={isWord ? 'strong' : isPhone ? 'reading' : 'display'} style={styles.value}>
            {text}
          </Text>
          {isActive && <View style={styles.caret} />}
          {(text === '' || (!isPhone && !isWord)) && (
            <Text tone="softInk" numberOfLines={1} style={styles.hint}>
              {hint}
            </Text>
          )}
        </View>
      </Key>
    </View>
  );
});

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1, minWidth: 0 },
  tile: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 4 },
  small: { paddingHorizontal: 8 },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 34 },
  tall: { minHeight: 52 },
  value: { flexShrink: 0 },
  caret: { width: 3, height: 30, marginLeft: 2, backgroundColor: palette.cyan },
  hint: { flex: 1, textAlign: 'right' },
}));
