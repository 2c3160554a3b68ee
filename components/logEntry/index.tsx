import {t} from 'i18next';
import {type ReactElement, useEffect, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {Draft} from '../../models/draft';
import {timeOf} from '../../rules/drafts';
import type {DraftRequest} from '../../services/logging';
import {Banner} from '../common/Banner';
import {EmptyState, QueryFallback} from '../common/EmptyState';
import {formatMoment} from '../common/formatTime';
import {Screen} from '../common/Page';
import {useLocalQuery} from '../common/useLocalQuery';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';
import {DraftForm} from './DraftForm';
import {readChoices} from './pickerItems';

/** The draft as it was when the form opened. Undefined until it is read, and null if it is gone. */
function useOpenedDraft(request: DraftRequest): Draft | null | undefined {
  const {logging} = useServices();
  const [opened, setOpened] = useState<Draft | null>();
  useEffect(() => {
    const opening = logging.open(request).catch(() => undefined);
    void opening.then(draft => setOpened(draft ?? null));
    return () => void opening.then(draft => draft && logging.close(draft.id));
  }, [logging, request]);
  return opened;
}

/** Follows the draft, and holds its last state while the screen slides away after a save. */
function useLatestDraft(id: string | undefined): Draft | undefined {
  const {logging} = useServices();
  const present = useStore(logging.store, ({drafts}) =>
    drafts.find(draft => draft.id === id),
  );
  const [last, setLast] = useState(present);
  if (present && present !== last) {
    setLast(present);
  }
  return present ?? last;
}

export function LogEntryScreen({
  navigation,
  route,
}: StackProps<'LogEntry'>): ReactElement {
  const {logging} = useServices();
  const now = useNow();
  const [request, setRequest] = useState<DraftRequest>({
    ...route.params,
    draftId: route.params?.stopwatchId,
  });
  const opened = useOpenedDraft(request);
  const draft = useLatestDraft(opened?.id);
  const choices = useLocalQuery(['geyserChoices'], readChoices);
  const isNew = opened?.purpose.is === 'new';

  useLayoutEffect(() => {
    if (opened && !isNew) {
      navigation.setOptions({title: t('logging.editTitle')});
    }
  }, [opened, isNew, navigation]);

  if (opened === null) {
    return (
      <Screen>
        <EmptyState
          icon="file-hidden"
          title={t('logging.draft.goneTitle')}
          text={t('logging.draft.goneText')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (!opened || !draft || !choices.data) {
    return (
      <Screen>
        <QueryFallback query={choices} />
      </Screen>
    );
  }

  // The user asked for a fresh form, so an old time must not pass unnoticed.
  const cameBack = opened.isTouched && !request.draftId;
  const notice = isNew ? (
    <Banner
      kind="warning"
      icon="history"
      text={t('logging.draft.resumed', {
        time: formatMoment(timeOf(opened), now),
      })}
      action={{
        label: t('logging.draft.startNew'),
        onPress: () => setRequest({draftId: logging.begin(request.geyserId)}),
      }}
    />
  ) : (
    <Banner icon="history" text={t('logging.draft.resumedEdit')} />
  );
  return (
    <DraftForm
      key={draft.id}
      draft={draft}
      choices={choices.data}
      notice={cameBack ? notice : null}
    />
  );
}
