import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Readonly<{
    onPress: () => void;
    /** For a button that is one of a set, such as a favourite or a day. */
    selected?: boolean;
    style?: StyleProp<ViewStyle>;
  }>;

/** Everything that can be tapped. It shows the press, and ticks when the tap is a choice. */
export function Touchable({ role = 'button', selected, onPress, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      // A phone calls this state "selected", and a browser "pressed".
      accessibilityState={{ selected }}
      aria-pressed={selected}
      onPress={() => {
        onPress();
        if (role !== 'button' || selected !== undefined) void selectionAsync();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] } });
