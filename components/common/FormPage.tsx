import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {column, sizes, space, themedStyles} from '../../stylesheets';
import {Banner} from './Banner';
import {FieldRevealContext, useFieldReveal} from './useFieldReveal';

interface FormPageProps {
  children: ReactNode;
  /** The main button. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** A problem that belongs to no field. */
  error?: string;
}

export function FormPage({
  children,
  footer,
  error,
}: FormPageProps): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {fields, attachScroll, attachContent, scrollProps} = useFieldReveal();
  return (
    // The keyboard view measures itself from its parent, which must therefore begin below the header.
    <View style={styles.screen}>
      {/* Android draws edge to edge, so it needs the padding as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top + sizes.header - bottom}
        style={styles.screen}>
        <ScrollView
          ref={attachScroll}
          keyboardShouldPersistTaps="handled"
          {...scrollProps}>
          <View ref={attachContent} collapsable={false} style={styles.fields}>
            <FieldRevealContext value={fields}>{children}</FieldRevealContext>
          </View>
        </ScrollView>
        {(footer || error) && (
          <View style={styles.footer}>
            <View style={styles.actions}>
              {error ? <Banner kind="error" text={error} /> : null}
              {footer}
            </View>
          </View>
        )}
        <View style={{height: bottom}} />
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  fields: {...column, padding: space.edge, gap: space.edge},
  footer: {borderTopWidth: 1, borderColor: colors.hairline},
  actions: {
    ...column,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
