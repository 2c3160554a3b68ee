import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {EntryDetail} from '../../models/views';
import {space, themedStyles} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {CountPill} from '../common/CountPill';
import {Field} from '../common/Field';
import {formatMoment} from '../common/formatTime';
import {SyncMark} from '../common/Mark';
import {Text} from '../common/Text';
import {useAction} from '../common/useAction';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {FailedNotice} from './FailedNotice';

interface CommentsProps {
  detail: EntryDetail;
  signedIn: boolean;
  draft: string;
  onDraftChange(draft: string): void;
}

export function Comments({
  detail: {entry, comments},
  signedIn,
  draft,
  onDraftChange,
}: CommentsProps): ReactElement {
  const styles = useStyles();
  const {journal, newId} = useServices();
  const now = useNow();
  const [commentId, setCommentId] = useState(newId);
  const send = useAction(async () => {
    await journal.comment(commentId, entry.id, draft);
    setCommentId(newId());
    onDraftChange('');
  }, ['text']);

  return (
    <>
      <View style={styles.line}>
        <Text variant="heading">{t('entry.comments.title')}</Text>
        <CountPill count={comments.length} />
      </View>
      {comments.map(({id, authorName, time, text, syncState}) => (
        <View key={id} style={styles.comment}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.shrink}>
              {authorName}
            </Text>
            <Text variant="detail">{formatMoment(time, now)}</Text>
            <SyncMark state={syncState} />
          </View>
          <Text selectable>{text}</Text>
          {syncState === 'failed' && (
            <FailedNotice text={t('entry.failed.comment')} />
          )}
        </View>
      ))}
      <Field
        multiline
        label={t('entry.comments.add')}
        placeholder={signedIn ? undefined : t('entry.signIn.title')}
        readOnly={!signedIn || send.busy}
        value={draft}
        onChangeText={text => {
          onDraftChange(text);
          send.clear();
        }}
        error={send.errorFor('text') ?? send.error}
        trailing={
          <IconButton
            icon="send"
            label={t('entry.comments.send')}
            disabled={!signedIn}
            onPress={send.run}
          />
        }
      />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  shrink: {flexShrink: 1},
  comment: {
    gap: 2,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderColor: colors.hairline,
  },
}));
