import type { ReactElement } from 'react';
import { Question, type QuestionProps } from './Question';
import { Scrim, type ScrimProps } from './Scrim';

export function Dialog({
  visible,
  keepsText,
  ...question
}: QuestionProps & ScrimProps): ReactElement {
  const { title, onClose } = question;
  return (
    <Scrim place="centre" {...{ visible, title, keepsText, onClose }}>
      {() => <Question {...question} />}
    </Scrim>
  );
}
