import { cleanLine } from '../../domain/text/clean';
import { dotted, startOf } from '../../domain/text/format';
import type { FormStart } from '../../navigation';
import type { Feedback } from '../feedback/feedback';

export interface DraftWords {
  title: string;
  message: string;
}

/** The start of what a draft holds, in quotes on a line of its own, or an empty string. */
export function draftExcerpt(...parts: (string | null | undefined)[]): string {
  const text = dotted(...parts.map(part => cleanLine(part?.slice(0, 200) ?? '')));
  return text && `\n“${startOf(text, 140)}”`;
}

/** Asks how a form that has a draft should start. Answers undefined if it should not open. */
export async function askHowToStart(
  ask: Feedback['ask'],
  draftId: string,
  words: DraftWords,
): Promise<FormStart | undefined> {
  return ask<FormStart>({
    ...words,
    choices: [
      { label: 'Resume', value: { id: draftId } },
      { label: 'Discard and start fresh', value: { id: draftId, fresh: true }, kind: 'other' },
      { label: 'Cancel' },
    ],
  });
}
