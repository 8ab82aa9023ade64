import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Divider } from '../../components/Divider';
import { LinkRow } from '../../components/LinkRow';
import { NameForm } from '../../components/NameForm';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { countLights } from '../../domain/labels';
import { litColours, type Scene } from '../../domain/scenes';
import { useHouse, useHouseState } from '../../hooks/useHouse';
import { useToast } from '../../hooks/useToast';
import { gradientOf } from '../../theme/art';
import { RADIUS, SIZE } from '../../theme/metrics';

export type SceneTask = Readonly<{ kind: 'new' | 'list' } | { kind: 'edit' | 'delete'; scene: Scene }>;

type Props = Readonly<{ task: SceneTask; onTask: (task: SceneTask | null) => void }>;

export function SceneOverlay({ task, onTask }: Props) {
  const { actions } = useHouse();
  const toast = useToast();
  const scenes = useHouseState((state) => state.scenes);
  const close = () => onTask(null);

  switch (task.kind) {
    case 'new':
      return (
        <Sheet isForm title="New scene" onClose={close}>
          <Text type="caption" tone="secondary" centred>
            It keeps how every light looks now, to bring back with one tap.
          </Text>
          <NameForm save={actions.saveScene} onSaved={close} />
        </Sheet>
      );
    case 'list':
      return (
        <Sheet title="Edit scenes" onClose={close}>
          {scenes.map((scene) => (
            <LinkRow
              key={scene.id}
              title={scene.name}
              detail={countLights(scene.looks.length)}
              leading={
                <LinearGradient
                  colors={gradientOf(litColours(scene))}
                  start={[0, 0]}
                  end={[1, 1]}
                  style={styles.colours}
                />
              }
              onPress={() => onTask({ kind: 'edit', scene })}
            />
          ))}
        </Sheet>
      );
    case 'edit':
      return (
        <Sheet key={task.scene.id} isForm title="Edit scene" onClose={close}>
          <NameForm
            initialName={task.scene.name}
            save={(name) => actions.renameScene(task.scene.id, name)}
            onSaved={close}
          />
          <Divider />
          <Row
            icon="sync"
            title="Update scene"
            detail="Replace it with how the lights look now"
            onPress={() => {
              actions.updateScene(task.scene.id);
              toast(`${task.scene.name} updated`);
              close();
            }}
          />
          <Row
            icon="trash-outline"
            tone="error"
            title="Delete scene"
            onPress={() => onTask({ ...task, kind: 'delete' })}
          />
        </Sheet>
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete ${task.scene.name}?`}
          message="The lights stay as they are."
          confirmLabel="Delete"
          onConfirm={() => {
            actions.deleteScene(task.scene.id);
            close();
          }}
          onCancel={close}
        />
      );
  }
}

const styles = StyleSheet.create({
  colours: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.tile },
});
