import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {EntryFields} from '../../models/entry';
import {type Instant, toIso} from '../../models/time';
import {sizes, space, themedStyles} from '../../stylesheets';
import {formatDuration, formatMoment} from '../common/formatTime';
import {Mark} from '../common/Mark';
import {Text} from '../common/Text';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';

const SIDES = ['server', 'draft'] as const;

type Wording = Record<keyof EntryFields, string>;

/** Each field in words, and empty where it is not filled in. The seconds show, as they alone may differ. */
const wordingOf = (
  entry: EntryFields,
  geyserName: string,
  now: Instant,
): Wording => ({
  geyserId: geyserName,
  kind: t(`common.kind.${entry.kind}`),
  time: formatMoment(entry.time, now) + toIso(entry.time).slice(16, 19),
  uncertaintyMin: entry.uncertaintyMin
    ? t('common.time.uncertainty', {minutes: entry.uncertaintyMin})
    : '',
  type: entry.type ? t(`common.eruptionType.${entry.type}`) : '',
  durationSec: entry.durationSec ? formatDuration(entry.durationSec) : '',
  text: entry.text ?? '',
  attachments: entry.attachments.join('\n'),
});

interface ClashTableProps {
  server: EntryFields;
  draft: EntryFields;
}

/** The server's copy beside the user's draft, with the differences marked. */
export function ClashTable({server, draft}: ClashTableProps): ReactElement {
  const styles = useStyles();
  const nameOf = useGeyserName();
  const now = useNow();
  const wording = {
    server: wordingOf(server, nameOf(server.geyserId), now),
    draft: wordingOf(draft, nameOf(draft.geyserId), now),
  };
  const differs = (field: keyof Wording): boolean =>
    String(server[field] ?? '') !== String(draft[field] ?? '');
  // The geyser and the kind already stand above the table.
  const fields = (Object.keys(wording.draft) as (keyof Wording)[]).filter(
    field =>
      differs(field) ||
      (wording.draft[field] && field !== 'geyserId' && field !== 'kind'),
  );

  return (
    <View style={styles.table}>
      <View style={[styles.line, styles.pair]}>
        {SIDES.map(side => (
          <Text key={side} variant="strong" style={styles.half}>
            {t(`queue.clash.${side}`)}
          </Text>
        ))}
      </View>
      {fields.map(field => (
        <View
          key={field}
          testID={`clash-${field}`}
          style={[styles.line, styles.field, differs(field) && styles.differs]}>
          <View style={styles.pair}>
            <Text variant="label">{t(`queue.clash.fields.${field}`)}</Text>
            {differs(field) && (
              <Mark
                icon="not-equal-variant"
                tone="warning"
                label={t('queue.clash.differs')}
              />
            )}
          </View>
          <View style={styles.pair}>
            {SIDES.map(side => (
              <Text
                key={side}
                selectable
                accessibilityHint={t(`queue.clash.${side}`)}
                style={styles.half}>
                {wording[side][field] || t('queue.clash.none')}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  table: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: sizes.radius,
    overflow: 'hidden',
  },
  line: {paddingHorizontal: space.md, paddingVertical: 6},
  field: {borderTopWidth: 1, borderColor: colors.hairline},
  differs: {backgroundColor: colors.warningPanel},
  pair: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
}));
