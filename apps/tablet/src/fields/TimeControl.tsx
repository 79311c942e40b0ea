import {
  enteredValue,
  formatClock,
  formatDate,
  localDate,
  nudgeTime,
  timeContext,
  toInstant,
  type Instant,
  type TimeContext,
} from '@ems/chart';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '../editor/editor-context';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { useDevice } from '../shell/device-context';
import { changeWithUndo } from './change-with-undo';
import type { ControlProps } from './control-props';
import { TimeDialog } from './TimeDialog';
import { ValueKey } from './ValueKey';

export function TimeControl(props: ControlProps<'instant'>): ReactNode {
  const { field, answer, onChange, isInvalid } = props;
  const { clock } = useDevice();
  const { open } = useEditor();
  const [typingIn, setTypingIn] = useState<TimeContext>();
  const time = enteredValue(answer) as Instant | undefined;
  const now = (): Instant => toInstant(clock.now(), clock.offsetAt(clock.now()));
  const context = (): TimeContext =>
    timeContext(open.snapshot().chart, field, { nowMs: clock.now(), offsetAt: clock.offsetAt });

  const replace = (changed: Instant | undefined): void => {
    setTypingIn(undefined);
    if (changed === time) return;
    if (time === undefined) onChange(changed);
    else changeWithUndo(props, changed, `${field.label} was ${formatClock(time)}`);
  };
  const stampNow = (): void => {
    const stamp = now();
    if (time === undefined) changeWithUndo(props, stamp, `${field.label} ${formatClock(stamp)}`);
    else if (stamp.slice(0, 16) !== time.slice(0, 16)) replace(stamp);
  };
  const nudge = (minutes: number, label: string, name: string): ReactNode =>
    time !== undefined && (
      <Key
        label={label}
        name={`${field.label}: ${name}`}
        onPress={() => onChange(nudgeTime(time, minutes, context()))}
        style={styles.nudge}
      />
    );
  const isAnotherDay = time !== undefined && localDate(time) !== localDate(now());
  return (
    <View style={[layout.line, styles.line]}>
      <ValueKey
        label={field.label}
        text={time === undefined ? '' : formatClock(time)}
        note={isAnotherDay ? formatDate(time).split(',')[0] : undefined}
        isInvalid={isInvalid}
        onPress={() => setTypingIn(context())}
      />
      {nudge(-1, '−1', 'one minute earlier')}
      {nudge(1, '+1', 'one minute later')}
      <Key
        big
        once
        label="Now"
        name={`${field.label}: now`}
        look={time === undefined ? 'primary' : 'plain'}
        onPress={stampNow}
        style={styles.now}
      />
      {typingIn && (
        <TimeDialog
          title={field.label}
          time={time}
          context={typingIn}
          onDone={replace}
          onClose={() => setTypingIn(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'stretch' },
  nudge: { paddingHorizontal: 0 },
  now: { width: 80, paddingHorizontal: 0 },
});
