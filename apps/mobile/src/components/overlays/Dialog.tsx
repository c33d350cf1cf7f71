import type { ReactElement } from 'react';
import { Question, type QuestionProps } from './Question';
import { Scrim, type ScrimProps } from './Scrim';

export function Dialog({
  visible,
  keepsText,
  onDiscard,
  ...question
}: QuestionProps & ScrimProps): ReactElement {
  const { title, onClose } = question;
  return (
    <Scrim place="centre" {...{ visible, title, keepsText, onDiscard, onClose }}>
      {() => <Question {...question} />}
    </Scrim>
  );
}
