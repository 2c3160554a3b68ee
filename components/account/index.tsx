import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {User} from '../../models/account';
import {space, themedStyles} from '../../stylesheets';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Labelled} from '../common/Field';
import {Page} from '../common/Page';
import {LinkRow} from '../common/Row';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {UploadsRow} from '../queue/UploadsRow';
import {useUnsentCount} from '../queue/useQueue';
import {DeleteAccountDialog} from './DeleteAccountDialog';
import {ExpiredBanner} from './ExpiredBanner';
import {SignOutDialog} from './SignOutDialog';

function Invitation(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="account-outline"
      title={t('account.visitor.title')}
      text={t('account.visitor.text')}
      action={{
        label: t('account.signIn.submit'),
        onPress: () => navigation.navigate('SignIn'),
      }}>
      <Button
        kind="plain"
        label={t('account.signIn.signUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </EmptyState>
  );
}

function Profile({user}: {user: User}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unsentCount = useUnsentCount();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const dialogProps = {unsentCount, onDismiss: () => setDialog(null)};
  return (
    <>
      <ExpiredBanner />
      <View style={styles.identity}>
        <Labelled label={t('account.profile.name')}>
          <Text variant="figure">{user.fullName}</Text>
        </Labelled>
        <Labelled label={t('account.profile.email')}>
          <Text>{user.email}</Text>
        </Labelled>
      </View>
      <LinkRow
        icon="format-list-bulleted"
        title={t('account.profile.myEntries')}
        detail={t('account.profile.myEntriesHint')}
        onPress={() => navigation.navigate('MyEntries')}
      />
      <UploadsRow />
      <LinkRow
        icon="lock-reset"
        title={t('account.profile.changePassword')}
        detail={t('account.profile.changePasswordHint')}
        onPress={() =>
          navigation.navigate('ResetPassword', {email: user.email})
        }
      />
      <View style={styles.exits}>
        <Button
          kind="secondary"
          icon="logout"
          label={t('account.signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        <Button
          kind="dangerOutline"
          icon="delete-outline"
          label={t('account.deletion.action')}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'signOut' && <SignOutDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteAccountDialog {...dialogProps} />}
    </>
  );
}

export function AccountScreen(): ReactElement {
  const user = useStore(useServices().account.session, state => state.user);
  return <Page flush>{user ? <Profile user={user} /> : <Invitation />}</Page>;
}

const useStyles = themedStyles(colors => ({
  identity: {
    gap: space.md,
    padding: space.edge,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  exits: {gap: space.md, paddingHorizontal: space.edge, paddingTop: space.lg},
}));
