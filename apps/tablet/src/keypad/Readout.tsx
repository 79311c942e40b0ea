import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../kit/Text';
import { makeStyles, sizes } from '../kit/theme';

interface Props {
  name: string;
  text: string;
  /** The unit, or the day of a time. */
  note?: string;
  /** True while it shows the old value or a pattern, which the next digit replaces. */
  isFaint?: boolean;
}

/** What has been typed on the keypad so far. */
export function Readout({ name, text, note, isFaint }: Props): ReactNode {
  return (
    <View role="status" aria-label={name} style={useStyles().well}>
      <Text variant="display" tone={isFaint ? 'softInk' : 'ink'} numberOfLines={1}>
        {text}
      </Text>
      {note !== undefined && <Text tone="softInk">{note}</Text>}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  well: {
    minHeight: sizes.bigTarget,
    paddingHorizontal: sizes.margin,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: sizes.gap,
    borderRadius: sizes.corner,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.ground,
  },
}));
