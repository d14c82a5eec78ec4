import type { Feedback } from '../../shared/ui/feedback/feedback';

interface Warning {
  title: string;
  message: string;
  yes: string;
  /** The second question's words. */
  again: { message: string; yes: string; no: string };
}

/** Two questions for what cannot be undone. Answers whether both got a yes. */
export async function askTwice(
  { ask, confirm }: Feedback,
  { again, ...first }: Warning,
): Promise<boolean> {
  if (!(await confirm(first))) return false;
  // The buttons change places, so that the same move twice does not answer both questions.
  const sure = await ask({
    title: 'Are you sure?',
    message: again.message,
    choices: [
      { label: again.no, kind: 'other' },
      { label: again.yes, value: true, kind: 'danger' },
    ],
  });
  return sure ?? false;
}
