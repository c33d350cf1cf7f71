import type { ReactElement } from 'react';
import { humanize } from '../format.ts';

interface SegmentsProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string>(props: SegmentsProps<T>): ReactElement {
  return (
    <div role="group" aria-label={props.label} className="segments">
      {props.options.map((option) => (
        <button
          key={option}
          aria-pressed={option === props.value}
          onClick={() => props.onChange(option)}
        >
          {humanize(option)}
        </button>
      ))}
    </div>
  );
}
