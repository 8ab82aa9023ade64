import { ScrollView } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Tile } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { isSceneShowing, litColours, MAX_SCENES, SCENES_FULL } from '../../domain/scenes';
import { useHouse, useHouseState } from '../../hooks/useHouse';
import { useToast } from '../../hooks/useToast';
import { gradientOf } from '../../theme/art';
import { RADIUS, row, SIZE, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/scheme';
import type { SceneTask } from './SceneOverlay';
import { SectionTitle } from './SectionTitle';

export function SceneStrip({ onTask }: Readonly<{ onTask: (task: SceneTask) => void }>) {
  const styles = useStyles();
  const { actions } = useHouse();
  const toast = useToast();
  const scenes = useHouseState((state) => state.scenes);
  const showing = useHouseState(({ lights }) => scenes.filter((scene) => isSceneShowing(scene, lights)));
  const isEmpty = scenes.length === 0;
  return (
    <>
      {!isEmpty && (
        <SectionTitle title="Scenes">
          <TextButton label="Edit" aria-label="Edit scenes" onPress={() => onTask({ kind: 'list' })} />
        </SectionTitle>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={[styles.tiles, isEmpty && styles.full]}
      >
        {scenes.map((scene) => (
          <Tile
            key={scene.id}
            label={scene.name}
            gradient={gradientOf(litColours(scene))}
            ticked={showing.includes(scene)}
            selected={showing.includes(scene)}
            onPress={() => actions.applyScene(scene.id)}
            onLongPress={() => onTask({ kind: 'edit', scene })}
            style={styles.tile}
          />
        ))}
        <Touchable
          aria-label="Save as a scene"
          onPress={() => (scenes.length < MAX_SCENES ? onTask({ kind: 'new' }) : toast(SCENES_FULL))}
          style={[styles.add, isEmpty && styles.full]}
        >
          <Icon name="add" size={16} />
          <Text type="tag">{isEmpty ? 'Save as a scene' : 'Scene'}</Text>
        </Touchable>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { marginHorizontal: -SPACE.gutter },
  tiles: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
  tile: { minWidth: 83 },
  full: { width: '100%' },
  add: {
    ...row(SPACE.tiny),
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.tile,
    borderWidth: SIZE.outline,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
}));
