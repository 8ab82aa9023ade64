import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { NameForm } from '../../components/NameForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { suggestNames } from '../../domain/names';
import { useHouseState } from '../../hooks/useHouse';
import { takenNames } from '../../store/House';
import { row, SPACE } from '../../theme/metrics';
import type { Naming } from './useAdding';

export function NamingSheet({ position, count, save, onSaved, onSkip, onClose }: Naming) {
  const suggestions = suggestNames(useHouseState(takenNames), 4);
  const isOneOfMany = count > 1;
  return (
    <Sheet
      isForm
      title={isOneOfMany ? `Name this light (${position} of ${count})` : 'Name this light'}
      onClose={onClose}
    >
      <View style={styles.hint}>
        <Icon name="bulb" size={18} tone="solar" />
        <Text type="caption" tone="secondary">
          It is blinking now, so you can see which one it is.
        </Text>
      </View>
      <NameForm
        initialName={isOneOfMany ? suggestions[0] : ''}
        suggestions={suggestions}
        save={save}
        onSaved={onSaved}
      />
      {isOneOfMany && <TextButton label="Skip this light" onPress={onSkip} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: row(SPACE.small) });
