import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {t} from 'i18next';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {appBuild, describeDevice} from '../../services/device/deviceInfo';
import {Button} from '../common/Button';
import {ConfirmDialog} from '../common/Dialog';
import {Field} from '../common/Field';
import {flashSuccess} from '../common/flash';
import {FormPage} from '../common/FormPage';
import {SwitchRow} from '../common/Row';
import {useAction} from '../common/useAction';
import {useServices} from '../common/useServices';
import type {StackProps} from '../navigation/routes';

export function FeedbackScreen({
  navigation,
}: StackProps<'Feedback'>): ReactElement {
  const {journal, newId, sync} = useServices();
  const [id] = useState(newId);
  const [text, setText] = useState('');
  const [includesDevice, setIncludesDevice] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const deviceDetails = t('feedback.deviceDetails', {
    device: describeDevice(),
    version: appBuild.appVersion,
  });

  const send = useAction(async () => {
    await journal.sendFeedback(id, {
      text,
      deviceInfo: includesDevice ? deviceDetails : null,
    });
    flashSuccess(
      t(sync.status.getState().online ? 'feedback.saved' : 'feedback.queued'),
    );
    setIsSaved(true);
  }, ['text']);

  usePreventRemove(!isSaved && text.trim() !== '', ({data}) =>
    setLeaving(data.action),
  );

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <FormPage
      error={send.error}
      footer={
        <Button
          label={t('feedback.send')}
          busy={send.busy}
          onPress={send.run}
        />
      }>
      <Field
        label={t('feedback.text')}
        hint={t('feedback.hint')}
        error={send.errorFor('text')}
        multiline
        numberOfLines={6}
        value={text}
        onChangeText={typed => {
          setText(typed);
          send.clear('text');
        }}
      />
      <SwitchRow
        title={t('feedback.includeDevice')}
        detail={deviceDetails}
        value={includesDevice}
        onChange={setIncludesDevice}
        style={styles.device}
      />
      <ConfirmDialog
        visible={leaving !== null}
        destructive
        title={t('feedback.discardTitle')}
        confirmLabel={t('feedback.discard')}
        cancelLabel={t('feedback.keep')}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onDismiss={() => setLeaving(null)}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  device: {paddingHorizontal: 0, borderBottomWidth: 0},
});
