import {
  fields,
  labelOf,
  toInstant,
  type Answer,
  type Chart,
  type Row as ChartRow,
} from '@ems/chart';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChart } from '../editor/editor-context';
import type { EntryInput } from '../entries/entry-input';
import { EntryField } from '../entries/EntryField';
import { EntryScreen } from '../entries/EntryScreen';
import { useEntry, type Entry } from '../entries/use-entry';
import { Alerts } from '../kit/Alerts';
import { Key } from '../kit/Key';
import { layout, Row } from '../kit/layout';
import { Footer } from '../kit/Screen';
import { sizes, useScreenSize } from '../kit/theme';
import { useDevice, useDeviceState } from '../shell/device-context';
import { signaturePng } from './signature-png';
import { SignaturePad } from './SignaturePad';
import { isSigned, type Stroke } from './strokes';

const { role, signerId, printedName } = fields.signatures;

/** Who a role most likely means. The name is shown and can be changed. */
function signerFor(chosen: Answer | undefined, chart: Chart): EntryInput {
  const { authorId, patient, terms } = chart;
  if (chosen === 'provider')
    return { signerId: authorId, printedName: labelOf(terms, 'crew', authorId) };
  const patientName = [patient.firstName, patient.lastName].join(' ').trim();
  return { signerId: undefined, printedName: chosen === 'patient' ? patientName : '' };
}

export function SignatureCapture(): ReactNode {
  const { clock } = useDevice();
  const { catalog } = useDeviceState();
  const chart = useChart((snapshot) => snapshot.chart);
  const hasProviderSigned = chart.signatures.some((signature) => signature.role === 'provider');
  const form = useEntry(
    'signatures',
    hasProviderSigned ? {} : { role: 'provider', ...signerFor('provider', chart) },
  );
  const entry: Entry = {
    ...form,
    set(key, answer) {
      const named = key === 'signerId' && {
        printedName: catalog.lookUp('crew', String(answer))?.label,
      };
      const follows = key === 'role' ? signerFor(answer, chart) : named;
      for (const change of Object.entries({ [key]: answer, ...follows })) form.set(...change);
    },
  };
  // A phone has room for the pad or for the questions, and the usual signer needs none of them.
  const [isUnfolded, setUnfolded] = useState(entry.input.role !== 'provider');
  const isFolded =
    useScreenSize() === 'phone' && !isUnfolded && entry.input.role === 'provider' && !entry.refusal;
  // The strokes ride in the unfinished form, as text, so that they too survive a crash.
  const strokes = JSON.parse(String(entry.input.strokes ?? '[]')) as Stroke[];
  const save = (checked: ChartRow): void => {
    const { strokes: _drawn, ...row } = checked as ChartRow & { strokes?: string };
    const signedAt = toInstant(clock.now(), clock.offsetAt(clock.now()));
    entry.save({ ...row, signedAt, imagePng: signaturePng(strokes) });
  };
  return (
    <EntryScreen title="Signature Capture">
      <View style={layout.fill}>
        <ScrollView
          // The page must hold still under the pen, so it scrolls only where the pad would not fit.
          contentContainerStyle={styles.page}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          {isFolded ? (
            <Key
              icon="pen"
              label={`Provider: ${String(entry.input.printedName)}`}
              onPress={() => setUnfolded(true)}
            />
          ) : (
            <>
              <Row least={400}>
                <EntryField entry={entry} of={role} />
                <EntryField entry={entry} of={printedName} />
              </Row>
              {entry.input.role === 'provider' && <EntryField entry={entry} of={signerId} />}
            </>
          )}
          <SignaturePad
            strokes={strokes}
            onStroke={(stroke) => entry.set('strokes', JSON.stringify([...strokes, stroke]))}
          />
        </ScrollView>
        <Alerts />
      </View>
      <Footer>
        {strokes.length === 0 ? (
          <Key label="Discard" onPress={entry.discard} />
        ) : (
          <Key once icon="erase" label="Clear" onPress={() => entry.set('strokes', '[]')} />
        )}
        <Key
          big
          look="primary"
          label={isSigned(strokes) ? 'Save signature' : 'Sign to save'}
          disabled={!isSigned(strokes)}
          onPress={() => entry.check(save)}
        />
      </Footer>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, padding: sizes.margin, gap: 20 } });
