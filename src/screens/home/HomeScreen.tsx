import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DeliverySheet } from '../../components/DeliverySheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, UNDER_FOOTER } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useHouseState } from '../../hooks/useHouse';
import { useAttention } from '../../hooks/useLinks';
import { SPACE } from '../../theme/metrics';
import type { ScreenProps } from '../routes';
import { GroupCard } from './GroupCard';
import { HomeFooter } from './HomeFooter';
import { HomeNotices } from './HomeNotices';
import { LightCard } from './LightCard';
import { SceneOverlay, type SceneTask } from './SceneOverlay';
import { SceneStrip } from './SceneStrip';
import { SectionTitle } from './SectionTitle';

type Item = Readonly<{ kind: 'title' | 'group' | 'light'; id: string }>;

const section = (title: string, kind: Item['kind'], ids: readonly string[]): Item[] =>
  ids.length > 0 ? [{ kind: 'title', id: title }, ...ids.map((id) => ({ kind, id }))] : [];

export function HomeScreen({ navigation: { navigate } }: ScreenProps<'Home'>) {
  const lightIds = useHouseState(({ lights }) => Object.keys(lights));
  const groupIds = useHouseState(({ groups }) => groups.map(({ id }) => id));
  const [listing, setListing] = useState(false);
  const [sceneTask, setSceneTask] = useState<SceneTask | null>(null);
  useAttention(lightIds);

  const items = [...section('Groups', 'group', groupIds), ...section('Lights', 'light', lightIds)];
  const openLight = useCallback((lightId: string) => navigate('LightControl', { lightId }), [navigate]);
  const openGroup = useCallback((groupId: string) => navigate('GroupControl', { groupId }), [navigate]);
  const openScan = () => navigate('Scan');

  function renderItem({ item: { kind, id }, index }: Readonly<{ item: Item; index: number }>) {
    if (kind === 'light') return <LightCard lightId={id} onOpen={openLight} />;
    if (kind === 'group') return <GroupCard groupId={id} onOpen={openGroup} />;
    return (
      <SectionTitle title={id}>
        {index === 0 && <TextButton label="New group" onPress={() => navigate('GroupEditor', {})} />}
      </SectionTitle>
    );
  }

  return (
    <Screen
      isRoot
      title="Glowsill"
      action={<IconButton icon="settings-outline" label="Settings" onPress={() => navigate('Settings')} />}
      footer={<HomeFooter lightIds={lightIds} onList={() => setListing(true)} onAdd={openScan} />}
      overlay={
        listing ? (
          <DeliverySheet title="All lights" lightIds={lightIds} onClose={() => setListing(false)} />
        ) : (
          sceneTask && <SceneOverlay task={sceneTask} onTask={setSceneTask} />
        )
      }
    >
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        // Or a new group or notice would be added out of sight, above the first card.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <HomeNotices />
            {lightIds.length > 0 && <SceneStrip onTask={setSceneTask} />}
          </>
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              title="No lights yet"
              message="Stand near a light and add it. It takes a few seconds."
            >
              <Button label="Add" icon="add" onPress={openScan} />
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: UNDER_FOOTER },
  empty: { paddingTop: '18%', paddingBottom: SPACE.gap },
});
