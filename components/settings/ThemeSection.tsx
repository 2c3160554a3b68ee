import {t} from 'i18next';
import type {ReactElement} from 'react';

import {THEMES} from '../../models/settings';
import {sunDayAt} from '../../rules/night';
import {phoneClockOf} from '../../rules/phoneClock';
import {SectionHeader} from '../common/Row';
import {Segmented} from '../common/Segmented';
import {Text} from '../common/Text';
import {useNow} from '../common/useNow';
import {ClockRow} from './ClockRow';
import {Inset} from './Inset';
import {useSetting} from './useSetting';

function NightRule(): ReactElement {
  const [position] = useSetting('sunPosition');
  const now = useNow();
  const day = position ? sunDayAt(now, position) : 'fixed';
  return (
    <Text variant="detail">
      {typeof day === 'string'
        ? t(`settings.theme.${day}`)
        : t('settings.theme.sun', {
            sunset: phoneClockOf(day.sunset),
            sunrise: phoneClockOf(day.sunrise),
          })}
    </Text>
  );
}

export function ThemeSection(): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  return (
    <>
      <SectionHeader title={t('settings.theme.title')} />
      <Inset>
        <Segmented
          label={t('settings.theme.title')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
        {theme === 'auto' && <NightRule />}
      </Inset>
      {theme === 'auto' && (
        <>
          <ClockRow
            title={t('settings.theme.nightStart')}
            setting="nightStart"
          />
          <ClockRow title={t('settings.theme.nightEnd')} setting="nightEnd" />
        </>
      )}
    </>
  );
}
