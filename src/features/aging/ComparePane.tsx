import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ResumableZoom} from 'react-native-zoom-toolkit';

import type {DescribePhoto} from './WheelPhotos';
import {Button} from '../../components/Button';
import {OptionList} from '../../components/form/OptionList';
import type {EntryPhoto} from '../../data/entries/entryQueries';
import {Photo} from '../photos/Photo';
import {Stage} from '../photos/Stage';
import {StepButton} from '../photos/StepButton';

interface Props {
  side: 'Left' | 'Right';
  /** Newest first. */
  photos: EntryPhoto[];
  describe: DescribePhoto;
  initialIndex: number;
}

/** One half of the comparison. Its zoom stays as the photo changes, to follow one patch of rind. */
export function ComparePane({side, photos, describe, initialIndex}: Props): ReactElement | null {
  const [index, setIndex] = useState(initialIndex);
  const [choosing, setChoosing] = useState(false);
  const photo = photos[index];
  if (!photo) return null;
  const {path, label} = describe(photo);
  const name = `${side} photo`;
  return (
    <View role="group" aria-label={name} style={styles.pane}>
      <Button
        icon="menu-down"
        accessibilityLabel={`${label}, choose another`}
        contentStyle={styles.choose}
        onPress={() => setChoosing(true)}>
        {label}
      </Button>
      <Stage>
        {size => (
          <ResumableZoom maxScale={8}>
            <Photo path={path} label={`${name}, ${label}`} fit="contain" zoomable style={size} />
          </ResumableZoom>
        )}
      </Stage>
      <View style={styles.steps}>
        <StepButton
          icon="chevron-left"
          label={`${name}, earlier`}
          disabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
        <StepButton
          icon="chevron-right"
          label={`${name}, later`}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
      </View>
      {choosing && (
        <OptionList
          label={name}
          options={photos
            .map(describe)
            .map((each, at) => ({value: `${at}`, label: `${each.label} · ${each.detail}`}))}
          value={`${index}`}
          onPick={at => setIndex(Number(at))}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  choose: {flexDirection: 'row-reverse'},
  steps: {flexDirection: 'row', justifyContent: 'space-evenly'},
});
