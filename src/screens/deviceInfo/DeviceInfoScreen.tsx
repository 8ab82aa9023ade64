import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Fact } from '../../components/Fact';
import { LinkRow } from '../../components/LinkRow';
import { LinkStatus } from '../../components/LinkStatus';
import { ListCard } from '../../components/ListCard';
import { NameForm } from '../../components/NameForm';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Swatch } from '../../components/window/Swatch';
import { isNear } from '../../domain/entry';
import { MIN_GROUP_SIZE, type Group } from '../../domain/groups';
import { CONNECTION_LABELS, describeTime } from '../../domain/labels';
import { useBlink } from '../../hooks/useBlink';
import { useGroup, useHouse, useLight } from '../../hooks/useHouse';
import { row, SPACE } from '../../theme/metrics';
import type { ScreenProps } from '../routes';

function describeRemoval(group: Group | undefined): string {
  const keepsRunning = 'The light keeps running, and you can add it again.';
  if (!group) return keepsRunning;
  return group.lightIds.length > MIN_GROUP_SIZE
    ? `${keepsRunning} It leaves ${group.name}.`
    : `${keepsRunning} ${group.name} would have one light left, so the group is dissolved.`;
}

export function DeviceInfoScreen({ navigation, route: { params } }: ScreenProps<'DeviceInfo'>) {
  const { actions } = useHouse();
  const entry = useLight(params.lightId);
  const group = useGroup(entry?.light.groupId ?? undefined);
  const blink = useBlink();
  const [task, setTask] = useState<'rename' | 'remove' | null>(null);
  if (!entry) return null;
  const { light, connection } = entry;
  const close = () => setTask(null);

  const overlays = {
    rename: (
      <Sheet isForm title="Rename light" onClose={close}>
        <NameForm
          initialName={light.name}
          save={(name) => actions.renameLight(light.id, name)}
          onSaved={close}
        />
      </Sheet>
    ),
    remove: (
      <Dialog
        title={`Remove ${light.name}?`}
        message={describeRemoval(group)}
        confirmLabel="Remove"
        onConfirm={() => {
          navigation.popToTop();
          actions.removeLight(light.id);
        }}
        onCancel={close}
      />
    ),
  };

  return (
    <Screen title="Device Info" overlay={task && overlays[task]}>
      <Card style={styles.identity}>
        <Swatch entry={entry} size={88} />
        <View style={styles.words}>
          <Text type="title">{light.name}</Text>
          <LinkStatus reachable={isNear(entry)} label={CONNECTION_LABELS[connection]} />
        </View>
      </Card>
      <ListCard>
        <Fact label="Serial number" value={light.serial} />
        <Fact label="Firmware version" value={light.firmware} />
        <Fact label="Hardware revision" value={light.hwRev} />
        <Fact
          label="Last connected"
          value={connection === 'connected' ? 'Now' : light.lastSeen ? describeTime(light.lastSeen) : '—'}
        />
        {group && <Fact label="Group" value={group.name} />}
      </ListCard>
      <ListCard>
        <LinkRow icon="pencil" title="Rename" onPress={() => setTask('rename')} />
        <Row icon="bulb" title="Blink" detail="See which window this is" onPress={() => blink(light)} />
      </ListCard>
      <Button kind="caution" icon="trash-outline" label="Remove light" onPress={() => setTask('remove')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: row(SPACE.gutter), words: { flex: 1, gap: SPACE.tiny } });
