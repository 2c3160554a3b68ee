import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {sizes, space} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {Popover} from '../common/Popover';
import {LinkRow} from '../common/Row';
import {useServices} from '../common/useServices';
import {useAppNavigation} from './useAppNavigation';

const ITEMS = [
  {route: 'DataManager', icon: 'database-outline'},
  {route: 'Settings', icon: 'cog-outline'},
  {route: 'Account', icon: 'account-outline'},
] as const;

function OpenMenu({onDismiss}: {onDismiss(): void}): ReactElement {
  const navigation = useAppNavigation();
  const {top, left, right} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const user = useStore(useServices().account.session, now => now.user);
  const who = user?.fullName ?? t('navigation.notSignedIn');
  return (
    <Popover
      label={t('navigation.menu')}
      onDismiss={onDismiss}
      place={{
        top: top + sizes.header - space.xs,
        right:
          right +
          Math.max(0, width - left - right - sizes.column) / 2 +
          space.sm,
        width: 260,
      }}>
      {ITEMS.map(({route, icon}) => (
        <LinkRow
          key={route}
          icon={icon}
          title={t(`navigation.titles.${route}`)}
          detail={route === 'Account' ? who : undefined}
          onPress={() => {
            onDismiss();
            navigation.navigate(route);
          }}
        />
      ))}
    </Popover>
  );
}

export function HeaderMenu(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="menu"
        label={t('navigation.menu')}
        tone="onBar"
        onPress={() => setOpen(true)}
      />
      {open && <OpenMenu onDismiss={() => setOpen(false)} />}
    </>
  );
}
