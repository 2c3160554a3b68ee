import {usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';

import {ConfirmDialog} from '../common/Dialog';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {Labelled} from '../common/Field';
import {FormPage} from '../common/FormPage';
import {Screen} from '../common/Page';
import {Text} from '../common/Text';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {Attachments} from './Attachments';
import {AuthorActions} from './AuthorActions';
import {Comments} from './Comments';
import {EntryFacts} from './EntryFacts';
import {EntryHeading} from './EntryHeading';
import {EntryNotices} from './EntryNotices';
import {Pager} from './Pager';
import {LockedReactions, Reactions} from './Reactions';
import {useEntry} from './useEntry';

export function EntryDetailScreen({
  navigation,
  route,
}: StackProps<'EntryDetail'>): ReactElement {
  const user = useStore(useServices().account.session, now => now.user);
  const query = useEntry(route.params.entryId);
  const record = query.data;
  const [draft, setDraft] = useState('');
  const [leaving, setLeaving] = useState<{proceed(): void} | null>(null);

  const hasDraft = !!record && draft.trim() !== '';
  usePreventRemove(hasDraft, ({data}) =>
    setLeaving({proceed: () => navigation.dispatch(data.action)}),
  );

  function turnTo(entryId: string): void {
    const proceed = () => navigation.setParams({entryId});
    if (hasDraft) {
      setLeaving({proceed});
    } else {
      proceed();
    }
  }

  if (!record) {
    return (
      <Screen>
        {record === null ? (
          <EmptyState
            icon="file-hidden"
            title={t('entry.gone.title')}
            text={t('entry.gone.text')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const {entry} = record;
  const isAuthor = entry.authorId === user?.id;
  const reactions = user ? (
    <Reactions key={`reactions ${entry.id}`} detail={record} userId={user.id} />
  ) : (
    <LockedReactions />
  );
  return (
    <FormPage
      footer={
        isAuthor ? (
          <AuthorActions entry={entry} onDeleted={navigation.goBack} />
        ) : (
          reactions
        )
      }>
      <Pager entry={entry} onTurn={turnTo}>
        <EntryHeading entry={entry} />
        <EntryNotices entry={entry} />
        <EntryFacts record={record} />
        {entry.text ? (
          <Labelled label={t('entry.facts.note')}>
            <Text selectable>{entry.text}</Text>
          </Labelled>
        ) : null}
      </Pager>
      <Attachments entry={entry} />
      {isAuthor && reactions}
      {entry.status !== 'hidden' && (
        <Comments
          key={entry.id}
          detail={record}
          signedIn={user !== null}
          draft={draft}
          onDraftChange={setDraft}
        />
      )}
      <ConfirmDialog
        destructive
        visible={leaving !== null}
        title={t('entry.comments.discardTitle')}
        text={t('entry.comments.discardText')}
        confirmLabel={t('entry.comments.discard')}
        cancelLabel={t('entry.comments.keep')}
        onConfirm={() => {
          setDraft('');
          setLeaving(null);
          leaving?.proceed();
        }}
        onDismiss={() => setLeaving(null)}
      />
    </FormPage>
  );
}
