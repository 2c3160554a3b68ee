import {t} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {sizes, space, themedStyles} from '../../stylesheets';
import {Banner} from './Banner';
import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';
import {FieldRevealContext} from './useFieldReveal';

interface DialogProps {
  visible: boolean;
  title: string;
  onDismiss(): void;
  children?: ReactNode;
  /** The buttons, with the main one last. */
  actions: ReactNode;
}

export function Dialog({
  visible,
  title,
  onDismiss,
  children,
  actions,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.panel,
            {marginTop: top + space.edge, marginBottom: bottom + space.edge},
          ]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Text variant="heading">{title}</Text>
            <FieldRevealContext value={null}>{children}</FieldRevealContext>
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string;
}

export function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  disabled,
  error,
  children,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            kind="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialog.onDismiss}
          />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            busy={busy}
            disabled={disabled}
          />
        </>
      }>
      {text ? <Text>{text}</Text> : null}
      {children}
      {error ? <Banner kind="error" text={error} /> : null}
    </Dialog>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.edge,
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  content: {padding: space.edge, gap: space.md},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.edge,
    paddingTop: space.xs,
  },
}));
