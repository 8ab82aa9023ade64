import { StyleSheet, View } from 'react-native';
import { toCss, type Colour } from '../../domain/colour';
import { describeColour } from '../../domain/labels';
import { RADIUS, SIZE } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { stepColour } from './wheelGeometry';

type Props = Readonly<{ colour: Colour; onChange: (colour: Colour) => void; onClose: () => void }>;

/** The wheel, for those who would rather not drag. */
export function FineTuneSheet({ colour, onChange, onClose }: Props) {
  const steppers = (less: string, more: string, hueSteps: number, satSteps: number) => (
    <>
      <IconButton
        icon="remove"
        label={less}
        onPress={() => onChange(stepColour(colour, -hueSteps, -satSteps))}
      />
      <IconButton icon="add" label={more} onPress={() => onChange(stepColour(colour, hueSteps, satSteps))} />
    </>
  );
  return (
    <Sheet title="Fine-tune" onClose={onClose}>
      <View style={[styles.sample, { backgroundColor: toCss(colour) }]} />
      <Row
        title="Hue"
        detail={`${colour.hue}° · ${describeColour(colour)}`}
        trailing={steppers('Previous hue', 'Next hue', 1, 0)}
      />
      <Row title="Saturation" detail={`${colour.sat} %`} trailing={steppers('Paler', 'Deeper', 0, 1)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ sample: { height: SIZE.target, borderRadius: RADIUS.tile } });
