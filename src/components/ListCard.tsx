import { Children, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a line between each. */
export function ListCard({ children }: Pick<ComponentProps<typeof Card>, 'children'>) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? child : [<Divider key={index} />, child],
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.small, paddingVertical: SPACE.small } });
