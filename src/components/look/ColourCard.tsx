import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Colour } from '../../domain/colour';
import { findFavourite, type FavoriteColor } from '../../domain/favourites';
import { useHouse, useHouseState } from '../../hooks/useHouse';
import { useToast } from '../../hooks/useToast';
import { SPACE } from '../../theme/metrics';
import { TYPE } from '../../theme/type';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ColourWheel } from './ColourWheel';
import { FavouriteStrip } from './FavouriteStrip';

type Props = Readonly<{
  colour: Colour;
  finger: SharedValue<Colour | null>;
  onChange: (colour: Colour) => void;
  onFineTune: () => void;
}>;

export function ColourCard({ colour, finger, onChange, onFineTune }: Props) {
  const { actions } = useHouse();
  const toast = useToast();
  const favourites = useHouseState((state) => state.favourites);
  const current = findFavourite(favourites, colour);
  // The title sits in the wheel's corner. Large text needs more than the corner, and pushes the wheel down.
  const [titleHeight, setTitleHeight] = useState(0);
  const paddingTop = Math.max(0, titleHeight - TYPE.heading.lineHeight) * 2;

  function remove({ id }: FavoriteColor) {
    const undo = actions.deleteFavourite(id);
    toast('Favourite deleted', { label: 'Undo', onPress: () => toast(undo()) });
  }

  return (
    <Card style={styles.card}>
      <View style={{ paddingTop }}>
        <Text
          type="heading"
          role="heading"
          onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
          style={styles.title}
        >
          Colour
        </Text>
        <ColourWheel colour={colour} finger={finger} onChange={onChange} />
        <IconButton
          icon={current ? 'star' : 'star-outline'}
          label="Save favourite"
          onPress={() => toast(actions.saveFavourite(colour))}
          style={styles.star}
        />
        <IconButton icon="options-outline" label="Fine-tune" onPress={onFineTune} style={styles.tune} />
        {current && (
          <IconButton
            icon="trash-outline"
            label="Delete favourite"
            onPress={() => remove(current)}
            style={styles.bin}
          />
        )}
      </View>
      <FavouriteStrip favourites={favourites} current={current} onChoose={onChange} onDelete={remove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, paddingBottom: SPACE.small },
  title: { position: 'absolute', top: 0, left: 0 },
  star: { position: 'absolute', top: 0, right: 0 },
  tune: { position: 'absolute', bottom: 0, left: 0 },
  bin: { position: 'absolute', bottom: 0, right: 0 },
});
