import { fields, gcsTotal, type VitalSet } from '@ems/chart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readInput } from '../entries/entry-input';
import { EntryField } from '../entries/EntryField';
import { EntryHeading, EntryScreen } from '../entries/EntryScreen';
import { useEntry } from '../entries/use-entry';
import { useNumberEntry } from '../entries/use-number-entry';
import { KeypadLayout } from '../keypad/KeypadLayout';
import { layout } from '../kit/layout';
import { Pane } from '../kit/Pane';
import { ErrorText } from '../kit/Status';
import { Text } from '../kit/Text';
import { sizes } from '../kit/theme';

const TITLE = 'Vitals Entry';
const { takenAt, sbp, dbp, hr, rr, spo2, glucoseMgDl, gcsE, gcsV, gcsM, pain } = fields.vitals;
const keypadOrder = [sbp, dbp, hr, rr, spo2, glucoseMgDl, gcsE, gcsV, gcsM, pain];

export function VitalsEntry(): ReactNode {
  const entry = useEntry('vitals');
  const { tile, keypad, errors } = useNumberEntry(entry, keypadOrder);
  const total = gcsTotal(readInput('vitals', entry.input).row as VitalSet);
  const dock = (
    <>
      {errors.map((message) => (
        <ErrorText key={message} message={message} />
      ))}
      {keypad}
    </>
  );
  return (
    <EntryScreen title={TITLE}>
      <KeypadLayout dock={dock}>
        <Pane>
          <EntryHeading title={TITLE} entry={entry} />
          <EntryField entry={entry} of={takenAt} />
          <View style={layout.stack}>
            <View style={layout.line}>
              {tile(sbp)}
              {tile(dbp)}
              {tile(hr)}
            </View>
            <View style={layout.line}>
              {tile(rr, { label: 'Resp. rate' })}
              {tile(spo2)}
              {tile(glucoseMgDl)}
            </View>
            <View style={layout.line}>
              {tile(gcsE, { label: 'Eye' })}
              {tile(gcsV, { label: 'Verbal' })}
              {tile(gcsM, { label: 'Motor' })}
            </View>
            <View style={layout.line}>
              {tile(pain)}
              <View role="status" aria-label="GCS total" style={styles.total}>
                <Text variant="strong" tone="softInk">
                  GCS total
                </Text>
                <Text variant="display">{total ?? '–'}</Text>
              </View>
            </View>
          </View>
        </Pane>
      </KeypadLayout>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  total: {
    flexGrow: 2,
    flexBasis: sizes.gap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.gap,
  },
});
