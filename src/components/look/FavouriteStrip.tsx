import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { toCss, type Colour } from '../../domain/colour';
import type { FavoriteColor } from '../../domain/favourites';
import { describeColour } from '../../domain/labels';
import { CENTRED, circle, SIZE } from '../../theme/metrics';
import { themedStyles } from '../../theme/scheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = Readonly<{
  favourites: readonly FavoriteColor[];
  current: FavoriteColor | undefined;
  onChoose: (colour: Colour) => void;
  onDelete: (favourite: FavoriteColor) => void;
}>;

export function FavouriteStrip({ favourites, current, onChoose, onDelete }: Props) {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  if (favourites.length === 0) {
    return (
      <View style={styles.hint}>
        <Text type="caption" tone="secondary" centred>
          Tap the star to keep a colour here.
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      // Brings one that has just been saved into view.
      onContentSizeChange={() => current === favourites.at(-1) && strip.current?.scrollToEnd()}
    >
      {favourites.map((favourite, index) => (
        <Touchable
          key={favourite.id}
          aria-label={`Favourite ${index + 1}, ${describeColour(favourite)}`}
          selected={favourite === current}
          onPress={() => onChoose({ hue: favourite.hue, sat: favourite.sat })}
          onLongPress={() => onDelete(favourite)}
          style={[styles.target, favourite === current && styles.current]}
        >
          <View style={[styles.dot, { backgroundColor: toCss(favourite) }]} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  hint: { ...CENTRED, minHeight: SIZE.target },
  target: circle(SIZE.target),
  current: { borderWidth: 3, borderColor: palette.link },
  dot: { ...circle(34), borderWidth: SIZE.outline, borderColor: palette.outline },
}));
