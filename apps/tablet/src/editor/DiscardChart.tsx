import { useState, type ReactNode } from 'react';
import { Prompt } from '../kit/Dialog';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { showFailure } from '../kit/toast';
import { useAction } from '../kit/use-action';
import { useDevice } from '../shell/device-context';
import { goToChartList } from '../shell/ScreenStack';
import { useChart, useEditor } from './editor-context';

export function DiscardChart(): ReactNode {
  const { charts } = useDevice();
  const { open } = useEditor();
  const isEditable = useChart((snapshot) => snapshot.isEditable);
  const [isAsking, setAsking] = useState(false);
  const { run } = useAction(showFailure);
  if (!isEditable) return null;
  const discard = (): void => {
    setAsking(false);
    run(() => charts.discard(open.id).then(goToChartList));
  };
  return (
    <>
      <Key
        look="danger"
        icon="bin"
        label="Discard chart"
        onPress={() => setAsking(true)}
        style={layout.hugging}
      />
      {isAsking && (
        <Prompt
          title="Discard this chart?"
          message="Everything in it is deleted and cannot be brought back. Your agency can see that a chart was discarded."
          confirm={{ label: 'Discard', look: 'danger', onPress: discard }}
          cancelLabel="Keep chart"
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
