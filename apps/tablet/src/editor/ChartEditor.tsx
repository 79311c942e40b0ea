import { sectionIds, sectionLabels, type SectionId } from '@ems/chart';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Alerts } from '../kit/Alerts';
import { Key } from '../kit/Key';
import { layout } from '../kit/layout';
import { Pane } from '../kit/Pane';
import { Footer } from '../kit/Screen';
import { Text } from '../kit/Text';
import { makeStyles, useScreenSize } from '../kit/theme';
import { goToChartList } from '../shell/ScreenStack';
import { ChartScreen } from './ChartScreen';
import { ChartStanding, StatusKey } from './ChartStanding';
import { showSection, useEditor } from './editor-context';
import { Rail } from './Rail';
import { sections } from './sections';

export function ChartEditor(): ReactNode {
  const styles = useStyles();
  const { place } = useEditor();
  const size = useScreenSize();
  const picked = useSnapshot(place).section;
  const section = size === 'phone' ? picked : (picked ?? 'dispatch');
  const isListBehind = size === 'phone' && section !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isListBehind) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        showSection(place);
        return true;
      });
      return () => listener.remove();
    }, [isListBehind, place]),
  );

  const next = section && sectionIds[sectionIds.indexOf(section) + 1];
  return (
    <ChartScreen
      onBack={isListBehind ? () => showSection(place) : goToChartList}
      backName={isListBehind ? 'Sections' : 'Charts'}
    >
      <View style={styles.split}>
        {size !== 'phone' && (
          <View style={[styles.rail, styles[size]]}>
            <Rail current={section} />
          </View>
        )}
        <View style={layout.fill}>
          {section ? (
            <Section key={section} id={section} />
          ) : (
            <View style={layout.fill}>
              <Rail />
              <Alerts />
            </View>
          )}
          <Footer>
            <ChartStanding />
            {next && (
              <Key
                icon="next"
                label="Next"
                name="Next section"
                onPress={() => showSection(place, next)}
              />
            )}
            <StatusKey />
          </Footer>
        </View>
      </View>
    </ChartScreen>
  );
}

function Section({ id }: { id: SectionId }): ReactNode {
  const Content = sections[id];
  return (
    <Pane>
      <Text variant="heading">{sectionLabels[id]}</Text>
      <Content />
    </Pane>
  );
}

const useStyles = makeStyles((palette) => ({
  split: { flex: 1, flexDirection: 'row' },
  rail: { backgroundColor: palette.panel, borderRightWidth: 1, borderColor: palette.rule },
  narrow: { width: 264 },
  wide: { width: 300 },
}));
