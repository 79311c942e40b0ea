import { useRef, type ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';
import { makeStyles, sizes } from './theme';

/** A gloved finger in a moving vehicle often lands twice. */
const DOUBLE_TAP_MS = 400;

export interface KeyProps {
  /** The visible words, and the accessible name unless `name` is given. */
  label?: string;
  name?: string;
  icon?: IconName;
  onPress: () => void;
  look?: 'plain' | 'primary' | 'danger' | 'invalid' | 'flat';
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isOn?: boolean;
  disabled?: boolean;
  /** Ignores the second half of a double tap, for keys that toggle or that make an entry. */
  once?: boolean;
  big?: boolean;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped. */
export function Key(props: KeyProps): ReactNode {
  const { label, icon, look = 'plain', role = 'button', isOn = false, disabled = false } = props;
  const styles = useStyles();
  const lastPressMs = useRef(-Infinity);
  const press = (): void => {
    const nowMs = performance.now();
    if (props.once && nowMs - lastPressMs.current < DOUBLE_TAP_MS) return;
    lastPressMs.current = nowMs;
    props.onPress();
  };
  const isChecked = role === 'radio' || role === 'checkbox' ? isOn : undefined;
  const lookTone = look === 'primary' ? 'onCyan' : look === 'danger' ? 'red' : 'ink';
  const tone = disabled ? 'softInk' : isOn ? 'cyan' : lookTone;
  const shownIcon = icon ?? (isChecked ? 'check' : undefined);
  return (
    <Pressable
      role={role}
      aria-label={props.name ?? label}
      aria-checked={isChecked}
      aria-selected={role === 'tab' ? isOn : undefined}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.key,
        props.big && styles.big,
        look !== 'plain' && styles[look],
        isOn && look !== 'invalid' && styles.on,
        pressed && (look === 'primary' ? styles.pressedPrimary : styles.on),
        disabled && styles.disabled,
        props.style,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} tone={tone} />}
      {label !== undefined && (
        <Text variant={props.variant ?? 'strong'} tone={tone} selectable={false}>
          {label}
        </Text>
      )}
      {props.children}
    </Pressable>
  );
}

const useStyles = makeStyles((palette) => ({
  key: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: sizes.gap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: sizes.corner,
    borderWidth: sizes.edge,
    borderBottomWidth: 2 * sizes.edge,
    borderColor: palette.edge,
    backgroundColor: palette.key,
    userSelect: 'none',
  },
  big: { minHeight: sizes.bigTarget, minWidth: sizes.bigTarget },
  primary: { backgroundColor: palette.cyan, borderColor: palette.cyan, paddingHorizontal: 20 },
  danger: { borderColor: palette.red },
  invalid: { borderColor: palette.red, backgroundColor: palette.redTint },
  flat: { borderColor: 'transparent', backgroundColor: 'transparent' },
  on: { backgroundColor: palette.cyanTint, borderColor: palette.cyan },
  pressedPrimary: { opacity: 0.75 },
  disabled: { backgroundColor: palette.ground, borderColor: palette.rule },
}));
