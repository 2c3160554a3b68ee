import {t} from 'i18next';
import {memo, type ReactElement, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';

import type {Draft} from '../../models/draft';
import type {ShownEntry} from '../../models/views';
import {holdsWork} from '../../rules/drafts';
import {Banner} from '../common/Banner';
import {IconButton} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {flashError, flashSuccess} from '../common/flash';
import {formatMoment} from '../common/formatTime';
import {FormPage} from '../common/FormPage';
import {problemWords} from '../common/problemWords';
import {useAction} from '../common/useAction';
import {useGeyserName} from '../common/useGeysers';
import {useNow} from '../common/useNow';
import {useServices} from '../common/useServices';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {StopwatchBar} from '../stopwatch/StopwatchBar';
import {DiscardDialog} from './DiscardDialog';
import {FormFields} from './FormFields';
import {NotStoredBanner} from './NotStoredBanner';
import type {Choices} from './pickerItems';
import {SaveButtons} from './SaveButtons';

const FIELDS = [
  'geyserId',
  'time',
  'uncertaintyMin',
  'durationSec',
  'text',
  'attachments',
];

/** Drawing one sooner would only hold the save up. */
const SPINNER_AFTER_MS = 200;

interface DraftFormProps {
  draft: Draft;
  choices: Choices;
  /** Stands above the fields. */
  notice: ReactElement | null;
}

export const DraftForm = memo(function DraftForm({
  draft,
  choices,
  notice,
}: DraftFormProps): ReactElement {
  const {account, logging} = useServices();
  const navigation = useAppNavigation();
  const now = useNow();
  const geyserName = useGeyserName();
  const isVisitor = useStore(account.session, ({user}) => user === null);
  const [repeated, setRepeated] = useState<ShownEntry | null>(null);
  const [isDiscarding, setDiscarding] = useState(false);

  const canDiscard = holdsWork(draft);
  const discardLabel = t(
    `logging.draft.${draft.purpose.is === 'new' ? 'discardEntry' : 'discardChanges'}`,
  );
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        canDiscard && (
          <IconButton
            icon="trash-can-outline"
            tone="onBar"
            label={discardLabel}
            onPress={() => setDiscarding(true)}
          />
        ),
    });
  }, [navigation, canDiscard, discardLabel]);

  const save = useAction(
    async (allowRepeat: boolean) => {
      const outcome = await logging.save(draft.id, {allowRepeat});
      if (outcome.is === 'repeat') {
        setRepeated(outcome.of);
      } else if (outcome.is === 'clashed') {
        flashError(t('logging.save.clashed'));
        navigation.replace('Queue');
      } else if (outcome.is === 'saved') {
        flashSuccess(t('logging.save.done'));
        if (draft.purpose.is === 'mend') {
          navigation.goBack();
        } else {
          // Activity has heard of the save, and has come to the front of the tabs.
          navigation.popTo('Home');
        }
      }
    },
    FIELDS,
    SPINNER_AFTER_MS,
  );

  return (
    <FormPage
      error={save.error}
      footer={
        <>
          {!save.error && <NotStoredBanner />}
          <SaveButtons
            draft={draft}
            busy={save.busy}
            onSave={() => void save.run(false)}
          />
        </>
      }>
      {notice}
      {draft.purpose.is === 'mend' && draft.purpose.error && (
        <Banner
          kind="warning"
          text={t('logging.draft.refused', {
            reason: problemWords(draft.purpose.error),
          })}
        />
      )}
      {draft.stopwatch && (
        <StopwatchBar draftId={draft.id} stopwatch={draft.stopwatch} />
      )}
      {isVisitor && (
        <Banner icon="account-outline" text={t('logging.save.signInHint')} />
      )}
      <FormFields
        draft={draft}
        choices={choices}
        errorFor={save.errorFor}
        clear={save.clear}
      />
      {isDiscarding && (
        <DiscardDialog
          draft={draft}
          onDismiss={() => setDiscarding(false)}
          onDiscarded={navigation.goBack}
        />
      )}
      {repeated && (
        <ConfirmDialog
          visible
          title={t('logging.save.repeatTitle')}
          text={t('logging.save.repeatText', {
            geyser: geyserName(repeated.geyserId),
            time: formatMoment(repeated.time, now),
          })}
          confirmLabel={t('logging.save.repeatConfirm')}
          onDismiss={() => setRepeated(null)}
          onConfirm={() => {
            setRepeated(null);
            void save.run(true);
          }}
        />
      )}
    </FormPage>
  );
});
