import { use, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH, nameLength } from '../domain/names';
import type { Refusal } from '../store/House';
import { RADIUS, row, SIZE, SPACE } from '../theme/metrics';
import { SchemeContext, themedStyles } from '../theme/scheme';
import { TYPE } from '../theme/type';
import { FieldError } from './FieldError';
import { Text } from './Text';

type Props = Readonly<{
  value: string;
  error: Refusal;
  onChange: (name: string) => void;
  onSubmit?: () => void;
}>;

export function NameField({ value, error, onChange, onSubmit }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text type="tag" tone="secondary" aria-hidden>
        Name
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== null && styles.refused]}>
        <TextInput
          aria-label="Name"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          selectTextOnFocus
          autoComplete="off"
          enterKeyHint="done"
          keyboardAppearance={use(SchemeContext)}
          style={styles.input}
        />
        <Text type="caption" tone="secondaryOnInset" style={styles.count}>
          {nameLength(value)}/{MAX_NAME_LENGTH}
        </Text>
      </View>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.tiny },
  box: {
    ...row(0),
    borderRadius: RADIUS.tile,
    borderWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  focused: { borderColor: palette.link },
  refused: { borderColor: palette.error },
  // No line height: iOS would push a single line off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.gap,
    fontFamily: TYPE.field.fontFamily,
    fontSize: TYPE.field.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  count: { flexShrink: 0, paddingRight: SPACE.gap },
}));
