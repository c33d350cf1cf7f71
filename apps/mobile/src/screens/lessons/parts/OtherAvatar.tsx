import type { Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Avatar, usePane } from '../../../components';
import { useTheme } from '../../../theme';
import { otherPerson, useSide } from './labels';

/** The lesson's other person. On a narrow phone, or with large text, the time needs the room. */
export function OtherAvatar({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { size } = useTheme();
  const { width, fontScale } = usePane();
  const { name } = otherPerson(lesson, useSide());
  return width / fontScale < size.narrow ? null : <Avatar name={name} />;
}
