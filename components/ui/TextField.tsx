import { FormControl } from '@gluestack-ui/themed/build/components/FormControl';
import { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
import { useId, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { countCharacters } from '@/lib/text/normalizeText';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';

// gluestack forwards the ref to a TextInput, but declares it as a ref to the props.
const BaseTextInput = InputField as unknown as ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

const COUNTER_THRESHOLD_FRACTION = 0.7;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter near the limit. Longer text is kept, so that validation can explain it. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  characterLimit,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark, textScale } = useTheme();
  const styles = useStyles();
  const id = useId();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = errorMessage !== undefined;
  const characterCount = countCharacters(inputProps.value);
  const isAutoSized = inputProps.multiline && inputProps.numberOfLines === undefined;
  const counter = characterLimit !== undefined &&
    characterCount > characterLimit * COUNTER_THRESHOLD_FRACTION && (
      <Text
        aria-hidden
        variant="caption"
        color={characterCount > characterLimit ? 'error' : 'secondaryText'}
        maxScale={1}
        style={styles.counter}
      >
        {`${characterCount}/${characterLimit}`}
      </Text>
    );

  return (
    <FormControl id={id} isInvalid={isInvalid} style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.label}>
          {label}
        </Text>
      )}
      <Input style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading}
        <BaseTextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isAutoSized && styles.autoSized,
            { fontSize: TYPOGRAPHY.input.fontSize * textScale },
          ]}
          {...inputProps}
        />
        {!inputProps.multiline && counter}
        {trailing}
      </Input>
      {inputProps.multiline && counter}
      <FieldError message={errorMessage} />
    </FormControl>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    minWidth: 0,
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  // A phone's multiline field grows with its text by default. A browser's needs `fieldSizing`.
  autoSized: {
    alignSelf: 'center',
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  counter: { paddingRight: SPACING.md, textAlign: 'right' },
}));
