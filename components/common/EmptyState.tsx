import type {UseQueryResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {space, themedStyles, useTheme} from '../../stylesheets';
import type {Offer} from './Banner';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Offer;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  text,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} tone="accent" size={32} />
      </View>
      <Text variant="heading" tone="text" centred>
        {title}
      </Text>
      {text ? (
        <Text tone="quiet" centred style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

/** Stands in for a query that has no data: a spinner, or its failure with a way to try again. */
export function QueryFallback({query}: {query: UseQueryResult}): ReactElement {
  return query.isError ? (
    <EmptyState
      icon="database-alert-outline"
      title={t('common.readFailed')}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : (
    <Loading />
  );
}

const useStyles = themedStyles(colors => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.edge,
  },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.panel,
  },
  text: {maxWidth: 360},
  action: {marginTop: space.sm},
}));
