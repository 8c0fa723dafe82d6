import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { fill: colors.primary, ink: colors.onPrimary },
  secondary: { fill: colors.inset, ink: colors.text },
  danger: { fill: colors.inset, ink: tones.danger.ink },
  plain: { fill: colors.clear, ink: colors.text },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  /** Disables the button, and says why above it. */
  disabledReason?: string | false | null;
  /** For a button whose reason is already on the screen. */
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, busy = false, disabledReason, accessibilityLabel } = props;
  const disabled = Boolean(props.disabled || disabledReason);
  const { fill, ink } = looks[variant];
  return (
    <View style={styles.slot}>
      {disabledReason ? <Reason text={disabledReason} /> : null}
      <Touchable
        onPress={onPress}
        disabled={disabled || busy}
        aria-busy={busy}
        aria-label={accessibilityLabel ?? label}
        accessibilityHint={disabledReason || undefined}
        style={[styles.button, { backgroundColor: fill }, disabled && styles.disabled]}
      >
        {busy ? <ActivityIndicator size="small" color={ink} aria-hidden /> : icon && <Icon name={icon} color={ink} />}
        <Text variant="strong" center style={{ color: ink }}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

/** Buttons side by side, wrapping when they do not fit. `note` gives one reason for all that are disabled. */
export function ButtonRow({ children, note }: { children: ReactNode; note?: string | false | null }): ReactElement {
  return (
    <Column gap="sm">
      {note ? <Reason text={note} /> : null}
      <View style={styles.row}>{children}</View>
    </Column>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Without the grey square. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, plain, disabled }: IconButtonProps): ReactElement {
  const fill = plain ? colors.clear : tones[tone ?? 'neutral'].tint;
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      disabled={disabled}
      style={[styles.iconButton, { backgroundColor: fill }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={21} tone={tone} />
    </Touchable>
  );
}

function Reason({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" center>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  slot: { gap: space.sm, maxWidth: '100%', flexGrow: 1, flexShrink: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  button: {
    minHeight: layout.control,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: layout.touch,
    height: layout.touch,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
