import type { ComponentProps, ReactElement } from 'react';
import { Input } from './Field';

/** Its label is only spoken, and is its placeholder unless it is given another. */
export function SearchInput(props: ComponentProps<typeof Input>): ReactElement {
  return (
    <Input
      hideLabel
      icon="search-outline"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}
