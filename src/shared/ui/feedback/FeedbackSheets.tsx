import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Text } from '../Text';
import { useFeedbackState } from './feedback';
import { Sheet } from './Sheet';
import { ToastTimer } from './Toast';

function QuestionSheet(): ReactElement | null {
  const question = useFeedbackState(state => state.questions.at(0));
  if (!question) return null;
  const { title, message, choices, asChips, answer } = question;
  const controls = choices.map(
    ({ label, value, icon, kind = value === undefined ? 'quiet' : 'main' }) =>
      asChips ? (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={kind === 'main'}
          onPress={() => answer(value)}
        />
      ) : (
        <Button key={label} label={label} icon={icon} kind={kind} onPress={() => answer(value)} />
      ),
  );
  return (
    <Sheet key={title + message} title={title} onClose={() => answer()}>
      <Text ink="muted" style={styles.message}>
        {message}
      </Text>
      {asChips ? (
        <Row wrap gap={6} role="radiogroup" aria-label={message}>
          {controls}
        </Row>
      ) : (
        controls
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
