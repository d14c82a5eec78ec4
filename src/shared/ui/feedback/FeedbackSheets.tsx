import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../Button';
import { ChipChoice } from '../ChipChoice';
import { Text } from '../Text';
import { useFeedbackState } from './feedback';
import { Sheet } from './Sheet';
import { ToastTimer } from './Toast';

function QuestionSheet(): ReactElement | null {
  const question = useFeedbackState(state => state.questions.at(0));
  if (!question) return null;
  const { title, message, choices, asChips, answer } = question;
  return (
    <Sheet key={title + message} title={title} onClose={() => answer()}>
      <Text ink="muted" style={styles.message}>
        {message}
      </Text>
      {asChips ? (
        <ChipChoice
          label={message}
          options={choices}
          value={choices.find(({ kind }) => kind === 'main')}
          labelOf={({ label }) => label}
          onChoose={({ value }) => answer(value)}
        />
      ) : (
        choices.map(({ label, value, icon, kind = value === undefined ? 'quiet' : 'main' }) => (
          <Button key={label} label={label} icon={icon} kind={kind} onPress={() => answer(value)} />
        ))
      )}
    </Sheet>
  );
}

function ProgressSheet(): ReactElement | null {
  const progress = useFeedbackState(state => state.progress);
  if (!progress) return null;
  const { title, percent } = progress;
  return (
    <Sheet title={title}>
      <Text ink="muted">Keep Slowleaf open until it finishes.</Text>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={title}
          aria-valuenow={percent ?? undefined}
          indeterminate={percent === null}
          animatedValue={percent === null ? undefined : percent / 100}
        />
      </View>
    </Sheet>
  );
}

export function FeedbackSheets(): ReactElement {
  return (
    <>
      <QuestionSheet />
      <ProgressSheet />
      <ToastTimer />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: 12 },
  bar: { height: 4, marginTop: 12, marginBottom: 24 },
});
