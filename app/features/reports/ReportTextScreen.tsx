import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextStyle } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { INPUT_TEXT } from '@/components/Field';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { database } from '@/database/connection';
import { LIMITS } from '@/domain/limits';
import { createLock } from '@/domain/lock';
import type { ReportChoice } from '@/domain/records/report';
import { useAction } from '@/hooks/useAction';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { confirm } from '@/store/dialogs';
import { useColors } from '@/theme/useTheme';
import type { ScreenProps } from '@/types/routes';
import { tooLongMessage } from '@/utils/inputs';
import { settleClashes } from './refusals';
import { saveText } from './services/drafts';
import { loadReport, type OpenReport } from './services/loadReport';
import { useLoadOrLeave } from './useLoadOrLeave';

const WHOLE_PAGE: TextStyle = {
  ...INPUT_TEXT,
  flex: 1,
  padding: 16,
  lineHeight: 24,
  textAlignVertical: 'top',
  outlineWidth: 0,
  outlineStyle: 'solid',
};

const saving = createLock();

function TextEditor({ report: { draft, body, written } }: { report: OpenReport }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const [text, setText] = useState(body.text);
  const [hasFailed, setHasFailed] = useState(false);
  const latest = useRef(text);
  const allowLeaving = useUnsavedGuard(hasFailed);

  // Every keystroke is saved, except one that a newer keystroke has overtaken.
  function edit(typed: string) {
    setText(typed);
    latest.current = typed;
    saving
      .run(async () => {
        if (latest.current !== typed) return;
        await saveText(draft, typed, written);
        setHasFailed(false);
      })
      .catch(() => setHasFailed(true));
  }

  const finish = useAction(async () => {
    await saving.run(async () => hasFailed && saveText(draft, text, written));
    allowLeaving();
    navigation.goBack();
  });

  async function startOver() {
    const question = {
      tone: 'stop',
      icon: 'refresh',
      title: t('reports.text.resetTitle'),
      message: t('reports.text.resetMessage'),
    } as const;
    if (await confirm(question, t('reports.text.resetConfirm'))) edit(written.text);
  }

  const error = hasFailed ? t('reports.text.notSaved') : tooLongMessage(text, LIMITS.reportBody);
  return (
    <Screen
      title={t('reports.text.edit')}
      subtitle={`${t(`reportText.template.${draft.template}`)} · ${t(`reportText.audience.${draft.audience}`)}`}
      right={
        text !== written.text && (
          <IconButton icon="refresh" label={t('reports.text.reset')} onPress={startOver} />
        )
      }
      scrolls={false}
      footer={
        <>
          <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'stop' : 'muted'}>
            {error ?? t('reports.text.hint')}
          </Text>
          <Button label={t('common.done')} onPress={finish.run} />
        </>
      }
    >
      <TextInput
        multiline
        aria-label={t('reports.text.title')}
        value={text}
        onChangeText={edit}
        style={[WHOLE_PAGE, { color: colors.ink, backgroundColor: colors.card }]}
      />
    </Screen>
  );
}

/** Null when there is nothing to edit yet, since typing would replace lines that the user was not asked about. */
async function loadSettled(choice: ReportChoice): Promise<OpenReport | null> {
  const report = await loadReport(database(), choice);
  if (!report?.body.clashingLines.length) return report;
  return (await settleClashes(choice)) ? loadSettled(choice) : null;
}

export function ReportTextScreen({ route }: ScreenProps<'ReportText'>) {
  const report = useLoadOrLeave(() => loadSettled(route.params));
  return report ? <TextEditor report={report} /> : <Loading />;
}
