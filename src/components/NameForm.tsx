import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Refusal } from '../store/House';
import { CENTRED, RADIUS, SIZE, SPACE, wrappingRow } from '../theme/metrics';
import { usePalette } from '../theme/scheme';
import { Button } from './Button';
import { NameField } from './NameField';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Readonly<{
  initialName?: string;
  suggestions?: readonly string[];
  save: (name: string) => Refusal;
  onSaved: () => void;
}>;

export function NameForm({ initialName = '', suggestions = [], save, onSaved }: Props) {
  const backgroundColor = usePalette().infoGround;
  const [{ name, error }, setEntry] = useState<{ name: string; error: Refusal }>({
    name: initialName,
    error: null,
  });
  const type = (typed: string) => setEntry({ name: typed, error: null });

  function submit() {
    const refusal = save(name);
    if (refusal) setEntry({ name, error: refusal });
    else onSaved();
  }

  return (
    <View style={suggestions.length > 0 ? styles.tight : styles.loose}>
      <NameField value={name} error={error} onChange={type} onSubmit={submit} />
      <View style={styles.suggestions}>
        {suggestions.map((suggestion) => (
          <Touchable
            key={suggestion}
            aria-label={`Use ${suggestion}`}
            onPress={() => type(suggestion)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              <Text type="tag" tone="info">
                {suggestion}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Button label="Save" onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { gap: SPACE.tiny },
  loose: { gap: SPACE.small },
  suggestions: wrappingRow(SPACE.small),
  target: { ...CENTRED, minHeight: SIZE.target },
  chip: { paddingHorizontal: SPACE.gap, paddingVertical: SPACE.small, borderRadius: RADIUS.dialog },
});
