import { MAX_NOTE } from '@railside/domain/operator';
import { useMutation } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { fieldText } from '../format.ts';
import { Problem } from './Problem.tsx';

export interface Confirmation {
  note: string;
  form: FormData;
  /** The same until the action succeeds, so that sending it again moves no credits twice. */
  key: string;
}

interface ActionProps {
  label: string;
  tone?: 'primary' | 'danger';
  title: string;
  /** What confirming will do. */
  effect: string;
  /** Asks for a note under this label. */
  noteLabel?: string;
  /** Further fields. */
  children?: ReactNode;
  perform: (confirmation: Confirmation) => Promise<unknown>;
}

/** A button that asks for confirmation in a dialog. What was typed survives a refusal or Escape. */
export function Action(props: ActionProps): ReactElement {
  const dialog = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const [key, setKey] = useState(() => nanoid());
  const action = useMutation({
    mutationFn: (form: FormData) => props.perform({ note: fieldText(form, 'note'), form, key }),
    onSuccess: () => {
      dialog.current?.close();
      setKey(nanoid());
    },
  });

  return (
    <>
      <button className={props.tone} onClick={() => dialog.current?.showModal()}>
        {props.label}
      </button>
      <dialog ref={dialog} aria-labelledby={titleId} onClose={() => action.reset()}>
        <form
          key={key}
          className="stack"
          onSubmit={(event) => {
            event.preventDefault();
            if (!action.isPending) action.mutate(new FormData(event.currentTarget));
          }}
        >
          <h2 id={titleId}>{props.title}</h2>
          <p className="quiet">{props.effect}</p>
          {props.children}
          {props.noteLabel && (
            <label>
              {props.noteLabel}
              <textarea name="note" required maxLength={MAX_NOTE} rows={3} />
            </label>
          )}
          <Problem error={action.error} />
          <div className="row end">
            <button type="button" onClick={() => dialog.current?.close()}>
              Cancel
            </button>
            <button className={props.tone ?? 'primary'} aria-disabled={action.isPending}>
              {props.label}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
